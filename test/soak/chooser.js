import {createSeededRandom} from '../simulation/seededRandom';

/** Returns seeded random choices. */
export function createChooser(seed) {
  const {getFloat} = createSeededRandom(`soak:${seed}`);
  const chooseInteger = (min, max) =>
    min + Math.floor(getFloat() * (max - min + 1));

  return {
    /** Both bounds are included. */
    chooseInteger,
    chooseBoolean: (probability = 0.5) => getFloat() < probability,
    /** Returns undefined when `items` is empty. */
    chooseItem: items => items[chooseInteger(0, items.length - 1)],
  };
}
