import Cloud from 'lucide-react-native/icons/cloud';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { SwitchRow } from '../../components/SwitchRow';
import { TextButton } from '../../components/TextButton';
import { RADII, SPACING } from '../../constants/theme';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useThemeColors } from '../../hooks/useTheme';

const STATUS_COLOR_TOKENS = {
  off: 'borderStrong',
  syncing: 'textMuted',
  synced: 'success',
  offline: 'warning',
  unavailable: 'danger'
};

export function SyncSettings() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { providerName } = useServices().cloud;
  const { cloudSyncStore } = useStores();
  const { status, cause, enableSync, disableSync, retrySync } = useStore(cloudSyncStore);

  const stateKey = `sync.states.${cause ?? status}`;
  const statusText = t(`${stateKey}.status`);
  // `context` selects a provider's own wording where the locale has one.
  const explanation = t(`${stateKey}.explanation`, {
    context: providerName,
    provider: t(`sync.providers.${providerName}`)
  });

  return (
    <>
      <SwitchRow
        label={t('sync.label')}
        hint={statusText}
        isOn={status !== 'off'}
        onChange={(isOn) => (isOn ? enableSync() : disableSync())}
        leading={<Cloud size={20} color={colors.text} />}
      >
        <View style={styles.status}>
          <View style={[styles.dot, { backgroundColor: colors[STATUS_COLOR_TOKENS[status]] }]} />
          <AppText variant="caption" color="textMuted" aria-live="polite" style={styles.statusText}>
            {statusText}
          </AppText>
        </View>
      </SwitchRow>
      <View style={styles.footer}>
        <AppText variant="caption" color="textMuted">
          {explanation}
        </AppText>
        {status === 'unavailable' && (
          <TextButton label={t('common.tryAgain')} onPress={retrySync} style={styles.retry} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.full },
  statusText: { flexShrink: 1 },
  footer: { alignItems: 'flex-start', marginHorizontal: SPACING.xs },
  retry: { marginBottom: -SPACING.md }
});
