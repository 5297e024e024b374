/** Seeded pseudorandom numbers: a Weyl sequence through MurmurHash3's finalizer. */
export class RandomGenerator {
  constructor(seed) {
    this.state = Int32Array.of(seed);
  }

  /** A number in [0, 1). */
  nextFloat() {
    this.state[0] += 0x9e3779b9;
    let bits = this.state[0];
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  /** An integer in [0, upperBound). */
  nextInteger(upperBound) {
    return Math.floor(this.nextFloat() * upperBound);
  }

  /** Fisher-Yates shuffle, in place. Returns `items`. */
  shuffle(items) {
    for (let index = items.length - 1; index > 0; index--) {
      const otherIndex = this.nextInteger(index + 1);
      const item = items[index];
      items[index] = items[otherIndex];
      items[otherIndex] = item;
    }
    return items;
  }
}
