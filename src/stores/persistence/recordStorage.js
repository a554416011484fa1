import { parseRow, serializeRow, STORAGE_FORMAT_VERSION } from './rowFormat';

/**
 * A zustand PersistStorage for the state `{ records }`, an object keyed by record id. Each record
 * has its own row, `<name>/<id>`. Only records whose reference changed are written, so a row that
 * was not loaded is never removed.
 */
export function createRecordStorage({ storage, writeQueue, onUnreadableRow }, schema) {
  let persistedRecords = {};

  async function getItem(name) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${name}/`));
    const records = {};
    for (const [key, text] of await storage.multiGet(keys)) {
      const record = parseRow(text, schema);
      if (record && key === `${name}/${record.id}`) records[record.id] = record;
      else onUnreadableRow(key);
    }
    persistedRecords = records;
    return { state: { records }, version: STORAGE_FORMAT_VERSION };
  }

  function setItem(name, { state: { records } }) {
    const updatedRows = Object.values(records)
      .filter((record) => record !== persistedRecords[record.id])
      .map((record) => [`${name}/${record.id}`, serializeRow(record)]);
    const removedRows = Object.keys(persistedRecords)
      .filter((id) => !records[id])
      .map((id) => [`${name}/${id}`, null]);
    persistedRecords = records;
    writeQueue.enqueueRows([...updatedRows, ...removedRows]);
  }

  return { getItem, setItem };
}
