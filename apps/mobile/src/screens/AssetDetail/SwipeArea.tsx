import type { PropsWithChildren } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '../../components/Touchable';

const ACTIVATION_OFFSET = 14;
const SWIPE_DISTANCE = 60;

export interface SwipeAreaProps extends PropsWithChildren {
  accessibilityLabel: string;
  onPress(): void;
  /** `offset` is 1 for the next asset, and -1 for the previous one. */
  onSwipe(offset: number): void;
}

/** A pressable area that follows a horizontal drag, and leaves vertical drags to the scroll view. */
export function SwipeArea({ accessibilityLabel, onPress, onSwipe, children }: SwipeAreaProps) {
  const translateX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const pan = usePanGesture({
    activeOffsetX: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onUpdate: ({ translationX }) => {
      'worklet';
      translateX.set(translationX);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      translateX.set(withTiming(0));
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={dragStyle}>
        {/* The release that ends a drag can also arrive as a press. */}
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => translateX.get() === 0 && onPress()}
        >
          {children}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}
