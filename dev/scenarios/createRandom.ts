const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Park–Miller generator: the same `seed` gives the same sequence on every engine. */
export function createRandom(seed: number) {
  let state = (Math.abs(seed) * 7919 + 1) % MODULUS;

  /** In [0, 1). */
  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('items must not be empty');
    }
    return item;
  }

  return { getFraction, getInteger, pickItem };
}

export type Random = ReturnType<typeof createRandom>;
