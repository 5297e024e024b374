import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {IconTile} from '../../../components/IconTile/IconTile';
import {ListCard} from '../../../components/ListCard/ListCard';
import {ListRow} from '../../../components/ListRow/ListRow';
import {SCREENS} from '../../../constants/screenNames';
import {strings} from '../../../constants/strings';
import {spacing} from '../../../constants/theme';

const {groups} = strings.orders;

/** @param {{summary: object}} props The result of `orderSummaryQuery`. */
export function PlanRouteCard({summary}) {
  const navigation = useNavigation();
  return (
    <ListCard
      tone="primary"
      onPress={() => navigation.navigate(SCREENS.routePlanner)}
      style={styles.card}>
      <ListRow
        hasChevron
        leading={<IconTile icon="map-plus" fillColor="primary" />}
        title={groups.planRoute}
        titleColor="onPrimaryContainer"
        support={groups.routable(
          summary.routableOrderCount,
          summary.routableStopCount,
        )}
        supportColor="onPrimaryContainer"
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: {marginTop: spacing.xs},
});
