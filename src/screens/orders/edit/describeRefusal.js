import {strings} from '../../../constants/strings';
import {listAddedLines} from '../../../models/orders/orderLines';

const {refusal, form: formText, newOrder} = strings.orders;

function describeNotEditable({storedOrder}, {values, loadedLines}, handlers) {
  const reason = refusal.notEditable[storedOrder.status];
  // Only the additions go on a new order, or the buyer would get the rest twice.
  const lines = listAddedLines(values.lines, [
    ...loadedLines,
    ...storedOrder.lines,
  ]);
  return lines.length > 0
    ? {
        message: `${reason} ${refusal.additionsHint}`,
        actionLabel: newOrder,
        onAction: () => handlers.startNewOrder({...values, lines}),
      }
    : {
        message: reason,
        actionLabel: refusal.viewOrder,
        onAction: () => handlers.viewOrder(storedOrder),
      };
}

/**
 * Returns the reason for a refused save and the action that resolves it, or
 * null when `error` is not about the order itself.
 *
 * @param {Error} error From `createOrderWriter`.
 * @param {object} input
 * @param {object} input.values The current values of the form.
 * @param {object[]} input.loadedLines The stored lines that the form started from.
 * @param {object} handlers The `refusalHandlers` of `useOrderForm`.
 * @returns {?{message: string, actionLabel: string, onAction: () => void}}
 */
export function describeRefusal(error, input, handlers) {
  switch (error.code) {
    case 'version_conflict':
      return {
        message: refusal.changed,
        actionLabel: refusal.review,
        onAction: () => handlers.reviewOrder(error.storedOrder),
      };
    case 'order_not_editable':
      return describeNotEditable(error, input, handlers);
    case 'not_found':
      return {
        message: refusal.deleted,
        actionLabel: newOrder,
        onAction: () => handlers.startNewOrder(input.values),
      };
    case 'product_inactive':
      return {
        message: formText.unavailableProducts(error.details.productNames),
        actionLabel: refusal.removeProducts,
        onAction: () => handlers.removeProducts(error.details.productIds),
      };
    default:
      return null;
  }
}
