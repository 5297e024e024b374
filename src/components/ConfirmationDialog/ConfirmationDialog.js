import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {strings} from '../../constants/strings';
import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {CenteredMessage} from '../CenteredMessage/CenteredMessage';
import {IconTile} from '../IconTile/IconTile';
import {ModalOverlay} from '../ModalOverlay/ModalOverlay';
import {ThemedButton} from '../ThemedButton/ThemedButton';

function DialogPanel({
  progress,
  icon,
  tone = 'primary',
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  onConfirm,
  onCancel,
  isLoading,
}) {
  const {colors, shadows} = useAppTheme();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));

  return (
    <View
      style={[
        styles.frame,
        {marginTop: insets.top, marginBottom: insets.bottom},
      ]}>
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[
          styles.panel,
          {backgroundColor: colors.surface, boxShadow: shadows.level2},
          fadeStyle,
        ]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <CenteredMessage
            graphic={icon && <IconTile icon={icon} tone={tone} size={56} />}
            title={title}
            message={message}
          />
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <ThemedButton
            label={confirmLabel}
            tone={tone === 'error' ? 'error' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          {onCancel && (
            <ThemedButton
              variant="text"
              label={cancelLabel}
              isDisabled={isLoading}
              onPress={onCancel}
            />
          )}
        </View>
      </Animated.View>
    </View>
  );
}

/**
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {string} [props.icon]
 * @param {'primary' | 'success' | 'warning' | 'error'} [props.tone] Colours the
 *   icon; error also colours the confirm button.
 * @param {string} props.title
 * @param {React.ReactNode} [props.message]
 * @param {React.ReactNode} [props.children] Shown below the message.
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {() => void} props.onConfirm
 * @param {() => void} [props.onCancel] Without it, confirming is the only way out.
 * @param {boolean} [props.isLoading] Shows progress and blocks dismissal.
 */
export function ConfirmationDialog({isVisible, ...panelProps}) {
  return (
    <ModalOverlay
      isVisible={isVisible}
      onDismiss={panelProps.isLoading ? undefined : panelProps.onCancel}
      renderContent={progress => (
        <DialogPanel progress={progress} {...panelProps} />
      )}
    />
  );
}

const PANEL_PADDING = 20;

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 334,
    borderRadius: radii.sheet,
  },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: PANEL_PADDING,
  },
  actions: {
    gap: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: PANEL_PADDING,
  },
});
