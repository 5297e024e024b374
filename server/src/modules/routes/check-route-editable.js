import {ApiError} from '../../errors.js';

export function checkRouteEditable(route) {
  if (!route.isEditable) {
    throw new ApiError(
      409,
      'route_not_editable',
      `Route ${route.id} has a stop with an outcome`,
    );
  }
}
