import {BottomSheet} from '../BottomSheet/BottomSheet';
import {ListCard} from '../ListCard/ListCard';
import {RadioRow} from '../RadioRow/RadioRow';

/**
 * Chooses one of a short list. Other props go to `BottomSheet`.
 *
 * @param {object} props
 * @param {{value: *, label: string, support?: string, icon?: string,
 *   leading?: React.ReactNode}[]} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onSelect Followed by `onDismiss`.
 * @param {() => void} props.onDismiss
 */
export function OptionSheet({options, value, onSelect, ...sheetProps}) {
  function selectOption(option) {
    onSelect(option.value);
    sheetProps.onDismiss();
  }

  return (
    <BottomSheet {...sheetProps}>
      <ListCard role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option, index) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            support={option.support}
            icon={option.icon}
            leading={option.leading}
            hasDivider={index > 0}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
