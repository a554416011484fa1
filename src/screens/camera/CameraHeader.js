import { useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Snowflake from 'lucide-react-native/icons/snowflake';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { OVERLAY_COLORS, RADII, SCREEN_MARGIN, SPACING, THEME_COLORS } from '../../constants/theme';

function StatusIcon({ status }) {
  const color = OVERLAY_COLORS.foreground;
  if (status === 'frozen') return <Snowflake size={15} color={color} />;
  if (status === 'paused') return <Pause size={15} color={color} />;
  if (status === 'starting') return <ActivityIndicator aria-hidden size="small" color={color} />;
  return <View style={styles.liveDot} />;
}

export function CameraHeader({ status, isTorchOn, onToggleTorch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTorchLit = isTorchOn && status === 'live';
  return (
    <View style={[styles.header, { marginTop: insets.top + SPACING.xs }]}>
      <IconButton
        icon={X}
        label={t('common.close')}
        background={OVERLAY_COLORS.control}
        onPress={() => navigation.goBack()}
      />
      {status !== 'failed' && (
        <>
          <View aria-live="polite" style={styles.status}>
            <StatusIcon status={status} />
            <AppText variant="control" isCompact style={styles.statusText}>
              {t(`camera.status.${status}`)}
            </AppText>
          </View>
          <IconButton
            role="switch"
            icon={isTorchOn ? Zap : ZapOff}
            label={t('camera.torch')}
            aria-checked={isTorchOn}
            color={isTorchLit ? 'background' : 'text'}
            background={isTorchLit ? OVERLAY_COLORS.foreground : OVERLAY_COLORS.control}
            disabled={status !== 'live'}
            onPress={onToggleTorch}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginHorizontal: SCREEN_MARGIN
  },
  status: {
    flexShrink: 1,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.full,
    backgroundColor: OVERLAY_COLORS.control
  },
  statusText: { flexShrink: 1 },
  liveDot: {
    width: 8,
    height: 8,
    borderRadius: RADII.full,
    backgroundColor: THEME_COLORS.dark.accent
  }
});
