import {useId} from 'react';
import {ClipPath, G, Path, Polygon, Rect} from 'react-native-svg';
import {formatSvgPoints} from '../../src/utils/formatSvgPoints';
import {createRandom} from './createRandom';
import {generateDistricts} from './generateDistricts';
import {generateBay, generateRiver} from './generateWater';
import {MapLabel} from './MapLabel';
import {placeDistrictLabels} from './placeDistrictLabels';

function District({district, palette}) {
  const clipPathId = useId();
  const {outline, center, rotation, streetPath, parkPath, largeParkPath} =
    district;
  return (
    <G>
      <ClipPath id={clipPathId}>
        <Polygon points={formatSvgPoints(outline)} />
      </ClipPath>
      <G clipPath={`url(#${clipPathId})`}>
        <G
          transform={`translate(${center.x} ${center.y}) rotate(${rotation})`}
          stroke={palette.street}
          strokeWidth={1.1}>
          <Path d={parkPath} fill={palette.park} />
          <Path d={streetPath} />
          {largeParkPath && <Path d={largeParkPath} fill={palette.park} />}
        </G>
      </G>
    </G>
  );
}

/** A fictional town, arranged around `markerPoints` and the `legSegments` between them. */
export function CityBackdrop({
  width,
  height,
  center,
  markerPoints,
  legSegments,
  palette,
}) {
  const view = {width, height, markerPoints, random: createRandom(center)};
  const bay = generateBay(view);
  const {districts, collectorPath, arterialPath} = generateDistricts(view);
  const river = generateRiver(view);
  const labels = placeDistrictLabels({
    ...view,
    bay,
    segments: [...legSegments, ...(river?.segments ?? [])],
  });

  return (
    <G fill="none" strokeLinejoin="round">
      <Rect width={width} height={height} fill={palette.land} />
      {districts.map((district, index) => (
        <District key={index} district={district} palette={palette} />
      ))}
      {river && <Path d={river.path} stroke={palette.water} strokeWidth={8} />}
      <Path d={collectorPath} stroke={palette.street} strokeWidth={2} />
      <Path d={arterialPath} stroke={palette.casing} strokeWidth={5.4} />
      <Path d={arterialPath} stroke={palette.arterial} strokeWidth={3.8} />
      {bay && (
        <>
          <Path d={bay.path} stroke={palette.land} strokeWidth={5} />
          <Path d={bay.path} fill={palette.water} />
          <Path d={bay.pierPath} stroke={palette.land} strokeWidth={4} />
        </>
      )}
      {bay?.labelPoint && (
        <MapLabel text="Wren Bay" {...bay.labelPoint} palette={palette} />
      )}
      {labels.map(label => (
        <MapLabel key={label.text} {...label} palette={palette} />
      ))}
    </G>
  );
}
