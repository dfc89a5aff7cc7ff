import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';

let hasActivityEnded = false;

/**
 * expo-speech shuts Android's engine down with the activity, and never starts it again. Where
 * the process outlives a swipe, the next launch reloads the app to get a working one.
 */
export function useLiveSpeechEngine(): void {
  useEffect(() => {
    if (hasActivityEnded) void reloadAppAsync('The speech engine has been shut down');
    return () => {
      hasActivityEnded = Platform.OS === 'android';
    };
  }, []);
}
