import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { createTestDevice } from './testDevice';

const FRAME = { x: 0, y: 0, width: 393, height: 852 };
const METRICS = { frame: FRAME, insets: { top: 59, bottom: 34, left: 0, right: 0 } };
const STEP_MS = 50;

// Jest has no layout, so each view that uses useLayoutSize is told that it fills the screen.
function layOutViews() {
  const views = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout?.name === 'handleLayout'
  );
  for (const view of views) view.props.onLayout({ nativeEvent: { layout: FRAME } });
}

/** Advances the fake clock in steps, rendering after each one. */
export async function advanceTime(durationMs = STEP_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    await act(async () => jest.advanceTimersByTime(STEP_MS));
    await act(async () => layOutViews());
  }
}

/** Renders `element` under fake timers, and waits for the first screen. */
export async function renderRoot(element) {
  // React's asynchronous act never resolves if these schedulers are faked.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  render(element);
  await advanceTime(2 * STEP_MS);
}

/** Launches the app on `device`, and returns the device. */
export async function launchApp(device = createTestDevice()) {
  await renderRoot(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={device.services} />
    </SafeAreaProvider>
  );
  return device;
}

/** Presses each control in turn. A label is an accessible name, or a pattern for the first match. */
export async function pressControls(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getAllByLabelText(label)[0]);
    await advanceTime();
  }
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function fireControlEvent(label, eventName, event) {
  fireEvent(screen.getAllByLabelText(label)[0], eventName, event);
  await advanceTime();
}

export function performAccessibilityAction(label, actionName) {
  return fireControlEvent(label, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Runs `callback`, which changes a fake, and renders the result. */
export async function changeDevice(callback) {
  await act(async () => callback());
  await advanceTime();
}

/** Returns the HEX values of the visible swatches: the camera bar, the tray or the palette rows. */
export function readSwatches() {
  return screen
    .queryAllByLabelText(/^Colour #/)
    .map((node) => node.props.accessibilityLabel.slice(7, 14));
}

export async function openLiveCamera() {
  await pressControls('Camera');
  await advanceTime(500);
}

/** Launches the app with one stored `palette`, opens it, and returns the device. */
export async function launchPalette(palette, device = createTestDevice({ palettes: [palette] })) {
  await launchApp(device);
  await pressControls(/, \d+ colours?, /);
  return device;
}
