import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sum } from './bench/statistics';
import { expo } from './expo';
import { scratchFolder } from './scratchFolder';

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Bundles the phone's entry to Hermes bytecode, for each platform. */
export function exportBundles() {
  const folder = scratchFolder();
  expo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', folder]);
  const readJson = <T>(file: string) =>
    JSON.parse(readFileSync(path.join(folder, file), 'utf8')) as T;

  return Object.entries(readJson<Metadata>('metadata.json').fileMetadata).map(
    ([platform, { bundle, assets }]) => {
      const files = [bundle, ...assets.map((asset) => asset.path)];
      return {
        platform,
        megabytes: sum(files.map((file) => statSync(path.join(folder, file)).size)) / 1e6,
        sources: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
      };
    },
  );
}
