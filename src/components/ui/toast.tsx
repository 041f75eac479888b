import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { contentColumn, createStyles, MINIMUM_TOUCH_SIZE, radii, spacing } from '@/theme';

import type { Action } from './notice';
import { Text } from './text';
import { Touchable } from './touchable';

interface Toast {
  message: string;
  action?: Action;
}

const useToastStore = create<{ toast?: Toast }>(() => ({}));

const VISIBLE_MILLISECONDS = 3500;
const VISIBLE_WITH_ACTION_MILLISECONDS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 112;

/** Shows a brief confirmation, optionally with an action such as Undo. */
export function showToast(message: string, action?: Action): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(
      hideToast,
      toast.action ? VISIBLE_WITH_ACTION_MILLISECONDS : VISIBLE_MILLISECONDS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={[styles.toast, !action && styles.passiveToast]}
      >
        <Text weight="medium" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="strong" color="inverseAccent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  toast: {
    ...contentColumn,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: `0 6px 20px ${colors.scrim}40`,
  },
  action: {
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
}));
