const GOLDEN_RATIO_INCREMENT = 0x9e3779b9;

/** The MurmurHash3 finalizer, a bijection on 32-bit integers. */
function mixBits(input) {
  let value = Math.imul(input ^ (input >>> 16), 0x85ebca6b);
  value = Math.imul(value ^ (value >>> 13), 0xc2b2ae35);
  return value ^ (value >>> 16);
}

/**
 * Returns a deterministic, non-cryptographic generator. `seed` is a number or a string.
 * The seed also keys the output, so no seed yields a shifted copy of another seed's sequence.
 */
export function createSeededRandom(seed) {
  const key = [...String(seed)].reduce(
    (hash, character) => mixBits(hash + character.codePointAt(0)),
    GOLDEN_RATIO_INCREMENT,
  );
  let counter = 0;

  /** Returns a number in [0, 1). */
  function getFloat() {
    counter = (counter + GOLDEN_RATIO_INCREMENT) | 0;
    return (mixBits(mixBits(counter) ^ key) >>> 0) / 2 ** 32;
  }

  return {
    getFloat,
    getBytes: count => new Uint8Array(count).map(() => getFloat() * 256),
  };
}
