import { createHash } from 'node:crypto';

/** Creates a random source whose sequence depends only on the string `seed`. */
export function createRandom(seed) {
  let drawCount = 0;

  function getNumber(min, max) {
    const hash = createHash('sha256').update(`${seed}/${drawCount++}`).digest();
    return min + (hash.readUInt32BE() / 2 ** 32) * (max - min);
  }

  return {
    getNumber,
    pickItem: items => items[Math.floor(getNumber(0, items.length))],
  };
}
