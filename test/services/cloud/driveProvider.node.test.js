import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createSnapshotSyncStore } from '../../../src/libs/sync/snapshotSyncStore';
import { SyncError } from '../../../src/libs/sync/syncError';
import { REQUEST_TIMEOUT_MS } from '../../../src/services/cloud/driveClient';
import { createDriveProvider } from '../../../src/services/cloud/driveProvider';
import { startDriveServer } from '../../support/sync/driveServer';
import { buildPalette, buildRevision, buildSnapshotText } from '../../support/sync/palettes';
import { defineSyncStoreContract } from '../../support/sync/syncStoreContract';

let drive, account;

function createStubAccount() {
  let tokenNumber = 1;
  return {
    accountId: 'account-1',
    async getAccountId() {
      if (this.accountId === null) throw new SyncError('noAccount', 'accountId is null');
      return this.accountId;
    },
    getAccessToken: async () => `token-${tokenNumber}`,
    discardAccessToken: jest.fn(async () => (tokenNumber += 1))
  };
}

function createService(storage = createFakeStorage(), fetch = drive.fetch) {
  const provider = createDriveProvider({ fetch, baseUrl: drive.baseUrl, account });
  return createSnapshotSyncStore({ provider, storage });
}

const takeRequestMethods = () => drive.requests.splice(0).map(({ method }) => method);

beforeEach(async () => {
  drive = await startDriveServer();
  account = createStubAccount();
});

afterEach(() => drive.close());

describe('contract', () => {
  defineSyncStoreContract(() => ({
    createService,
    getSnapshots: () => drive.files.map(({ name, text }) => [name, text]),
    putSnapshot: drive.addFile,
    getCallCount: () => drive.requests.length,
    signOut: () => (account.accountId = null),
    fillQuota: () => (drive.isFull = true),
    loseNextWriteResponse: () => (drive.shouldLoseWriteResponse = true),
    switchAccount() {
      account.accountId = 'account-2';
      drive.files = [];
    }
  }));
});

test('a pull follows every page of the file list', async () => {
  for (let index = 0; index < 5; index += 1) {
    drive.addFile(`palettes.v1.device-${index}`, buildSnapshotText([buildPalette()]));
  }
  expect(await createService().pullRecords(null)).toHaveLength(5);
});

test('an unchanged pull and a push cost one request each', async () => {
  const service = createService();
  drive.addFile('palettes.v1.other', buildSnapshotText([buildPalette()]));
  await service.pushRecords([buildPalette()]);
  takeRequestMethods();

  await service.pullRecords(null);
  await service.pushRecords([buildPalette()]);
  expect(takeRequestMethods()).toEqual(['GET', 'PATCH']);
});

test('the request bodies hold only the file name, its parent and the snapshot', async () => {
  const service = createService();
  const palettes = [buildPalette({ name: 'Café 🎨' }), buildPalette()];
  await service.pushRecords([palettes[0]]);
  await service.pushRecords([palettes[1]]);

  const boundary = drive.requests[1].headers['content-type'].split('boundary=')[1];
  expect(drive.requests.map(({ body }) => body)).toEqual([
    '',
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n` +
      `{"name":"${drive.files[0].name}","parents":["appDataFolder"]}\r\n` +
      `--${boundary}\r\nContent-Type: text/plain; charset=UTF-8\r\n\r\n` +
      `${buildSnapshotText([palettes[0]])}\r\n--${boundary}--`,
    buildSnapshotText(palettes)
  ]);
});

test('a 401 is retried with a new token', async () => {
  drive.validToken = 'token-2';
  expect(await createService().pullRecords(null)).toEqual([]);
  expect(account.discardAccessToken.mock.calls).toEqual([['token-1']]);
});

test('a second 401 is a refusal', async () => {
  drive.validToken = 'revoked';
  await expect(createService().pullRecords(null)).rejects.toMatchObject({ code: 'refused' });
  expect(drive.requests).toHaveLength(2);
});

test.each([
  [403, 'insufficientPermissions', 'refused'],
  [403, 'accessNotConfigured', 'refused'],
  [403, 'rateLimitExceeded', 'serviceError'],
  [403, 'userRateLimitExceeded', 'serviceError'],
  [429, 'rateLimitExceeded', 'serviceError'],
  [500, 'backendError', 'serviceError'],
  [503, 'backendError', 'serviceError']
])('status %i with reason %s rejects with %s', async (status, reason, code) => {
  drive.failNextRequest(status, reason);
  await expect(createService().pullRecords(null)).rejects.toMatchObject({ code });
});

test('a 403 without a JSON body is a refusal', async () => {
  drive.answerNextRequest(403, '<html>Forbidden</html>');
  await expect(createService().pullRecords(null)).rejects.toMatchObject({ code: 'refused' });
});

test.each(['<html>Wi-Fi login</html>', '{}'])(
  'the file list %s is not taken as an empty account',
  async (body) => {
    drive.answerNextRequest(200, body);
    await expect(createService().pushRecords([buildPalette()])).rejects.toThrow();
    expect(drive.files).toEqual([]);
  }
);

test('a dropped connection rejects with offline', async () => {
  drive.shouldLoseWriteResponse = true;
  const push = createService().pushRecords([buildPalette()]);
  await expect(push).rejects.toMatchObject({ code: 'offline' });
});

test('a request without a response is aborted after the timeout', async () => {
  jest.useFakeTimers();
  const fetchUntilAborted = (url, { signal }) =>
    new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  const pull = createService(undefined, fetchUntilAborted).pullRecords(null);
  const failure = pull.catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  jest.useRealTimers();
  expect(await failure).toMatchObject({ code: 'offline' });
});

test('a 404 on update creates the snapshot again', async () => {
  const service = createService();
  await service.pushRecords([buildPalette()]);
  drive.files = [];
  await service.pushRecords([buildPalette()]);
  expect(await createService().pullRecords(null)).toHaveLength(2);
});

test('of two files with the name of this device, both are read and one is updated', async () => {
  const service = createService();
  const palette = buildPalette();
  await service.pushRecords([palette]);
  const duplicateText = buildSnapshotText([buildPalette()]);
  drive.addFile(drive.files[0].name, duplicateText);

  expect(await service.pullRecords(null)).toHaveLength(2);
  const revision = buildRevision(palette, 1);
  await service.pushRecords([revision]);
  expect(drive.files.map(({ text }) => text)).toEqual([
    buildSnapshotText([revision]),
    duplicateText
  ]);
});
