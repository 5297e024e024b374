import range from 'lodash/range';
import {Path} from 'react-native-svg';

import {useAppTheme} from '../../hooks/useAppTheme';

const GRID_SPACING = 32;

const listLineOffsets = length =>
  range((length / 2) % GRID_SPACING, length, GRID_SPACING);

export function GridBackdrop({width, height}) {
  const {colors} = useAppTheme();
  const lines = [
    ...listLineOffsets(width).map(x => `M${x},0V${height}`),
    ...listLineOffsets(height).map(y => `M0,${y}H${width}`),
  ];
  return <Path d={lines.join('')} stroke={colors.outlineVariant} />;
}
