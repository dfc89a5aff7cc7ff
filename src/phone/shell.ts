import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openBrowserAsync } from 'expo-web-browser';
import { Alert, Linking, Platform } from 'react-native';
import { appleMapsUrl } from '../magazine/links';
import type { Shell } from '../screens/shell';
import { onFrontChange } from './appState';
import { isModelInBuild } from './model';

const isAndroid = Platform.OS === 'android';

export const shell: Shell = {
  onFrontChange,
  modelReportsUsage: isAndroid && isModelInBuild,

  async openLink(link) {
    if (link.kind !== 'map') await openBrowserAsync(link.url);
    else await Linking.openURL(isAndroid ? link.url : appleMapsUrl(link));
  },

  openSettings(page) {
    // iOS lets an app open only its own page.
    return page === 'location' && isAndroid
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },

  confirm: ({ title, message, action, cancel }) =>
    new Promise((resolve) => {
      Alert.alert(title, message, [
        { text: cancel, style: 'cancel', onPress: () => resolve(false) },
        { text: action, style: 'destructive', onPress: () => resolve(true) },
      ]);
    }),

  keepAwake() {
    // Both calls reject once the window has gone, when there is no screen to keep awake.
    const activating = activateKeepAwakeAsync().catch(() => {});
    return () => void activating.then(() => deactivateKeepAwake()).catch(() => {});
  },
};
