import {listAddedLines, setLineQuantity} from './orderLines';

const flour = {productId: 'flour', unitPriceCents: 250, quantity: 3};
const oil = {productId: 'oil', unitPriceCents: 1000, quantity: 2};

describe('setLineQuantity', () => {
  test('appends a product that is new to the order', () => {
    expect(setLineQuantity([flour], oil, 1)).toEqual([
      flour,
      {...oil, quantity: 1},
    ]);
  });

  test('keeps the index and the price of an existing line', () => {
    const repricedFlour = {...flour, unitPriceCents: 999};

    expect(setLineQuantity([flour, oil], repricedFlour, 4)).toEqual([
      {...flour, quantity: 4},
      oil,
    ]);
  });

  test('removes the line at quantity 0', () => {
    expect(setLineQuantity([flour, oil], flour, 0)).toEqual([oil]);
  });
});

describe('listAddedLines', () => {
  test('returns new products whole and raised ones by their difference', () => {
    expect(listAddedLines([{...flour, quantity: 5}, oil], [flour])).toEqual([
      {...flour, quantity: 2},
      oil,
    ]);
  });

  test('does not count a quantity that someone else lowered as an addition', () => {
    const loadedAndStoredLines = [flour, {...flour, quantity: 1}];

    expect(listAddedLines([flour], loadedAndStoredLines)).toEqual([]);
  });

  test('ignores unchanged and lowered quantities', () => {
    expect(
      listAddedLines([{...flour, quantity: 1}, oil], [flour, oil]),
    ).toEqual([]);
  });
});
