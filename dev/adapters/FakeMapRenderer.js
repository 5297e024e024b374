import {SchematicMap} from '../../src/components/SchematicMap/SchematicMap';
import {CityBackdrop} from '../maps/CityBackdrop';
import {listSegments} from '../maps/geometry';
import {MAP_PALETTES} from '../maps/mapPalettes';
import {NeighborhoodBackdrop} from '../maps/NeighborhoodBackdrop';

const CITY_SCALE_METERS_PER_POINT = 2.5;

/** The schematic map over generated streets, in place of a provider's tiles. */
export function FakeMapRenderer(props) {
  const {markers = [], polylines = [], colorScheme} = props;
  const palette = MAP_PALETTES[colorScheme];

  function renderBackdrop({projectPoint, ...view}) {
    return view.metersPerPoint < CITY_SCALE_METERS_PER_POINT ? (
      <NeighborhoodBackdrop
        {...view}
        centerPoint={projectPoint(view.center)}
        palette={palette}
      />
    ) : (
      <CityBackdrop
        {...view}
        markerPoints={markers.map(projectPoint)}
        legSegments={polylines.flatMap(({coordinates}) =>
          listSegments(coordinates.map(projectPoint)),
        )}
        palette={palette}
      />
    );
  }

  return <SchematicMap {...props} renderBackdrop={renderBackdrop} />;
}
