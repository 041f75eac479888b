import { enterText, findControl, press, waitForText } from '../../scripts/preview/actions';
import { setUpBrowser } from '../support/browser';

const openApp = setUpBrowser();

test('a painted wheel appears on the calendar and is exported', async () => {
  const page = await openApp({ premium: 'active', path: 'schedule' });
  await press(page, 'Wheel', 'Create a wheel');
  await enterText(page, 'Days before it repeats', '4');
  await press(page, 'Day 1, off', 'Night shift', 'Day 2, off', 'Save wheel', 'Back');
  await findControl(page, /^Friday, October 9, Night shift/).waitFor();

  await press(page, 'Export to calendar', /^Export \d+ events/);
  await waitForText(page, /\d+ events exported/);
});

test('swiping the calendar left shows the next month', async () => {
  const page = await openApp({ path: 'schedule' });
  await findControl(page, /^Friday, October 16/).hover();
  await page.mouse.down();
  await page.mouse.move(60, 340, { steps: 12 });
  await page.mouse.up();

  await waitForText(page, 'November 2026');
});
