import {StyleSheet, View} from 'react-native';

import {radii} from '../../constants/theme';
import {useAppTheme} from '../../hooks/useAppTheme';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';

function getColorRoles(isChecked, isDisabled, tone) {
  if (isChecked) {
    const fill = isDisabled ? 'outline' : tone;
    return {fill, border: fill};
  }
  return isDisabled
    ? {fill: 'surfaceVariant', border: 'outlineVariant'}
    : {fill: 'surface', border: 'outline'};
}

/**
 * The box alone. The row or card around it is the control and has the role.
 *
 * @param {object} props
 * @param {boolean | 'mixed'} props.isChecked
 * @param {boolean} [props.isDisabled]
 * @param {'primary' | 'success'} [props.tone]
 */
export function Checkbox({isChecked, isDisabled = false, tone = 'primary'}) {
  const {colors} = useAppTheme();
  const {fill, border} = getColorRoles(isChecked, isDisabled, tone);
  return (
    <View
      style={[
        styles.box,
        {backgroundColor: colors[fill], borderColor: colors[border]},
      ]}>
      {isChecked && (
        <ThemedIcon
          name={isChecked === 'mixed' ? 'minus-thick' : 'check-bold'}
          size={16}
          color={tone === 'success' ? 'onSuccess' : 'onPrimary'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.checkbox,
  },
});
