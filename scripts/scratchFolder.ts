import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** A folder that is removed when the command ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'guide-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  return folder;
}
