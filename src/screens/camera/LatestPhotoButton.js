import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../constants/routes';
import { OVERLAY_COLORS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { usePhotos } from '../../hooks/usePhotos';

/** The newest reference photo, which opens References. */
export function LatestPhotoButton({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [photo] = usePhotos();
  if (!photo) return null;
  return (
    <Touchable
      label={t('references.title')}
      onPress={() => navigation.navigate(ROUTES.references)}
      style={style}
    >
      <PhotoThumbnail photoId={photo.id} style={styles.thumbnail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.foreground,
    borderRadius: 12
  }
});
