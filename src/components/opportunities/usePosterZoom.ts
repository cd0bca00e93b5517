import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const TOGGLED_SCALE = 2.5;
const MAX_SCALE = 5;

interface PosterZoom {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
}

/** Limits `offset` so that content of `size`, centred and scaled, still covers `viewportSize`. */
function clampOffset(offset: number, size: number, viewportSize: number): number {
  'worklet';
  const limit = Math.max(0, (size - viewportSize) / 2);
  return clamp(offset, -limit, limit);
}

/** Pinch, pan and double tap for a poster of `posterSize`, centred in `viewportSize`. */
export function usePosterZoom(
  posterSize: { width: number; height: number },
  viewportSize: { width: number; height: number },
): PosterZoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);

  useAnimatedReaction(
    () => scale.get() > 1,
    (isEnlarged, wasEnlarged) => {
      if (isEnlarged !== wasEnlarged) scheduleOnRN(setIsZoomed, isEnlarged);
    },
  );

  const moveBy = (changeX: number, changeY: number): void => {
    'worklet';
    const { width, height } = posterSize;
    offsetX.set(clampOffset(offsetX.get() + changeX, width * scale.get(), viewportSize.width));
    offsetY.set(clampOffset(offsetY.get() + changeY, height * scale.get(), viewportSize.height));
  };

  const toggleZoom = (): void => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const growth = nextScale / scale.get() - 1;
    scale.set(nextScale);
    // Keeps the point between the fingers stationary.
    moveBy(
      (offsetX.get() + viewportSize.width / 2 - focalX) * growth,
      (offsetY.get() + viewportSize.height / 2 - focalY) * growth,
    );
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => toggleZoom());

  const animatedStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  const gesture = Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan));
  return { gesture, animatedStyle, isZoomed, toggleZoom };
}
