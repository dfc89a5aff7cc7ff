import * as Location from 'expo-location';
import { Location as LocationNext } from 'expo-location/next';
import { Platform } from 'react-native';
import type { LocationAccess, LocationScope } from '../places/location';

export async function readAccess(): Promise<LocationAccess> {
  const [foreground, background, isSwitchedOn] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const scope = background.granted ? 'background' : 'foreground';
  // iOS offers "Always" once for good, but expo-location forgets at each launch that it has.
  const canAskForBackground = Platform.OS === 'android' && background.canAskAgain;
  return {
    permission: foreground.granted ? scope : 'none',
    canAskAgain: foreground.granted ? canAskForBackground : foreground.canAskAgain,
    // Approximate location reports as granted too.
    isPrecise: foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full',
    isSwitchedOn,
  };
}

export async function askPermission(scope: LocationScope): Promise<void> {
  if (scope === 'foreground') await Location.requestForegroundPermissionsAsync();
  else await Location.requestBackgroundPermissionsAsync();
}

/** Without it, Android hides the notification that says that the guide is running. */
export async function askToNotify(): Promise<void> {
  if (Platform.OS === 'android') await LocationNext.requestNotificationPermissions();
}
