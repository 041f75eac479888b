import type { Page } from 'playwright-core';

import { enterText, press } from '../../preview/actions';
import type { Scene } from '../scene';

async function searchWorkplace(page: Page, query: string) {
  await press(page, 'Continue');
  await enterText(page, 'Town, base, county or ZIP code', query);
}

async function openHomeStep(page: Page) {
  await searchWorkplace(page, 'dayton oh');
  await press(page, /^Dayton, OH/, 'Continue');
}

const onboardingScenes: Scene[] = [
  { name: 'onboarding-position' },
  {
    name: 'onboarding-series-search',
    async prepare(page) {
      await press(page, /^Series/);
      await enterText(page, 'Code or title', 'engineer');
    },
  },
  { name: 'onboarding-agency-search', prepare: (page) => press(page, /^Agency/) },
  { name: 'onboarding-workplace-empty', prepare: (page) => press(page, 'Continue') },
  {
    name: 'onboarding-workplace',
    async prepare(page) {
      await searchWorkplace(page, 'Arlington');
      await press(page, /^Arlington, VA/);
    },
  },
  { name: 'onboarding-no-match', prepare: (page) => searchWorkplace(page, 'Zzyzzq') },
  { name: 'onboarding-all-areas', prepare: (page) => press(page, 'Continue', 'Browse all 58 areas') },
  { name: 'onboarding-home', prepare: openHomeStep },
  {
    name: 'onboarding-withholding',
    async prepare(page) {
      await openHomeStep(page);
      await press(page, 'Continue');
    },
  },
];

export const scenes = onboardingScenes.map((scene): Scene => ({ ...scene, sample: null }));
