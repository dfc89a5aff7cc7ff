import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import type { Point } from '../../src/places/geo';
import type { Fix } from '../../src/places/location';
import { SECOND_MS } from '../../src/time/clock';
import type { Municipality } from '../standIns/municipalities';
import { readBoundaries } from './readBoundaries';
import { readGpx } from './readGpx';

const MAX_MEGABYTES = 100;
export const A_SUMMER_MORNING = new Date(2026, 5, 1, 9).getTime();

/** A drive to replay. */
export interface Recording {
  name: string;
  startedAt: number;
  fixes: Fix[];
  /** True boundaries, where the drive comes with them. */
  municipalities: Municipality[] | null;
}

/** Reads a GPX file, or a folder with `track.gpx` and `towns.geojson`. Errors name the file. */
export function readRecording(location: string): Recording {
  const isFolder = statSync(location, { throwIfNoEntry: false })?.isDirectory();
  const fixes = readFile(isFolder ? path.join(location, 'track.gpx') : location, readGpx);
  return {
    name: path.basename(location),
    startedAt: fixes[0].time,
    fixes,
    municipalities: isFolder
      ? readFile(path.join(location, 'towns.geojson'), readBoundaries)
      : null,
  };
}

/** A made-up drive, from the car's position at each second. */
export function recordingOf(name: string, positions: Point[]): Recording {
  const fixes = positions.map((point, second) => ({
    ...point,
    time: A_SUMMER_MORNING + second * SECOND_MS,
    accuracyM: null,
  }));
  return { name, startedAt: A_SUMMER_MORNING, fixes, municipalities: null };
}

function readFile<T>(file: string, parse: (text: string) => T): T {
  try {
    const stats = statSync(file, { throwIfNoEntry: false });
    if (!stats) throw new Error('no such file');
    if (stats.size > MAX_MEGABYTES * 1e6) throw new Error(`over the limit of ${MAX_MEGABYTES} MB`);
    return parse(new TextDecoder().decode(readFileSync(file)));
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message.replace(/\s+/g, ' ')}`, { cause });
  }
}
