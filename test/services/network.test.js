import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { createNetworkService } from '../../src/services/network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn()
}));

test.each([true, false])('isOnline is %s like isInternetReachable', async (isInternetReachable) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true, isInternetReachable });
  expect(await createNetworkService().isOnline()).toBe(isInternetReachable);
});

test('subscribe drops repeated events', () => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  for (const isInternetReachable of [true, true, false, false, true]) {
    emitState({ isInternetReachable });
  }
  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = createNetworkService().subscribe(jest.fn());
  unsubscribe();
  expect(remove).toHaveBeenCalledTimes(1);
});
