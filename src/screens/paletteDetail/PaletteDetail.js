import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { BUTTON_HEIGHT, SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useBottomMargin } from '../../hooks/useBottomMargin';
import { ConflictNotice } from './ConflictNotice';
import { DetailSheet } from './DetailSheet';
import { PaletteHeading } from './PaletteHeading';
import { SwatchList } from './SwatchList';
import { useHandoff } from './useHandoff';
import { useSwatchActions } from './useSwatchActions';

export function PaletteDetail({ palette, onDelete }) {
  const { t } = useTranslation();

  const paddingBottom = useBottomMargin();
  const scrollRef = useAnimatedRef();
  const [sheetType, setSheetType] = useState(null);
  const handoff = useHandoff(palette, setSheetType);
  const swatchActions = useSwatchActions(palette.id);

  const sheet = sheetType && (
    <DetailSheet
      type={sheetType}
      palette={palette}
      handoff={handoff}
      onChange={setSheetType}
      onDelete={onDelete}
    />
  );

  return (
    <Screen sheet={sheet} onCloseSheet={() => setSheetType(null)}>
      <Header
        right={
          <IconButton
            icon={Ellipsis}
            label={t('detail.menu')}
            onPress={() => setSheetType('menu')}
          />
        }
      />
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <PaletteHeading palette={palette} />
        <ConflictNotice palette={palette} />
        <SwatchList swatches={palette.swatches} actions={swatchActions} scrollRef={scrollRef} />
      </Animated.ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <Button
          variant="secondary"
          icon={Send}
          label={t('handoff.send')}
          onPress={handoff.sendToDrawingApp}
          style={styles.sendButton}
        />
        <IconButton
          icon={Plus}
          label={t('detail.addColor')}
          color="onAccent"
          background="accent"
          size={BUTTON_HEIGHT}
          iconSize={26}
          onPress={swatchActions.addSwatch}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md
  },
  sendButton: { flex: 1 }
});
