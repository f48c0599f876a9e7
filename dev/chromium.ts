import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`CHROMIUM_PATH is unset and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  return executablePath;
}

/** Returns Playwright's launch options for the system's Chromium, with `extraArguments` appended. */
export function getChromiumLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: ['--disable-quic', '--autoplay-policy=no-user-gesture-required', ...extraArguments],
  };
}
