import * as z from 'zod/mini';
import { assertNotAborted, SyncError } from '../../libs/sync/syncError';

export const REQUEST_TIMEOUT_MS = 60_000;

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'dailyLimitExceeded'];

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) })
});

function getErrorReason(text) {
  try {
    return errorBodySchema.parse(JSON.parse(text)).error.errors[0].reason;
  } catch {
    return null;
  }
}

function classifyFailure({ status, text }) {
  if (status === 401) return 'refused';
  if (status !== 403) return 'serviceError';
  const reason = getErrorReason(text);
  if (reason === 'storageQuotaExceeded') return 'quotaExceeded';
  return RATE_LIMIT_REASONS.includes(reason) ? 'serviceError' : 'refused';
}

/**
 * Returns `sendRequest({ method, path, query, headers, body, signal, allowNotFound })`. It resolves
 * to the response text, or to null for an allowed 404, and otherwise rejects with a SyncError.
 */
export function createDriveClient({ fetch, baseUrl, account }) {
  async function fetchText({ method, path, query, headers, body, signal }, accessToken) {
    assertNotAborted(signal);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(`${baseUrl}${path}?${new URLSearchParams(query)}`, {
        method,
        headers: { ...headers, Authorization: `Bearer ${accessToken}` },
        body,
        signal: controller.signal
      });
      return { status: response.status, text: await response.text() };
    } catch (error) {
      throw new SyncError('offline', `${method} ${path} got no response`, { cause: error });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function fetchAuthorized(request) {
    const accessToken = await account.getAccessToken();
    const response = await fetchText(request, accessToken);
    if (response.status !== 401) return response;
    await account.discardAccessToken(accessToken);
    assertNotAborted(request.signal);
    return fetchText(request, await account.getAccessToken());
  }

  return async function sendRequest(request) {
    const response = await fetchAuthorized(request);
    if (response.status === 200) return response.text;
    if (response.status === 404 && request.allowNotFound) return null;
    const message = `${request.method} ${request.path} returned status ${response.status}`;
    throw new SyncError(classifyFailure(response), message);
  };
}
