import {buildLoadingList} from './loadingList';

const buildOrder = (id, quantity, unit = 'bag') => ({
  id,
  lines: [{productId: 'rice', productCode: 'R-1', unit, quantity}],
});

const buildRoute = orders => ({stops: [{loadingPosition: 1, orders}]});

test('a late order leaves a loaded product partly loaded', () => {
  const route = buildRoute([buildOrder('first', 2), buildOrder('late', 3)]);

  const {entries} = buildLoadingList(route, new Set(['first:rice']));

  expect(entries[0].products).toMatchObject([
    {quantity: 5, loadedQuantity: 2, isLoaded: 'mixed'},
  ]);
});

test('the key of a removed order counts for nothing', () => {
  const route = buildRoute([buildOrder('kept', 2)]);

  const {vehicle} = buildLoadingList(route, new Set(['removed:rice']));

  expect(vehicle).toMatchObject({loadedQuantity: 0, isLoaded: false});
});

test('quantities of one product in different units stay apart', () => {
  const route = buildRoute([buildOrder('a', 2), buildOrder('b', 3, 'pallet')]);

  const {vehicle} = buildLoadingList(route, new Set());

  expect(vehicle.products).toMatchObject([
    {unit: 'bag', quantity: 2},
    {unit: 'pallet', quantity: 3},
  ]);
});
