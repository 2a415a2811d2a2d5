/** Returns a number from `min` up to, but excluding, `max`. */
export type Random = (min: number, max: number) => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator, so that every load produces the same samples. */
export function createRandom(seed: string): Random {
  let state = [...seed].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % MODULUS,
    1,
  );
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}

export function pickRandom<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random(0, items.length))]!;
}
