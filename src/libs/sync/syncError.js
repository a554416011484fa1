/**
 * A failed cloud call. `code` is "offline", "noAccount", "accountChanged", "refused",
 * "quotaExceeded" or "serviceError".
 */
export class SyncError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'SyncError';
    this.code = code;
  }
}

export function getFailureCode(error) {
  return error instanceof SyncError ? error.code : 'serviceError';
}

export function assertNotAborted(signal) {
  if (signal?.aborted) throw new Error('signal was aborted before the next cloud call');
}
