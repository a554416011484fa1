import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { normalizeName } from '../libs/palette/palette';
import { useLengthError } from './useLengthError';

/** Returns the message that says why `text` is not a valid palette name, or null. */
export function useNameError(text) {
  const { t } = useTranslation();
  const lengthError = useLengthError(text, MAX_NAME_LENGTH);
  return normalizeName(text) === '' ? t('palette.nameRequired') : lengthError;
}
