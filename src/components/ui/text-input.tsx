import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useContext, useRef, useState, type ReactNode } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyles, radii, spacing, typography, useTheme } from '@/theme';

import { SetFocusedFieldContext } from './sheet-scroll-view';

/** Android paints `selectionColor` behind the selected text as given; iOS makes it translucent itself. */
const SELECTION_ALPHA_SUFFIX = Platform.OS === 'android' ? '4D' : '';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style' | 'value' | 'onChange'> {
  accessibilityLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered input that every field uses. Inside a sheet it tells the sheet to stay above the keyboard. */
export function TextInput({
  accessibilityLabel,
  value,
  onChangeText,
  onFocus,
  onBlur,
  hasError,
  leading,
  trailing,
  ...inputProps
}: TextInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  const setFocusedField = useContext(SetFocusedFieldContext);
  const boxRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  // A sheet's host delivers `value` one render late; echoing the typed text keeps the cursor in place.
  const [echo, setEcho] = useState<{ text: string; replacedValue: string }>();
  if (echo && echo.replacedValue !== value) setEcho(undefined);

  // A worklet, because the sheet writes the keyboard's status to the same value on the UI thread.
  function setSheetKeyboardTarget(target: number) {
    sheetKeyboardState?.modify((state) => {
      'worklet';
      return { ...state, target };
    });
  }

  return (
    <View ref={boxRef} style={[styles.box, isFocused && styles.focusedBox, hasError && styles.errorBox]}>
      {leading}
      <NativeTextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent + SELECTION_ALPHA_SUFFIX}
        selectionHandleColor={colors.accent}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        {...inputProps}
        aria-label={accessibilityLabel}
        value={echo?.text ?? value}
        onChangeText={(text) => {
          if (sheetKeyboardState) setEcho({ text, replacedValue: value });
          onChangeText(text);
        }}
        onFocus={(event) => {
          setSheetKeyboardTarget(event.nativeEvent.target);
          setFocusedField?.(boxRef.current);
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocusedField?.(null);
          setIsFocused(false);
          setEcho(undefined);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  errorBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 72, textAlignVertical: 'top' },
}));
