import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { SheetScrollView } from './sheet-scroll-view';
import { TextInput } from './text-input';

const FIELD_TOP = 600;
const FIELD_HEIGHT = 48;

beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
  View.prototype.measureLayout.mockImplementation((_, onSuccess) =>
    onSuccess(0, FIELD_TOP, 300, FIELD_HEIGHT),
  );
  render(
    <BottomSheet>
      <SheetScrollView>
        <TextInput accessibilityLabel="Note" value="" onChangeText={() => {}} />
      </SheetScrollView>
    </BottomSheet>,
  );
});

function resizeViewport(height) {
  screen.UNSAFE_getByType(ScrollView).props.onLayout({ nativeEvent: { layout: { height } } });
}

function focusField() {
  fireEvent(screen.getByLabelText('Note'), 'focus', { nativeEvent: { target: 1 } });
}

test('the focused field scrolls into view when the keyboard shrinks the sheet', () => {
  focusField();
  resizeViewport(400);
  // 600 + 48 + 48 of clearance - 400
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 296, animated: false });
});

test('a visible field does not scroll', () => {
  resizeViewport(760);
  focusField();
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
