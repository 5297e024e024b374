import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';

import {useAppTheme} from '../../hooks/useAppTheme';

/**
 * A decorative icon, hidden from screen readers.
 *
 * @param {object} props
 * @param {string} props.name Material Design Icons name.
 * @param {number} [props.size]
 * @param {string} [props.color] Colour role.
 */
export function ThemedIcon({
  name,
  size = 24,
  color = 'onSurfaceVariant',
  style,
}) {
  const {colors} = useAppTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[{lineHeight: size}, style]}
    />
  );
}
