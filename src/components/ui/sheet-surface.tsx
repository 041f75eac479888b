import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type Text as NativeText } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/services';
import { createStyles, MAXIMUM_CONTENT_WIDTH, radii, spacing } from '@/theme';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { SheetScrollView } from './sheet-scroll-view';
import { useIsTopSheet, useSheetProp, useSheetStack } from './sheet-stack';
import { Text } from './text';

const EXIT_MILLISECONDS = 160;
/** The default spring on iOS settles about 0.5 s after it looks still, and blocks the screen until then. */
const SLIDE_ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };
const FULL_HEIGHT = ['100%'];

function Backdrop(backdropProps: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      // Only the initial state: the backdrop takes touches from the moment its sheet slides in.
      enableTouchThrough
      accessible={false}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

interface SheetContentProps {
  id: number;
  titleRef: Ref<NativeText>;
}

function SheetHeader({ id, titleRef }: SheetContentProps) {
  const styles = useStyles();
  const stack = useSheetStack();
  const title = useSheetProp(id, 'title');
  const subtitle = useSheetProp(id, 'subtitle');
  return (
    <Row align="flex-start">
      <Column gap={2} fill style={styles.titles}>
        <Text ref={titleRef} variant="figure" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <View style={styles.closeButton}>
        <IconButton
          icon="close"
          color="textMuted"
          accessibilityLabel="Close"
          onPress={() => stack.requestClose(id)}
        />
      </View>
    </Row>
  );
}

function SheetChildren({ id }: { id: number }) {
  return useSheetProp(id, 'children');
}

/** Empty in a preloaded surface. `BottomSheet` slides in only once it has content to measure. */
function SheetContent({ id, titleRef }: SheetContentProps) {
  const styles = useStyles();
  const isPreloaded = useSheetProp(id, 'title') === undefined;
  const isFullHeight = useSheetProp(id, 'isFullHeight');
  if (isPreloaded) return null;
  const content = (
    <>
      <SheetHeader id={id} titleRef={titleRef} />
      <SheetChildren id={id} />
    </>
  );
  return isFullHeight ? (
    <Column fill style={styles.fullHeightContent}>
      {content}
    </Column>
  ) : (
    <SheetScrollView hasSidePadding>{content}</SheetScrollView>
  );
}

function SheetPanel({ id }: { id: number }) {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { systemUi } = useServices();
  const stack = useSheetStack();
  const isFullHeight = useSheetProp(id, 'isFullHeight') ?? false;
  const isContentDraggable = useSheetProp(id, 'isContentDraggable') ?? true;
  const titleRef = useRef<NativeText>(null);
  const topInset = insets.top + spacing.md;

  function focusTitle(snapIndex: number) {
    if (snapIndex === 0 && titleRef.current) systemUi.moveScreenReaderFocus(titleRef.current);
  }

  return (
    <BottomSheet
      // Its worklets keep the first value of these options, so other values need a new instance.
      key={`${isFullHeight}:${isContentDraggable}`}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={SLIDE_ANIMATION}
      enablePanDownToClose
      enableContentPanningGesture={isContentDraggable}
      enableBlurKeyboardOnGesture
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
      maxDynamicContentSize={height - topInset}
      topInset={topInset}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={focusTitle}
      onClose={() => stack.requestClose(id)}
      style={{ marginHorizontal: Math.max(0, (width - MAXIMUM_CONTENT_WIDTH) / 2) }}
    >
      <SheetContent id={id} titleRef={titleRef} />
    </BottomSheet>
  );
}

/** Draws the sheet with this `id`. When that sheet closes, it fades out and removes it from the stack. */
export function SheetSurface({ id }: { id: number }) {
  const stack = useSheetStack();
  const title = useSheetProp(id, 'title');
  const isOpen = useSheetProp(id, 'isOpen');
  const isTopSheet = useIsTopSheet(id);
  const isExiting = isOpen === false;
  const exitStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isExiting ? 0 : 1, { duration: EXIT_MILLISECONDS }),
  }));

  useEffect(() => {
    if (!isExiting) return;
    const timeoutId = setTimeout(() => stack.removeSheet(id), EXIT_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [stack, id, isExiting]);

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTopSheet}
      onAccessibilityEscape={() => stack.requestClose(id)}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }, exitStyle]}
    >
      <SheetPanel id={id} />
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.card + spacing.sm,
    borderTopRightRadius: radii.card + spacing.sm,
    backgroundColor: colors.card,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.xs },
  handle: {
    width: 38,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titles: { paddingTop: spacing.sm },
  closeButton: { marginRight: -10 },
  fullHeightContent: { paddingHorizontal: spacing.lg },
}));
