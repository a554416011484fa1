import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useStores } from '../../hooks/useAppContext';
import { selectPalette } from '../../stores/paletteStore';
import { PaletteDetail } from './PaletteDetail';

/** Route params: `{ paletteId }`. */
export function PaletteDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { paletteId } = route.params;
  const { paletteStore } = useStores();
  const palette = useStore(paletteStore, (state) => selectPalette(state, paletteId));
  const [isDeletedLocally, setIsDeletedLocally] = useState(false);

  function deletePalette() {
    setIsDeletedLocally(true);
    paletteStore.getState().deletePalette(paletteId);
    navigation.goBack();
  }

  if (palette) return <PaletteDetail key={paletteId} palette={palette} onDelete={deletePalette} />;

  return (
    <Screen>
      <Header />
      {!isDeletedLocally && (
        <EmptyState
          icon={CloudOff}
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        >
          <Button label={t('detail.backToLibrary')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
