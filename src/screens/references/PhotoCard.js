import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { SwatchStrip } from '../../components/SwatchStrip';
import { ROUTES } from '../../constants/routes';
import { OVERLAY_COLORS, RADII, SHADOWS, SPACING } from '../../constants/theme';
import { createThemedStyles, useThemeColors } from '../../hooks/useTheme';
import { formatDateTime } from '../../libs/date/dateLabels';

export const PhotoCard = memo(function PhotoCard({ photo, isSelecting, isSelected, onToggle }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useThemeColors();
  const navigation = useNavigation();
  const togglePhoto = () => onToggle(photo.id);
  const openPhoto = () => navigation.navigate(ROUTES.photoSampler, { photoId: photo.id });

  return (
    <Card
      role={isSelecting ? 'checkbox' : 'button'}
      label={t('references.photoLabel', { date: formatDateTime(photo.createdAt) })}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={isSelecting ? togglePhoto : openPhoto}
      onLongPress={togglePhoto}
    >
      <PhotoThumbnail
        photoId={photo.id}
        missingText={t('references.missing')}
        style={styles.photo}
      />
      <SwatchStrip hexColors={photo.hexColors} height={24} isInset />
      {isSelected && <View style={styles.selectionOutline} />}
      {isSelecting && (
        <View style={[styles.checkbox, isSelected && styles.checked]}>
          {isSelected && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
        </View>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  photo: { aspectRatio: 9 / 8, borderRadius: 0 },
  selectionOutline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: RADII.card
  },
  checkbox: {
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.foreground,
    borderRadius: RADII.full,
    backgroundColor: OVERLAY_COLORS.controlLight,
    boxShadow: SHADOWS.handle
  },
  checked: { backgroundColor: colors.accent }
}));
