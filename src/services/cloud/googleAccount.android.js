import { GoogleSignin, statusCodes } from '@react-native-google-signin/google-signin';
import { SyncError } from '../../libs/sync/syncError';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

// The numbers are CommonStatusCodes of Google Play services.
const SIGN_IN_FAILURE_CODES = {
  [statusCodes.PLAY_SERVICES_NOT_AVAILABLE]: 'noAccount',
  5: 'noAccount', // INVALID_ACCOUNT
  7: 'offline', // NETWORK_ERROR
  10: 'refused', // DEVELOPER_ERROR: the package name and signing key are not registered
  17: 'noAccount' // API_NOT_CONNECTED: the phone has no Google Play services
};

// Every getTokens rejection has the same code, so only the message tells a refusal from an outage.
const TRANSIENT_TOKEN_MESSAGE = /network|timeout|unavailable|internal|not in foreground/i;

function throwSignInError(error) {
  const code = SIGN_IN_FAILURE_CODES[error.code] ?? 'serviceError';
  throw new SyncError(code, `Google sign-in failed with code ${error.code}`, { cause: error });
}

function getUserId({ type, data }) {
  if (type !== 'success') throw new SyncError('noAccount', `Google sign-in returned ${type}`);
  return data.user.id;
}

/**
 * The only module that uses Google's sign-in API. Each call rejects with a SyncError.
 * - `signIn()` opens the account chooser.
 * - `getAccountId()` resolves to the signed-in account's id, without any UI.
 * - `getAccessToken()` resolves to a token for the account's app data.
 * - `discardAccessToken(accessToken)` makes the next call fetch a new one.
 */
export function createGoogleAccount() {
  let isConfigured = false;
  let accountId = null;
  // A refusal stays here until `signIn`, because another getTokens call can open a consent screen.
  let tokenPromise = null;

  function configureOnce() {
    if (!isConfigured) GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });
    isConfigured = true;
  }

  async function openAccountChooser() {
    await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
    // Without this, Android reuses the previous account and shows no chooser.
    await GoogleSignin.signOut();
    return GoogleSignin.signIn();
  }

  async function requestAccessToken() {
    try {
      return (await GoogleSignin.getTokens()).accessToken;
    } catch (error) {
      const isTransient = TRANSIENT_TOKEN_MESSAGE.test(error.message);
      if (isTransient) tokenPromise = null;
      const code = isTransient ? 'serviceError' : 'refused';
      throw new SyncError(code, `getTokens failed: ${error.message}`, { cause: error });
    }
  }

  return {
    async signIn() {
      configureOnce();
      accountId = getUserId(await openAccountChooser().catch(throwSignInError));
      tokenPromise = null;
    },

    async getAccountId() {
      configureOnce();
      const userId = getUserId(await GoogleSignin.signInSilently().catch(throwSignInError));
      if (userId !== accountId) tokenPromise = null;
      accountId = userId;
      return accountId;
    },

    getAccessToken: () => (tokenPromise ??= requestAccessToken()),

    async discardAccessToken(accessToken) {
      tokenPromise = null;
      await GoogleSignin.clearCachedAccessToken(accessToken);
    }
  };
}
