import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Runs Expo's command line, and returns what it prints. */
export function expo(args: string[], cwd = '.'): string {
  const cli = require.resolve('expo/bin/cli');
  return execFileSync(process.execPath, [cli, ...args], { cwd, encoding: 'utf8' });
}

/** A folder that is removed when the command ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), 'guide-'));
  process.on('exit', () => rmSync(folder, { recursive: true }));
  return folder;
}
