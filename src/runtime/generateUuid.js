import {v4} from 'uuid';

const UUID_BYTE_COUNT = 16;

export function generateUuid(random) {
  return v4({random: random.getBytes(UUID_BYTE_COUNT)});
}
