import type { Page } from 'playwright-core';

import {
  createWheelEntries,
  FITNESS_ENTRY,
  FIVE_FOUR_NINE_ENTRIES,
  LEAVE_ENTRY,
  MARK_ENTRY,
} from '../../../dev/samples/schedule';
import { enterText, press, waitForText } from '../../preview/actions';
import type { Scene } from '../scene';

const premium = 'active';
const fixedSchedule = { path: 'schedule', premium, entries: FIVE_FOUR_NINE_ENTRIES } as const;
const wheelEntries = [...createWheelEntries(4), MARK_ENTRY];
const withWheels = { premium, entries: wheelEntries } as const;
const leave = { path: 'leave', entries: [LEAVE_ENTRY, MARK_ENTRY] };
const fitness = { path: 'fitness', entries: [FITNESS_ENTRY] };

function createExportScene(name: string, resultText: string, settings: Scene['settings']): Scene {
  async function prepare(page: Page) {
    await press(page, /^Export \d+ events/);
    await waitForText(page, resultText);
  }
  return { name, path: 'export', ...withWheels, settings, prepare };
}

export const scenes: Scene[] = [
  { name: 'schedule-free', path: 'schedule' },
  { name: 'schedule-locked', path: 'schedule', prepare: (page) => press(page, /^Monday, October 12/) },
  { name: 'schedule-lapsed', ...fixedSchedule, premium: 'lapsed' },
  { name: 'schedule-filled', ...fixedSchedule, height: 1200 },
  { name: 'schedule-wheel', path: 'schedule', ...withWheels, height: 1400 },
  {
    name: 'schedule-pattern',
    ...fixedSchedule,
    prepare: (page) => press(page, /^Regular day off \(RDO\) and/),
  },
  { name: 'schedule-jump', ...fixedSchedule, prepare: (page) => press(page, /choose a month$/) },
  { name: 'day-filled', ...fixedSchedule, prepare: (page) => press(page, /^Thursday, October 1,/) },
  {
    name: 'day-holiday',
    path: 'schedule',
    ...withWheels,
    prepare: (page) => press(page, /^Monday, October 12/),
  },
  {
    name: 'day-range',
    ...fixedSchedule,
    async prepare(page) {
      await press(page, /^Thursday, October 8/, 'Add annual leave');
      await enterText(page, 'Last day', '10/14/2026');
    },
  },
  {
    name: 'day-error',
    ...fixedSchedule,
    prepare: (page) => press(page, /^Saturday, October 10/, 'Add sick leave'),
  },

  { name: 'wheels-empty', path: 'wheels', premium },
  { name: 'wheels-filled', path: 'wheels', ...withWheels },
  { name: 'wheels-locked', path: 'wheels' },
  { name: 'wheels-lapsed', path: 'wheels', ...withWheels, premium: 'lapsed' },
  { name: 'wheels-limit', path: 'wheels', premium, entries: createWheelEntries(16) },
  { name: 'wheels-menu', path: 'wheels', ...withWheels, prepare: (page) => press(page, /^Crew B/) },
  {
    name: 'wheels-delete',
    path: 'wheels',
    ...withWheels,
    prepare: (page) => press(page, /^Crew A/, 'Delete'),
  },
  { name: 'wheel-editor-empty', path: 'wheels/edit', premium, prepare: (page) => press(page, 'Save wheel') },
  { name: 'wheel-editor-filled', path: 'wheels/edit?copiedWheelId=wheel-1', ...withWheels, height: 2000 },
  {
    name: 'wheel-editor-patterns',
    path: 'wheels/edit',
    premium,
    prepare: (page) => press(page, 'Use a pattern'),
  },
  { name: 'wheel-editor-shift', path: 'wheels/edit', premium, prepare: (page) => press(page, 'Add a shift') },
  {
    name: 'wheel-editor-error',
    path: 'wheels/edit',
    premium,
    async prepare(page) {
      await press(page, 'Type or paste');
      await enterText(page, 'Cycle', 'D D M M off');
      await press(page, 'Use this cycle');
    },
  },
  { name: 'wheel-comparison-empty', path: 'wheels/compare', premium },
  { name: 'wheel-comparison-filled', path: 'wheels/compare', ...withWheels },
  {
    name: 'wheel-comparison-totals',
    path: 'wheels/compare',
    ...withWheels,
    prepare: (page) => press(page, '12 months'),
  },
  {
    name: 'wheel-comparison-scrolled',
    path: 'wheels/compare',
    premium,
    entries: createWheelEntries(16),
    async prepare(page) {
      await page.mouse.move(200, 400);
      await page.mouse.wheel(0, 900);
      await waitForText(page, 'Nov 12');
      await page.getByRole('button', { name: 'Edit Crew J' }).scrollIntoViewIfNeeded();
    },
  },

  { name: 'export-filled', path: 'export', ...withWheels },
  createExportScene('export-done', 'events exported', {}),
  createExportScene('export-denied', 'can’t use your calendar', { isCalendarDenied: true }),
  createExportScene('export-error', 'The export stopped', { calendarFailsMidway: true }),

  { name: 'leave-empty', path: 'leave', premium },
  { name: 'leave-filled', ...leave, premium, height: 2300 },
  {
    name: 'leave-sick',
    ...leave,
    premium,
    sample: 'applicant',
    height: 1900,
    prepare: (page) => press(page, 'Sick leave', 'Why this result'),
  },
  { name: 'leave-lapsed', ...leave, premium: 'lapsed' },
  {
    name: 'leave-error',
    path: 'leave',
    premium,
    async prepare(page) {
      await press(page, 'Enter my balances');
      await enterText(page, 'Pay period ending', '9/25/2026');
    },
  },
  { name: 'fitness-empty', path: 'fitness', premium },
  { name: 'fitness-filled', ...fitness, premium, height: 1300 },
  { name: 'fitness-lapsed', ...fitness, premium: 'lapsed' },
  {
    name: 'fitness-error',
    path: 'fitness',
    premium,
    prepare: (page) => press(page, 'Log a workout', 'Save'),
  },
];
