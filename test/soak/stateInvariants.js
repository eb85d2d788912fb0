import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {HOUR_MS, SECOND_MS} from '../../src/domain/limits';
import {selectAppStatus} from '../../src/redux/app/appSlice';
import {
  selectBuzzBanner,
  selectRecentBuzzes,
} from '../../src/redux/buzzes/buzzesSlice';
import {selectEncounters} from '../../src/redux/history/historySlice';
import {selectHasProAccess} from '../../src/redux/pro/proSlice';
import {selectNearbyPeerIds} from '../../src/redux/radar/peerSelectors';
import {openSqlCipherFile} from '../support/sqlCipherDriver';
import {assertEqual} from './assertEqual';
import {getElapsedMs, hasSeenClock, isFree, isSettled} from './model';
import {checkStoreMatchesFile} from './storeInvariants';

const MAX_ENCOUNTER_AGE_MS = 24 * HOUR_MS + SECOND_MS;

function checkConfirmedRecords({model}, query) {
  assertEqual(
    'The contacts and notes in the file differ from the confirmed ones',
    new Map(
      query('SELECT peer_id, id, note FROM contacts').map(row => [
        row.peer_id,
        {id: row.id, note: row.note},
      ]),
    ),
    model.contacts,
  );
  assertEqual(
    'The blocks in the file differ from the confirmed ones',
    new Set(query('SELECT peer_id FROM blocks').map(row => row.peer_id)),
    new Set(model.blocks.keys()),
  );
}

function checkBlockedPeople({model, phone}, query) {
  const shownPeerIds = [
    ...phone.select(selectNearbyPeerIds),
    ...phone.select(selectEncounters).map(encounter => encounter.peerId),
    ...phone.select(selectRecentBuzzes).map(buzz => buzz.peerId),
    phone.select(selectBuzzBanner)?.buzz.peerId,
  ];
  const buzzes = query(
    "SELECT id, peer_id, text FROM buzzes WHERE direction = 'in'",
  );
  for (const [peerId, {route, earlierBuzzIds}] of model.blocks) {
    assert(!shownPeerIds.includes(peerId), 'A blocked person is shown');
    assert(
      buzzes
        .filter(buzz => buzz.peer_id === peerId || buzz.text === route)
        .every(buzz => earlierBuzzIds.has(buzz.id)),
      'A buzz from a blocked sender was stored',
    );
  }
}

function checkEncounterAges(user, query) {
  const {model, phone} = user;
  const elapsedMs = getElapsedMs(user);
  model.captureTimes = new Map(
    query('SELECT id FROM encounters').map(({id}) => [
      id,
      model.captureTimes.get(id) ?? elapsedMs,
    ]),
  );
  if (!hasSeenClock(user)) {
    return;
  }
  for (const {id, expiresAt} of phone.select(selectEncounters)) {
    const ageMs = elapsedMs - model.captureTimes.get(id);
    assert(
      ageMs < MAX_ENCOUNTER_AGE_MS && expiresAt >= phone.clock.getTimeMs(),
      `An expired encounter is shown, with an age of ${ageMs} ms`,
    );
  }
}

async function checkProState(user, query) {
  const {model, phone} = user;
  if (isFree(user)) {
    assert(
      phone.select(selectEncounters).length === 0,
      'A free account is shown encounters',
    );
  }
  if (!isSettled(user)) {
    return;
  }
  const [account] = query('SELECT * FROM account');
  assertEqual(
    'The entitlement in the file differs from the reported one',
    account.is_pro ? account.pro_expires_at : 0,
    model.proExpiresAt,
  );
  if (phone.clock.getTimeMs() < model.proExpiresAt) {
    assert(phone.select(selectHasProAccess), 'A subscriber has no Pro access');
  } else if (isFree(user)) {
    assert(
      query('SELECT id FROM encounters').length === 0,
      'The file of a free account holds encounters',
    );
    assert(
      !(await phone.services.radio.backgroundService.isRunning()),
      'A free account runs the background service',
    );
  }
}

async function checkAccount(user) {
  const {databaseDriver, keyStore} = user.phone.services;
  const database = openSqlCipherFile(
    databaseDriver.controls.filePath,
    keyStore.controls.getKey(),
  );
  const query = sql => database.prepare(sql).all();
  try {
    checkConfirmedRecords(user, query);
    if (user.phone.select(selectAppStatus) === 'ready') {
      user.model.mayBeUnreadable = false;
      checkBlockedPeople(user, query);
      await checkProState(user, query);
      await checkStoreMatchesFile(user.phone, database);
      checkEncounterAges(user, query);
    }
  } finally {
    database.close();
  }
}

function checkNothingIsStored({phone}) {
  const {databaseDriver, keyStore} = phone.services;
  assert(
    !existsSync(databaseDriver.controls.filePath) &&
      keyStore.controls.getKey() === null,
    'A database or key exists after Delete all data',
  );
}

/** Compares the phone of `user` with its model. Must run between two timers of the simulation. */
export async function checkState(user) {
  const {model, phone} = user;
  try {
    assertEqual(
      'The radio contract was broken',
      phone.services.radio.controls.getViolations(),
      [],
    );
    if (model.hasAccount) {
      assert(
        model.mayBeUnreadable || phone.select(selectAppStatus) !== 'unreadable',
        'Readable data led to the recovery screen',
      );
      await checkAccount(user);
    } else if (!model.mayHaveFile) {
      checkNothingIsStored(user);
    }
  } catch (error) {
    if (!(error instanceof assert.AssertionError)) {
      throw error;
    }
    user.reportViolation(error.message);
  }
  if (isSettled(user)) {
    user.hasUnstoredClockJump = false;
  }
}
