export function createPlanningResource(http) {
  return {};
}
