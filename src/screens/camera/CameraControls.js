import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Stepper } from '../../components/Stepper';
import { ROUTES } from '../../constants/routes';
import { OVERLAY_COLORS, SCREEN_MARGIN, SPACING, THEME_COLORS } from '../../constants/theme';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useBottomMargin } from '../../hooks/useBottomMargin';
import { LatestPhotoButton } from './LatestPhotoButton';
import { RoundControl } from './RoundControl';
import { ShutterButton } from './ShutterButton';
import { SwatchBar } from './SwatchBar';

const COLORS = THEME_COLORS.dark;

export function CameraControls({ status, onSave, onLayout }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { liveStore } = useStores();
  const paddingBottom = useBottomMargin();
  const swatches = useStore(liveStore, (state) => state.swatches);
  const colorCount = useStore(liveStore, (state) => state.colorCount);
  const { freezeFrame, unfreezeFrame, setColorCount } = liveStore.getState();
  const isFrozen = status === 'frozen';
  const isDisabled = !isFrozen && status !== 'live';

  function handleFreeze() {
    freezeFrame();
    system.playHaptic();
  }

  function handleSave() {
    if (!isFrozen) handleFreeze();
    onSave();
  }

  function openEditor(index) {
    const target = { type: 'live', index };
    navigation.navigate(ROUTES.colorEditor, { initialHex: swatches[index], target });
  }

  return (
    <View style={[styles.controls, { paddingBottom }]} onLayout={onLayout}>
      <View style={styles.stepperRow}>
        <LatestPhotoButton style={styles.latestPhoto} />
        <Stepper
          value={colorCount}
          text={t('common.colorCount', { count: colorCount })}
          onChange={setColorCount}
          backgroundColor={OVERLAY_COLORS.control}
        />
      </View>
      <SwatchBar
        swatches={swatches}
        colorCount={colorCount}
        isFrozen={isFrozen}
        onPress={isFrozen ? openEditor : handleFreeze}
      />
      <View style={styles.buttonRow}>
        <RoundControl
          icon={isFrozen ? Play : Snowflake}
          label={isFrozen ? t('camera.unfreeze') : t('camera.freeze')}
          color={isFrozen ? COLORS.background : COLORS.text}
          backgroundColor={isFrozen ? OVERLAY_COLORS.foreground : OVERLAY_COLORS.controlLight}
          disabled={isDisabled}
          onPress={isFrozen ? unfreezeFrame : handleFreeze}
        />
        <ShutterButton disabled={isDisabled} />
        <RoundControl
          icon={Check}
          label={t('camera.savePalette')}
          color={COLORS.onAccent}
          backgroundColor={COLORS.accent}
          disabled={isDisabled}
          onPress={handleSave}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 14, paddingHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  stepperRow: { alignItems: 'center', pointerEvents: 'box-none' },
  latestPhoto: { position: 'absolute', left: 0 },
  buttonRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.lg
  }
});
