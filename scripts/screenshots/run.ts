// Usage: tsx scripts/screenshots/run.ts [name pattern] [--width 320] [--axe]
import path from 'node:path';
import { parseArgs } from 'node:util';

import { listSeriousViolations } from '../preview/accessibility';
import { PHONE_VIEWPORT, startPreview, type Preview } from '../preview/preview';
import { loadScenes, type Scene } from './scene';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const CONCURRENT_PAGE_COUNT = 3;
const SETTLE_MILLISECONDS = 300;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: { width: { type: 'string' }, axe: { type: 'boolean' } },
});

/** Writes the scene in both colour schemes and returns its errors. */
async function captureScene(preview: Preview, scene: Scene): Promise<string[]> {
  const viewport = {
    width: Number(options.width ?? scene.width ?? PHONE_VIEWPORT.width),
    height: scene.height ?? PHONE_VIEWPORT.height,
  };
  const { page, errors } = await preview.createPage(scene, {
    viewport,
    deviceScaleFactor: 2,
    colorScheme: 'dark',
  });
  try {
    await preview.loadApp(page, scene.path);
    await scene.prepare?.(page);
  } catch (error) {
    errors.push(String(error));
  }
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MILLISECONDS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, options.width ?? '', `${scene.name}-${colorScheme}.png`),
    });
    if (options.axe) errors.push(...(await listSeriousViolations(page)));
  }
  await page.context().close();
  return errors.filter((error) => !scene.expectedError || !error.includes(scene.expectedError));
}

async function captureScenes() {
  const sceneQueue = await loadScenes(new RegExp(positionals[0] ?? ''));
  const sceneCount = sceneQueue.length;
  const preview = await startPreview();

  async function processQueue() {
    for (let scene = sceneQueue.shift(); scene; scene = sceneQueue.shift()) {
      for (const error of new Set(await captureScene(preview, scene))) {
        console.error(`${scene.name}: ${error}`);
        process.exitCode = 1;
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_PAGE_COUNT }, processQueue));
  await preview.stop();
  console.log(`Wrote ${sceneCount} scenes in both themes to screenshots/`);
}

void captureScenes();
