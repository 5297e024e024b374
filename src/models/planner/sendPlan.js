const INITIAL_ROUTE_VERSION = 1;

async function createRoutes(api, {plans, isDayPlan}, idempotencyKey) {
  if (isDayPlan) {
    return (await api.planning.createRoutes(plans, idempotencyKey)).items;
  }
  return [await api.planning.createRoute(plans[0], idempotencyKey)];
}

/** An earlier attempt was stored, its response was lost, and the plan changed since. */
async function reconcileEarlierAttempt(api, {plans, isDayPlan}, routeId) {
  if (isDayPlan) {
    // No endpoint edits several routes atomically, so the stored day stands.
    const route = await api.routes.getRoute(routeId);
    return {routes: [route], isEarlierAttempt: true};
  }
  const storedRoute = {id: routeId, version: INITIAL_ROUTE_VERSION};
  return {routes: [await api.planning.editRoute(storedRoute, plans[0])]};
}

/**
 * Stores the routes of a `PlanDraftStore`. Repeating it with the same
 * `idempotencyKey` never creates a route twice.
 *
 * @returns {Promise<{routes: object[], isEarlierAttempt?: boolean}>}
 */
export async function sendPlan(api, draft, idempotencyKey) {
  if (draft.editedRoute) {
    const [plan] = draft.plans;
    return {routes: [await api.planning.editRoute(draft.editedRoute, plan)]};
  }
  try {
    return {routes: await createRoutes(api, draft, idempotencyKey)};
  } catch (error) {
    if (error.code !== 'idempotency_key_reused') {
      throw error;
    }
    return reconcileEarlierAttempt(api, draft, error.details.id);
  }
}
