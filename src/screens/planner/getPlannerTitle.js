import {strings} from '../../constants/strings';

const {titles} = strings.planner;

export function getPlannerTitle(draft) {
  if (draft.editedRoute) {
    return titles.edit;
  }
  return draft.isDayPlan ? titles.day : titles.route;
}
