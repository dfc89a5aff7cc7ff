import { execFileSync } from 'node:child_process';

/** Runs Expo's command line, and returns what it prints. */
export function expo(args: string[], cwd = '.'): string {
  const cli = require.resolve('expo/bin/cli');
  return execFileSync(process.execPath, [cli, ...args], { cwd, encoding: 'utf8' });
}
