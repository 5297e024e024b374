import clamp from 'lodash/clamp';
import range from 'lodash/range';
import {G, Rect} from 'react-native-svg';
import {createRandom} from './createRandom';
import {MapLabel} from './MapLabel';

const BLOCK_WIDTH = 136;
const BLOCK_HEIGHT = 72;
const STREET_WIDTH = 17;
const COLUMN_PITCH = BLOCK_WIDTH + STREET_WIDTH;
const ROW_PITCH = BLOCK_HEIGHT + STREET_WIDTH;
const BUILDING_GAP = 5;
const BUILDING_HEIGHT = (BLOCK_HEIGHT - 3 * BUILDING_GAP) / 2;

/** The top left corner of the block that contains the origin, near its street front. */
const FIRST_BLOCK = {x: -62, y: -46};

/** The map scale at which blocks are drawn at their nominal size. */
const NOMINAL_METERS_PER_POINT = 0.6;

function generateBuildingRow(y, random) {
  const buildingCount = Math.floor(random.getNumber(3, 6));
  const pitch = (BLOCK_WIDTH - BUILDING_GAP) / buildingCount;
  const edges = range(buildingCount + 1).map(
    index =>
      index * pitch + (index % buildingCount ? random.getNumber(-6, 6) : 0),
  );
  return range(buildingCount).map(index => {
    const setback = random.getNumber(0, 5);
    return {
      x: edges[index] + BUILDING_GAP,
      y: y + setback / 2,
      width: edges[index + 1] - edges[index] - BUILDING_GAP,
      height: BUILDING_HEIGHT - setback,
    };
  });
}

function generateBlocks(random) {
  return range(-2, 3).flatMap(rowIndex =>
    range(-2, 3).map(columnIndex => ({
      x: FIRST_BLOCK.x + columnIndex * COLUMN_PITCH,
      y: FIRST_BLOCK.y + rowIndex * ROW_PITCH,
      isPark: rowIndex === 0 && columnIndex === 1,
      buildings: [BUILDING_GAP, 2 * BUILDING_GAP + BUILDING_HEIGHT].flatMap(y =>
        generateBuildingRow(y, random),
      ),
    })),
  );
}

function Block({block, palette}) {
  return (
    <G transform={`translate(${block.x} ${block.y})`}>
      <Rect
        width={BLOCK_WIDTH}
        height={BLOCK_HEIGHT}
        rx={2}
        fill={palette.land}
        stroke={palette.casing}
        strokeWidth={0.8}
      />
      {block.isPark ? (
        <Rect
          x={3}
          y={3}
          width={BLOCK_WIDTH - 6}
          height={BLOCK_HEIGHT - 6}
          rx={4}
          fill={palette.park}
        />
      ) : (
        block.buildings.map((building, index) => (
          <Rect key={index} {...building} rx={2.5} fill={palette.building} />
        ))
      )}
    </G>
  );
}

/** Fictional blocks and buildings, with `centerPoint` on a building. */
export function NeighborhoodBackdrop({
  width,
  height,
  center,
  centerPoint,
  metersPerPoint,
  palette,
}) {
  const random = createRandom(center);
  const blocks = generateBlocks(random);
  const rotation = random.getNumber(5, 11) * (random.getBoolean(0.5) ? 1 : -1);
  const scale = clamp(NOMINAL_METERS_PER_POINT / metersPerPoint, 0.8, 1);

  return (
    <G>
      <Rect width={width} height={height} fill={palette.wideStreet} />
      <G
        transform={`translate(${centerPoint.x} ${centerPoint.y}) rotate(${rotation}) scale(${scale})`}>
        {blocks.map((block, index) => (
          <Block key={index} block={block} palette={palette} />
        ))}
        <MapLabel
          text="Tanner St"
          x={FIRST_BLOCK.x + BLOCK_WIDTH + STREET_WIDTH / 2}
          y={FIRST_BLOCK.y + BLOCK_HEIGHT / 2}
          rotation={-90}
          palette={palette}
        />
      </G>
    </G>
  );
}
