import {comparePlans, extractPlan} from './routePlanChanges';

/** Each buyer has one order, whose number is the buyer's id. */
function createPlan(buyerIds, fields) {
  const stops = buyerIds.map(buyerId => ({
    buyerId,
    buyer: {name: `Shop ${buyerId}`},
    orders: [{orderNumber: buyerId}],
  }));
  return extractPlan({date: '2027-01-14', driverId: 'marco', stops, ...fields});
}

test('equal plans have no changes', () => {
  expect(comparePlans(createPlan([1, 2]), createPlan([1, 2]))).toBeNull();
});

test('replacing a stop names both orders and is not a reordering', () => {
  expect(comparePlans(createPlan([1, 2, 3]), createPlan([4, 1, 3]))).toEqual({
    addedOrders: [{orderNumber: 4, buyerName: 'Shop 4'}],
    removedOrders: [{orderNumber: 2, buyerName: 'Shop 2'}],
    isReordered: false,
    hasNewDate: false,
    hasNewDriver: false,
  });
});

test.each([
  ['isReordered', createPlan([2, 1])],
  ['hasNewDate', createPlan([1, 2], {date: '2027-01-15'})],
  ['hasNewDriver', createPlan([1, 2], {driverId: 'priya'})],
])('%s is a change by itself', (flagName, plan) => {
  expect(comparePlans(createPlan([1, 2]), plan)).toMatchObject({
    [flagName]: true,
  });
});
