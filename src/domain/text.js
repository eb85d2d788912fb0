/** Returns the number of code points in `text`. */
export function countCodePoints(text) {
  return Array.from(text).length;
}
