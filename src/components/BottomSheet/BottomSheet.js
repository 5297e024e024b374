import {ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ModalOverlay} from '../ModalOverlay/ModalOverlay';
import {SheetHeader} from './SheetHeader';
import {useSheetMotion} from './useSheetMotion';

function SheetPanel({
  progress,
  isScrollable = true,
  isFullHeight = false,
  footer,
  children,
  ...headerProps
}) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const {dragGesture, motionStyle} = useSheetMotion(
    progress,
    headerProps.onDismiss,
  );

  return (
    <View style={[styles.frame, {paddingTop: insets.top + spacing.lg}]}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={headerProps.title}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          {
            backgroundColor: colors.surface,
            paddingBottom: Math.max(insets.bottom, spacing.lg),
          },
          motionStyle,
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.staticContent]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

/**
 * A modal sheet. Its children are mounted only while it is shown. Of the
 * screen's contexts they see navigation, route and form.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} [props.onDismiss] Without it the user cannot dismiss the sheet.
 * @param {string} [props.title] Without it the header is the handle alone.
 * @param {React.ReactNode} [props.subtitle]
 * @param {React.ReactNode} [props.leading]
 * @param {React.ReactNode} [props.footer] Actions that stay below the content.
 * @param {boolean} [props.isScrollable] Pass false when a child is a list.
 * @param {boolean} [props.isFullHeight] Gives a child list a fixed height to fill.
 */
export function BottomSheet({isVisible, ...panelProps}) {
  return (
    <ModalOverlay
      isVisible={isVisible}
      onDismiss={panelProps.onDismiss}
      renderContent={progress => (
        <SheetPanel progress={progress} {...panelProps} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: {flex: 1},
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  staticContent: {flexGrow: 1, flexShrink: 1},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
