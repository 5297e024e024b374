import {Checkbox} from '../Checkbox/Checkbox';
import {ListRow} from '../ListRow/ListRow';

/**
 * A `ListRow` that is one checkbox. Other props go to the row.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {boolean | 'mixed'} props.isChecked
 * @param {(isChecked: boolean) => void} props.onChange A mixed box reports true.
 * @param {boolean} [props.isDisabled]
 * @param {'primary' | 'success'} [props.tone]
 * @param {'leading' | 'trailing'} [props.boxPosition]
 */
export function CheckboxField({
  isChecked,
  onChange,
  isDisabled = false,
  tone,
  boxPosition = 'leading',
  ...rowProps
}) {
  const box = (
    <Checkbox isChecked={isChecked} isDisabled={isDisabled} tone={tone} />
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      isDisabled={isDisabled}
      titleColor={isDisabled ? 'onSurfaceVariant' : 'onSurface'}
      onPress={() => onChange(isChecked !== true)}
      {...(boxPosition === 'leading' ? {leading: box} : {trailing: box})}
      {...rowProps}
    />
  );
}
