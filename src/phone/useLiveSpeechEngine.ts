import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { untilInFront } from './appState';

let hasActivityEnded = false;

/**
 * expo-speech shuts Android's engine down with the activity, and never starts it again. Where
 * the process outlives a swipe, the next launch reloads the app to get a working one.
 */
export function useLiveSpeechEngine(): void {
  useEffect(() => {
    if (hasActivityEnded) void untilInFront().then(() => reloadAppAsync('No speech engine'));
    return () => {
      hasActivityEnded = Platform.OS === 'android';
    };
  }, []);
}
