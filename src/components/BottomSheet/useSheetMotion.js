import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import {motion} from '../../constants/theme';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Returns the sheet's slide style and the gesture that drags it down. */
export function useSheetMotion(progress, onDismiss) {
  const isMotionReduced = useReducedMotion();
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .enabled(Boolean(onDismiss))
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(event => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY;
      // The sheet returns even after a dismissal, which its owner may refuse.
      dragOffset.set(
        withDelay(
          isDismissed ? motion.enterMs : 0,
          withTiming(0, {duration: motion.selectionMs}),
        ),
      );
      if (isDismissed) {
        onDismiss();
      }
    });

  const motionStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? progress.get() : 1,
    transform: [
      {translateY: `${isMotionReduced ? 0 : (1 - progress.get()) * 100}%`},
      {translateY: dragOffset.get()},
    ],
  }));

  return {dragGesture, motionStyle};
}
