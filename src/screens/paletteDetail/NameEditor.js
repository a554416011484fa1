import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/TextField';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useStores } from '../../hooks/useAppContext';
import { useNameError } from '../../hooks/useNameError';
import { selectPalette } from '../../stores/paletteStore';

/** Renames in place. A valid name is saved on submit, on blur and on leaving the screen. */
export function NameEditor({ palette, onFinish }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paletteStore } = useStores();
  const [initialName] = useState(palette.name);
  const [name, setName] = useState(initialName);
  const error = useNameError(name);

  function saveName() {
    if (error) return;
    const state = paletteStore.getState();
    // An untouched field must not undo a rename that sync delivered while it was open.
    if (name !== initialName && selectPalette(state, palette.id))
      state.renamePalette(palette.id, name);
    onFinish();
  }

  useEffect(() => navigation.addListener('beforeRemove', saveName));

  return (
    <TextField
      label={t('palette.name')}
      variant="section"
      value={name}
      lengthLimit={MAX_NAME_LENGTH}
      error={error}
      onChangeText={setName}
      onSubmitEditing={saveName}
      onBlur={saveName}
      autoFocus
      selectTextOnFocus
    />
  );
}
