import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { MOTION_DURATION_MS } from '../constants/theme';
import { useNameError } from '../hooks/useNameError';
import { SheetActions } from './SheetActions';
import { SheetContent } from './SheetContent';
import { SwatchStrip } from './SwatchStrip';
import { TextField } from './TextField';

/** Sheet content that asks for a palette name. `children` appear above the buttons. */
export function NameForm({
  title,
  message,
  hexColors,
  initialName,
  isBusy,
  onSubmit,
  onCancel,
  children
}) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const error = useNameError(name);
  const inputRef = useRef(null);

  // The keyboard opens once the sheet has slid in, so that the two movements do not compete.
  useEffect(() => {
    const timer = setTimeout(() => inputRef.current.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function submitName() {
    if (!error && !isBusy) onSubmit(name);
  }

  return (
    <SheetContent title={title} message={message}>
      <SwatchStrip hexColors={hexColors} height={72} />
      <TextField
        label={t('palette.name')}
        placeholder={t('palette.name')}
        value={name}
        lengthLimit={MAX_NAME_LENGTH}
        error={error}
        onChangeText={setName}
        onSubmitEditing={submitName}
        ref={inputRef}
        selectTextOnFocus
      />
      {children}
      <SheetActions
        label={t('common.save')}
        disabled={Boolean(error)}
        isBusy={isBusy}
        onPress={submitName}
        onCancel={onCancel}
      />
    </SheetContent>
  );
}
