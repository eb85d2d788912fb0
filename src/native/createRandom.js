/** Creates the `random` service from a Web Crypto object. */
export function createRandom({crypto}) {
  return {getBytes: count => crypto.getRandomValues(new Uint8Array(count))};
}
