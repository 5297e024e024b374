import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {IconTile} from '../../../components/IconTile/IconTile';
import {ListRow} from '../../../components/ListRow/ListRow';
import {strings} from '../../../constants/strings';
import {sizes, spacing} from '../../../constants/theme';
import {LegDistance} from './LegDistance';

export const ReturnLegRow = observer(function ReturnLegRow({route}) {
  return (
    <ListRow
      leading={<IconTile icon="warehouse" tone="inverse" size={28} />}
      title={strings.planner.sequence.returnToDepot}
      titleVariant="bodyLarge"
      titleColor="onSurfaceVariant"
      trailing={<LegDistance route={route} legIndex={route.stops.length} />}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  // Aligns with the stop rows, which have a border and a drag handle.
  row: {
    margin: 1,
    paddingLeft: spacing.sm,
    paddingRight: sizes.touchTarget - spacing.lg,
  },
});
