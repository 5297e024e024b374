import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {strings} from '../../constants/strings';
import {motion, radii, spacing} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ListCard} from '../ListCard/ListCard';

const LINE_WIDTHS = [
  ['62%', '74%'],
  ['74%', '86%'],
  ['54%', '66%'],
  ['68%', '80%'],
];

const PULSE_ANIMATION = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.5}},
  animationDuration: motion.pulseMs,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

function SkeletonRow({index}) {
  const {colors} = useAppTheme();
  const fill = {backgroundColor: colors.outlineVariant};
  const [titleWidth, supportWidth] = LINE_WIDTHS[index % LINE_WIDTHS.length];
  return (
    <View style={styles.row}>
      <View style={[styles.tile, fill]} />
      <View style={styles.lines}>
        <View style={[styles.title, fill, {width: titleWidth}]} />
        <View style={[styles.support, fill, {width: supportWidth}]} />
      </View>
      <View style={[styles.title, styles.amount, fill]} />
    </View>
  );
}

/**
 * Stands in for a list during its first load. It has no outer margin.
 *
 * @param {object} props
 * @param {'cards' | 'rows'} [props.variant] One card per row, or one for all.
 * @param {number} [props.rowCount]
 */
export function ListSkeleton({variant = 'cards', rowCount = 6, style}) {
  const indices = Array.from({length: rowCount}, (_, index) => index);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.components.loading}
      style={style}>
      <Animated.View style={[styles.list, PULSE_ANIMATION]}>
        {variant === 'cards' ? (
          indices.map(index => (
            <ListCard
              key={index}
              style={{opacity: 1 - (0.7 * index) / rowCount}}>
              <SkeletonRow index={index} />
            </ListCard>
          ))
        ) : (
          <ListCard>
            {indices.map(index => (
              <SkeletonRow key={index} index={index} />
            ))}
          </ListCard>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  row: {
    height: 70,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  tile: {width: 40, height: 40, borderRadius: radii.control},
  lines: {flex: 1, gap: 10},
  title: {height: 14, borderRadius: 7},
  support: {height: 10, borderRadius: 5},
  amount: {width: 64, marginBottom: 20},
});
