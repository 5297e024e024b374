import {observer} from 'mobx-react-lite';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {IconLabel} from '../../components/IconLabel/IconLabel';
import {RouteMap} from '../../components/RouteMap/RouteMap';
import {ThemedText} from '../../components/ThemedText/ThemedText';
import {radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useFormatters} from '../../hooks/useFormatters';

const MAP_HEIGHT_RATIO = 0.31;

/**
 * A map that stays in view, over a panel with the total distance and `children`.
 *
 * @param {object} props
 * @param {{lat: number, lng: number}} props.depot
 * @param {object[]} props.mapRoutes
 * @param {?number} props.distanceM
 * @param {boolean} props.isDistanceStale Dims the distance while the next one loads.
 * @param {{icon: string, label: string}[]} props.facts Shown beside the distance.
 */
export const MapPanel = observer(function MapPanel({
  depot,
  mapRoutes,
  distanceM,
  isDistanceStale,
  facts,
  children,
}) {
  const {colors} = useAppTheme();
  const {formatDistance} = useFormatters();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_RATIO;

  return (
    <>
      <RouteMap
        isInteractive
        depot={depot}
        routes={mapRoutes}
        style={{height: mapHeight}}
      />
      <View style={[styles.panel, {backgroundColor: colors.surface}]}>
        <View style={styles.summary}>
          <ThemedText
            role="heading"
            aria-live="polite"
            aria-busy={isDistanceStale}
            variant="headlineSmall"
            color={isDistanceStale ? 'onSurfaceVariant' : 'onSurface'}
            style={styles.distance}>
            {formatDistance(distanceM)}
          </ThemedText>
          {facts.map(fact => (
            <IconLabel key={fact.icon} color="onSurfaceBody" {...fact} />
          ))}
        </View>
        {children}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  distance: {flexGrow: 1},
});
