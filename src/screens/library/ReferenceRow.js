import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GRID_INSET } from '../../components/Grid';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { formatDateTime } from '../../libs/date/dateLabels';

const MAX_THUMBNAIL_COUNT = 12;

export function ReferenceRow({ photos }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('references.title')}>
        <TextButton
          label={t('library.seeAll', { count: photos.length })}
          onPress={() => navigation.navigate(ROUTES.references)}
        />
      </SectionHeader>
      <HorizontalScroller gap={SPACING.sm}>
        {photos.slice(0, MAX_THUMBNAIL_COUNT).map(({ id, createdAt }) => (
          <Touchable
            key={id}
            label={t('references.photoLabel', { date: formatDateTime(createdAt) })}
            onPress={() => navigation.navigate(ROUTES.photoSampler, { photoId: id })}
          >
            <PhotoThumbnail photoId={id} style={styles.thumbnail} />
          </Touchable>
        ))}
      </HorizontalScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginHorizontal: GRID_INSET, marginBottom: SPACING.sm },
  thumbnail: { width: 76, height: 76 }
});
