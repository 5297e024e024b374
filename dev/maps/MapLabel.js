import {Text} from 'react-native-svg';

export function MapLabel({text, x, y, rotation = 0, palette}) {
  return (
    <Text
      transform={`translate(${x} ${y}) rotate(${rotation})`}
      y={3.8}
      fill={palette.label}
      fontFamily="Inter-Regular"
      fontSize={10.5}
      textAnchor="middle">
      {text}
    </Text>
  );
}
