import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import {EmptyListView} from '../../../components/EmptyListView/EmptyListView';
import {ScreenScrollView} from '../../../components/ScreenScrollView/ScreenScrollView';
import {strings} from '../../../constants/strings';
import {motion, spacing} from '../../../constants/theme';
import {DraftStopRow} from './DraftStopRow';
import {ReturnLegRow} from './ReturnLegRow';

const text = strings.planner.sequence;

/** A row lifts as soon as its handle is touched, and draws its own lifted look. */
const DRAG_OPTIONS = {
  customHandle: true,
  dragActivationDelay: 0,
  overDrag: 'vertical',
  enableActiveItemSnap: false,
  activeItemScale: 1,
  activeItemShadowOpacity: 0,
  inactiveItemOpacity: 1,
  activationAnimationDuration: motion.selectionMs,
  dropAnimationDuration: motion.selectionMs,
  autoScrollActivationOffset: 48,
  autoScrollMaxVelocity: 600,
};

export const SortableStopList = observer(function SortableStopList({
  route,
  color,
  header,
  draggedStopId,
  onDraggedStopChange,
  onStopPress,
}) {
  const scrollRef = useAnimatedRef();

  function handleDragEnd({key, toIndex}) {
    onDraggedStopChange(null);
    route.moveStop(key, toIndex);
  }

  if (route.stops.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyListView title={text.emptyTitle} message={text.emptyMessage} />
      </ScreenScrollView>
    );
  }
  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      {header}
      <Sortable.Grid
        {...DRAG_OPTIONS}
        columns={1}
        data={route.stops}
        scrollableRef={scrollRef}
        onDragStart={({key}) => onDraggedStopChange(key)}
        onDragEnd={handleDragEnd}
        renderItem={({item: stop, index}) => (
          <DraftStopRow
            route={route}
            stop={stop}
            index={index}
            color={color}
            isDragged={stop.id === draggedStopId}
            onPress={() => onStopPress(stop.id)}
          />
        )}
      />
      <ReturnLegRow route={route} />
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.sm, paddingBottom: spacing.sm},
});
