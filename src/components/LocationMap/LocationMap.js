import {useAdapters} from '../../hooks/useAdapters';
import {useAppTheme} from '../../hooks/useAppTheme';
import {buildDepotMarker} from '../MapMarker/buildDepotMarker';
import {buildLocationMarker} from '../MapMarker/buildLocationMarker';

const EDGE_PADDING = {top: 8, right: 8, bottom: 8, left: 8};
const MINIMUM_SPAN_M = 70;
const COLOR_BY_TONE = {primary: 'primary', warning: 'warningAccent'};

/** Alpha channels, appended to a #RRGGBB colour: 14% and 60%. */
const FILL_ALPHA = '24';
const STROKE_ALPHA = '99';

/**
 * A static close-up of one location. `style` must give it a height.
 *
 * @param {object} props
 * @param {number} props.lat
 * @param {number} props.lng
 * @param {?number} [props.accuracyM] Radius of the accuracy circle.
 * @param {'pin' | 'live' | 'depot'} [props.markerKind]
 * @param {'primary' | 'warning'} [props.tone]
 */
export function LocationMap({
  lat,
  lng,
  accuracyM,
  markerKind = 'pin',
  tone = 'primary',
  style,
}) {
  const {MapRenderer} = useAdapters();
  const {colors, dark} = useAppTheme();
  const color = COLOR_BY_TONE[tone];
  const marker =
    markerKind === 'depot'
      ? buildDepotMarker({lat, lng})
      : buildLocationMarker({lat, lng, kind: markerKind, color});
  const accuracyCircle = {
    id: 'accuracy',
    lat,
    lng,
    radiusM: accuracyM,
    strokeColor: `${colors[color]}${STROKE_ALPHA}`,
    fillColor: `${colors[color]}${FILL_ALPHA}`,
  };

  return (
    <MapRenderer
      markers={[marker]}
      polylines={[]}
      circles={accuracyM > 0 ? [accuracyCircle] : []}
      edgePadding={EDGE_PADDING}
      minimumSpanM={MINIMUM_SPAN_M}
      colorScheme={dark ? 'dark' : 'light'}
      isInteractive={false}
      style={style}
    />
  );
}
