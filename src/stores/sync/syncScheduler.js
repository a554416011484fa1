export const COALESCE_DELAY_MS = 1000;
export const INITIAL_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 64_000;

/** Decides when `runSync` runs, and never runs two at once. `runSync` must not reject. */
export function createSyncScheduler(runSync) {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let timer = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  function cancelTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function startQueuedRun() {
    isRunQueued = false;
    cancelTimer();
    return runSync();
  }

  /** Syncs once the current run ends. All requests made until then share one run. */
  function requestSync() {
    cancelTimer();
    if (!isRunQueued) lastRun = lastRun.then(startQueuedRun);
    isRunQueued = true;
    return lastRun;
  }

  return {
    requestSync,
    cancelTimer,
    hasTimer: () => timer !== null,

    /** Joins a sync that is already scheduled, so an edit neither postpones it nor skips a backoff. */
    scheduleSync() {
      timer ??= setTimeout(requestSync, COALESCE_DELAY_MS);
    },

    scheduleRetry() {
      cancelTimer();
      timer = setTimeout(requestSync, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    },

    resetBackoff() {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }
  };
}
