import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press, renderApp } from '../../../tests/support/render-app';
import { Button } from './button';

/** Like the device pickers: Android's dialog closes on a choice, and the iOS calendar stays open. */
function DatePicker({ onSelect, onClose }) {
  function selectDate() {
    if (Platform.OS === 'android') onClose();
    onSelect('1985-03-04');
  }
  return <Button label="March 4" onPress={selectDate} />;
}

test('a date from the picker fills the field', async () => {
  await renderApp({}, { DatePicker });
  await press(/^Edit profile/);
  await press('Calendar for Birth date');
  await press('March 4');
  if (Platform.OS === 'ios') await press('Use this date');
  expect(screen.getByDisplayValue('Mar 4, 1985')).toBeOnTheScreen();
});
