import {StyleSheet} from 'react-native';

import {useAppTheme} from '../../hooks/useAppTheme';
import {ListRow} from '../ListRow/ListRow';
import {ThemedIcon} from '../ThemedIcon/ThemedIcon';

/**
 * A `ListRow` that is one radio button. Other props go to the row.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {boolean} props.isSelected
 * @param {() => void} props.onPress
 */
export function RadioRow({isSelected, style, ...rowProps}) {
  const {colors} = useAppTheme();
  const selectedProps = isSelected && {
    titleVariant: 'titleMedium',
    titleColor: 'onPrimaryContainer',
    iconColor: 'onPrimaryContainer',
  };
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      titleVariant="bodyLarge"
      titleLines={2}
      trailing={
        <ThemedIcon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
      style={[
        styles.row,
        isSelected && {backgroundColor: colors.primaryContainer},
        style,
      ]}
      {...selectedProps}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 54},
});
