import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and also before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <Text color="textMuted" style={styles.message}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => {
          sheetProps.onClose();
          onConfirm();
        }}
      />
      <Button label={cancelLabel} variant="link" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginTop: -spacing.md, marginBottom: spacing.sm } });
