import { execFileSync } from 'node:child_process';

import { chromium, type Browser, type LaunchOptions } from 'playwright-core';

/** Selects the browser at `CHROMIUM_PATH`, or else the `chromium` on PATH. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return { executablePath, args: ['--disable-quic', '--font-render-hinting=none'] };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}
