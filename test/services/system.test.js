import * as Sharing from 'expo-sharing';
import { Appearance, AppState, BackHandler } from 'react-native';
import { createAppStateService } from '../../src/services/appState';
import { createFileService } from '../../src/services/files';
import { createHandoffService } from '../../src/services/handoff';
import { createSystemService } from '../../src/services/system';
import { createFakeFileSystem } from '../support/fakeFileSystem';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark']
])('the appearance "%s" sets the colour scheme "%s"', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  createSystemService().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('an intercepted back press does not reach the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  createSystemService().interceptBackButton(listener);

  expect(addEventListener.mock.lastCall[1]()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('only the "active" app state counts as active', () => {
  const listener = jest.fn();
  createAppStateService().subscribe(listener);
  ['inactive', 'background', 'active'].forEach((state) =>
    AppState.addEventListener.mock.lastCall[1](state)
  );

  expect(listener.mock.calls.flat()).toEqual([false, false, true]);
});

test('shareFile passes the URI of a written file to the share sheet', async () => {
  const fileSystem = createFakeFileSystem();
  await createHandoffService(createFileService(fileSystem)).shareFile({
    fileName: 'My park.ase',
    bytes: Uint8Array.of(7)
  });

  expect(Sharing.shareAsync.mock.lastCall[0]).toBe(
    'file:///container/Caches/Exports/My%20park.ase'
  );
  expect([...fileSystem.contents.get('/container/Caches/Exports/My park.ase')]).toEqual([7]);
});
