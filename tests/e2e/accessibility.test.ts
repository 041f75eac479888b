import { listSeriousViolations } from '../../scripts/preview/accessibility';
import { press } from '../../scripts/preview/actions';
import { setUpBrowser } from '../support/browser';

const openApp = setUpBrowser();

const MAIN_SCREEN_PATHS = ['home', 'calculator', 'schedule', 'career', 'tools', 'deductions', 'settings'];

test.each(MAIN_SCREEN_PATHS)('the %s screen has no serious axe violation', async (path) => {
  const page = await openApp({ path, premium: 'active' });
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('onboarding has no serious axe violation', async () => {
  expect(await listSeriousViolations(await openApp({ sample: null }))).toEqual([]);
});

test('the paywall has no serious axe violation', async () => {
  expect(await listSeriousViolations(await openApp({ path: 'premium' }))).toEqual([]);
});

test('a screen of text alone can be scrolled with a keyboard', async () => {
  const page = await openApp({ path: 'sources' }, { viewport: { width: 320, height: 568 } });
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('an open sheet has no serious axe violation', async () => {
  const page = await openApp({ path: 'calculator' });
  await press(page, /^Grade,/);
  expect(await listSeriousViolations(page)).toEqual([]);
});

test('calendar cells are at least 44 points wide in a 320-point window', async () => {
  const page = await openApp({ path: 'schedule' }, { viewport: { width: 320, height: 568 } });
  const { width } = await page.getByLabel(/^Monday, October 5/).boundingBox();
  expect(width).toBeGreaterThanOrEqual(44);
});
