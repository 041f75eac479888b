import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import type { PageOptions } from '../preview/preview';

export interface Scene extends PageOptions {
  /** `<screen>-<state>` */
  name: string;
  /** Defaults to a phone's width. The --width option overrides it. */
  width?: number;
  /** A taller viewport, which shows a long screen whole. */
  height?: number;
  /** A console error that the scene causes on purpose. */
  expectedError?: string;
  /** Drives the app from the opened screen to the state. */
  prepare?(page: Page): Promise<unknown>;
}

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

/** Collects the `scenes` export of every file in scenes/. */
export async function loadScenes(namePattern: RegExp): Promise<Scene[]> {
  const modules: { scenes: Scene[] }[] = await Promise.all(
    readdirSync(SCENES_DIRECTORY).map((fileName) => import(path.join(SCENES_DIRECTORY, fileName))),
  );
  return modules.flatMap((module) => module.scenes).filter((scene) => namePattern.test(scene.name));
}
