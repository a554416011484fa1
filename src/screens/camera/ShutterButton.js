import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming
} from 'react-native-reanimated';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../constants/routes';
import { OVERLAY_COLORS, RADII } from '../../constants/theme';
import { useServices, useStores } from '../../hooks/useAppContext';
import { useToast } from '../../hooks/useToast';

export function ShutterButton({ disabled }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { system } = useServices();
  const { liveStore } = useStores();
  const showToast = useToast();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  async function takePhoto() {
    system.playHaptic();
    scale.set(withSequence(withTiming(0.82, { duration: 70 }), withTiming(1, { duration: 160 })));
    try {
      const photoId = await liveStore.getState().takePhoto();
      const onPress = () => navigation.navigate(ROUTES.photoSampler, { photoId });
      showToast({
        message: t('camera.photoSaved'),
        photoId,
        action: { label: t('camera.openPhoto'), onPress }
      });
    } catch {
      showToast({ message: t('camera.photoFailed') });
    }
  }

  return (
    <Touchable
      label={t('camera.shutter')}
      disabled={disabled}
      onPress={takePhoto}
      style={styles.ring}
    >
      <Animated.View style={[styles.disc, scaleStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 78,
    height: 78,
    padding: 4,
    borderWidth: 4,
    borderColor: OVERLAY_COLORS.foreground,
    borderRadius: RADII.full
  },
  disc: { flex: 1, borderRadius: RADII.full, backgroundColor: OVERLAY_COLORS.foreground }
});
