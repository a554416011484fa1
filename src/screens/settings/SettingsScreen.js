import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { APP_VERSION } from '../../constants/app';
import { RADII, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';
import { useBottomMargin } from '../../hooks/useBottomMargin';
import { createThemedStyles, useThemeColors } from '../../hooks/useTheme';
import { AppearancePicker } from './AppearancePicker';
import { SyncSettings } from './SyncSettings';

function Section({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="captionStrong" color="textMuted" style={styles.sectionTitle}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const paddingBottom = useBottomMargin();
  const { appearance, extractCount, updateSettings } = useStore(useStores().settingsStore);

  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Section title={t('settings.appearance')}>
          <View style={styles.card}>
            <AppearancePicker
              appearance={appearance}
              onChange={(value) => updateSettings({ appearance: value })}
            />
          </View>
        </Section>
        <Section title={t('settings.sync')}>
          <SyncSettings />
        </Section>
        <Section title={t('settings.capture')}>
          <View style={[styles.card, styles.stepperCard]}>
            <SwatchBook size={20} color={colors.text} />
            <AppText variant="label" style={styles.text}>
              {t('stepper.label')}
            </AppText>
            <Stepper
              value={extractCount}
              onChange={(value) => updateSettings({ extractCount: value })}
            />
          </View>
        </Section>
        <Section title={t('settings.privacy')}>
          <View style={styles.card}>
            <ShieldCheck size={20} color={colors.text} />
            <View style={styles.text}>
              <AppText variant="label">{t('settings.privacyTitle')}</AppText>
              <AppText variant="caption" color="textMuted">
                {t('settings.privacyNote')}
              </AppText>
            </View>
          </View>
        </Section>
        <View style={styles.about}>
          <Logo size={26} />
          <AppText variant="caption" color="textMuted">
            {t('common.appName')} {APP_VERSION}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.xl, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  section: { gap: SPACING.sm },
  sectionTitle: { marginLeft: SPACING.xs, fontSize: 14 },
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface
  },
  stepperCard: { alignItems: 'center', paddingVertical: SPACING.sm },
  text: { flex: 1, gap: SPACING.xs },
  about: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 }
}));
