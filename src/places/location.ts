import type { Point } from './geo';

export interface Fix extends Point {
  time: number;
  accuracyM: number | null;
}

export interface LocationAccess {
  permission: 'none' | 'foreground' | 'background';
  /** Whether the phone would still show its prompt for the next permission up. */
  canAskAgain: boolean;
  isPrecise: boolean;
  isSwitchedOn: boolean;
}

export interface LocationListener {
  /** Settles once all that the fixes began has ended, which keeps Android's timers running. */
  onFixes(fixes: Fix[]): Promise<void>;
  onError(): Promise<void>;
}

export type LocationScope = 'foreground' | 'background';

export interface LocationSource {
  readAccess(): Promise<LocationAccess>;
  askPermission(scope: LocationScope): Promise<void>;
  start(scope: LocationScope, listener: LocationListener): Promise<void>;
  /** Also stops updates that an earlier process left running. */
  stop(): Promise<void>;
}
