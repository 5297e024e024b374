import {StyleSheet, View} from 'react-native';

import {BottomSheet} from '../../../components/BottomSheet/BottomSheet';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {RouteThumbnail} from '../../../components/RouteThumbnail/RouteThumbnail';
import {SectionHeading} from '../../../components/SectionHeading/SectionHeading';
import {SegmentedControl} from '../../../components/SegmentedControl/SegmentedControl';
import {ThemedButton} from '../../../components/ThemedButton/ThemedButton';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {ThemedText} from '../../../components/ThemedText/ThemedText';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';
import {countDeliveredStops} from '../../../models/routes/routeProgress';

const text = strings.navigationApps;

function SegmentRow({route, segment: {stops}, hasDivider, onPress}) {
  const firstSequence = stops[0].sequence;
  const {sequence: lastSequence, buyer} = stops.at(-1);
  return (
    <ListRow
      leading={
        <RouteThumbnail
          polyline={route.geometry}
          highlightedRange={{firstSequence, lastSequence}}
        />
      }
      title={text.segment(firstSequence, lastSequence)}
      titleLines={2}
      support={text.segmentDestination(buyer.name)}
      supportLines={1}
      trailing={<ThemedIcon name="open-in-new" size={22} color="primary" />}
      hasDivider={hasDivider}
      onPress={onPress}
      style={styles.segment}
    />
  );
}

/** Lists the segments of a route that does not fit one map link. */
export function NavigationSheet({route, routeNavigation, ...sheetProps}) {
  const {selection, segments, remainingLink} = routeNavigation;
  if (!selection) {
    return null;
  }
  const routeApps = selection.mapApps.filter(mapApp => mapApp.supportsRoutes);

  function openLink(link) {
    sheetProps.onDismiss();
    routeNavigation.openLink(link);
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={text.open}
      subtitle={text.summary(route.stopCount, countDeliveredStops(route))}>
      {routeApps.length > 1 && (
        <SegmentedControl
          accessibilityLabel={text.mapApp}
          options={routeApps.map(({id}) => ({
            value: id,
            label: text.names[id],
          }))}
          value={selection.routeApp.id}
          onChange={id => routeNavigation.chooseMapApp(id, ['route'])}
        />
      )}
      {remainingLink && (
        <View style={styles.remaining}>
          <ThemedButton
            icon="navigation-variant"
            label={text.remaining}
            onPress={() => openLink(remainingLink)}
          />
          <ThemedText color="onSurfaceVariant" align="center">
            {remainingLink.hint}
          </ThemedText>
        </View>
      )}
      <View>
        <SectionHeading
          title={text.wholeRoute}
          detail={text.stopLimit(selection.routeApp.maxStopCount)}
          style={styles.heading}
        />
        <ListCard>
          {segments.map((segment, index) => (
            <SegmentRow
              key={segment.stops[0].id}
              route={route}
              segment={segment}
              hasDivider={index > 0}
              onPress={() => openLink(segment)}
            />
          ))}
        </ListCard>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  remaining: {gap: spacing.sm},
  heading: {paddingTop: spacing.xs},
  segment: {paddingLeft: spacing.sm},
});
