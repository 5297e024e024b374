/** Screen names of the planner's own stack. */
export const PLANNER_STEPS = {
  orderSelection: 'OrderSelection',
  dayPlan: 'DayPlan',
  stopSequence: 'StopSequence', // routeIndex
};
