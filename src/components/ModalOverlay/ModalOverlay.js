import {memo, useEffect, useState} from 'react';
import {KeyboardAvoidingView, Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {motion} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useToastClearance} from '../../hooks/useToastClearance';
import {ScreenPortal} from './ScreenPortal';
import {useOverlayStack} from './useOverlayStack';

const EASING = Easing.bezier(...motion.curve);

/** Keeps the last content while closing, when its data may already be gone. */
const RetainedContent = memo(
  function RetainedContent({renderContent, progress}) {
    return renderContent(progress);
  },
  (_, nextProps) => !nextProps.isVisible,
);

function OverlayLayer({isVisible, isCovered, onDismiss, renderContent}) {
  const {colors} = useAppTheme();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({opacity: progress.get()}));

  useEffect(() => {
    progress.set(
      withTiming(isVisible ? 1 : 0, {
        duration: isVisible ? motion.enterMs : motion.exitMs,
        easing: EASING,
        // Fades remain with reduced motion; the content drops its own movement.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [isVisible, progress]);

  return (
    <View
      aria-hidden={!isVisible || isCovered}
      onAccessibilityEscape={onDismiss}
      style={[styles.layer, !isVisible && styles.closing]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: colors.scrim},
          scrimStyle,
        ]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={styles.layer}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <RetainedContent
          isVisible={isVisible}
          renderContent={renderContent}
          progress={progress}
        />
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * The scrim, transition and dismissal that sheets and dialogs share. It uses a
 * portal because iOS cannot present a `Modal` while another one is closing.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} [props.onDismiss] Called by the scrim and by Android back.
 * @param {(progress: object) => React.ReactNode} props.renderContent Receives a
 *   shared value that runs from 0 (hidden) to 1 (shown).
 */
export function ModalOverlay({isVisible, onDismiss, renderContent}) {
  const {isCovered} = useOverlayStack(isVisible, onDismiss);
  useToastClearance(isVisible);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isVisible || !isMounted) {
      return undefined;
    }
    const timerId = setTimeout(() => setIsMounted(false), motion.exitMs);
    return () => clearTimeout(timerId);
  }, [isVisible, isMounted]);

  return (
    isMounted && (
      <ScreenPortal>
        <OverlayLayer
          isVisible={isVisible}
          isCovered={isCovered}
          onDismiss={onDismiss}
          renderContent={renderContent}
        />
      </ScreenPortal>
    )
  );
}

const styles = StyleSheet.create({
  layer: {flex: 1, overflow: 'hidden'},
  closing: {pointerEvents: 'none'},
  content: {flex: 1, pointerEvents: 'box-none'},
});
