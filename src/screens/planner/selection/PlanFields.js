import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {FieldPair} from '../../../components/FieldPair/FieldPair';
import {ListCard} from '../../../components/ListCard/ListCard';
import {PickerField} from '../../../components/PickerField/PickerField';
import {ToggleSwitch} from '../../../components/ToggleSwitch/ToggleSwitch';
import {strings} from '../../../constants/strings';
import {useAdapters} from '../../../hooks/useAdapters';
import {useSession} from '../../../hooks/useSession';
import {formatCalendarDate} from '../../../utils/formatDates';

const text = strings.planner.selection;

/** The date, the drivers and, for several drivers, how to split the work. */
export const PlanFields = observer(function PlanFields({
  draft,
  onDriverPress,
  onEvenWorkloadsChange,
}) {
  const {CalendarPicker} = useAdapters();
  const session = useSession();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const {date, drivers, isDayPlan, hasEvenWorkloads} = draft;

  function handleDateChange(newDate) {
    setIsChoosingDate(false);
    draft.setDate(newDate);
  }

  return (
    <>
      <FieldPair>
        <PickerField
          icon="calendar-blank-outline"
          label={text.date}
          value={formatCalendarDate(date)}
          hint={date < session.getToday() ? text.pastDate : undefined}
          onPress={() => setIsChoosingDate(true)}
        />
        <PickerField
          icon={isDayPlan ? 'account-multiple-outline' : 'account-outline'}
          label={isDayPlan ? text.drivers : text.driver}
          value={
            isDayPlan
              ? text.driverCount(drivers.length)
              : drivers[0]?.displayName
          }
          placeholder={text.driverPlaceholder}
          onPress={onDriverPress}
        />
      </FieldPair>
      {isDayPlan && (
        <ListCard>
          <ToggleSwitch
            title={text.evenWorkloads}
            support={
              hasEvenWorkloads ? text.evenWorkloadsOn : text.evenWorkloadsOff
            }
            isOn={hasEvenWorkloads}
            onChange={onEvenWorkloadsChange}
          />
        </ListCard>
      )}
      {isChoosingDate && (
        <CalendarPicker
          title={text.datePickerTitle}
          value={date}
          onChange={handleDateChange}
          onDismiss={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
});
