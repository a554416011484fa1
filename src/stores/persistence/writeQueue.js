const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Serializes writes to `storage`, keeps only the latest value of each key, and retries failed
 * writes with exponential backoff. `onWriteResult(isSuccess)` is called after each attempt.
 */
export function createWriteQueue(storage, onWriteResult) {
  const pendingRows = new Map();
  let lastFlush = Promise.resolve(true);
  let retryTimer = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  async function writeRows(rows) {
    const updatedRows = rows.filter(([, value]) => value !== null);
    const removedKeys = rows.filter(([, value]) => value === null).map(([key]) => key);
    // Removals go first because they free space on a full disk.
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    if (updatedRows.length > 0) await storage.multiSet(updatedRows);
  }

  async function writePendingRows() {
    if (pendingRows.size === 0) return true;
    clearTimeout(retryTimer);
    const rows = [...pendingRows];
    try {
      await writeRows(rows);
    } catch {
      retryTimer = setTimeout(flushWrites, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      onWriteResult(false);
      return false;
    }
    for (const [key, value] of rows) {
      if (pendingRows.get(key) === value) pendingRows.delete(key);
    }
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    onWriteResult(true);
    return true;
  }

  /** Resolves to whether every row queued so far is in storage. Never rejects. */
  function flushWrites() {
    lastFlush = lastFlush.then(writePendingRows);
    return lastFlush;
  }

  /** `rows` is an array of `[key, value]`; a null value removes the key. */
  function enqueueRows(rows) {
    if (rows.length === 0) return;
    for (const [key, value] of rows) pendingRows.set(key, value);
    flushWrites();
  }

  return { enqueueRows, flushWrites };
}
