import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { expo } from '../expo';
import { scratchFolder } from '../scratchFolder';

/** Generates both native projects in a copy, so that a developer's own stay as they are. */
export function prebuild(): string {
  const copy = scratchFolder();
  for (const file of ['package.json', 'app.config.ts']) cpSync(file, path.join(copy, file));
  for (const folder of ['assets', 'modules', 'node_modules', 'src']) {
    symlinkSync(path.resolve(folder), path.join(copy, folder));
  }
  const template = path.resolve('node_modules/expo/template.tgz');
  expo(['prebuild', '--no-install', '--template', template], copy);
  return copy;
}
