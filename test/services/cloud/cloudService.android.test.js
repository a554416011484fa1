import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createCloudService } from '../../../src/services/cloud/cloudService';
import { createGoogleAccount } from '../../../src/services/cloud/googleAccount';

const mockNativeMethods = {};

// The package's `exports` map hides this module, so it is mocked by path.
jest.mock(
  '../../../node_modules/@react-native-google-signin/google-signin/lib/module/spec/NativeGoogleSignin',
  () => {
    const getConstants = () => ({
      SIGN_IN_CANCELLED: '12501',
      SIGN_IN_REQUIRED: '4',
      PLAY_SERVICES_NOT_AVAILABLE: 'PLAY_SERVICES_NOT_AVAILABLE'
    });
    const get = (target, name) => target[name] ?? mockNativeMethods[name];
    return { NativeModule: new Proxy({ getConstants }, { get }) };
  }
);

const createUser = (id) => ({ user: { id, email: 'collector@example.com' } });
const createNativeError = (code, message = code) => Object.assign(new Error(message), { code });
const REFUSAL = createNativeError(
  'getTokens',
  'Failed authentication recovery attempt, probably user-rejected.'
);

let account;

beforeEach(() => {
  Object.assign(mockNativeMethods, {
    configure: jest.fn().mockResolvedValue(null),
    playServicesAvailable: jest.fn().mockResolvedValue(true),
    signOut: jest.fn().mockResolvedValue(null),
    signIn: jest.fn().mockResolvedValue(createUser('account-1')),
    signInSilently: jest.fn().mockResolvedValue(createUser('account-1')),
    getTokens: jest.fn().mockResolvedValue({ accessToken: 'token-1' }),
    clearCachedAccessToken: jest.fn().mockResolvedValue(null)
  });
  account = createGoogleAccount();
});

describe('cloud service', () => {
  let storage, service, fetchMock;

  beforeEach(() => {
    const response = { status: 200, text: async () => '{"files":[]}' };
    fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
    storage = createFakeStorage();
    service = createCloudService({ storage });
  });

  afterEach(() => fetchMock.mockRestore());

  test('creating it calls neither Google sign-in nor Drive', () => {
    for (const method of [fetchMock, ...Object.values(mockNativeMethods)]) {
      expect(method).not.toHaveBeenCalled();
    }
  });

  test('a pull calls Drive with the token and opens no chooser', async () => {
    await service.pullRecords(null);
    expect(fetchMock).toHaveBeenCalledWith(
      expect.stringContaining('https://www.googleapis.com/drive/v3/files?spaces=appDataFolder'),
      expect.objectContaining({ headers: { Authorization: 'Bearer token-1' } })
    );
    expect(mockNativeMethods.signIn).not.toHaveBeenCalled();
  });

  test('of the account, only its id is stored', async () => {
    await service.pullRecords(null);
    expect(Object.fromEntries(storage.rows)).toEqual({
      'sync/installationId': expect.any(String),
      'sync/accountId': 'account-1'
    });
  });
});

test('signIn requests the app data scope', async () => {
  await account.signIn();
  expect(mockNativeMethods.configure.mock.calls).toEqual([
    [{ scopes: ['https://www.googleapis.com/auth/drive.appdata'] }]
  ]);
});

test.each([
  ['signIn', '12501', 'noAccount'],
  ['signIn', '7', 'offline'],
  ['signIn', '10', 'refused'],
  ['signIn', '8', 'serviceError'],
  ['playServicesAvailable', 'PLAY_SERVICES_NOT_AVAILABLE', 'noAccount']
])('%s failing with code %s rejects with %s', async (methodName, nativeCode, code) => {
  mockNativeMethods[methodName].mockRejectedValue(createNativeError(nativeCode));
  await expect(account.signIn()).rejects.toMatchObject({ code });
});

test('getAccountId rejects with noAccount when a sign-in is required', async () => {
  mockNativeMethods.signInSilently.mockRejectedValue(createNativeError('4'));
  await expect(account.getAccountId()).rejects.toMatchObject({ code: 'noAccount' });
});

test('concurrent token requests share one getTokens call', async () => {
  await Promise.all([account.getAccessToken(), account.getAccessToken()]);
  expect(mockNativeMethods.getTokens).toHaveBeenCalledTimes(1);
});

test('getTokens is not called again after a refusal', async () => {
  mockNativeMethods.getTokens.mockRejectedValueOnce(REFUSAL);
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await account.getAccountId();
    await expect(account.getAccessToken()).rejects.toMatchObject({ code: 'refused' });
  }
  expect(mockNativeMethods.getTokens).toHaveBeenCalledTimes(1);
});

test('signIn clears a refusal', async () => {
  mockNativeMethods.getTokens.mockRejectedValueOnce(REFUSAL);
  await expect(account.getAccessToken()).rejects.toThrow();
  await account.signIn();
  expect(await account.getAccessToken()).toBe('token-1');
});

test('getTokens is called again after a network error', async () => {
  mockNativeMethods.getTokens.mockRejectedValueOnce(createNativeError('getTokens', 'NetworkError'));
  await expect(account.getAccessToken()).rejects.toMatchObject({ code: 'serviceError' });
  expect(await account.getAccessToken()).toBe('token-1');
});

test('a discarded token is cleared from the system cache and replaced', async () => {
  await account.discardAccessToken(await account.getAccessToken());
  mockNativeMethods.getTokens.mockResolvedValue({ accessToken: 'token-2' });
  expect(await account.getAccessToken()).toBe('token-2');
  expect(mockNativeMethods.clearCachedAccessToken).toHaveBeenCalledWith('token-1');
});

test('a token is not reused for another account', async () => {
  await account.getAccountId();
  await account.getAccessToken();
  mockNativeMethods.signInSilently.mockResolvedValue(createUser('account-2'));
  mockNativeMethods.getTokens.mockResolvedValue({ accessToken: 'token-2' });
  await account.getAccountId();
  expect(await account.getAccessToken()).toBe('token-2');
});
