/* eslint-disable no-bitwise */

/** Returns a seeded generator of uniform and normal numbers (SplitMix32). */
export function createRandom(seed) {
  let state = Math.imul(seed, 0x2c1b3c6d);

  function nextUniform(min = 0, max = 1) {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return min + ((max - min) * ((bits ^ (bits >>> 15)) >>> 0)) / 2 ** 32;
  }

  function nextNormal(standardDeviation) {
    const radius = Math.sqrt(-2 * Math.log(1 - nextUniform()));
    return standardDeviation * radius * Math.cos(2 * Math.PI * nextUniform());
  }

  return { nextUniform, nextNormal };
}
