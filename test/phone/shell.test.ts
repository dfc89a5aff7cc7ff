import { renderHook } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { openBrowserAsync } from 'expo-web-browser';
import { Alert, AppState, Linking, Platform } from 'react-native';
import { mapLink, TEXT_LICENCE } from '../../src/magazine/links';
import { shell } from '../../src/phone/shell';
import { useLiveSpeechEngine } from '../../src/phone/useLiveSpeechEngine';
import { colmar } from '../support/places';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

test("a place opens in the platform's maps app", async () => {
  await shell.openLink(mapLink('Colmar', colmar));

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=48.0808,7.3558&q=Colmar',
      android: 'geo:0,0?q=48.0808,7.3558(Colmar)',
    }),
  );
});

test('a web link opens in the in-app browser', async () => {
  await shell.openLink(TEXT_LICENCE);

  expect(openBrowserAsync).toHaveBeenCalledWith(TEXT_LICENCE.url);
});

test.each([
  ['Erase', true],
  ['Cancel', false],
])("tapping %s in the phone's alert answers %s", async (choice, answer) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_, __, buttons) => buttons.find(({ text }) => text === choice).onPress());

  expect(await shell.confirm({ title: 'Erase?', action: 'Erase', cancel: 'Cancel' })).toBe(answer);
});

test('only Android reloads when it is relaunched in a process that outlived a swipe', async () => {
  AppState.currentState = 'active';
  await (await renderHook(useLiveSpeechEngine)).unmount();

  await renderHook(useLiveSpeechEngine);

  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
