import assert from 'node:assert/strict';

/** Like `assert.deepEqual`, with `message` placed before the difference rather than replacing it. */
export function assertEqual(message, actual, expected) {
  try {
    assert.deepEqual(actual, expected);
  } catch (error) {
    error.message = `${message}\n${error.message}`;
    throw error;
  }
}
