import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import express from 'express';
import type { BrowserContextOptions, Page } from 'playwright-core';

import { DEV_SETTINGS_KEY } from '../../dev/dev-settings';
import { resolveSeed, type Seed } from '../../dev/samples/seed';
import { launchChromium } from './chromium';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dev/dist');
const ACTION_TIMEOUT_MILLISECONDS = 15_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export interface PageOptions extends Seed {
  /** A deep link path, without the leading slash. */
  path?: string;
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;

/** A page script that writes the state of `seed` to `localStorage`. */
export function createSeedScript(seed: Seed): string {
  const { settings, entries } = resolveSeed(seed);
  const items = JSON.stringify([...entries, [DEV_SETTINGS_KEY, JSON.stringify(settings)]]);
  return `for (const [key, text] of ${items}) localStorage.setItem(key, text);`;
}

/** Serves the output of `npm run export:preview` on loopback and opens it in headless Chromium. */
export async function startPreview() {
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await launchChromium();

  /** Creates a page with seeded storage. `errors` collects its console errors and uncaught exceptions. */
  async function createPage(seed: Seed, contextOptions: BrowserContextOptions = {}) {
    const context = await browser.newContext({
      viewport: PHONE_VIEWPORT,
      timezoneId: 'America/New_York',
      reducedMotion: 'reduce',
      ...contextOptions,
    });
    // Playwright's `storageState` writes from a page that it then closes, which can lose the last items.
    await context.addInitScript(
      `if (origin === '${origin}' && localStorage.length === 0) { ${createSeedScript(seed)} }`,
    );
    context.setDefaultTimeout(ACTION_TIMEOUT_MILLISECONDS);
    const page = await context.newPage();
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    return { page, errors };
  }

  async function loadApp(page: Page, linkPath = '') {
    await page.goto(`${origin}/${linkPath}`);
    await page.getByRole('button').first().waitFor({ state: 'attached' });
  }

  return {
    origin,
    createPage,
    loadApp,
    async openPage({ path: linkPath, ...seed }: PageOptions, contextOptions?: BrowserContextOptions) {
      const { page, errors } = await createPage(seed, contextOptions);
      await loadApp(page, linkPath);
      return { page, errors };
    },
    async stop() {
      await browser.close();
      server.close();
    },
  };
}
