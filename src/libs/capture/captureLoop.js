const FRAME_INTERVAL_MS = 100;
// iOS raises a native exception for a capture before its camera connection is active again.
const START_DELAY_MS = 300;
const RETRY_DELAY_MS = 400;
const CAPTURE_TIMEOUT_MS = 4000;
const MAX_FAILURE_DURATION_MS = 5000;

/** Resolves to the frame, or to null on failure or timeout. A late frame is released. */
function captureWithTimeout(captureFrame) {
  return new Promise((resolve) => {
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      resolve(null);
    }, CAPTURE_TIMEOUT_MS);

    captureFrame()
      .then((frame) => (hasTimedOut ? frame.release() : resolve(frame)))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Calls `captureFrame` up to 10 times a second, with one call in flight even across a restart.
 * `onFrame` takes ownership of each frame; one that arrives after `stop` is released instead.
 * After 5 s of consecutive failures the loop stops and calls `onFailure`.
 */
export function createCaptureLoop({ captureFrame, onFrame, onFailure }) {
  // Identifies the run from `start` to `stop`; null while stopped.
  let currentRun = null;
  let timer = null;
  let pendingCapture = null;

  function scheduleCapture(run, delayMs) {
    timer = setTimeout(() => runCapture(run), delayMs);
  }

  async function runCapture(run) {
    await pendingCapture;
    if (run !== currentRun) return;

    const startMs = Date.now();
    pendingCapture = captureWithTimeout(captureFrame);
    const frame = await pendingCapture;

    if (run !== currentRun) {
      frame?.release();
    } else if (frame) {
      run.firstFailureMs = null;
      scheduleCapture(run, Math.max(0, FRAME_INTERVAL_MS - (Date.now() - startMs)));
      onFrame(frame);
    } else {
      handleFailure(run, startMs);
    }
  }

  function handleFailure(run, startMs) {
    run.firstFailureMs ??= startMs;
    if (Date.now() - run.firstFailureMs < MAX_FAILURE_DURATION_MS) {
      scheduleCapture(run, RETRY_DELAY_MS);
    } else {
      stop();
      onFailure();
    }
  }

  function start() {
    if (currentRun) return;
    currentRun = { firstFailureMs: null };
    scheduleCapture(currentRun, START_DELAY_MS);
  }

  function stop() {
    currentRun = null;
    clearTimeout(timer);
  }

  return { start, stop };
}
