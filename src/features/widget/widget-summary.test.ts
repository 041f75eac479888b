import { bundledTables } from '@/store/tables/bundled-tables';

import { SAMPLE_PROFILES } from '../../../dev/samples/profiles';
import { createWidgetSummary } from './widget-summary';

const PREMIUM = { premium: true, plan: 'annual', trial: false };

function getEntry(date, options = {}, sample = SAMPLE_PROFILES.arlington) {
  const { entries } = createWidgetSummary(
    { tables: bundledTables, ...sample },
    { today: '2026-10-07', entitlement: PREMIUM, hidesAmounts: false, ...options },
  );
  return entries.findLast((entry) => entry.date <= date);
}

test('an entry weeks ahead has that day’s pay date and countdown', () => {
  expect(getEntry('2026-11-19')).toMatchObject({
    paycheck: { figure: '$2,713.78', caption: 'Fri, Nov 20 · tomorrow' },
    stepIncrease: { summary: 'Step 5 in 52 days' },
  });
});

test('an entry in the next year has that year’s paycheck', () => {
  expect(getEntry('2027-01-02').paycheck.caption).toBe('Fri, Jan 15 · in 13 days');
});

test('past the covered days, the widget shows no stale figure', () => {
  expect(getEntry('2027-06-01').paycheck.caption).toBe('Open the app to refresh');
});

test('hidden amounts are not in the summary at all', () => {
  expect(JSON.stringify(getEntry('2026-10-07', { hidesAmounts: true }))).not.toContain('$');
});

test('the countdown locks once the entitlement has expired', () => {
  const entitlement = { ...PREMIUM, expiresAt: '2026-10-20T12:00:00Z' };
  expect(getEntry('2026-10-22', { entitlement }).stepIncrease.figure).toBe('Premium');
});

test('step 10 shows the maximum step', () => {
  expect(getEntry('2026-10-07', {}, SAMPLE_PROFILES.nearRetirement).stepIncrease.summary).toBe(
    'Maximum step',
  );
});
