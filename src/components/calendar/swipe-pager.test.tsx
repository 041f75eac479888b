import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { waitForPendingWork } from '../../../tests/support/render-app';
import { SwipePager } from './swipe-pager';

async function renderPager() {
  const onChangePage = jest.fn();
  render(
    <GestureHandlerRootView>
      <SwipePager
        pageIndex={5}
        onChangePage={onChangePage}
        renderPage={(index) => <Text>Page {index}</Text>}
      />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByText('Page 5'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  await waitForPendingWork();
  return onChangePage;
}

async function dragPager(translationX, velocityX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pager-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX },
    ]),
  );
  await waitForPendingWork();
}

test('mounts the adjacent pages', async () => {
  await renderPager();
  expect(screen.getAllByText(/^Page [456]$/, { includeHiddenElements: true })).toHaveLength(3);
});

test('hides the adjacent pages from screen readers', async () => {
  await renderPager();
  expect(screen.getByText(/^Page/)).toHaveTextContent('Page 5');
});

test.each([
  ['a long drag to the left', -100, 0, 6],
  ['a long drag to the right', 100, 0, 4],
  ['a fast short drag to the left', -20, -800, 6],
])('%s changes the page', async (_, translationX, velocityX, expectedIndex) => {
  const onChangePage = await renderPager();
  await dragPager(translationX, velocityX);
  expect(onChangePage.mock.calls).toEqual([[expectedIndex]]);
});

test('a slow short drag keeps the page', async () => {
  const onChangePage = await renderPager();
  await dragPager(-30, 0);
  expect(onChangePage).not.toHaveBeenCalled();
});
