const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

const isExternal = url =>
  url.host !== '' && !LOOPBACK_HOSTNAMES.includes(url.hostname);

/**
 * Returns an array that collects the page's uncaught errors, console errors and
 * requests to hosts other than loopback. Those requests are not sent.
 */
export async function monitorPage(page, apiBaseUrl) {
  const violations = [];

  page.on('pageerror', error => violations.push(error.stack ?? error.message));
  page.on('console', message => {
    // Chromium logs every 4xx and 5xx response, including those the app handles.
    const isApiResponse = message.location().url.startsWith(`${apiBaseUrl}/`);
    if (message.type() === 'error' && !isApiResponse) {
      violations.push(`console.error: ${message.text()}`);
    }
  });
  await page.route(isExternal, route => {
    violations.push(`External request: ${route.request().url()}`);
    return route.abort();
  });

  return violations;
}
