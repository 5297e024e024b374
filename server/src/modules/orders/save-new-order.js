import {insertOnce} from '../../database/insert-once.js';
import {getOrder} from './get-order.js';
import {resolveOrderInput} from './resolve-order-input.js';
import {insertOrder} from './write-repository.js';

export async function saveNewOrder({database, clock}, input, origin) {
  const {id} = await database.runTransaction(transaction =>
    insertOnce(transaction, 'orders', origin, async () =>
      insertOrder(transaction, {
        ...(await resolveOrderInput(transaction, input)),
        ...origin,
        createdAt: clock.now(),
      }),
    ),
  );
  // Read after the commit, because every create queues on the order counter.
  return getOrder(database, id);
}
