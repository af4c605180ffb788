// A seeded Park–Miller generator, so that generated data is the same on every run.
export function createRandom(seed) {
  const MODULUS = 2_147_483_647;
  let state = (seed * 7919 + 104_729) % MODULUS;

  function getFraction() {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  }

  // Both bounds are inclusive.
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  return {
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickValue: (values) => values[getInteger(0, values.length - 1)],
  };
}
