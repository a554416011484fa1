import { toSyncRecord } from '../../../src/libs/sync/syncRecord';
import { compareVersions } from '../../../src/libs/sync/versionOrder';
import { buildPalette, buildRevision, buildTombstone } from '../../support/sync/palettes';

const palette = buildPalette();
const changeSwatch = (changes) => ({ swatches: [{ ...palette.swatches[0], ...changes }] });

test.each([
  ['a later edit', 'an earlier edit', buildRevision(palette, 2), buildRevision(palette, 1)],
  ['a later edit', 'an earlier deletion', buildRevision(palette, 2), buildTombstone(palette, 1)],
  ['a deletion', 'a simultaneous edit', buildTombstone(palette, 1), buildRevision(palette, 1)],
  ['the greater name', 'a simultaneous edit', { ...palette, name: 'Quay' }, palette],
  [
    'the greater hex',
    'a simultaneous edit',
    { ...palette, ...changeSwatch({ hex: '#FFFFFF' }) },
    palette
  ],
  ['no label', 'a simultaneous label', palette, { ...palette, ...changeSwatch({ label: 'Sea' }) }]
])('%s wins over %s, in either order', (laterName, earlierName, later, earlier) => {
  expect([compareVersions(later, earlier), compareVersions(earlier, later)]).toEqual([1, -1]);
});

test('local fields do not make a different version', () => {
  const local = { ...palette, referencePhotoId: palette.id, syncState: 'conflict' };
  expect(compareVersions(local, toSyncRecord(palette))).toBe(0);
});

test('a tombstone is the same version with and without its content', () => {
  const tombstone = buildTombstone(palette, 1);
  expect(compareVersions(tombstone, toSyncRecord(tombstone))).toBe(0);
});
