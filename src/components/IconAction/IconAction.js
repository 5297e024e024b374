import {StyleSheet} from 'react-native';

import {sizes} from '../../constants/theme';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {TouchTarget} from '../TouchTarget/TouchTarget';

/**
 * An icon-only button.
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label Accessible name.
 * @param {() => void} props.onPress
 * @param {boolean} [props.isDisabled]
 * @param {string} [props.color] Colour role.
 * @param {number} [props.size] Size of the icon; the target does not change.
 */
export function IconAction({
  icon,
  label,
  onPress,
  isDisabled = false,
  color = 'onSurfaceBody',
  size = 24,
  style,
}) {
  return (
    <TouchTarget
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isDisabled && styles.disabled, style]}>
      <ThemedIcon
        name={icon}
        size={size}
        color={isDisabled ? 'outline' : color}
      />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
  disabled: {opacity: 0.7},
});
