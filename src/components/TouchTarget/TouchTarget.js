import {TouchableRipple} from 'react-native-paper';

import {useAppTheme} from '../../hooks/useAppTheme';

/**
 * The base of every control: a pressable whose pressed state is clipped to its
 * corners. Other props go to React Native's `Pressable`.
 *
 * @param {object} props
 * @param {string} [props.role]
 * @param {boolean} [props.isDisabled]
 */
export function TouchTarget({
  role = 'button',
  isDisabled = false,
  children,
  ...pressableProps
}) {
  const {colors} = useAppTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      disabled={isDisabled}
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
