import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { toSyncRecord } from '../../../src/libs/sync/syncRecord';
import { buildPalette, buildRevision, buildSnapshotText, buildTombstone } from './palettes';

const PRIVATE_FIELDS = {
  referencePhotoId: '99999999-9999-4999-8999-999999999999',
  localPath: 'file:///photos/private.jpg',
  syncState: 'pending'
};

/**
 * The behaviour that every cloud service has. `getHarness()` returns, for the current test:
 * `createService(storage)`, `getSnapshots()` (`[[name, text]]`), `putSnapshot(name, text)`,
 * `getCallCount()`, `signOut()`, `switchAccount()`, `fillQuota()` and `loseNextWriteResponse()`.
 */
export function defineSyncStoreContract(getHarness) {
  let harness, phone, tablet, palette;
  const getTexts = () => harness.getSnapshots().map(([, text]) => text);

  beforeEach(() => {
    harness = getHarness();
    phone = harness.createService(createFakeStorage());
    tablet = harness.createService(createFakeStorage());
    palette = buildPalette();
  });

  test('creating the service makes no cloud call', () => {
    expect(harness.getCallCount()).toBe(0);
  });

  test('an empty account is available and has no records', async () => {
    expect(await phone.pullRecords(null)).toEqual([]);
    expect(await phone.getStatus()).toBe('available');
  });

  test('a pushed record reaches another device', async () => {
    await phone.pushRecords([palette]);
    expect(await tablet.pullRecords(null)).toEqual([toSyncRecord(palette)]);
  });

  test('a name with emoji, quotes and backslashes arrives unchanged', async () => {
    const name = '👩🏽‍🎨 "Café" \\n 夕焼け 🇯🇵';
    await phone.pushRecords([{ ...palette, name }]);
    expect(await tablet.pullRecords(null)).toMatchObject([{ name }]);
  });

  test('the snapshot holds exactly the allowlisted fields', async () => {
    const swatch = { ...palette.swatches[0], label: 'Sea', ...PRIVATE_FIELDS };
    const fields = { ...PRIVATE_FIELDS, hasReferencePhoto: true, swatches: [swatch] };
    await phone.pushRecords([{ ...palette, ...fields }]);

    const swatchText = `["${swatch.id}","#336699","Sea",1798761600000]`;
    const times = '1798761600000,1798761600000,null';
    expect(harness.getSnapshots()).toEqual([
      [
        expect.stringMatching(/^palettes\.v1\.[0-9a-f-]{36}$/),
        `["${palette.id}","Harbour","manual",true,${times},[${swatchText}]]\n`
      ]
    ]);
  });

  test('a pull returns an old edit that was uploaded after sinceIso', async () => {
    await tablet.pullRecords(null);
    await phone.pushRecords([palette]);
    expect(await tablet.pullRecords('2030-01-01T00:00:00.000Z')).toHaveLength(1);
  });

  test('the later version wins even if the earlier one is pushed last', async () => {
    await tablet.pullRecords(null);
    await phone.pushRecords([buildRevision(palette, 9, { name: 'Later' })]);
    await tablet.pushRecords([buildRevision(palette, 1, { name: 'Earlier' })]);
    expect(await tablet.pullRecords(null)).toMatchObject([{ name: 'Later' }]);
  });

  test('a tombstone replaces the content in the cloud', async () => {
    await phone.pushRecords([palette]);
    await phone.pushRecords([buildTombstone(palette, 1)]);
    expect(await tablet.pullRecords(null)).toMatchObject([{ deletedAt: expect.any(String) }]);
    expect(getTexts().join()).not.toMatch(/Harbour|#336699/);
  });

  test('a device keeps its snapshot and its records across a restart', async () => {
    const storage = createFakeStorage();
    await harness.createService(storage).pushRecords([palette]);
    await harness.createService(storage).pushRecords([buildPalette()]);
    expect(harness.getSnapshots()).toHaveLength(1);
    expect(await tablet.pullRecords(null)).toHaveLength(2);
  });

  test('a push repeated after a lost response stores one copy', async () => {
    harness.loseNextWriteResponse();
    await expect(phone.pushRecords([palette])).rejects.toThrow();
    await phone.pushRecords([palette]);
    expect(getTexts()).toEqual([buildSnapshotText([palette])]);
  });

  test('a corrupt snapshot is skipped and left intact', async () => {
    harness.putSnapshot('palettes.v1.corrupt', '["3f1c');
    await phone.pushRecords([palette]);
    expect(await tablet.pullRecords(null)).toEqual([toSyncRecord(palette)]);
    expect(getTexts()).toContain('["3f1c');
  });

  test('a snapshot of a newer format is reported, skipped and left intact', async () => {
    const text = buildSnapshotText([buildPalette()]);
    harness.putSnapshot('palettes.v2.newer', text);
    await phone.pushRecords([palette]);
    expect(await phone.pullRecords(null)).toEqual([toSyncRecord(palette)]);
    expect(await phone.getStatus()).toBe('newerFormat');
    expect(getTexts()).toContain(text);
  });

  test('a full account rejects a push and still serves a pull', async () => {
    await phone.pushRecords([palette]);
    harness.fillQuota();
    await phone.pullRecords(null);
    const push = phone.pushRecords([buildPalette()]);
    await expect(push).rejects.toMatchObject({ code: 'quotaExceeded' });
    expect(await phone.pullRecords(null)).toEqual([toSyncRecord(palette)]);
  });

  test('without an account nothing is written', async () => {
    harness.signOut();
    await expect(phone.pushRecords([palette])).rejects.toMatchObject({ code: 'noAccount' });
    expect(await phone.getStatus()).toBe('noAccount');
    expect(harness.getSnapshots()).toEqual([]);
  });

  test('no record goes to an account that was switched while the app was closed', async () => {
    const storage = createFakeStorage();
    await harness.createService(storage).pushRecords([palette]);
    harness.switchAccount();
    const push = harness.createService(storage).pushRecords([palette]);
    await expect(push).rejects.toMatchObject({ code: 'accountChanged' });
    expect(harness.getSnapshots()).toEqual([]);
  });

  test('unlinkAccount accepts the new account', async () => {
    await phone.pushRecords([palette]);
    harness.switchAccount();
    await phone.unlinkAccount();
    await phone.pushRecords([palette]);
    expect(getTexts()).toEqual([buildSnapshotText([palette])]);
  });

  test('an aborted signal prevents every cloud call', async () => {
    const controller = new AbortController();
    controller.abort();
    await expect(phone.pushRecords([palette], controller)).rejects.toThrow('aborted');
    expect(harness.getCallCount()).toBe(0);
  });
}
