import { screen } from '@testing-library/react-native';

import { enterText, openTab, press, renderApp } from '../../../../tests/support/render-app';

async function logRun() {
  await renderApp({ premium: 'active' });
  await openTab('Tools');
  await press(/^Fitness/);
  await press('Log a workout');
  await press('Run');
  await enterText('Minutes', '45 min');
  await press('Save');
}

test('a logged workout counts against the weekly allowance', async () => {
  await logRun();

  expect(screen.getByLabelText('Left, 2 h 15 min')).toBeOnTheScreen();
});

test('an edit above the allowance is saved and shown as over', async () => {
  await logRun();
  await press(/^Run, Wed, Oct 7/);
  await enterText('Minutes', '200');
  await press('Save');

  expect(screen.getByLabelText('Over, 20 min')).toBeOnTheScreen();
});

test('deleting a workout can be undone', async () => {
  await logRun();
  await press(/^Run, Wed, Oct 7/);
  await press('Delete');
  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();

  await press('Undo');
  expect(screen.getByLabelText(/^Run, Wed, Oct 7/)).toBeOnTheScreen();
});
