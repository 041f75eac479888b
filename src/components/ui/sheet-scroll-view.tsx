import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '@/theme';

/** The space kept below the focused field, for its hint or error. */
const FIELD_CLEARANCE = 2 * spacing.xl;

/** An input passes its view on focus, and null on blur. */
export const SetFocusedFieldContext = createContext<((field: View | null) => void) | undefined>(undefined);

interface SheetScrollViewProps {
  children: ReactNode;
  hasSidePadding?: boolean;
}

/** The keyboard shrinks a tall sheet without scrolling it, so this scrolls the focused field back into view. */
export function SheetScrollView({ children, hasSidePadding }: SheetScrollViewProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + FIELD_CLEARANCE - viewportRef.current.height;
      if (requiredOffset <= viewportRef.current.offset) return;
      scrollViewRef.current?.scrollTo({ y: requiredOffset, animated: false });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  const saveOffset = useCallback((event: NativeSyntheticEvent<NativeScrollEvent>) => {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }, []);

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onScroll={saveOffset}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        scrollToFocusedField();
      }}
    >
      <View
        ref={contentRef}
        style={[
          styles.content,
          hasSidePadding && styles.sidePadding,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        <SetFocusedFieldContext value={setFocusedField}>{children}</SetFocusedFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.md },
  sidePadding: { paddingHorizontal: spacing.lg },
});
