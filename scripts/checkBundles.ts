import assert from 'node:assert/strict';
import { exportBundles } from './bundles';

const MAX_MEGABYTES = 20;

for (const { platform, megabytes, sources } of exportBundles()) {
  assert(sources.includes('/src/createApp.ts'), `${platform}: the source map lacks the app itself`);
  const tooling = sources.filter((source) => /^\/(dev|scripts|test)\//.test(source));
  assert.deepEqual(tooling, [], `${platform}: tooling is in the bundle: ${tooling.join(', ')}`);
  assert(megabytes <= MAX_MEGABYTES, `${platform}: ${megabytes} MB is over ${MAX_MEGABYTES} MB`);
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of bytecode and assets, and no tooling`);
}
