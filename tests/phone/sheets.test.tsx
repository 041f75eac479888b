import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSeriesSearch } from '@/components/position/search-series';
import { bundledTables } from '@/store/tables/bundled-tables';

import { enterText, openTab, press, renderApp } from '../support/render-app';

async function openPreloadedCareer() {
  const app = await renderApp({ premium: 'active' });
  await openTab('Career');
  await app.runIdleTasks();
  return app;
}

function getSurface() {
  return screen.UNSAFE_getAllByProps({ role: 'dialog' }).at(-1);
}

test('a preloaded sheet takes no touches', async () => {
  await openPreloadedCareer();
  expect(getSurface()).toHaveStyle({ pointerEvents: 'none' });
});

test('a preloaded sheet is hidden from a screen reader', async () => {
  await openPreloadedCareer();
  expect(getSurface()).toHaveProp('aria-hidden', true);
});

test('a sheet opens in the preloaded surface', async () => {
  await openPreloadedCareer();
  const preloadedSheet = screen.UNSAFE_getByType(BottomSheet.type);
  await press(/^Full performance/);
  expect(screen.UNSAFE_getByType(BottomSheet.type) === preloadedSheet).toBe(true);
});

test('a closed sheet keeps its content for the exit animation', async () => {
  await openPreloadedCareer();
  await press(/^Full performance/);
  jest.useFakeTimers();
  fireEvent.press(screen.getByLabelText('Close'));
  const option = screen.queryByLabelText('GS-15', { includeHiddenElements: true });
  jest.useRealTimers();
  expect(option).toBeOnTheScreen();
});

test('a closed sheet is removed after the exit animation', async () => {
  await openPreloadedCareer();
  await press(/^Full performance/);
  await press('Close');
  await waitFor(() => expect(screen.queryByLabelText('GS-15', { includeHiddenElements: true })).toBeNull());
});

test('a lapse of Premium hides the open sheet of a premium screen', async () => {
  const app = await openPreloadedCareer();
  await press(/^Full performance/);
  await act(async () => app.services.billing.expireSubscription());
  expect(screen.queryByLabelText('GS-15')).toBeNull();
});

test('a lapse of Premium keeps the open sheet of a free screen', async () => {
  const app = await openPreloadedCareer();
  await openTab('Calculator');
  await press(/^Extra hours/);
  await act(async () => app.services.billing.expireSubscription());
  expect(screen.getByLabelText('Overtime hours')).toBeOnTheScreen();
});

describe('a search sheet', () => {
  async function searchSeries(query) {
    await renderApp();
    await openTab('Calculator');
    await press(/^Series/);
    await enterText('Code or title', query);
  }

  test('lists each match once, in order, also below the keyboard', async () => {
    await searchSeries('engineer');
    const listedCodes = screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel.slice(0, 4));
    const expectedCodes = getSeriesSearch(bundledTables)('engineer').map(({ value }) => value);
    expect(listedCodes.slice(0, 10)).toEqual(expectedCodes.slice(0, 10));
  });

  test('says what to do when nothing matches', async () => {
    await searchSeries('zzzz');
    expect(screen.getByText(/^Try fewer words/)).toBeOnTheScreen();
  });
});
