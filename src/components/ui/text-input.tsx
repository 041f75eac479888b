import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyles, radii, spacing, typography, useTheme } from '@/theme';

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
  const [isFocused, setIsFocused] = useState(false);

  // A sheet's portal delivers `value` one render late; echoing the typed text keeps the cursor in place.
  const [echo, setEcho] = useState<{ text: string; replacedValue: string }>();
  if (echo && echo.replacedValue !== value) setEcho(undefined);

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, hasError && styles.errorBox]}>
      {leading}
      <NativeTextInput
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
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
          const { target } = event.nativeEvent;
          sheetKeyboardState?.set({ ...sheetKeyboardState.get(), target });
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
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
