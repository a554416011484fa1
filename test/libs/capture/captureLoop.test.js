import { createCaptureLoop } from '../../../src/libs/capture/captureLoop';

const START_DELAY_MS = 300;

const createFrame = () => ({ release: jest.fn() });
const resolveAfter = (delayMs, value) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

function startLoop(implementation) {
  const callbacks = {
    captureFrame: jest.fn(implementation),
    onFrame: jest.fn(),
    onFailure: jest.fn()
  };
  const loop = createCaptureLoop(callbacks);
  loop.start();
  return { ...loop, ...callbacks };
}

beforeEach(() => jest.useFakeTimers());

test('the first capture waits for the camera connection', async () => {
  const { captureFrame } = startLoop(async () => createFrame());
  await jest.advanceTimersByTimeAsync(START_DELAY_MS - 1);

  expect(captureFrame).not.toHaveBeenCalled();
});

test('a fast camera delivers 10 frames a second', async () => {
  const { onFrame } = startLoop(() => resolveAfter(30, createFrame()));
  await jest.advanceTimersByTimeAsync(START_DELAY_MS + 2000);

  expect(onFrame).toHaveBeenCalledTimes(20);
});

test('captures of 2.5 s run one at a time and are all delivered', async () => {
  const { captureFrame, onFrame } = startLoop(() => resolveAfter(2500, createFrame()));
  await jest.advanceTimersByTimeAsync(START_DELAY_MS + 8000);

  expect(captureFrame).toHaveBeenCalledTimes(4);
  expect(onFrame).toHaveBeenCalledTimes(3);
});

test('a restart waits for the capture in flight', async () => {
  const { start, stop, captureFrame } = startLoop(() => resolveAfter(2500, createFrame()));
  await jest.advanceTimersByTimeAsync(START_DELAY_MS + 100);
  stop();
  start();
  await jest.advanceTimersByTimeAsync(2300);
  expect(captureFrame).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(200);
  expect(captureFrame).toHaveBeenCalledTimes(2);
});

test('a frame that arrives after stop is released, not delivered', async () => {
  const frame = createFrame();
  const { stop, onFrame } = startLoop(() => resolveAfter(2500, frame));
  await jest.advanceTimersByTimeAsync(START_DELAY_MS + 100);
  stop();
  await jest.advanceTimersByTimeAsync(2500);

  expect(onFrame).not.toHaveBeenCalled();
  expect(frame.release).toHaveBeenCalledTimes(1);
});

test.each([
  ['rejects', () => Promise.reject(new Error('Capture failed'))],
  ['never settles', () => new Promise(() => {})]
])('the loop continues after a capture that %s', async (_, failCapture) => {
  const { captureFrame, onFrame, onFailure } = startLoop(async () => createFrame());
  captureFrame.mockImplementationOnce(failCapture);
  await jest.advanceTimersByTimeAsync(6000);

  expect(onFrame).toHaveBeenCalled();
  expect(onFailure).not.toHaveBeenCalled();
});

test('a frame that arrives after its timeout is released', async () => {
  const lateFrame = createFrame();
  const { captureFrame } = startLoop(async () => createFrame());
  captureFrame.mockImplementationOnce(() => resolveAfter(7000, lateFrame));
  await jest.advanceTimersByTimeAsync(8000);

  expect(lateFrame.release).toHaveBeenCalledTimes(1);
});

test('consecutive failures are reported once, and end the loop', async () => {
  const { onFailure } = startLoop(() => Promise.reject(new Error('Capture failed')));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onFailure).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
