import Pipette from 'lucide-react-native/icons/pipette';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles, useThemeColors } from '../../hooks/useTheme';
import { PhotoView } from './PhotoView';
import { SamplerSheet } from './SamplerSheet';
import { Tray } from './Tray';
import { useDiscardGuard } from './useDiscardGuard';
import { useSamplerPhoto } from './useSamplerPhoto';
import { useTrayActions } from './useTrayActions';

const MIN_WIDTH_FOR_BUTTON_ICONS = 375;

/** Route params: `{ photoId }` for a reference photo, or `{ importedUri }` for a picked file. */
export function PhotoSamplerScreen({ route }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const { width, fontScale } = useWindowDimensions();
  const photo = useSamplerPhoto(route.params);
  const { isExtracting, extractColors, addSampledColor } = useTrayActions();
  const [viewSize, onLayout] = useLayoutSize();
  const [isEyedropperOn, setIsEyedropperOn] = useState(true);
  const [sheet, setSheet] = useState(null);
  useDiscardGuard((action) => setSheet({ type: 'discard', action }));

  const hasButtonIcons = width / fontScale >= MIN_WIDTH_FOR_BUTTON_ICONS;

  return (
    <Screen
      sheet={
        sheet && (
          <SamplerSheet sheet={sheet} photo={photo} origin={route.params} onChange={setSheet} />
        )
      }
      onCloseSheet={() => setSheet(null)}
      toastPosition="top"
    >
      <Header
        right={
          <>
            <Button
              isSmall
              variant="secondary"
              icon={hasButtonIcons && Sparkles}
              label={t('sampler.autoExtract')}
              disabled={!photo}
              isBusy={isExtracting}
              onPress={extractColors}
              style={styles.tool}
            />
            <Button
              isSmall
              role="switch"
              variant={isEyedropperOn ? 'primary' : 'secondary'}
              icon={hasButtonIcons && Pipette}
              label={t('sampler.eyedropper')}
              aria-checked={isEyedropperOn}
              disabled={!photo}
              onPress={() => setIsEyedropperOn(!isEyedropperOn)}
              style={styles.tool}
            />
          </>
        }
      />
      <View style={styles.photoArea} onLayout={onLayout}>
        {photo && viewSize ? (
          <PhotoView
            key={`${viewSize.width}x${viewSize.height}`}
            photo={photo}
            viewSize={viewSize}
            isEyedropperOn={isEyedropperOn}
            onSample={addSampledColor}
          />
        ) : (
          <>
            <ActivityIndicator aria-hidden color={colors.textMuted} />
            <AppText variant="caption" color="textMuted">
              {t('sampler.loading')}
            </AppText>
          </>
        )}
      </View>
      <Tray isEyedropperOn={isEyedropperOn} onOpenSheet={setSheet} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tool: { flexShrink: 1, paddingHorizontal: SPACING.md },
  photoArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    backgroundColor: colors.controlBackground
  }
}));
