import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  BackHandler,
  Keyboard,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text as NativeText,
} from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services/services';
import { createStyles, MAXIMUM_CONTENT_WIDTH, radii, spacing } from '@/theme';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { useIsTopSheet } from './sheet-host';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';

const EXIT_MILLISECONDS = 160;
const FULL_HEIGHT = ['100%'];

interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, a swipe down, a backdrop tap, Android's back button, and leaving the screen. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Full height, for a search: the caller supplies the scrollable (`BottomSheetFlatList` or `SheetScrollView`). */
  isFullHeight?: boolean;
  /** False leaves vertical drags to the content, such as a native wheel. The handle still drags the sheet. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet. Its content mounts anew on each opening. It renders in a portal, so a context that the
 * screen provides, such as a form's, does not reach it: pass props.
 */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  const sheetId = useId();
  const [openingCount, setOpeningCount] = useState(0);
  // The props of the last open render, which stay on screen during the exit animation.
  const [visibleProps, setVisibleProps] = useState<SheetProps>();
  const [wasOpen, setWasOpen] = useState(false);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setOpeningCount(openingCount + 1);
  }
  if (isOpen && visibleProps !== props) setVisibleProps(props);

  // Runs before the portal mounts the content, so an `autoFocus` field in the sheet keeps its keyboard.
  useLayoutEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isOpen]);

  // The portal is above every screen, so an open sheet would also cover the screen that a deep link opens.
  const screenNavigation = useContext(NavigationContext);
  const handleScreenBlur = useEffectEvent(props.onClose);
  useEffect(() => {
    if (isOpen) return screenNavigation?.addListener('blur', () => handleScreenBlur());
  }, [isOpen, screenNavigation]);

  useEffect(() => {
    if (isOpen || !visibleProps) return;
    const timeoutId = setTimeout(() => setVisibleProps(undefined), EXIT_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, visibleProps]);

  return (
    visibleProps && (
      <Portal key={openingCount}>
        <SheetSurface key={`${sheetId}:${openingCount}`} {...visibleProps} isOpen={isOpen} />
      </Portal>
    )
  );
}

function Backdrop(backdropProps: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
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

function SheetSurface({
  isOpen,
  onClose,
  title,
  subtitle,
  isFullHeight = false,
  isContentDraggable = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { systemUi } = useServices();
  const titleRef = useRef<NativeText>(null);
  const isTopSheet = useIsTopSheet(isOpen);
  const topInset = insets.top + spacing.md;
  const exitStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpen ? 1 : 0, { duration: EXIT_MILLISECONDS }),
  }));

  const handleBackPress = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  // A ref, because a changed `onClose` prop would render the whole sheet again as it starts to fade.
  const isOpenRef = useRef(isOpen);
  useEffect(() => {
    isOpenRef.current = isOpen;
  }, [isOpen]);
  function handleDismissal() {
    if (isOpenRef.current) onClose();
  }

  function focusTitle(snapIndex: number) {
    if (snapIndex === 0 && titleRef.current) systemUi.moveScreenReaderFocus(titleRef.current);
  }

  const header = (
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
        <IconButton icon="close" color="textMuted" accessibilityLabel="Close" onPress={onClose} />
      </View>
    </Row>
  );

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={!isOpen || !isTopSheet}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? 'auto' : 'none' }, exitStyle]}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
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
        onClose={handleDismissal}
        style={{ marginHorizontal: Math.max(0, (width - MAXIMUM_CONTENT_WIDTH) / 2) }}
      >
        {isFullHeight ? (
          <Column fill style={styles.fullHeightContent}>
            {header}
            {children}
          </Column>
        ) : (
          <SheetScrollView hasSidePadding>
            {header}
            {children}
          </SheetScrollView>
        )}
      </BottomSheet>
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
