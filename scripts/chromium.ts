import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launch options for the Chromium on PATH, or the one that CHROMIUM_PATH names. */
export function installedChromium() {
  const onPath = COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  const executablePath = process.env.CHROMIUM_PATH ?? onPath;
  if (!executablePath)
    throw new Error('Chromium was not found: put it on PATH or set CHROMIUM_PATH');
  return { executablePath };
}
