import {StyleSheet} from 'react-native';

import {strings} from '../../constants/strings';
import {fontFamilies} from '../../constants/theme';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';
import {ThemedText} from '../ThemedText/ThemedText';
import {getMarkerSize, MarkerBadge} from './MarkerBadge';

const CHARACTER_WIDTH = 8;

const ACTIVE_APPEARANCE = {
  diameter: 30,
  hasHalo: true,
  textVariant: 'titleMedium',
  zIndex: 5,
};

/** Without a `fillColor`, a pin has the colour of its route. */
const APPEARANCE_BY_STATE = {
  planned: {diameter: 22, zIndex: 3},
  remaining: {
    diameter: 20,
    fillColor: 'surface',
    contentColor: 'onSurface',
    isOutlined: true,
    zIndex: 3,
  },
  next: ACTIVE_APPEARANCE,
  dragged: ACTIVE_APPEARANCE,
  delivered: {
    diameter: 20,
    fillColor: 'success',
    contentColor: 'onSuccess',
    icon: 'check-bold',
    zIndex: 1,
  },
  failed: {
    diameter: 24,
    hasHalo: true,
    fillColor: 'error',
    contentColor: 'onError',
    icon: 'close-thick',
    zIndex: 4,
  },
};

export function formatPinText(route, stop) {
  return `${route.label ?? ''}${stop.sequence}`;
}

export function buildStopMarker({
  route,
  stop,
  text = formatPinText(route, stop),
  onPress,
}) {
  const {
    diameter,
    hasHalo,
    fillColor = route.color,
    contentColor = 'onPrimary',
    textVariant = 'labelMedium',
    isOutlined,
    icon,
    zIndex,
  } = APPEARANCE_BY_STATE[stop.state];
  const isPill = Boolean(route.label) && text.length > 1 && !icon;
  const shape = {
    width: isPill ? diameter + (text.length - 1.5) * CHARACTER_WIDTH : diameter,
    height: diameter,
    hasHalo,
  };

  return {
    id: [route.id, stop.id, text, stop.state, route.color].join(':'),
    lat: stop.lat,
    lng: stop.lng,
    size: getMarkerSize(shape),
    anchor: 'center',
    zIndex,
    onPress,
    accessibilityLabel: strings.maps.stop[stop.state](text),
    element: (
      <MarkerBadge
        shape={shape}
        fillColor={fillColor}
        outlineColor={isOutlined ? route.color : undefined}>
        {icon ? (
          <ThemedIcon name={icon} size={14} color={contentColor} />
        ) : (
          <ThemedText
            aria-hidden
            allowFontScaling={false}
            variant={textVariant}
            color={contentColor}
            style={styles.text}>
            {text}
          </ThemedText>
        )}
      </MarkerBadge>
    ),
  };
}

const styles = StyleSheet.create({
  text: {fontFamily: fontFamilies.bold, letterSpacing: -0.3},
});
