import {Pressable, View} from 'react-native';

import {sizes} from '../../constants/theme';

const PRESSED_STYLE = {opacity: 0.7};

/** Draws `marker` with its anchor at `point`. */
export function PositionedMarker({marker, point}) {
  const {size, anchor, zIndex, element, onPress, accessibilityLabel} = marker;
  const frame = {
    ...size,
    position: 'absolute',
    left: point.x - size.width / 2,
    top: point.y - (anchor === 'bottom' ? size.height : size.height / 2),
    zIndex,
  };

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={accessibilityLabel} style={frame}>
        {element}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      hitSlop={Math.max(0, (sizes.touchTarget - size.height) / 2)}
      onPress={onPress}
      style={({pressed}) => [frame, pressed && PRESSED_STYLE]}>
      {element}
    </Pressable>
  );
}
