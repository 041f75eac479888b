import { execFileSync } from 'node:child_process';

import { chromium, type Browser } from 'playwright-core';

export const CHROMIUM_FLAGS = ['--disable-quic', '--font-render-hinting=none'];

/** `CHROMIUM_PATH`, or else the `chromium` on PATH. */
export function getChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: getChromiumPath(), args: CHROMIUM_FLAGS });
}
