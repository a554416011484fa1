import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII, SCREEN_MARGIN, SPACING, TOUCH_TARGET_SIZE } from '../constants/theme';
import { createThemedStyles, useThemeColors } from '../hooks/useTheme';
import { AppTextInput } from './AppTextInput';
import { IconButton } from './IconButton';

export function SearchField({ query, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  return (
    <View style={styles.field}>
      <Search size={18} color={colors.textMuted} />
      <AppTextInput
        role="searchbox"
        label={t('search.label')}
        placeholder={t('search.label')}
        value={query}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('search.clear')}
          color="textMuted"
          background="transparent"
          iconSize={18}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADII.field,
    backgroundColor: colors.controlBackground
  },
  input: { flex: 1, alignSelf: 'stretch' }
}));
