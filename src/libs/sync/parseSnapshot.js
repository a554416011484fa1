import { decodeRecord, splitLines } from './snapshotFormat';

const LINES_PER_TASK = 25;

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Resolves to the entries of a snapshot. Validation is the costly step, so lines that are in
 * `previousEntries` are reused, and the others are decoded in batches between which the UI can run.
 */
export async function parseSnapshot(text, previousEntries = []) {
  const previousEntriesByLine = new Map(previousEntries.map((entry) => [entry.line, entry]));
  const entries = splitLines(text).map(
    (line) => previousEntriesByLine.get(line) ?? { line, record: undefined }
  );

  const newEntries = entries.filter((entry) => entry.record === undefined);
  for (const [index, entry] of newEntries.entries()) {
    if (index > 0 && index % LINES_PER_TASK === 0) await yieldToEventLoop();
    entry.record = decodeRecord(entry.line);
  }
  return entries;
}
