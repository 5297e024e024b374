import {createAuthResource} from './authResource';
import {createBuyerResource} from './buyerResource';
import {createOrderResource} from './orderResource';
import {createPlanningResource} from './planningResource';
import {createProductResource} from './productResource';
import {createRouteResource} from './routeResource';
import {createSettingsResource} from './settingsResource';
import {createSpreadsheetResource} from './spreadsheetResource';
import {createUserResource} from './userResource';

function createMethods(sendRequest, signal) {
  function sendBody(method, url, data, {idempotencyKey, ...config} = {}) {
    const headers = {'idempotency-key': idempotencyKey, ...config.headers};
    return sendRequest({...config, method, url, data, headers, signal});
  }

  return {
    get: (url, params, config) =>
      sendRequest({...config, method: 'get', url, params, signal}),
    post: (url, data = {}, config = {}) => sendBody('post', url, data, config),
    put: (url, data) => sendBody('put', url, data),
    patch: (url, data) => sendBody('patch', url, data),
    delete: url => sendRequest({method: 'delete', url, signal}),
  };
}

/** Returns every endpoint as a function. `signal` aborts all of their requests. */
export function createApi(sendRequest, signal) {
  const http = createMethods(sendRequest, signal);
  return {
    auth: createAuthResource(http),
    buyers: createBuyerResource(http),
    orders: createOrderResource(http),
    planning: createPlanningResource(http),
    products: createProductResource(http),
    routes: createRouteResource(http),
    settings: createSettingsResource(http),
    spreadsheets: createSpreadsheetResource(http),
    users: createUserResource(http),
  };
}
