export const STORAGE_FORMAT_VERSION = 1;

export function serializeRow(data) {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

/** Returns the row's data, or null if `text` is corrupt, of another version or fails `schema`. */
export function parseRow(text, schema) {
  try {
    const { version, data } = JSON.parse(text);
    return version === STORAGE_FORMAT_VERSION ? schema.parse(data) : null;
  } catch {
    return null;
  }
}
