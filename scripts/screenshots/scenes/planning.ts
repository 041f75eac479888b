import type { Page } from 'playwright-core';

import { DEFAULT_CAREER_SETTINGS } from '@/domain/career/career-settings';
import { DEFAULT_LEAVE_SETTINGS } from '@/domain/leave/leave-settings';
import { retirementSettingsSchema } from '@/domain/retirement/retirement-settings';
import { careerRecord } from '@/store/planning/career';
import { retirementRecord } from '@/store/planning/retirement';
import { leaveRecord } from '@/store/trackers/leave';

import { createEntry } from '../../../dev/samples/seed';
import { enterText, press } from '../../preview/actions';
import type { Scene } from '../scene';

const TALL = 2100;
const periodEndDate = '2026-10-03';

const entries = [
  createEntry(
    retirementRecord,
    retirementSettingsSchema.parse({ tspBalance: 96_400_00, monthlyBenefitAt62: 2150_00 }),
  ),
  createEntry(leaveRecord, {
    ...DEFAULT_LEAVE_SETTINGS,
    annual: { hours: 186, periodEndDate },
    sick: { hours: 412, periodEndDate },
  }),
];

const SCREEN_PATHS = [
  'career',
  'tools',
  'pay-raise',
  'compare-positions',
  'private-sector',
  'tsp',
  'annuity',
  'early-retirement',
  'leave-cash-out',
  'retirement',
];

function createScene(path: string, state: string, options: Partial<Scene> = {}): Scene {
  return { name: `${path}-${state}`, path, premium: 'active', entries, ...options };
}

function createTypedScene(
  path: string,
  state: string,
  label: string,
  text: string,
  options?: Partial<Scene>,
): Scene {
  return createScene(path, state, { prepare: (page) => enterText(page, label, text), ...options });
}

async function dragChart(page: Page): Promise<void> {
  await page.getByRole('slider').hover();
  await page.mouse.down();
  await page.mouse.move(150, 240, { steps: 8 });
  await page.mouse.up();
}

export const scenes: Scene[] = [
  ...SCREEN_PATHS.flatMap((path) => [
    createScene(path, 'filled'),
    createScene(path, 'whole', { height: TALL }),
    createScene(path, 'empty', { sample: 'applicant', entries: [] }),
    createScene(path, 'lapsed', { premium: 'lapsed' }),
  ]),
  createScene('career', 'dragged', { prepare: dragChart }),
  createScene('career', 'ladder', {
    sample: 'applicant',
    height: TALL,
    prepare: (page) => press(page, /^Full performance/, 'GS-13'),
  }),
  createScene('annuity', 'arithmetic', {
    sample: 'nearRetirement',
    height: TALL,
    prepare: (page) => press(page, 'Why this result'),
  }),
  createScene('career', 'maximum-step', { sample: 'nearRetirement' }),
  createScene('career', 'promotion', { prepare: (page) => press(page, /Promotion · /) }),
  createScene('career', 'settings', { prepare: (page) => press(page, 'Career settings') }),
  createScene('career', 'yearly-raise', { prepare: (page) => press(page, /^Yearly raise/) }),
  createScene('compare-positions', 'editing', { prepare: (page) => press(page, /^Position B, GS/) }),
  createScene('retirement', 'service', { prepare: (page) => press(page, /^Service since/, /^Military or/) }),
  createScene('retirement', 'near', { sample: 'nearRetirement', height: TALL }),
  createScene('early-retirement', 'eligible', { sample: 'nearRetirement' }),
  createScene('leave-cash-out', 'january-raise', {
    entries: [...entries, createEntry(careerRecord, { ...DEFAULT_CAREER_SETTINGS, yearlyRaisePercent: 2 })],
    prepare: (page) => press(page, 'End of the leave year'),
  }),
  createTypedScene('pay-raise', 'capped', 'Raise', '12', { sample: 'nearRetirement' }),
  createTypedScene('pay-raise', 'error', 'Raise', '-2'),
  createTypedScene('private-sector', 'error', 'Salary', 'a lot'),
  createTypedScene('tsp', 'error', 'TSP balance today', '-5'),
  createTypedScene('annuity', 'error', 'Retirement date', '1/1/2010'),
  createTypedScene('annuity', 'deferred', 'Retirement date', '1/1/2030'),
  createTypedScene('early-retirement', 'too-soon', 'Last day', '1/1/2030'),
  createTypedScene('leave-cash-out', 'error', 'Last day', '1/1/2020'),
  createScene('retirement', 'error', {
    sample: 'applicant',
    async prepare(page) {
      await enterText(page, 'Birth date', '3/14/2020');
      await press(page, 'Show my estimate');
    },
  }),
];
