import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {FilterChip} from '../FilterChip/FilterChip';

/**
 * A wrapping row of `FilterChip`s. Other props go to the container.
 *
 * @param {object} props
 * @param {{value: *}[]} props.options Their other fields go to the chip.
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 */
export function FilterChipGroup({
  options,
  value,
  onChange,
  style,
  ...groupProps
}) {
  return (
    <View role="radiogroup" style={[styles.group, style]} {...groupProps}>
      {options.map(({value: optionValue, ...chipProps}) => (
        <FilterChip
          key={String(optionValue)}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
