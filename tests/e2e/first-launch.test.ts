import { enterText, findControl, press, waitForText } from '../../scripts/preview/actions';
import { setUpBrowser } from '../support/browser';

const openApp = setUpBrowser();

test('a new user goes from first launch to a saved position that survives a reload', async () => {
  const page = await openApp({ sample: null, date: '2027-01-10' });
  await page.getByLabel('Grade').selectOption('12');
  await page.getByLabel('Step', { exact: true }).selectOption('4');
  await press(page, 'Continue');
  await enterText(page, 'Town, base, county or ZIP code', 'arlington va');
  await press(page, /^Arlington, VA/, 'Continue');
  await waitForText(page, 'Where do you live?');
  await press(page, 'Continue', 'See my paycheck');
  await waitForText(page, '$4,318.40');

  await press(page, 'Try another grade or city', /^Grade,/, /^GS-13,/, 'Save as position');
  await enterText(page, 'Name', 'Promotion');
  await press(page, 'Save');
  await page.reload();
  await press(page, 'Saved positions');

  expect(await findControl(page, /^Load Promotion/).getAttribute('aria-label')).toContain('$133,964 a year');
});

test('a deep link to a premium screen shows a free user the paywall', async () => {
  const page = await openApp({ path: 'wheels' });
  await waitForText(page, 'Plan your whole career');
  expect(await page.getByRole('heading', { name: 'Wheels', exact: true }).count()).toBe(0);
});
