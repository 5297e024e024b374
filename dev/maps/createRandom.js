const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** A Lehmer generator that gives the same numbers within about 100 m of `location`. */
export function createRandom({lat, lng}) {
  const cellIndex =
    Math.round((lat + 90) * 1000) * 360001 + Math.round((lng + 180) * 1000);
  let state = (cellIndex % (MODULUS - 1)) + 1;

  function getNumber(minimum, maximum) {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + (state / MODULUS) * (maximum - minimum);
  }

  return {
    getNumber,
    getBoolean: probability => getNumber(0, 1) < probability,
  };
}
