import {useState} from 'react';

import {strings} from '../../constants/strings';
import {BottomSheet} from '../BottomSheet/BottomSheet';
import {ListCard} from '../ListCard/ListCard';
import {ThemedButton} from '../ThemedButton/ThemedButton';
import {ToggleSwitch} from '../ToggleSwitch/ToggleSwitch';
import {DriverOptions} from './DriverOptions';

const {driverPicker} = strings.planner;

/**
 * Chooses a driver with one tap, which also closes the sheet.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onDismiss
 * @param {string[]} props.selectedIds
 * @param {(drivers: {id: string, displayName: string}[]) => void} props.onChange
 * @param {boolean} [props.isMultiple] Adds a switch that turns the rows into checkboxes.
 */
export function DriverPickerSheet({
  isVisible,
  onDismiss,
  selectedIds,
  onChange,
  isMultiple = false,
}) {
  const [hasCheckboxes, setHasCheckboxes] = useState(false);
  const [wasVisible, setWasVisible] = useState(false);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    setHasCheckboxes(selectedIds.length > 1);
  }

  function handleChange(drivers) {
    onChange(drivers);
    if (!hasCheckboxes) {
      onDismiss();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={hasCheckboxes ? driverPicker.multipleTitle : driverPicker.title}
      footer={
        hasCheckboxes && (
          <ThemedButton label={strings.common.done} onPress={onDismiss} />
        )
      }>
      {isMultiple && (
        <ListCard>
          <ToggleSwitch
            icon="account-multiple-outline"
            title={driverPicker.multipleSwitch}
            support={driverPicker.multipleHint}
            isOn={hasCheckboxes}
            onChange={setHasCheckboxes}
          />
        </ListCard>
      )}
      <DriverOptions
        hasCheckboxes={hasCheckboxes}
        selectedIds={selectedIds}
        onChange={handleChange}
      />
    </BottomSheet>
  );
}
