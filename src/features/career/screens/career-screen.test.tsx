import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  enterText,
  openTab,
  press,
  renderApp,
  waitForPendingWork,
} from '../../../../tests/support/render-app';
import { getAnswer } from '../../../../tests/support/tool-screens';

async function openCareer(seed = {}) {
  await renderApp({ premium: 'active', ...seed });
  await openTab('Career');
}

test('a promotion explains its step by the two-step rule', async () => {
  await openCareer();
  await press(/^GS-13 step 1, Promotion/);
  expect(screen.getByLabelText('Two steps higher, $119,485')).toBeOnTheScreen();
});

test('postponing the promotion past a step increase lands the higher step that the timeline suggested', async () => {
  await openCareer();
  expect(screen.getByText(/on Jan 10, 2027 would land step 2/)).toBeVisible();
  await press('Career settings');
  await enterText('Next promotion', '1/10/2027');
  await press('Done');
  expect(screen.getByLabelText(/^GS-13 step 2, Promotion · Jan 10, 2027, \$125,845/)).toBeVisible();
});

test('the salary follows a drag across the chart', async () => {
  await openCareer({ sample: 'applicant' });
  fireEvent(screen.getByLabelText(/^Salary chart/), 'layout', { nativeEvent: { layout: { width: 320 } } });
  await waitForPendingWork();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chart-pan'), [
      { state: State.BEGAN, x: 300 },
      { state: State.ACTIVE, x: 200 },
      { x: 0 },
    ]),
  );
  expect(getAnswer()).toHaveTextContent('$52,339');
});

test('a higher full performance grade gives someone at step 10 a timeline', async () => {
  await openCareer({ sample: 'nearRetirement' });
  expect(screen.getByText('You’re at the maximum step')).toBeVisible();
  await press(/^Full performance, /);
  await press('GS-15');
  expect(screen.getByLabelText(/^GS-15 step 6, Promotion/)).toBeVisible();
});
