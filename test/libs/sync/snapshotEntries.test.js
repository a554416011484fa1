import { getEntriesAfterPush } from '../../../src/libs/sync/snapshotEntries';
import { encodeRecord } from '../../../src/libs/sync/snapshotFormat';
import { buildPalette, buildRevision } from '../../support/sync/palettes';

const earlier = buildPalette();
const later = buildRevision(earlier, 1);
const createEntry = (record) => ({ line: encodeRecord(record), record });

test.each([
  ['adds a record that no snapshot holds', { records: [earlier], expected: [earlier] }],
  ['adds a record later than any other', { other: [earlier], records: [later], expected: [later] }],
  ['replaces its earlier version', { own: [earlier], records: [later], expected: [later] }],
  ['keeps its later version', { own: [later], records: [earlier], expected: [later] }],
  ['skips a version held elsewhere', { other: [later], records: [later], expected: [] }],
  ['skips a superseded version', { other: [later], records: [earlier], expected: [] }],
  [
    'keeps a version that is also held elsewhere',
    { own: [later], other: [later], expected: [later] }
  ],
  ['drops a superseded version', { own: [earlier], other: [later], expected: [] }]
])('a push %s', (description, { own = [], other = [], records = [], expected }) => {
  const entries = getEntriesAfterPush({
    ownEntries: own.map(createEntry),
    otherEntries: other.map(createEntry),
    records
  });
  expect(entries.map(({ line }) => line)).toEqual(expected.map(encodeRecord));
});

test('a push keeps the invalid lines of its own snapshot', () => {
  const ownEntries = [{ line: '["3f1c', record: null }];
  const entries = getEntriesAfterPush({ ownEntries, otherEntries: [], records: [later] });
  expect(entries.map(({ line }) => line)).toEqual(['["3f1c', encodeRecord(later)]);
});
