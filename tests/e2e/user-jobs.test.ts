// Whole jobs from a fresh install. Expected amounts are worked by hand from the 2026 pay tables and 2027 tax rules.
import { enterText, findControl, press, waitForText } from '../../scripts/preview/actions';
import { setUpBrowser } from '../support/browser';
import { completeOnboarding } from '../support/browser-onboarding';

const openApp = setUpBrowser();

/** The first day of leave year 2027. The next paycheck, on January 15, pays the last period of 2026. */
const FRESH_INSTALL = { sample: null, date: '2027-01-10' };

async function openAsNewUser(answers, seed = {}) {
  const page = await openApp({ ...FRESH_INSTALL, ...seed });
  await completeOnboarding(page, answers);
  return page;
}

/** Waits until a visible element has each accessibility label. */
async function waitForLabels(page, ...labels) {
  for (const label of labels) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).first().waitFor();
  }
}

test('a GS-7 applicant in Dayton weighs a private offer', async () => {
  const page = await openAsNewUser({ grade: 7, step: 1, workplace: 'Dayton, OH' });
  await press(page, /^Next paycheck, \$1,428\.81/);
  // 43,106 x 1.2142; 2.5% of 2,006.40.
  await waitForLabels(page, 'Salary, $25.08 an hour, $52,339', 'Dayton tax, −$50.16');

  await press(page, 'Tools tab', 'Start free trial', /^Private sector/);
  await enterText(page, 'Salary', ' $60,000 ');
  // 60,000 + a 2,400 match + 23 days worth 5,290.
  await waitForLabels(page, 'Total compensation, GS $65,313, Private $67,690, +$2,377');

  await enterText(page, 'Your health premium', '250');
  await press(page, 'Add a federal health plan', 'Type cost');
  await enterText(page, /premium|cost/i, '100');
  await press(page, 'Save');
  await waitForLabels(page, 'Total compensation, GS $62,713, Private $64,690, +$1,977');
});

test('a GS-13 who lives in Maryland and works in DC reaches the TSP limit', async () => {
  const page = await openAsNewUser({
    grade: 13,
    step: 5,
    workplace: 'Washington, DC',
    homeTown: 'Silver Spring, MD',
  });
  // 25,500 over 26 pay dates, rounded up.
  await press(page, /^Match your pay statement/, 'Max out with $981 a paycheck', 'Save');

  await press(page, /^Next paycheck, \$2,755\.81/);
  await waitForLabels(
    page,
    'Federal income tax, −$597.84',
    'Maryland income tax, −$199.36',
    'Montgomery County tax, −$119.61',
    'Take-home, $2,755.81',
  );

  await press(page, /^Paychecks through the year/);
  await waitForLabels(page, 'Fri, Jan 15, next, $2,755.81', /^Dec 30, TSP reaches its yearly limit/);
});

test('a non-exempt GS-9 on a 2-2-3 night wheel sees the paycheck with shift pay', async () => {
  const page = await openAsNewUser(
    { grade: 9, step: 3, workplace: 'San Antonio, TX' },
    { premium: 'active' },
  );
  await press(page, 'Schedule tab', 'Wheel', 'Create a wheel', 'Use a pattern', /^Panama 2-2-3, nights/);
  await press(page, 'Save wheel', 'Back');
  await waitForText(page, 'This period has 4 hours over 80');

  await press(page, 'Send to Calculator', /^Extra hours/, /^FLSA non-exempt/);
  await enterText(page, 'Overtime hours', '4 hrs');
  await press(page, 'Done', 'Make it mine');
  // At 32.01 an hour: 80 x 3.20, 24 x 8.00 and 12 x 32.01. The regular rate is 3,520.96 / 84 = 41.92.
  await waitForLabels(
    page,
    /^Night.*\$256\.00$/,
    /^Sunday.*\$192\.00$/,
    /^Holiday.*\$384\.12$/,
    /^Overtime.*\$211\.88$/,
  );

  await press(page, 'Home tab');
  const shiftPayLabel = await findControl(page, /^With shift pay/).getAttribute('aria-label');
  await press(page, /^With shift pay/);
  await waitForText(page, 'Paid Fri, Jan 15, 2027');
  expect(shiftPayLabel).toContain(await page.getByTestId('take-home').textContent());
});

test('a 2210 on a special rate sees that rate in every tab', async () => {
  const page = await openAsNewUser(
    { grade: 9, step: 1, series: '2210', workplace: 'Ogden, UT' },
    { premium: 'active' },
  );
  await press(page, /^Next paycheck, \$1,855\.22/);
  // Table 999B adds 30% to 52,727, where Rest of US pays 61,722.
  await waitForLabels(page, /^Special rate.*\+\$6,823$/, 'Salary, $32.84 an hour, $68,545');

  await press(page, 'Career tab');
  await waitForLabels(page, 'GS-9 step 2, Jan 9, 2028, $70,831, +$2,286');

  await press(page, 'Tools tab', /^Pay raise/);
  await waitForLabels(page, 'Now, $1,855.22', 'New salary, $69,230');
});

test('a 58-year-old chooses a retirement date, which the other tools then use', async () => {
  const page = await openAsNewUser(
    { grade: 14, step: 10, workplace: 'Denver, CO', withholdingOptions: [/^Hired before 2013/] },
    { premium: 'active' },
  );
  await press(page, 'Tools tab', /^Retirement dashboard/);
  await enterText(page, 'Birth date', '3/15/68');
  await enterText(page, 'Service computation date', 'sept 8 1998');
  await press(page, 'Show my estimate');
  await waitForLabels(page, 'Type of annuity, Now Reduced, Age 60 Full, Age 62 Full');

  await press(page, 'At 62', 'Back', /^Annuity/);
  // 182,316 x 31.5 years x 1.1%.
  await waitForLabels(page, 'High-3, $182,316', 'A year, $63,172.49');

  await press(page, 'Back', /^Leave cash-out/);
  await enterText(page, 'Annual leave when you leave', '240');
  await waitForText(page, 'Lump sum before tax, leaving Mar 15, 2030');
  // 240 x 87.36.
  await waitForText(page, '$20,966.40');
});

test('a subscriber whose Premium lapses keeps the free features and gets everything back', async () => {
  const page = await openAsNewUser(
    { grade: 12, step: 4, workplace: 'Arlington, VA' },
    { settings: { isMenuButtonHidden: false } },
  );
  await press(page, /^Leave balances/, 'Start free trial', 'Annual leave, set up', 'Enter my balances');
  await enterText(page, 'Annual leave', '120');
  await press(page, 'Save balances', 'Back', 'Schedule tab', '5/4/9');

  await press(page, 'Dev menu', 'Expire Premium now');
  await waitForText(page, 'Premium has ended, so this shows 5/8');
  await waitForLabels(page, 'Pay day, Fri, Jan 15, $2,823.33');

  await press(page, 'Renew Premium', /^Subscribe/);
  await page.getByRole('radio', { name: '5/4/9', checked: true }).waitFor();
  await press(page, 'Home tab');
  // 120 on December 26, and 4 for the period that ended on January 9.
  await waitForLabels(page, 'Annual leave, 124 hours');
});
