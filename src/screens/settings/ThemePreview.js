import Svg, {ClipPath, Defs, G, Path, Rect} from 'react-native-svg';

import {darkTheme, lightTheme} from '../../constants/theme';

const ROW_OFFSETS = [22, 42];

function ScreenSketch({colors}) {
  return (
    <>
      <Rect width={100} height={66} fill={colors.background} />
      <Rect
        x={11}
        y={11}
        width={30}
        height={5}
        rx={2.5}
        fill={colors.onSurface}
      />
      {ROW_OFFSETS.map(y => (
        <G key={y}>
          <Rect
            x={10}
            y={y}
            width={80}
            height={16}
            rx={4}
            fill={colors.surfaceRaised}
            stroke={colors.outlineVariant}
          />
          <Rect
            x={16}
            y={y + 6}
            width={30}
            height={4}
            rx={2}
            fill={colors.outline}
          />
          <Rect
            x={70}
            y={y + 6}
            width={14}
            height={4}
            rx={2}
            fill={colors.primary}
          />
        </G>
      ))}
    </>
  );
}

/** A miniature screen in the colours of `preference`. 'system' is half light, half dark. */
export function ThemePreview({preference}) {
  const {colors} = preference === 'dark' ? darkTheme : lightTheme;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 66"
      preserveAspectRatio="xMidYMid slice">
      <ScreenSketch colors={colors} />
      {preference === 'system' && (
        <>
          <Defs>
            <ClipPath id="darkHalf">
              <Path d="M64 0h36v66H38z" />
            </ClipPath>
          </Defs>
          <G clipPath="url(#darkHalf)">
            <ScreenSketch colors={darkTheme.colors} />
          </G>
        </>
      )}
    </Svg>
  );
}
