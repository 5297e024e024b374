import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {getEnv} from 'mobx-state-tree';
import {useEffect, useState} from 'react';

import {UnsavedChangesDialog} from '../../components/UnsavedChangesDialog/UnsavedChangesDialog';
import {useSession} from '../../hooks/useSession';
import {PlanDraftStore} from '../../models/planner/PlanDraftStore';
import {DayPlanStep} from './day/DayPlanStep';
import {PLANNER_STEPS} from './plannerSteps';
import {OrderSelectionStep} from './selection/OrderSelectionStep';
import {StopSequenceStep} from './sequence/StopSequenceStep';
import {usePlanSave} from './usePlanSave';

const Stack = createNativeStackNavigator();

function createDraft(session, inputData, date = session.getToday()) {
  const draft = PlanDraftStore.create({date}, getEnv(session));
  draft.setInput(inputData);
  if (inputData.route) {
    draft.loadRoute(inputData.route);
  }
  return draft;
}

/**
 * The steps of one plan. They are a stack of their own, so that Android back
 * and swipe back return to the previous step, and only leaving the first asks.
 *
 * @param {object} props
 * @param {object} props.input A loaded `RemoteRecordStore` of `planInputQuery`.
 * @param {string} [props.initialDate]
 */
export const PlannerStack = observer(function PlannerStack({
  input,
  initialDate,
}) {
  const session = useSession();
  const [draft] = useState(() => createDraft(session, input.data, initialDate));
  const planSave = usePlanSave(draft, input);

  useEffect(() => {
    // Orders that this plan may have just routed are not another planner's.
    if (!planSave.mayBeStored) {
      draft.setInput(input.data);
    }
  }, [draft, input.data, planSave.mayBeStored]);

  return (
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name={PLANNER_STEPS.orderSelection}>
          {() => <OrderSelectionStep draft={draft} input={input} />}
        </Stack.Screen>
        <Stack.Screen name={PLANNER_STEPS.dayPlan}>
          {() => <DayPlanStep draft={draft} planSave={planSave} />}
        </Stack.Screen>
        <Stack.Screen name={PLANNER_STEPS.stopSequence}>
          {({route: {params}}) => (
            <StopSequenceStep
              draft={draft}
              routeIndex={params.routeIndex}
              planSave={planSave}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
      <UnsavedChangesDialog {...planSave.unsavedChangesDialog} />
    </>
  );
});
