import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

type ZoomableProps = {
  /** A sideways swipe while not zoomed in: 1 for the next, -1 for the one before. */
  onSwipe(by: number): void;
  children: ReactNode;
};

const MAX_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ onSwipe, children }: ZoomableProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const inView = (offset: number, side: number, scale: number): number => {
    'worklet';
    const slack = (side * (scale - 1)) / 2;
    return clamp(offset, -slack, slack);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onStart(() => {
      zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
    });
  const drag = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      x.set(inView(x.get() + changeX, width, zoom.get()));
      y.set(inView(y.get() + changeY, height, zoom.get()));
    })
    .onEnd(({ translationX }, isFinished) => {
      if (isFinished && zoom.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const placement = useAnimatedStyle(() => ({
    transform: [
      { translateX: inView(x.get(), width, zoom.get()) },
      { translateY: inView(y.get(), height, zoom.get()) },
      { scale: zoom.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, drag)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[StyleSheet.absoluteFill, placement]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
});
