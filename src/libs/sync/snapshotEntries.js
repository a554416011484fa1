import { encodeRecord } from './snapshotFormat';
import { toSyncRecord } from './syncRecord';
import { isLaterVersion } from './versionOrder';

// An entry is one line of a snapshot: `{ line, record }`, with a null `record` if it is invalid.

function indexLatestEntries(entries) {
  const entriesById = new Map();
  entries.forEach((entry) => {
    const { record } = entry;
    if (record && isLaterVersion(record, entriesById.get(record.id)?.record)) {
      entriesById.set(record.id, entry);
    }
  });
  return entriesById;
}

/** Returns the latest valid version of each palette in `entries`. */
export function getLatestRecords(entries) {
  return Array.from(indexLatestEntries(entries).values(), (entry) => entry.record);
}

/**
 * Returns the entries of this installation's snapshot after a push of `records`. A record is added
 * only if no snapshot holds that version or a later one, and removed only if another snapshot holds
 * a strictly later one, so two devices can never both drop the latest version. Invalid lines stay.
 */
export function getEntriesAfterPush({ ownEntries, otherEntries, records }) {
  const ownEntriesById = indexLatestEntries(ownEntries);
  const otherEntriesById = indexLatestEntries(otherEntries);

  for (const record of records) {
    const heldEntries = [ownEntriesById.get(record.id), otherEntriesById.get(record.id)];
    if (heldEntries.every((entry) => isLaterVersion(record, entry?.record))) {
      ownEntriesById.set(record.id, { line: encodeRecord(record), record: toSyncRecord(record) });
    }
  }

  const isSuperseded = ({ record }) =>
    otherEntriesById.has(record.id) &&
    isLaterVersion(otherEntriesById.get(record.id).record, record);

  return ownEntries
    .filter((entry) => entry.record === null)
    .concat(Array.from(ownEntriesById.values()).filter((entry) => !isSuperseded(entry)));
}
