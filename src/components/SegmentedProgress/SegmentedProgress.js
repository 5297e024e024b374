import {StyleSheet, View} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme';

const SEGMENT_COLORS = {
  done: 'success',
  current: 'primary',
  failed: 'error',
  pending: 'outlineVariant',
};

/**
 * A progress bar with one segment per step.
 *
 * @param {object} props
 * @param {('done' | 'current' | 'failed' | 'pending')[]} props.segments
 * @param {string} [props.accessibilityLabel] Omit when nearby text gives the
 *   progress; the bar is then hidden from screen readers.
 */
export function SegmentedProgress({segments, accessibilityLabel, style}) {
  const {colors} = useAppTheme();
  const isLabelled = Boolean(accessibilityLabel);
  return (
    <View
      accessible={isLabelled}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-hidden={!isLabelled}
      style={[styles.bar, style]}>
      {segments.map((status, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            {backgroundColor: colors[SEGMENT_COLORS[status]]},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, height: 6, borderRadius: 3},
});
