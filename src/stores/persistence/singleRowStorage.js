import { parseRow, serializeRow, STORAGE_FORMAT_VERSION } from './rowFormat';

/** A zustand PersistStorage for a small state that fits in one row. */
export function createSingleRowStorage({ storage, writeQueue, onUnreadableRow }, schema) {
  async function getItem(name) {
    const [[, text]] = await storage.multiGet([name]);
    if (text === null) return null;
    const state = parseRow(text, schema);
    if (state) return { state, version: STORAGE_FORMAT_VERSION };
    onUnreadableRow(name);
    return null;
  }

  function setItem(name, { state }) {
    writeQueue.enqueueRows([[name, serializeRow(state)]]);
  }

  return { getItem, setItem };
}
