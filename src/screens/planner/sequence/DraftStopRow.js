import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Sortable from 'react-native-sortables';

import {ListRow} from '../../../components/ListRow/ListRow';
import {SequenceMarker} from '../../../components/SequenceMarker/SequenceMarker';
import {ThemedIcon} from '../../../components/ThemedIcon/ThemedIcon';
import {strings} from '../../../constants/strings';
import {radii, sizes, spacing} from '../../../constants/theme';
import {useAppTheme} from '../../../hooks/useAppTheme';
import {joinFacts} from '../../../utils/joinFacts';
import {LegDistance} from './LegDistance';

const {planner} = strings;

const MOVE_UP_ACTION = {name: 'moveUp', label: planner.sequence.moveUp};
const MOVE_DOWN_ACTION = {name: 'moveDown', label: planner.sequence.moveDown};

export const DraftStopRow = observer(function DraftStopRow({
  route,
  stop,
  index,
  color,
  isDragged,
  onPress,
}) {
  const {colors, shadows} = useAppTheme();
  const accessibilityActions = [
    index > 0 && MOVE_UP_ACTION,
    index < route.stops.length - 1 && MOVE_DOWN_ACTION,
  ].filter(Boolean);
  const isTonal = !isDragged && color === 'routeColor1';

  function handleAccessibilityAction({nativeEvent: {actionName}}) {
    const offset = actionName === MOVE_UP_ACTION.name ? -1 : 1;
    route.moveStop(stop.id, index + offset);
  }

  return (
    <View
      style={[
        styles.frame,
        isDragged && {
          backgroundColor: colors.surfaceRaised,
          borderColor: colors[color],
          boxShadow: shadows.level2,
        },
      ]}>
      <ListRow
        aria-label={planner.sequence.stopLabel(index + 1, stop.name)}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onPress}
        leading={
          <SequenceMarker
            number={index + 1}
            color={color}
            variant={isTonal ? 'tonal' : 'filled'}
          />
        }
        title={stop.name}
        support={joinFacts(stop.address, planner.itemCount(stop.itemCount))}
        supportLines={1}
        trailing={<LegDistance route={route} legIndex={index} />}
        style={styles.row}
      />
      <Sortable.Handle>
        <View
          aria-label={planner.sequence.dragHandle(stop.name)}
          style={styles.handle}>
          <ThemedIcon
            name="drag-horizontal-variant"
            size={22}
            color={isDragged ? color : 'onSurfaceVariant'}
          />
        </View>
      </Sortable.Handle>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  row: {
    flex: 1,
    marginRight: -spacing.lg,
    paddingLeft: spacing.sm,
    borderRadius: radii.card,
  },
  handle: {
    flexGrow: 1,
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
