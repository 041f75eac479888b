import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const PAGE_CHANGE_DISTANCE = 60;
/** A release counts as the distance that its velocity would cover in this time. */
const PROJECTION_SECONDS = 0.15;
const FADE_DISTANCE = 240;

interface SwipePagerProps {
  onChangePage: (direction: -1 | 1) => void;
  children: ReactNode;
}

/** Follows a horizontal drag, then slides the next page in. Vertical drags stay with the enclosing scroll view. */
export function SwipePager({ onChangePage, children }: SwipePagerProps) {
  const offset = useSharedValue(0);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (!isCompleted || Math.abs(distance) < PAGE_CHANGE_DISTANCE) {
        offset.set(withTiming(0));
        return;
      }
      const direction = distance < 0 ? 1 : -1;
      scheduleOnRN(onChangePage, direction);
      offset.set(withSequence(withTiming(direction * FADE_DISTANCE, { duration: 0 }), withTiming(0)));
    });

  const pageStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={pageStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

// The padding keeps the corner badges of the first row inside the clipped area.
const styles = StyleSheet.create({ viewport: { overflow: 'hidden', paddingTop: 4 } });
