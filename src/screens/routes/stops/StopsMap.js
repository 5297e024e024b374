import clamp from 'lodash/clamp';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {RouteMap} from '../../../components/RouteMap/RouteMap';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {strings} from '../../../constants/strings';
import {sizes, spacing} from '../../../constants/theme';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {listStopStates} from '../../../models/routes/routeProgress';

/** The height of the map that the panel below it covers. */
export const PANEL_OVERLAP = 20;

// The map takes what the bars, the next stop's card and a toast leave of the window.
const RESERVED_HEIGHT = 460;
const MIN_HEIGHT = 180;
const MAX_HEIGHT = 270;

const BUTTON_BOTTOM = PANEL_OVERLAP + spacing.sm;
const EDGE_PADDING = {top: 22, bottom: BUTTON_BOTTOM + sizes.touchTarget + 16};

function toMapRoute(route) {
  const states = listStopStates(route);
  return {
    id: route.id,
    color: 'primary',
    stops: route.stops.map(({id, buyerId, sequence, buyer}, index) => ({
      id,
      buyerId,
      sequence,
      lat: buyer.lat,
      lng: buyer.lng,
      state: states[index],
    })),
  };
}

export function StopsMap({route, onStopPress, onOpen}) {
  const {shadows} = useAppTheme();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  return (
    <View>
      <RouteMap
        depot={{lat: route.startLat, lng: route.startLng}}
        routes={[toMapRoute(route)]}
        edgePadding={EDGE_PADDING}
        onStopPress={onStopPress}
        style={{height: clamp(availableHeight, MIN_HEIGHT, MAX_HEIGHT)}}
      />
      <ThemedButton
        variant="outlined"
        isCompact
        icon="open-in-new"
        label={strings.navigationApps.open}
        onPress={onOpen}
        style={[styles.button, {boxShadow: shadows.level2}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {position: 'absolute', right: spacing.lg, bottom: BUTTON_BOTTOM},
});
