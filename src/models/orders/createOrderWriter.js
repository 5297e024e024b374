import isEqual from 'lodash/isEqual';

const FIRST_VERSION = 1;
const CONFLICT_CODES = ['version_conflict', 'order_not_editable'];

/** Returns the request body for form values or for a stored order. */
function toOrderInput({buyer, notes, lines}) {
  return {
    buyerId: buyer.id,
    notes: notes || null,
    lines: lines.map(({productId, quantity}) => ({productId, quantity})),
  };
}

/**
 * Sends the saves of one form. After a lost response the stored order may be any
 * earlier save of that form, and replacing such a save is not a conflict. A real
 * conflict rejects with the order as it is now in `error.storedOrder`.
 *
 * @param {number} [loadedVersion] The version that the form started from.
 */
export function createOrderWriter(loadedVersion = FIRST_VERSION) {
  let version = loadedVersion;
  const sentInputs = [];

  async function updateRecord(api, values, orderId) {
    const input = toOrderInput(values);
    sentInputs.push(input);
    try {
      return await api.orders.changeOrder(orderId, {...input, version});
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code)) {
        throw error;
      }
      const storedOrder = await api.orders.getOrder(orderId);
      const storedInput = toOrderInput(storedOrder);
      if (isEqual(storedInput, input)) {
        return storedOrder;
      }
      const isOwnSave = sentInputs.some(sentInput =>
        isEqual(sentInput, storedInput),
      );
      if (error.code !== 'version_conflict' || !isOwnSave) {
        throw Object.assign(error, {storedOrder});
      }
      version = storedOrder.version;
      return updateRecord(api, values, orderId);
    }
  }

  return {
    updateRecord,

    async createRecord(api, values, idempotencyKey) {
      const input = toOrderInput(values);
      const order = await api.orders.saveNewOrder(input, idempotencyKey);
      // A repeated request returns the order as it is now, which a later save may have changed.
      return isEqual(toOrderInput(order), input)
        ? order
        : updateRecord(api, values, order.id);
    },

    /** Lets the next save replace `storedOrder`, which the user has reviewed. */
    acceptVersion(storedOrder) {
      version = storedOrder.version;
    },
  };
}
