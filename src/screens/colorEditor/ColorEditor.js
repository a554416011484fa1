import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { MAX_LABEL_LENGTH } from '../../constants/limits';
import { SCREEN_MARGIN, SPACING } from '../../constants/theme';
import { useStores } from '../../hooks/useAppContext';
import { useBottomMargin } from '../../hooks/useBottomMargin';
import { useLengthError } from '../../hooks/useLengthError';
import { commitEdit } from '../../stores/editorTargets';
import { ColorPreview } from './ColorPreview';
import { EditorSheet } from './EditorSheet';
import { PickerTabs } from './PickerTabs';
import { RecentColors } from './RecentColors';
import { Relationships } from './Relationships';
import { StagedColors } from './StagedColors';
import { usePickerColor } from './usePickerColor';
import { useStagedColors } from './useStagedColors';

export function ColorEditor({ target, initialColor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const paddingBottom = useBottomMargin();
  const { hsb, hex, loadHsb, loadHex } = usePickerColor(initialColor.hex);
  const { stagedColors, toggleStagedColor } = useStagedColors(target);
  const [label, setLabel] = useState(initialColor.label);
  const [relationship, setRelationship] = useState('complementary');
  const [sheetType, setSheetType] = useState(null);
  const labelError = useLengthError(label, MAX_LABEL_LENGTH);
  const edit = { color: { hex, label }, initialColor, addedHexColors: stagedColors };

  function handleDone() {
    if (commitEdit(stores, target, edit)) navigation.goBack();
    else setSheetType('save');
  }

  return (
    <Screen
      sheet={
        sheetType && (
          <EditorSheet type={sheetType} target={target} edit={edit} onChange={setSheetType} />
        )
      }
      onCloseSheet={() => setSheetType(null)}
    >
      <Header
        title={t('editor.title')}
        left={
          <TextButton
            label={t('common.cancel')}
            color="textMuted"
            onPress={() => navigation.goBack()}
          />
        }
        right={
          <Button
            isSmall
            label={t('editor.done')}
            disabled={Boolean(labelError)}
            onPress={handleDone}
          />
        }
      />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom }]}
        keyboardShouldPersistTaps="handled"
      >
        <ColorPreview hex={hex} previousHex={initialColor.hex} onChange={loadHex} />
        {target.paletteId && (
          <TextField
            label={t('editor.label')}
            placeholder={t('editor.labelPlaceholder')}
            value={label}
            lengthLimit={MAX_LABEL_LENGTH}
            error={labelError}
            onChangeText={setLabel}
          />
        )}
        {target.type === 'live' && (
          <Button
            isSmall
            variant="secondary"
            icon={Plus}
            label={t('editor.addToPalette')}
            onPress={() => setSheetType('picker')}
          />
        )}
        <PickerTabs hsb={hsb} hex={hex} relationship={relationship} />
        <Relationships
          hsb={hsb}
          hex={hex}
          relationship={relationship}
          stagedColors={stagedColors}
          onSelectRelationship={setRelationship}
          onLoad={loadHsb}
          onToggleStaged={toggleStagedColor}
        />

        <RecentColors onSelect={loadHex} />
      </ScrollView>
      <StagedColors hexColors={stagedColors} onRemove={toggleStagedColor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN }
});
