import type { LocationAccess } from '../../src/places/location';

export const SPEEDS = { 'Real time': 1, '10×': 10, '30×': 30, Parked: 30 };

const ALWAYS: LocationAccess = {
  permission: 'background',
  canAskAgain: false,
  isPrecise: true,
  isSwitchedOn: true,
};

export const PERMISSIONS = {
  Always: ALWAYS,
  'While using': { ...ALWAYS, permission: 'foreground' },
  Approximate: { ...ALWAYS, isPrecise: false },
  Denied: { ...ALWAYS, permission: 'none' },
  'Switched off': { ...ALWAYS, isSwitchedOn: false },
} satisfies Record<string, LocationAccess>;

const keysOf = <T extends object>(object: T) => Object.keys(object) as (keyof T & string)[];

/** What the drive panel can set, and each dial's positions. */
export const DIALS = {
  Speed: keysOf(SPEEDS),
  Signal: ['On', 'Off'],
  Model: ['Off', 'On'],
  Weather: ['none', 'clear', 'cloud', 'rain', 'snow', 'fog'],
  Location: keysOf(PERMISSIONS),
  Voice: ['Installed', 'Missing'],
  Route: ['Alsace', 'Longest name'],
  Wikipedia: ['Samples', 'Live'],
} as const;

export type Dial = keyof typeof DIALS;
export type Positions = { [D in Dial]: (typeof DIALS)[D][number] };

export const DIAL_NAMES = keysOf(DIALS);
