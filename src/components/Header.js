import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

/** The top bar, below the status bar. With a `title`, both sides are equal so that it is centred. */
export function Header({ title, left = <BackButton />, right }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <View style={[styles.left, title && styles.equalSide]}>{left}</View>
      {title && (
        <AppText role="heading" variant="section" isCompact numberOfLines={1}>
          {title}
        </AppText>
      )}
      <View style={[styles.right, title && styles.equalSide]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md
  },
  left: { flexDirection: 'row' },
  right: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
  equalSide: { flex: 1 }
});
