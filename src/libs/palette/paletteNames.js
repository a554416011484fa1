import { MAX_NAME_LENGTH } from '../../constants/limits';
import { collapseWhitespace, countCharacters, truncateText } from '../text/characters';

// These letters have no Unicode decomposition, so NFD leaves their accents in place.
const LETTER_EQUIVALENTS = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };

/** Removes the differences that search ignores: case, accents, spacing and typographic quotes. */
export function normalizeSearchText(text) {
  return collapseWhitespace(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F\uFE0F]/g, '')
    .replace(/[øłđßæœıς]/g, (letter) => LETTER_EQUIVALENTS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** Returns `formatName(number)` for the first unused number above the count of `palettes`. */
export function getDefaultName(palettes, formatName) {
  const usedNames = new Set(palettes.map((palette) => palette.name));
  let number = palettes.length + 1;
  while (usedNames.has(formatName(number))) number += 1;
  return formatName(number);
}

/** Appends `suffix`, and shortens `name` as far as the name limit requires. */
export function appendNameSuffix(name, suffix) {
  const maxLength = MAX_NAME_LENGTH - countCharacters(suffix) - 1;
  return `${truncateText(name, maxLength).trimEnd()} ${suffix}`;
}
