import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../constants/routes';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { useThemeColors } from '../../hooks/useTheme';
import { formatShortDate, getRelativeDay } from '../../libs/date/dateLabels';
import { NameEditor } from './NameEditor';

// A longer name is set smaller, so that it leaves the colours in view.
const MAX_TITLE_LENGTH = 28;

export function PaletteHeading({ palette }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const navigation = useNavigation();
  const today = useCurrentDay();
  const [isRenaming, setIsRenaming] = useState(false);
  const { name, swatches, updatedAt, referencePhotoId: photoId, hasReferencePhoto } = palette;
  const hasLocalPhoto = useStore(useStores().photoStore, (state) => photoId in state.records);
  const editedText = t(`detail.edited.${getRelativeDay(updatedAt, today)}`, {
    date: formatShortDate(updatedAt, today)
  });

  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        {isRenaming ? (
          <NameEditor palette={palette} onFinish={() => setIsRenaming(false)} />
        ) : (
          <Touchable
            label={t('detail.rename', { name })}
            onPress={() => setIsRenaming(true)}
            style={styles.nameRow}
          >
            <AppText
              role="heading"
              variant={name.length > MAX_TITLE_LENGTH ? 'section' : 'title'}
              style={styles.name}
            >
              {name}
            </AppText>
            <View>
              <Pencil size={18} color={colors.textMuted} />
            </View>
          </Touchable>
        )}
        <AppText variant="caption" color="textMuted">
          {t('common.colorCount', { count: swatches.length })} · {editedText}
        </AppText>
        {hasReferencePhoto && photoId === null && (
          <View style={styles.remotePhoto}>
            <Smartphone size={14} color={colors.textMuted} />
            <AppText variant="caption" color="textMuted">
              {t('detail.photoElsewhere')}
            </AppText>
          </View>
        )}
      </View>
      {hasLocalPhoto && (
        <Touchable
          label={t('detail.photo')}
          onPress={() => navigation.navigate(ROUTES.photoSampler, { photoId })}
        >
          <PhotoThumbnail photoId={photoId} style={styles.thumbnail} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  nameRow: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm
  },
  name: { flexShrink: 1 },
  remotePhoto: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  thumbnail: { width: 64, height: 64 }
});
