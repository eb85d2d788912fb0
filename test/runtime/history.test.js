import {
  HOUR_MS,
  ID_ROTATION_INTERVAL_MS,
  MINUTE_MS,
} from '../../src/domain/limits';
import {selectAppStatus} from '../../src/redux/app/appSlice';
import {blockPerson} from '../../src/redux/blocks/blockThunks';
import {
  selectEncounters,
  selectHasHistoryWriteFailed,
} from '../../src/redux/history/historySlice';
import {
  clearHistory,
  deleteEncounter,
  loadHistory,
} from '../../src/redux/history/historyThunks';
import {radarDisabled} from '../../src/redux/radar/radarSlice';
import {SPARSE_BEACON_MODEL} from '../support/createSimulation';
import {DISCOVERY_MS, addPhonePair} from '../support/peers';
import {startSimulation} from '../support/startSimulation';
import {buildThumbnail} from '../support/thumbnails';

const DAY_MS = 24 * HOUR_MS;

/** Starts a Pro phone that has recorded one encounter, with a peer that is still in range. */
async function recordEncounter({model, isPro = true} = {}) {
  const simulation = startSimulation({model});
  const pair = await addPhonePair(
    simulation,
    {isPro},
    {
      photoThumb: buildThumbnail(),
    },
  );
  return {
    simulation,
    ...pair,
    readRows: () => pair.phone.queryFile('SELECT * FROM encounters'),
  };
}

/** Like `recordEncounter`, then leaves both phones idle so that hours pass quickly. */
async function recordPastEncounter() {
  const context = await recordEncounter();
  context.phone.dispatch(radarDisabled());
  context.phone.services.appLifecycle.controls.setForeground(false);
  context.other.kill();
  await context.simulation.advance(0);
  return context;
}

test('a free account records nothing', async () => {
  const {readRows} = await recordEncounter({isPro: false});

  expect(readRows()).toEqual([]);
});

test('an encounter stores the wire card with its photo', async () => {
  const {readRows} = await recordEncounter();

  expect(JSON.parse(readRows()[0].card_json)).toEqual({
    v: 1,
    eid: expect.stringMatching(/^[0-9a-f]{8}$/),
    u: 'mara_k',
    i: ['hiking', 'jazz'],
    f: [],
    th: buildThumbnail(),
  });
});

test('re-sightings across a rotation update one record and leave its expiry', async () => {
  const {simulation, readRows} = await recordEncounter({
    model: SPARSE_BEACON_MODEL,
  });
  const [first] = readRows();

  await simulation.advance(ID_ROTATION_INTERVAL_MS + MINUTE_MS);

  const rows = readRows();
  expect(rows).toMatchObject([
    {id: first.id, expires_at: first.first_seen_at + DAY_MS},
  ]);
  expect(rows[0].ephemeral_id).not.toBe(first.ephemeral_id);
  expect(rows[0].last_seen_at).toBeGreaterThan(
    first.last_seen_at + ID_ROTATION_INTERVAL_MS,
  );
});

test('re-sightings are written in batches', async () => {
  const {simulation, phone} = await recordEncounter();
  const statements = [];
  phone.services.databaseDriver.controls.setStatementListener(sql =>
    statements.push(sql),
  );

  await simulation.advance(2 * MINUTE_MS);

  expect(
    statements.filter(sql => sql.includes('UPDATE encounters')).length,
  ).toBeLessThanOrEqual(4);
});

test('encounters within a minute share one location request', async () => {
  const {simulation, phone, readRows} = await recordEncounter();

  await simulation.addPhone({username: 'june'});
  await simulation.advance(DISCOVERY_MS);

  expect(readRows().map(row => row.lat)).toEqual([52.5208, 52.5208]);
  expect(phone.services.geolocation.controls.getRequestCount()).toBe(1);
});

describe('the purge', () => {
  test.each([
    [DAY_MS - MINUTE_MS, 1],
    [DAY_MS + MINUTE_MS, 0],
  ])(
    'before a list render at %i ms leaves %i rows',
    async (elapsedMs, expectedCount) => {
      const {phone, readRows} = await recordPastEncounter();
      phone.clock.jumpWallTime(elapsedMs);

      await phone.dispatch(loadHistory(''));

      expect(readRows()).toHaveLength(expectedCount);
    },
  );

  test('runs at start', async () => {
    const {phone, readRows} = await recordPastEncounter();
    phone.kill();
    phone.clock.jumpWallTime(DAY_MS);

    await phone.start();

    expect(readRows()).toEqual([]);
  });

  test('at start does not delay the first screen', async () => {
    const {simulation, phone} = await recordPastEncounter();
    phone.services.databaseDriver.controls.setStatementListener(
      sql => sql.includes('DELETE FROM encounters') && new Promise(() => {}),
    );

    phone.restart();
    await simulation.advance(0);

    expect(phone.select(selectAppStatus)).toBe('ready');
  });

  test('runs every hour', async () => {
    const {simulation, phone, readRows} = await recordPastEncounter();
    phone.clock.jumpWallTime(DAY_MS);

    await simulation.advance(HOUR_MS);

    expect(readRows()).toEqual([]);
  });

  test('is not needed to hide an expired row', async () => {
    const {phone} = await recordPastEncounter();
    phone.services.databaseDriver.controls.setDiskFull(true);
    phone.clock.jumpWallTime(DAY_MS);

    await phone.dispatch(loadHistory(''));

    expect(phone.select(selectEncounters)).toEqual([]);
  });
});

describe('a clock that is set back', () => {
  async function setClockBackAfter23Hours(applyJump) {
    const {simulation, phone, readRows} = await recordPastEncounter();
    phone.clock.jumpWallTime(23 * HOUR_MS);
    await simulation.advance(MINUTE_MS);
    await applyJump(phone);
    await phone.dispatch(loadHistory(''));
    return readRows()[0].expires_at - phone.clock.getTimeMs();
  }

  test('while running leaves the remaining lifetime unchanged', async () => {
    const remainingMs = await setClockBackAfter23Hours(phone =>
      phone.clock.jumpWallTime(-365 * DAY_MS),
    );

    expect(Math.round(remainingMs / MINUTE_MS)).toBe(59);
  });

  test('while the app is closed leaves the remaining lifetime unchanged', async () => {
    const remainingMs = await setClockBackAfter23Hours(phone => {
      phone.kill();
      phone.clock.jumpWallTime(-22 * HOUR_MS);
      return phone.start();
    });

    expect(Math.round(remainingMs / MINUTE_MS)).toBe(59);
  });
});

test('a deleted encounter stays deleted while the person is still in range', async () => {
  const {simulation, phone, readRows} = await recordEncounter();
  await phone.dispatch(loadHistory(''));

  await phone.dispatch(deleteEncounter(phone.select(selectEncounters)[0]));
  await simulation.advance(MINUTE_MS);

  expect(readRows()).toEqual([]);
});

test('a cleared history stays empty while the same people are in range', async () => {
  const {simulation, phone, readRows} = await recordEncounter();

  await phone.dispatch(clearHistory());
  await simulation.advance(MINUTE_MS);

  expect(readRows()).toEqual([]);
});

test('a blocked person is not listed', async () => {
  const {phone, peerId} = await recordEncounter();
  await phone.dispatch(loadHistory(''));

  await phone.dispatch(blockPerson(peerId));

  expect(phone.select(selectEncounters)).toEqual([]);
});

test('a new encounter joins the open list at the top', async () => {
  const {simulation, phone} = await recordEncounter();
  await phone.dispatch(loadHistory(''));

  await simulation.addPhone({username: 'june'});
  await simulation.advance(DISCOVERY_MS);

  expect(phone.select(selectEncounters).map(({card}) => card.username)).toEqual(
    ['june', 'mara_k'],
  );
});

test('a person met while the disk was full is reported, then recorded once there is space', async () => {
  const {simulation, phone, readRows} = await recordEncounter();
  phone.services.databaseDriver.controls.setDiskFull(true);
  await simulation.addPhone({username: 'june'});
  await simulation.advance(DISCOVERY_MS);
  const wasReported = phone.select(selectHasHistoryWriteFailed);

  phone.services.databaseDriver.controls.setDiskFull(false);
  await simulation.advance(MINUTE_MS);

  expect([wasReported, readRows().length]).toEqual([true, 2]);
});
