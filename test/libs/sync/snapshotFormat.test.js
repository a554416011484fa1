import * as fc from 'fast-check';
import { createFakeCloud, createFakeCloudService } from '../../../dev/fakes/fakeCloud';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { decodeRecord, encodeRecord, splitLines } from '../../../src/libs/sync/snapshotFormat';
import { toSyncRecord } from '../../../src/libs/sync/syncRecord';
import snapshotV1 from '../../fixtures/syncSnapshotV1.json';
import { buildPalette } from '../../support/sync/palettes';

const [SWATCH] = buildPalette().swatches;

test('a snapshot of format version 1 opens', async () => {
  const cloud = createFakeCloud({ snapshots: new Map([[snapshotV1.name, snapshotV1.text]]) });
  const storage = createFakeStorage();
  const service = createFakeCloudService({ cloud, storage, network: createFakeNetwork() });

  expect(await service.pullRecords(null)).toEqual([
    {
      id: '6f1c2a9e-3b4d-4e5f-8a6b-1c2d3e4f5a60',
      name: 'Café 🌅',
      swatches: [
        {
          id: 'a1b2c3d4-0001-4000-8000-000000000001',
          hex: '#336699',
          label: 'Sea',
          createdAt: '2027-01-01T00:00:00.000Z'
        },
        {
          id: 'a1b2c3d4-0002-4000-8000-000000000002',
          hex: '#FFAA00',
          label: null,
          createdAt: '2027-01-02T00:00:00.500Z'
        }
      ],
      referencePhotoId: null,
      hasReferencePhoto: true,
      source: 'camera',
      createdAt: '2027-01-01T00:00:00.000Z',
      updatedAt: '2027-01-02T00:00:00.500Z',
      deletedAt: null
    },
    {
      id: '9d8c7b6a-5f4e-4d3c-9b2a-0f1e2d3c4b50',
      name: '',
      swatches: [],
      referencePhotoId: null,
      hasReferencePhoto: false,
      source: 'manual',
      createdAt: '2027-01-01T00:00:00.000Z',
      updatedAt: '2027-01-03T00:00:00.000Z',
      deletedAt: '2027-01-03T00:00:00.000Z'
    }
  ]);
});

test('the encoder still writes format version 1 byte for byte', () => {
  const lines = splitLines(snapshotV1.text);
  expect(lines.map(decodeRecord).map(encodeRecord)).toEqual(lines);
});

test('any name survives a round trip on one line', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 25 }), (text) => {
      const palette = buildPalette({ name: `a\n${text}` });
      expect(splitLines(encodeRecord(palette)).map(decodeRecord)).toEqual([toSyncRecord(palette)]);
    })
  );
});

test.each([
  ['an id that is not a UUID', { id: '__proto__' }],
  ['a blank name', { name: ' ' }],
  ['a name of 61 characters', { name: 'x'.repeat(61) }],
  ['an unknown source', { source: 'web' }],
  ['no swatch', { swatches: [] }],
  ['33 swatches', { swatches: Array.from({ length: 33 }, () => buildPalette().swatches[0]) }],
  ['a repeated swatch id', { swatches: [SWATCH, SWATCH] }],
  ['an invalid hex', { swatches: [{ ...SWATCH, hex: 'red' }] }],
  ['a null timestamp', { updatedAt: 'not a date' }],
  ['a timestamp after the year 9999', { updatedAt: '+010000-01-01T00:00:00.000Z' }]
])('decodeRecord rejects a record with %s', (description, fields) => {
  expect(decodeRecord(encodeRecord(buildPalette(fields)))).toBeNull();
});

test('decodeRecord rejects every truncation of a line', () => {
  const line = encodeRecord(buildPalette());
  const records = Array.from(line, (_, length) => decodeRecord(line.slice(0, length)));
  expect(records.filter((record) => record !== null)).toEqual([]);
});

test('decodeRecord rejects arbitrary JSON', () => {
  fc.assert(fc.property(fc.json(), (line) => decodeRecord(line) === null));
});
