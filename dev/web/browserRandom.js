export const browserRandom = {
  getBytes: count => crypto.getRandomValues(new Uint8Array(count)),
};
