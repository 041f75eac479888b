import { screen } from '@testing-library/react-native';

import { chooseWorkplace, pickNumber, WORKPLACE_FIELD } from '../../../tests/support/onboarding';
import { enterText, press, renderApp } from '../../../tests/support/render-app';

async function openWorkplaceStep() {
  const app = await renderApp({ sample: null });
  await press('Continue');
  return app;
}

test('the salary follows the chosen grade', async () => {
  await renderApp({ sample: null });
  await pickNumber('Grade', 13);
  expect(screen.getByText('$106,437')).toBeOnTheScreen();
});

test('step 10 is named the maximum step', async () => {
  await renderApp({ sample: null });
  await pickNumber('Step', 10);
  expect(screen.getByText(/maximum step/)).toBeOnTheScreen();
});

test.each(['343', 'GS-0343', 'program analysis'])('the series search finds 0343 from %j', async (query) => {
  await renderApp({ sample: null });
  await press(/^Series/);
  await enterText('Code or title', query);
  expect(screen.getByLabelText(/^0343 /)).toBeOnTheScreen();
});

test('the agency search finds an agency by its initials', async () => {
  await renderApp({ sample: null });
  await press(/^Agency/);
  await enterText('Agency name or initials', 'epa');
  expect(screen.getByLabelText('Environmental Protection Agency')).toBeOnTheScreen();
});

test('the chosen town prefills the state', async () => {
  await openWorkplaceStep();
  await chooseWorkplace('ft meade', /^Fort Meade, MD/);
  await press('Continue');
  expect(screen.getByLabelText('Home state, Maryland')).toBeOnTheScreen();
});

test('a town that is typed but not chosen is not taken as Rest of US', async () => {
  await openWorkplaceStep();
  await enterText(WORKPLACE_FIELD, 'Arlington');
  await press('Continue');
  expect(screen.getByText('Choose a place from the list, or browse all areas.')).toBeOnTheScreen();
});

test('a search without a match continues with Rest of US', async () => {
  await openWorkplaceStep();
  await enterText(WORKPLACE_FIELD, 'zzyzzq');
  expect(screen.getByText('Rest of US will be used')).toBeOnTheScreen();
  await press('Continue');
  expect(screen.getByText('Where do you live?')).toBeOnTheScreen();
});

test('Back keeps the earlier answers', async () => {
  await openWorkplaceStep();
  await chooseWorkplace('arlington va', /^Arlington, VA/);
  await press('Back');
  expect(screen.getByText('$85,447')).toBeOnTheScreen();
});

test('progress survives a restart', async () => {
  const { relaunch } = await openWorkplaceStep();
  await chooseWorkplace('dayton oh', /^Dayton, OH/);
  await press('Continue');
  await relaunch();
  expect(screen.getByLabelText('Home town, Dayton, OH')).toBeOnTheScreen();
});

test('the live salary says when it is a special rate', async () => {
  await renderApp({ sample: null });
  await pickNumber('Grade', 9);
  await press(/^Series/);
  await enterText('Code or title', 'IT specialist');
  await press(/^2210/);
  expect(screen.getByText('GS-9 step 1 in Rest of US, special rate')).toBeOnTheScreen();
});
