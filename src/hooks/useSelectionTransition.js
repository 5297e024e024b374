import {cubicBezier, useReducedMotion} from 'react-native-reanimated';

import {motion} from '../constants/theme';

const TIMING_FUNCTION = cubicBezier(...motion.curve);

/**
 * Returns a style that animates changes of `property` on a Reanimated view.
 * With reduced motion the change is immediate.
 */
export function useSelectionTransition(property) {
  const isMotionReduced = useReducedMotion();
  return {
    transitionProperty: property,
    transitionDuration: isMotionReduced ? 0 : motion.selectionMs,
    transitionTimingFunction: TIMING_FUNCTION,
  };
}
