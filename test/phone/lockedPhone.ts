import { AppState } from 'react-native';
import { nodeServices } from '../../dev/replay/nodeServices';
import { Drive } from '../support/drive';
import { ribeauville } from '../support/places';
import { ExpoLocation } from './expoLocation';
import { ExpoSpeech } from './expoSpeech';

/** The phone's own services over doubles of the Expo modules, with every JavaScript timer frozen. */
class LockedPhone extends Drive {
  location = new ExpoLocation(this.world.services.geocoder);
  speech = new ExpoSpeech(this.world.voice);
  databaseFolders = new Set();
  appStateListeners = new Set();
  sendFix = (fix) => this.location.deliver([fix]);

  audio = {
    isPromptPlaying: () => this.world.audioFocus.isPromptPlaying(),
    request: () => this.world.audioFocus.request(),
    abandon: () => this.world.audioFocus.release(),
    addListener: (_, listener) => ({
      remove: this.world.audioFocus.onChange((change) => listener({ change })),
    }),
  };

  nativeModules = {
    AudioFocus: this.audio,
    OnDeviceModel: this.world.model,
    PrivateFolder: { prepare: async () => '/no-backup' },
  };

  get expoModules() {
    const { openSql, newId, sha256 } = nodeServices();
    const nativeModule = (name) => this.nativeModules[name];
    return {
      expo: { requireNativeModule: nativeModule, requireOptionalNativeModule: nativeModule },
      'expo-location': this.location.module,
      'expo-location/next': this.location.next,
      'expo-task-manager': this.location.taskManager,
      'expo-speech': this.speech.module,
      'expo-localization': {
        getLocales: () => [{ languageTag: 'en-GB' }, { languageTag: 'pt-PT' }],
      },
      'expo-crypto': {
        randomUUID: newId,
        digestStringAsync: (_, text) => sha256(text),
        CryptoDigestAlgorithm: {},
      },
      'expo-sqlite': {
        openDatabaseAsync: (name, _, folder) => {
          this.databaseFolders.add(folder);
          return openSql(name);
        },
      },
    };
  }

  loadServices() {
    let services;
    for (const [name, double] of Object.entries(this.expoModules)) jest.doMock(name, () => double);
    const reactNative = jest.requireActual('react-native');
    jest.doMock('react-native', () => reactNative);
    jest.isolateModules(() => {
      services = jest.requireActual('../../src/phone/services').phoneServices();
    });
    return services;
  }

  setAppState(state) {
    AppState.currentState = state;
    this.appStateListeners.forEach((listener) => listener(state));
  }

  async startAndLock() {
    await this.tap('start');
    this.setAppState('background');
    await this.wait({ seconds: 10 });
  }

  close() {
    jest.restoreAllMocks();
    return super.close();
  }
}

export async function phoneIn(place, arrange) {
  const phone = new LockedPhone(place);
  AppState.addEventListener = (_, listener) => {
    phone.appStateListeners.add(listener);
    return { remove: () => phone.appStateListeners.delete(listener) };
  };
  phone.setAppState('active');
  arrange?.(phone);
  global.fetch = phone.world.services.fetch;
  jest.spyOn(Date, 'now').mockImplementation(() => phone.clock.now());
  await phone.open(phone.loadServices());
  jest.spyOn(global, 'setTimeout').mockImplementation(() => 0);
  return phone;
}

/** Locked, with the first story under way. */
export async function guidingPhone(arrange) {
  const phone = await phoneIn(ribeauville, arrange);
  await phone.startAndLock();
  return phone;
}
