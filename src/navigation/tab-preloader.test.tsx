import { act, screen } from '@testing-library/react-native';

import { deductionsRecord } from '@/store/profile';

import { openTab, renderApp } from '../../tests/support/render-app';

/** The tab bar has the same text, but not as a heading. */
function findHeading(text) {
  return screen
    .getAllByText(text, { includeHiddenElements: true })
    .find(({ props }) => props.role === 'heading');
}

test('only Home is mounted at launch', async () => {
  await renderApp({ premium: 'active' });
  expect(findHeading('Calculator')).toBeUndefined();
});

test.each(['Calculator', 'Schedule', 'Career', 'Tools'])('%s mounts when the app is idle', async (name) => {
  const app = await renderApp({ premium: 'active' });
  await app.runIdleTasks();
  expect(findHeading(name)).toBeOnTheScreen();
});

test('a locked tab is not preloaded, so the store is not asked for its products', async () => {
  const app = await renderApp({ premium: 'free' });
  const getProducts = jest.spyOn(app.services.billing, 'getProducts');
  await app.runIdleTasks();
  expect(getProducts).not.toHaveBeenCalled();
});

test('a preloaded tab shows a change that was made before its first visit', async () => {
  const app = await renderApp();
  await app.runIdleTasks();
  await act(async () =>
    deductionsRecord.updateValue((deductions) => ({
      ...deductions,
      w4: { ...deductions.w4, extraWithholding: 100_00 },
    })),
  );
  await openTab('Calculator');
  // The sample's take-home is $2,713.78 without the extra withholding.
  expect(screen.getByTestId('take-home')).toHaveTextContent('$2,613.78');
});
