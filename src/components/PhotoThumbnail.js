import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useServices } from '../hooks/useAppContext';
import { createThemedStyles, useThemeColors } from '../hooks/useTheme';
import { getThumbnailName } from '../stores/photoStore';
import { AppText } from './AppText';

/** A reference photo's thumbnail, or a placeholder with `missingText` if its file is missing. */
export function PhotoThumbnail({ photoId, missingText, style }) {
  const styles = useStyles();
  const colors = useThemeColors();
  const { files } = useServices();
  // Holds an id, not a flag, because lists reuse this component for other photos.
  const [missingPhotoId, setMissingPhotoId] = useState(null);

  return (
    <View style={[styles.thumbnail, style]}>
      {missingPhotoId === photoId ? (
        <>
          <ImageOff size={22} color={colors.textMuted} />
          {missingText && (
            <AppText variant="caption" color="textMuted" isCompact>
              {missingText}
            </AppText>
          )}
        </>
      ) : (
        <Image
          aria-hidden
          source={{ uri: files.getPhotoUri(getThumbnailName(photoId)) }}
          recyclingKey={photoId}
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          onError={() => setMissingPhotoId(photoId)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: colors.controlBackground
  }
}));
