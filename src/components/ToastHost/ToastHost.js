import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import {motion, sizes, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {AlertBanner} from '../AlertBanner/AlertBanner';

const TOAST_ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information-outline',
};

function ToastMessage({type, isVisible, text1, text2, props, hide}) {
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
      aria-hidden={!isVisible}
      style={[styles.toast, !isVisible && styles.hidden]}>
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

const renderToast = toast => <ToastMessage {...toast} />;
const TOAST_CONFIG = {
  success: renderToast,
  error: renderToast,
  info: renderToast,
};

/**
 * Shows `Toast.show({type, text1, text2, props: {actionLabel, onAction}})` above
 * the tab bar, the floating button and footers. Mount it once, after
 * `OverlayHost`.
 */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={
        insets.bottom + sizes.tabBar + sizes.floatingButtonClearance
      }
      animationConfig={{
        type: 'timing',
        duration: isMotionReduced ? 0 : motion.exitMs,
      }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {alignSelf: 'stretch', marginHorizontal: spacing.lg},
  hidden: {pointerEvents: 'none'},
  banner: {minHeight: sizes.control, justifyContent: 'center'},
});
