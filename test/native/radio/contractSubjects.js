import {createMedium} from '../../simulation/medium';
import {createAdapterMedium} from './adapterMedium';

/** Every `Radio` implementation, as `[title, createMedium]`. */
export const IMPLEMENTATIONS = [
  ['the simulated radio', createMedium],
  ['the real adapter', createAdapterMedium],
];

const PLATFORMS = ['android', 'ios'];

/** `[title, createMedium, centralPlatform, peripheralPlatform]` for every combination. */
export const PLATFORM_PAIRS = IMPLEMENTATIONS.flatMap(([title, create]) =>
  PLATFORMS.flatMap(central =>
    PLATFORMS.map(peripheral => [
      `${title}, ${central} to ${peripheral}`,
      create,
      central,
      peripheral,
    ]),
  ),
);
