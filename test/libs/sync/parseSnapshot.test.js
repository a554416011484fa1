import { parseSnapshot } from '../../../src/libs/sync/parseSnapshot';
import { buildPalette, buildRevision, buildSnapshotText } from '../../support/sync/palettes';

test('an invalid line does not hide the lines after it', async () => {
  const entries = await parseSnapshot(`{"broken\n${buildSnapshotText([buildPalette()])}`);
  expect(entries).toMatchObject([{ record: null }, { record: { name: 'Harbour' } }]);
});

test('only changed lines are decoded again', async () => {
  const [unchanged, changed] = [buildPalette(), buildPalette()];
  const previousEntries = await parseSnapshot(buildSnapshotText([unchanged, changed]));
  const text = buildSnapshotText([unchanged, buildRevision(changed, 1, { name: 'Quay' })]);
  const entries = await parseSnapshot(text, previousEntries);
  expect(entries[0].record).toBe(previousEntries[0].record);
  expect(entries[1].record.name).toBe('Quay');
});

test('other tasks run while a large snapshot is decoded', async () => {
  const task = jest.fn();
  setTimeout(task, 0);
  const palettes = Array.from({ length: 100 }, () => buildPalette());
  const entries = await parseSnapshot(buildSnapshotText(palettes));
  expect(task).toHaveBeenCalled();
  expect(entries.map(({ record }) => record.id)).toEqual(palettes.map(({ id }) => id));
});
