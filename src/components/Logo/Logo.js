import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {logoColors} from '../../constants/theme';

/**
 * The decorative brand mark.
 *
 * @param {object} props
 * @param {number} [props.size]
 * @param {boolean} [props.isInverted] Blue on white, for a blue background.
 */
export function Logo({size = 68, isInverted = false}) {
  const {blue, white, amber} = logoColors;
  const [background, foreground] = isInverted ? [white, blue] : [blue, white];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={background} />
      <Path
        d="M73 31L47.5 16.3 20 32.1v31.8l27.5 15.8L73 65"
        fill="none"
        stroke={foreground}
        strokeWidth={7}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path
        d="M47.5 31.5l12.3 7.1-12.3 7.1-12.3-7.1zM33.2 42.1l12.3 7.1v5.2l-12.3-7.1zM33.2 51.1l12.3 7.1v5.2l-12.3-7.1zM61.8 42.1v5.2l-12.3 7.1v-5.2zM61.8 51.1v5.2l-12.3 7.1v-5.2z"
        fill={foreground}
        stroke={foreground}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cx={73.5} cy={31.3} r={7.5} fill={amber} />
      <Circle
        cx={73.5}
        cy={64.7}
        r={5.2}
        fill={background}
        stroke={foreground}
        strokeWidth={4.6}
      />
    </Svg>
  );
}
