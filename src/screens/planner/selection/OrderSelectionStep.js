import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {Keyboard} from 'react-native';

import {ConfirmationDialog} from '../../../components/ConfirmationDialog/ConfirmationDialog';
import {DriverPickerSheet} from '../../../components/DriverPickerSheet/DriverPickerSheet';
import {ScreenContainer} from '../../../components/ScreenContainer/ScreenContainer';
import {strings} from '../../../constants/strings';
import {FleetSplitSheet} from '../day/FleetSplitSheet';
import {getPlannerTitle} from '../getPlannerTitle';
import {PLANNER_STEPS} from '../plannerSteps';
import {useManualEditsGuard} from '../useManualEditsGuard';
import {OrderChecklist} from './OrderChecklist';
import {PlanFields} from './PlanFields';
import {SelectionFooter} from './SelectionFooter';

export const OrderSelectionStep = observer(function OrderSelectionStep({
  draft,
  input,
}) {
  const navigation = useNavigation();
  const [isChoosingDriver, setIsChoosingDriver] = useState(false);
  const {requestReset, dialogProps} = useManualEditsGuard(draft);

  function openNextStep() {
    if (draft.isDayPlan) {
      navigation.navigate(PLANNER_STEPS.dayPlan);
    } else {
      navigation.navigate(PLANNER_STEPS.stopSequence, {routeIndex: 0});
    }
  }

  async function splitDay() {
    if (await draft.splitDay()) {
      openNextStep();
    }
  }

  function changeDrivers(drivers) {
    if (drivers.length === draft.drivers.length) {
      draft.setDrivers(drivers);
    } else {
      requestReset(() => draft.setDrivers(drivers));
    }
  }

  function handleContinue() {
    Keyboard.dismiss();
    if (draft.routes.length === 0) {
      setIsChoosingDriver(true);
    } else if (draft.hasStopSequence) {
      draft.applySelection();
      openNextStep();
    } else if (draft.isDayPlan) {
      splitDay();
    } else {
      draft.routes[0].optimizeStops(draft.selection.stops);
      openNextStep();
    }
  }

  return (
    <ScreenContainer
      title={getPlannerTitle(draft)}
      subtitle={strings.planner.selection.subtitle}
      footer={<SelectionFooter draft={draft} onContinue={handleContinue} />}>
      <OrderChecklist
        selection={draft.selection}
        input={input}
        header={
          <PlanFields
            draft={draft}
            onDriverPress={() => setIsChoosingDriver(true)}
            onEvenWorkloadsChange={isOn =>
              requestReset(() => draft.setEvenWorkloads(isOn))
            }
          />
        }
      />
      <DriverPickerSheet
        isVisible={isChoosingDriver}
        onDismiss={() => setIsChoosingDriver(false)}
        selectedIds={draft.drivers.map(driver => driver.id)}
        onChange={changeDrivers}
        isMultiple={!draft.editedRoute}
      />
      <FleetSplitSheet draft={draft} onRetry={splitDay} />
      <ConfirmationDialog {...dialogProps} />
    </ScreenContainer>
  );
});
