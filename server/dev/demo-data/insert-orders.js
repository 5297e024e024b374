import {saveNewOrder} from '../../src/modules/orders/save-new-order.js';
import {RandomGenerator} from '../../src/optimizer/random-generator.js';
import {pickItem} from '../pick-item.js';
import {ORDER_NOTES} from './demo-schedule.js';

const ORDER_INTERVAL_MIN = 11;
const ASSORTMENT_SIZE = 8;
const MIN_LINE_COUNT = 3;
const MAX_LINE_COUNT = 6;
const QUANTITIES = [1, 2, 2, 3, 4, 4, 5, 6, 8, 10, 12];
const NOTE_PROBABILITY = 0.25;

/** A buyer always orders from the same few products, as a real shop does. */
function getAssortment({buyers, products}, buyer) {
  return new RandomGenerator(buyers.indexOf(buyer))
    .shuffle([...products])
    .filter(product => product.active)
    .slice(0, ASSORTMENT_SIZE);
}

function buildOrderInput(demo, buyer) {
  const {random} = demo;
  const lineCount =
    MIN_LINE_COUNT + random.nextInteger(MAX_LINE_COUNT - MIN_LINE_COUNT + 1);
  const products = random.shuffle(getAssortment(demo, buyer));
  const hasNotes = random.nextFloat() < NOTE_PROBABILITY;
  return {
    buyerId: buyer.id,
    notes: hasNotes ? pickItem(random, ORDER_NOTES) : null,
    lines: products.slice(0, lineCount).map(product => ({
      productId: product.id,
      quantity: pickItem(random, QUANTITIES),
    })),
  };
}

/** Inserts one order for each of `buyerNames`, in that sequence. */
export async function insertOrders(demo, {daysAgo, startTime, buyerNames}) {
  const {server, buyers, users} = demo;
  const origin = {createdBy: users['sam.okafor'].id};
  const orders = [];
  for (const [index, buyerName] of buyerNames.entries()) {
    const buyer = buyers.find(({name}) => name === buyerName);
    server.clock.setTime(daysAgo, startTime, index * ORDER_INTERVAL_MIN);
    orders.push(
      await saveNewOrder(server, buildOrderInput(demo, buyer), origin),
    );
  }
  return orders;
}
