import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../hooks/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces the whole app. `reason` is "crash" or "load". */
export function FailureScreen({ reason, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <EmptyState
        icon={TriangleAlert}
        title={t(`failure.${reason}.title`)}
        message={t(`failure.${reason}.message`)}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background }
}));
