import xor from 'lodash/xor';
import {observer} from 'mobx-react-lite';

import {useRemoteRecord} from '../../hooks/useQuery';
import {driverListQuery} from '../../models/planner/plannerQueries';
import {CheckboxField} from '../CheckboxField/CheckboxField';
import {IconTile} from '../IconTile/IconTile';
import {ListCard} from '../ListCard/ListCard';
import {ListSkeleton} from '../ListSkeleton/ListSkeleton';
import {LoadFailureView} from '../LoadFailureView/LoadFailureView';
import {RadioRow} from '../RadioRow/RadioRow';

export const DriverOptions = observer(function DriverOptions({
  hasCheckboxes,
  selectedIds,
  onChange,
}) {
  const driverList = useRemoteRecord(driverListQuery);
  if (driverList.data === null) {
    return driverList.isLoading ? (
      <ListSkeleton variant="rows" rowCount={3} />
    ) : (
      <LoadFailureView store={driverList} />
    );
  }
  const drivers = driverList.data.items;

  function toggleDriver(driverId) {
    const driverIds = xor(selectedIds, [driverId]);
    onChange(drivers.filter(driver => driverIds.includes(driver.id)));
  }

  function renderDriver(driver, index) {
    const isSelected = selectedIds.includes(driver.id);
    const rowProps = {
      title: driver.displayName,
      leading: <IconTile name={driver.displayName} colorKey={driver.id} />,
      hasDivider: index > 0,
    };
    return hasCheckboxes ? (
      <CheckboxField
        key={driver.id}
        {...rowProps}
        titleVariant={isSelected ? 'titleMedium' : 'bodyLarge'}
        boxPosition="trailing"
        isChecked={isSelected}
        onChange={() => toggleDriver(driver.id)}
      />
    ) : (
      <RadioRow
        key={driver.id}
        {...rowProps}
        isSelected={isSelected && selectedIds.length === 1}
        onPress={() => onChange([driver])}
      />
    );
  }

  return (
    <ListCard role={hasCheckboxes ? undefined : 'radiogroup'}>
      {drivers.map(renderDriver)}
    </ListCard>
  );
});
