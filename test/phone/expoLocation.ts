import { AppState, Platform } from 'react-native';

const toLocation = ({ lat, lon, time, accuracyM }) => ({
  coords: { latitude: lat, longitude: lon, accuracy: accuracyM },
  timestamp: time,
});

/** Doubles of expo-location and expo-task-manager, with the real ones' refusals. */
export class ExpoLocation {
  scope = 'always';
  isPrecise = true;
  isSwitchedOn = true;
  /** The options of the running task. A registration outlives the process. */
  task = null;
  watcher = null;
  prompts = [];
  deliveries = [];

  constructor(geocoder) {
    this.addressesAt = async ({ latitude, longitude }, { locale }) => {
      const { city, country } = await geocoder.reverse(latitude, longitude, locale);
      return [
        { name: '12', city: null },
        { name: '12', city, isoCountryCode: country },
      ];
    };
  }

  deliver(fixes) {
    if (this.task)
      this.deliveries.push(
        this.runTask({ data: { locations: fixes.map(toLocation) }, error: null }),
      );
    if (AppState.currentState === 'active') fixes.forEach((fix) => this.watcher?.(toLocation(fix)));
  }

  taskManager = { defineTask: (_, handler) => (this.runTask = handler) };

  next = {
    Location: {
      reverseGeocode: (...question) => this.addressesAt(...question),
      requestNotificationPermissions: async () => {
        if (Platform.OS !== 'android') throw new Error('Not available');
        this.prompts.push('notifications');
      },
    },
  };

  module = {
    Accuracy: { High: 4 },
    ActivityType: { AutomotiveNavigation: 2 },
    hasServicesEnabledAsync: async () => this.isSwitchedOn,
    getBackgroundPermissionsAsync: async () => ({
      granted: this.scope === 'always',
      canAskAgain: true,
    }),
    getForegroundPermissionsAsync: async () => ({
      granted: this.scope !== 'none',
      canAskAgain: true,
      ...Platform.select({
        ios: { ios: { accuracy: this.isPrecise ? 'full' : 'reduced' } },
        android: { android: { accuracy: this.isPrecise ? 'fine' : 'coarse' } },
      }),
    }),
    requestForegroundPermissionsAsync: () => this.grant('whenInUse'),
    requestBackgroundPermissionsAsync: () => this.grant('always'),
    watchPositionAsync: async (_, watcher) => {
      this.watcher = watcher;
      return { remove: () => (this.watcher = null) };
    },
    startLocationUpdatesAsync: async (_, options) => {
      if (AppState.currentState !== 'active') throw new Error('Cannot start from the background');
      this.task = options;
    },
    stopLocationUpdatesAsync: async () => {
      if (!this.task) throw new Error('The task is not registered');
      this.task = null;
    },
  };

  async grant(scope) {
    this.prompts.push(scope);
    this.scope = scope;
    return { granted: true };
  }
}
