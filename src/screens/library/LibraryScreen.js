import Settings from 'lucide-react-native/icons/settings';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LibraryAccessNotice } from '../../components/LibraryAccessNotice';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useImportPhoto } from '../../hooks/useImportPhoto';
import { usePalettes } from '../../hooks/usePalettes';
import { usePhotos } from '../../hooks/usePhotos';
import { ActionBar } from './ActionBar';
import { CardMenu } from './CardMenu';
import { EmptyLibrary } from './EmptyLibrary';
import { PaletteGrid } from './PaletteGrid';
import { ReferenceRow } from './ReferenceRow';
import { StorageNotices } from './StorageNotices';

export function LibraryScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [menuPaletteId, setMenuPaletteId] = useState(null);
  const { palettes, matches, isSearching } = usePalettes(query);
  const photos = usePhotos();
  const photoImport = useImportPhoto();
  const menuPalette = palettes.find((palette) => palette.id === menuPaletteId);

  const resumePendingImport = useEffectEvent(photoImport.resumePendingImport);
  useEffect(() => {
    resumePendingImport();
  }, []);

  function closeSheet() {
    setMenuPaletteId(null);
    photoImport.dismissNotice();
  }

  function renderSheet() {
    if (menuPalette) return <CardMenu palette={menuPalette} onClose={closeSheet} />;
    const access = photoImport.restrictedAccess;
    return access && <LibraryAccessNotice access={access} onPickPhoto={photoImport.pickPhoto} />;
  }

  const actions = {
    onOpenCamera: () => navigation.navigate(ROUTES.camera),
    onImportPhoto: photoImport.importPhoto,
    onCreatePalette: () =>
      navigation.navigate(ROUTES.colorEditor, { target: { type: 'newPalette' } })
  };

  return (
    <Screen sheet={renderSheet()} onCloseSheet={closeSheet}>
      <Header
        left={
          <View style={styles.brand}>
            <Logo size={38} />
            <AppText role="heading" variant="title" isCompact>
              {t('common.appName')}
            </AppText>
          </View>
        }
        right={
          <IconButton
            icon={Settings}
            label={t('settings.title')}
            onPress={() => navigation.navigate(ROUTES.settings)}
          />
        }
      />
      <StorageNotices />
      {palettes.length === 0 && photos.length === 0 ? (
        <EmptyLibrary {...actions} />
      ) : (
        <>
          {(palettes.length > 0 || query !== '') && (
            <SearchField query={query} onChange={setQuery} />
          )}
          <PaletteGrid
            palettes={matches}
            isSearching={isSearching}
            header={photos.length > 0 && !isSearching && <ReferenceRow photos={photos} />}
            onOpenMenu={setMenuPaletteId}
          />
          <ActionBar {...actions} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm }
});
