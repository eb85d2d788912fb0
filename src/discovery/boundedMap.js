/** Returns a map that evicts the least recently written entry above `maxSize` entries. */
export function createBoundedMap(maxSize) {
  const entries = new Map();

  return {
    get: key => entries.get(key),
    has: key => entries.has(key),
    delete: key => entries.delete(key),

    set(key, value) {
      entries.delete(key);
      entries.set(key, value);
      if (entries.size > maxSize) {
        entries.delete(entries.keys().next().value);
      }
    },
  };
}
