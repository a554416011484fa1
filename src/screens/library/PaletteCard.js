import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SwatchStrip } from '../../components/SwatchStrip';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { formatShortDate, getRelativeDay } from '../../libs/date/dateLabels';
import { getHexColors } from '../../libs/palette/palette';

const STRIP_HEIGHT = 96;

export const PaletteCard = memo(function PaletteCard({ palette, onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useCurrentDay();
  const { id, name, swatches, updatedAt } = palette;
  const colorCount = t('common.colorCount', { count: swatches.length });
  const date = t(`date.${getRelativeDay(updatedAt, today)}`, {
    date: formatShortDate(updatedAt, today)
  });

  return (
    <Card
      label={`${name}, ${colorCount}, ${date}`}
      onPress={() => navigation.navigate(ROUTES.paletteDetail, { paletteId: id })}
      onLongPress={() => onOpenMenu(id)}
      accessory={
        <IconButton
          icon={Ellipsis}
          label={t('library.cardMenu', { name })}
          color="textMuted"
          background="transparent"
          iconSize={18}
          onPress={() => onOpenMenu(id)}
          style={styles.menuButton}
        />
      }
    >
      <SwatchStrip hexColors={getHexColors(palette)} height={STRIP_HEIGHT} isInset />
      <View style={styles.text}>
        <AppText variant="control" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted" style={styles.detail}>
          {colorCount} · {date}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  text: { gap: 2, paddingLeft: SPACING.md, paddingRight: SPACING.xs, paddingVertical: 10 },
  name: { marginRight: 28, fontSize: 15, lineHeight: 20 },
  detail: { fontSize: 12 },
  menuButton: { position: 'absolute', top: STRIP_HEIGHT - 2, right: -2 }
});
