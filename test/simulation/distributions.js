export function sampleBoolean(random, probability) {
  return random.getFloat() < probability;
}

export function sampleUniform(random, minimum, maximum) {
  return minimum + (maximum - minimum) * random.getFloat();
}

/** Returns a standard normal value, by the Box-Muller transform. */
export function sampleNormal(random) {
  const radius = Math.sqrt(-2 * Math.log(1 - random.getFloat()));
  return radius * Math.cos(2 * Math.PI * random.getFloat());
}

/** Returns an index of `weights`, with a probability proportional to its weight. */
export function sampleIndex(random, weights) {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  let remainder = random.getFloat() * totalWeight;
  for (let index = 0; index < weights.length - 1; index += 1) {
    remainder -= weights[index];
    if (remainder < 0) {
      return index;
    }
  }
  return weights.length - 1;
}
