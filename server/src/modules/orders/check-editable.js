import {ApiError} from '../../errors.js';

export function checkEditable({status}) {
  if (status !== 'unrouted') {
    throw new ApiError(
      409,
      'order_not_editable',
      `The order's status is ${status}; only an unrouted order can change`,
      {status},
    );
  }
}
