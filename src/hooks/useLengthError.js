import { useTranslation } from 'react-i18next';
import { countStoredCharacters } from '../libs/text/characters';

/** Returns a message if `text` would be stored with more than `limit` characters, or null. */
export function useLengthError(text, limit) {
  const { t } = useTranslation();
  return countStoredCharacters(text) > limit ? t('common.tooLong', { limit }) : null;
}
