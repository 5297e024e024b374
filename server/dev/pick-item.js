/** Returns a random element of `items`. `random` is a RandomGenerator. */
export function pickItem(random, items) {
  return items[random.nextInteger(items.length)];
}
