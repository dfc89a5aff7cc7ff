import { statSync } from 'node:fs';
import { nodeServices } from '../../dev/replay/nodeServices';
import { SimulatedClock } from '../../dev/replay/SimulatedClock';
import { temporaryFolder } from '../../test/support/files';
import { CACHE_FILE, DiskCache } from './DiskCache';

const { signal } = new AbortController();

describe('after 30 MB have been stored', () => {
  const folder = temporaryFolder();
  const cache = new DiskCache({ ...nodeServices(folder), clock: new SimulatedClock(0) });

  beforeAll(async () => {
    for (let entry = 0; entry < 100; entry++)
      await cache.set(`${entry}`, '城'.repeat(100_000), signal);
  });

  test('the file is under 13 MB', () => {
    expect(statSync(`${folder}/${CACHE_FILE}`).size).toBeLessThan(13e6);
  });

  test('the oldest entry has gone and the newest is there', async () => {
    expect([await cache.get('0'), await cache.get('99')]).toEqual([undefined, expect.any(String)]);
  });
});

test('an entry is asked for afresh after 30 days', async () => {
  const clock = new SimulatedClock(0);
  const cache = new DiskCache({ ...nodeServices(), clock });
  await cache.set('key', 'old', signal);

  await clock.advanceTo(30 * 24 * 3600_000);

  expect(await cache.remember('key', signal, async () => 'new')).toBe('new');
});
