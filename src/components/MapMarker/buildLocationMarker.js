import Svg, {Circle, Ellipse, Path} from 'react-native-svg';

import {strings} from '../../constants/strings';
import {useAppTheme} from '../../hooks/useAppTheme';
import {getMarkerSize, MarkerBadge} from './MarkerBadge';

const PIN_SIZE = {width: 32, height: 42};
const PIN_PATH =
  'M16 1.5c7.7 0 13.8 6 13.8 13.5C29.8 25 16 40 16 40S2.2 25 2.2 15C2.2 7.5 8.3 1.5 16 1.5Z';
const LIVE_SHAPE = {width: 16, height: 16};

function PinGraphic({color}) {
  const {colors} = useAppTheme();
  return (
    <Svg {...PIN_SIZE}>
      <Ellipse cx={16} cy={40} rx={5} ry={2} fill={colors.pressedOverlay} />
      <Path
        d={PIN_PATH}
        fill={colors[color]}
        stroke={colors.surface}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={16} cy={15} r={5} fill={colors.surface} />
    </Svg>
  );
}

/** `kind` is 'pin' for a saved location or 'live' for the phone's position. */
export function buildLocationMarker({lat, lng, kind, color}) {
  const appearance =
    kind === 'pin'
      ? {
          size: PIN_SIZE,
          anchor: 'bottom',
          element: <PinGraphic color={color} />,
        }
      : {
          size: getMarkerSize(LIVE_SHAPE),
          anchor: 'center',
          element: <MarkerBadge shape={LIVE_SHAPE} fillColor={color} />,
        };
  return {
    ...appearance,
    id: `${kind}:${color}`,
    lat,
    lng,
    zIndex: 1,
    accessibilityLabel: strings.maps.marker[kind],
  };
}
