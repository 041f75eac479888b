import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './button';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { useChangeAnnouncement } from './use-change-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above an input, and its error or hint below. */
export function Field({ label, hint, error, style, children }: FieldProps & { children: ReactNode }) {
  const note = error ?? hint;
  useChangeAnnouncement(error);
  return (
    <Column gap={6} style={style}>
      <Text variant="caption" weight="medium" color="textMuted">
        {label}
      </Text>
      {children}
      {note ? (
        <Text variant="caption" color={error ? 'danger' : 'textMuted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

type TextFieldProps = FieldProps & Omit<TextInputProps, 'accessibilityLabel' | 'hasError'>;

export function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput {...inputProps} accessibilityLabel={label} hasError={error !== undefined} />
    </Field>
  );
}

const MAXIMUM_QUERY_LENGTH = 80;

export function SearchField(inputProps: TextInputProps) {
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAXIMUM_QUERY_LENGTH}
      {...inputProps}
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        inputProps.value !== '' && (
          <InputAccessory>
            <IconButton
              icon="close-circle"
              size={18}
              color="textMuted"
              accessibilityLabel="Clear search"
              onPress={() => inputProps.onChangeText('')}
            />
          </InputAccessory>
        )
      }
    />
  );
}

/** Aligns an icon button with the right edge of an input. */
export function InputAccessory({ children }: { children: ReactNode }) {
  return <View style={styles.accessory}>{children}</View>;
}

const styles = StyleSheet.create({ accessory: { marginRight: -spacing.md } });
