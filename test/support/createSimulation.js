import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {SECOND_MS} from '../../src/domain/limits';
import {createMedium} from '../simulation/medium';
import {RELIABLE_MODEL} from '../simulation/models';
import {createSeededRandom} from '../simulation/seededRandom';
import {createVirtualClock} from '../simulation/virtualClock';
import {createPhone} from './createPhone';
import {setUpPhone} from './setUpPhone';
import {createSqlCipherDriver} from './sqlCipherDriver';

const SEEDS_PER_SIMULATION = 1000;

/** For runs of many minutes. A new ID is still sighted at once. */
export const SPARSE_BEACON_MODEL = {
  ...RELIABLE_MODEL,
  sightingIntervalMs: 14 * SECOND_MS,
};

/** Returns a room of full runtimes on one virtual clock and medium, each with a SQLCipher file. */
export function createSimulation({seed = 1, model, isDurable} = {}) {
  const clock = createVirtualClock();
  const medium = createMedium({clock, seed, model});
  const directory = mkdtempSync(join(tmpdir(), 'hereabouts-'));
  const phones = [];

  return {
    clock,
    medium,
    advance: durationMs => clock.advance(durationMs),

    /**
     * Starts a phone and sets it up; by default it is free, with its radar on. `overrides` replaces
     * services. The remaining options are those of `setUpPhone`.
     */
    async addPhone({
      platform = 'android',
      position,
      radio,
      overrides,
      ...setup
    } = {}) {
      const index = phones.length;
      const phone = createPhone({
        baseClock: clock,
        databaseDriver: createSqlCipherDriver(join(directory, `${index}.db`), {
          isDurable,
        }),
        platform,
        radio:
          radio ??
          medium.addRadio({platform, position: position ?? {x: index, y: 0}}),
        random: createSeededRandom(seed * SEEDS_PER_SIMULATION + index),
        overrides,
      });
      phones.push(phone);
      await phone.start();
      await setUpPhone(phone, setup);
      return phone;
    },

    dispose() {
      phones.forEach(phone => phone.kill());
      rmSync(directory, {recursive: true});
    },
  };
}
