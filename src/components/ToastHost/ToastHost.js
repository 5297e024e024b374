import {useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {motion, sizes, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {BottomControlCountContext} from '../../hooks/useToastClearance';
import {AlertBanner} from '../AlertBanner/AlertBanner';

const TOAST_ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information-outline',
};

function ToastMessage({type, isVisible, isRaised, text1, text2, props, hide}) {
  const {shadows} = useAppTheme();
  const announcement = [text1, text2].filter(Boolean).join('. ');

  useEffect(() => {
    if (isVisible) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [isVisible, announcement]);

  function handleAction() {
    hide();
    props.onAction();
  }

  return (
    <View
      testID="toast"
      aria-hidden={!isVisible}
      style={[
        styles.toast,
        isRaised && styles.raised,
        !isVisible && styles.hidden,
      ]}>
      <AlertBanner
        tone="inverse"
        icon={TOAST_ICONS[type]}
        title={text1}
        message={text2}
        actionLabel={props?.actionLabel}
        onAction={handleAction}
        style={[styles.banner, {boxShadow: shadows.level2}]}
      />
    </View>
  );
}

/**
 * Shows the toasts of `showToast` over `children`, at the bottom of the window.
 * They are raised while any control calls `useToastClearance`. The clearance is
 * a margin because `Toast` fixes its `bottomOffset` when a toast is shown, which
 * is often just before the screen changes.
 */
export function ToastHost({children}) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [bottomControlCount, setBottomControlCount] = useState(0);
  const renderToast = toast => (
    <ToastMessage {...toast} isRaised={bottomControlCount > 0} />
  );

  return (
    <BottomControlCountContext value={setBottomControlCount}>
      {children}
      <Toast
        config={{success: renderToast, error: renderToast, info: renderToast}}
        position="bottom"
        bottomOffset={insets.bottom + spacing.sm}
        animationConfig={{
          type: 'timing',
          duration: isMotionReduced ? 0 : motion.exitMs,
        }}
      />
    </BottomControlCountContext>
  );
}

const styles = StyleSheet.create({
  toast: {alignSelf: 'stretch', marginHorizontal: spacing.lg},
  raised: {
    marginBottom: sizes.tabBar + sizes.floatingButtonClearance - spacing.sm,
  },
  hidden: {pointerEvents: 'none'},
  banner: {minHeight: sizes.control, justifyContent: 'center'},
});
