import { useDeferredValue, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/theme';

const ACTIVATION_DISTANCE = 16;
const PAGE_CHANGE_DISTANCE = 60;
/** A release counts as the distance that its velocity would cover in this time. */
const PROJECTION_SECONDS = 0.15;
const PAGE_GAP = spacing.lg;
/** Keeps the corner badges of a page's first row inside the clipped area. */
const TOP_PADDING = 4;
const SLIDE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };

interface PageProps {
  index: number;
  isCurrent: boolean;
  /** The fractional index of the page that is in view. */
  scrollPosition: SharedValue<number>;
  pageSpacing: number;
  children: ReactNode;
}

function Page({ index, isCurrent, scrollPosition, pageSpacing, children }: PageProps) {
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollPosition.get()) * pageSpacing }],
  }));
  return (
    <Animated.View aria-hidden={!isCurrent} style={[!isCurrent && styles.adjacentPage, offsetStyle]}>
      {children}
    </Animated.View>
  );
}

interface SwipePagerProps {
  pageIndex: number;
  onChangePage: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** An unbounded row of pages, as tall as the current one. Vertical drags stay with the enclosing scroll view. */
export function SwipePager({ pageIndex, onChangePage, renderPage }: SwipePagerProps) {
  const [width, setWidth] = useState(0);
  const pageSpacing = width + PAGE_GAP;
  const scrollPosition = useSharedValue(pageIndex);

  // The adjacent pages mount at low priority, so that a step to either only has to reveal it.
  const centerIndex = useDeferredValue(width > 0 ? pageIndex : undefined);
  const nearbyIndexes = centerIndex === undefined ? [] : [centerIndex - 1, centerIndex, centerIndex + 1];
  const mountedIndexes = [...new Set([...nearbyIndexes, pageIndex])];

  useLayoutEffect(() => {
    scrollPosition.set(clamp(scrollPosition.get(), pageIndex - 1, pageIndex + 1));
    scrollPosition.set(withTiming(pageIndex, SLIDE_ANIMATION));
  }, [scrollPosition, pageIndex]);

  const pan = Gesture.Pan()
    .withTestId('pager-pan')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => scrollPosition.set(pageIndex - clamp(event.translationX / pageSpacing, -1, 1)))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const changesPage = isCompleted && Math.abs(distance) >= PAGE_CHANGE_DISTANCE;
      const targetIndex = changesPage ? pageIndex - Math.sign(distance) : pageIndex;
      scrollPosition.set(withTiming(targetIndex, SLIDE_ANIMATION));
      if (changesPage) scheduleOnRN(onChangePage, targetIndex);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.viewport}
      >
        {mountedIndexes.map((index) => (
          <Page
            key={index}
            index={index}
            isCurrent={index === pageIndex}
            scrollPosition={scrollPosition}
            pageSpacing={pageSpacing}
          >
            {renderPage(index)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden', paddingTop: TOP_PADDING },
  adjacentPage: { position: 'absolute', top: TOP_PADDING, left: 0, right: 0 },
});
