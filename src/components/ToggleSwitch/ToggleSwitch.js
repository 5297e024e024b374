import {StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';

import {useAppTheme} from '../../hooks/useAppTheme';
import {useSelectionTransition} from '../../hooks/useSelectionTransition';
import {ListRow} from '../ListRow/ListRow';

function SwitchTrack({isOn, isDisabled}) {
  const {colors} = useAppTheme();
  const transition = useSelectionTransition('transform');
  return (
    <View
      style={[
        styles.track,
        isOn
          ? {backgroundColor: colors.primary, borderColor: colors.primary}
          : {
              backgroundColor: colors.surfaceVariant,
              borderColor: colors.outline,
            },
        isDisabled && styles.disabled,
      ]}>
      <Animated.View
        style={[
          styles.thumb,
          isOn ? styles.thumbOn : styles.thumbOff,
          transition,
          {backgroundColor: isOn ? colors.onPrimary : colors.outline},
        ]}
      />
    </View>
  );
}

/**
 * A `ListRow` that is one switch, named by `title`. Other props go to the row.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {boolean} props.isOn
 * @param {(isOn: boolean) => void} props.onChange
 * @param {boolean} [props.isDisabled]
 */
export function ToggleSwitch({
  isOn,
  onChange,
  isDisabled = false,
  ...rowProps
}) {
  return (
    <ListRow
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.support}
      aria-checked={isOn}
      isDisabled={isDisabled}
      titleVariant={rowProps.support ? 'titleMedium' : 'bodyLarge'}
      titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
      titleLines={0}
      supportLines={0}
      trailing={<SwitchTrack isOn={isOn} isDisabled={isDisabled} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 14,
  },
  disabled: {opacity: 0.5},
  thumb: {width: 22, height: 22, borderRadius: 11},
  thumbOn: {transform: [{translateX: 21}, {scale: 1}]},
  thumbOff: {transform: [{translateX: 1}, {scale: 0.72}]},
});
