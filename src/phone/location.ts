import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { Fix, LocationListener, LocationSource } from '../places/location';
import { untilInFront } from './appState';
import { askPermission, askToNotify, readAccess } from './locationAccess';

const TASK = 'guide-location';

const UPDATES: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  // A distance filter starves a stopped car of fixes, and lets iOS suspend the app.
  distanceInterval: 0,
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    time: timestamp,
  };
}

/** Defines the background task, so it must be called as the entry file loads. */
export function defineLocation(
  notification: () => { title: string; body: string },
): LocationSource {
  let taskListener: LocationListener | null = null;
  let watch: Location.LocationSubscription | null = null;

  async function stopTask(): Promise<void> {
    // Stopping a task that is not running throws.
    await Location.stopLocationUpdatesAsync(TASK).catch(() => {});
  }

  TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
    TASK,
    async ({ data, error }) => {
      // The phone has woken the app for a drive that ended when its process did.
      if (!taskListener) return stopTask();
      if (error) return taskListener.onError();
      return taskListener.onFixes(data?.locations?.map(toFix) ?? []);
    },
  );

  async function startTask(listener: LocationListener): Promise<void> {
    await askToNotify();
    // Android refuses to start a foreground service from behind a dialog.
    await untilInFront();
    const { title, body } = notification();
    taskListener = listener;
    await Location.startLocationUpdatesAsync(TASK, {
      ...UPDATES,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: true,
      },
    });
  }

  async function startWatch(listener: LocationListener): Promise<void> {
    watch = await Location.watchPositionAsync(
      { ...UPDATES, mayShowUserSettingsDialog: false },
      (position) => void listener.onFixes([toFix(position)]),
      () => void listener.onError(),
    );
  }

  return {
    readAccess,
    askPermission,
    start: (scope, listener) => (scope === 'background' ? startTask : startWatch)(listener),
    stop() {
      watch?.remove();
      watch = null;
      taskListener = null;
      return stopTask();
    },
  };
}
