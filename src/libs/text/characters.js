import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts grapheme clusters, so that an emoji sequence is one character. */
export function countCharacters(text) {
  return countGraphemes(text);
}

/** Keeps the first `maxLength` grapheme clusters of `text`. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return Array.from(splitGraphemes(text)).slice(0, maxLength).join('');
}

/** Replaces each run of whitespace or control characters with one space, and trims the ends. */
export function collapseWhitespace(text) {
  return text.replace(/[\s\u0000-\u001F\u007F\u200B]+/g, ' ').trim();
}

/** Counts the characters of `text` as it is stored, which is with its whitespace collapsed. */
export function countStoredCharacters(text) {
  return countCharacters(collapseWhitespace(text));
}
