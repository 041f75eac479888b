import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { IsBackgroundScreenContext } from '@/store/screen-priority';

import { Notice } from './notice';

function listAnnouncements({ isInBackground }) {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  render(
    <IsBackgroundScreenContext value={isInBackground}>
      <Notice tone="danger" message="Saving failed." />
    </IsBackgroundScreenContext>,
  );
  return announce.mock.calls.flat();
}

test('an error on the focused screen is announced', () => {
  expect(listAnnouncements({ isInBackground: false })).toEqual(['Saving failed.']);
});

test('an error on a background screen is not announced', () => {
  expect(listAnnouncements({ isInBackground: true })).toEqual([]);
});
