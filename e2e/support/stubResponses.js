const CORS_HEADERS = {'access-control-allow-origin': '*'};

/**
 * Answers the requests that match `urlPattern` with `initialResponse`, the options
 * of `route.fulfill`, or holds them without one. Resolves with `setResponse`, which
 * answers the held requests and all later ones.
 */
export async function stubResponses(page, urlPattern, initialResponse) {
  const heldRoutes = [];
  let response = initialResponse;
  const fulfillRoute = route =>
    route.fulfill({headers: CORS_HEADERS, ...response});

  await page.route(urlPattern, route =>
    response ? fulfillRoute(route) : heldRoutes.push(route),
  );

  return function setResponse(nextResponse) {
    response = nextResponse;
    return Promise.all(heldRoutes.splice(0).map(fulfillRoute));
  };
}
