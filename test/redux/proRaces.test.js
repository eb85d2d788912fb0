import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/limits';
import {selectHistoryList} from '../../src/redux/history/historySlice';
import {loadHistory} from '../../src/redux/history/historyThunks';
import {recordEncounters} from '../../src/redux/history/recordEncounters';
import {selectHasProAccess} from '../../src/redux/pro/proSlice';
import {
  createProfile,
  deleteProfile,
  switchProfile,
} from '../../src/redux/profiles/profileThunks';
import {selectProfiles} from '../../src/redux/profiles/profilesSlice';
import {selectIsRadarEnabled} from '../../src/redux/radar/radarSlice';
import {buildPeer} from '../support/peers';
import {buildDraft} from '../support/setUpPhone';
import {startSimulation} from '../support/startSimulation';

const WORK_DRAFT = buildDraft({name: 'Work', username: 'sunny_work'});
const TICK_MS = 5 * SECOND_MS;

async function startPhone(options) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({
    isPro: true,
    isRadarOn: false,
    ...options,
  });
  const {billing, databaseDriver} = phone.services;
  return {
    simulation,
    phone,
    billing: billing.controls,
    driver: databaseDriver.controls,
  };
}

test('a renewal directly after an expiry is kept', async () => {
  const {simulation, phone, billing} = await startPhone();

  billing.expire();
  billing.grant();
  await simulation.advance(0);

  expect(phone.queryFile('SELECT is_pro FROM account')).toEqual([{is_pro: 1}]);
});

test('a subscription reported while the disk is full starts once there is space', async () => {
  const {simulation, phone, billing, driver} = await startPhone({isPro: false});
  driver.setDiskFull(true);
  billing.grant();
  await simulation.advance(0);

  driver.setDiskFull(false);
  await simulation.advance(TICK_MS);

  expect(phone.select(selectHasProAccess)).toBe(true);
});

test('an expiry during a profile switch turns the radar off', async () => {
  const {phone, billing, driver} = await startPhone({isRadarOn: true});
  const {profileId} = await phone.dispatch(createProfile(WORK_DRAFT));
  driver.setStatementListener(
    sql => sql.includes('SET active_profile_id') && billing.expire(),
  );

  await phone.dispatch(switchProfile(profileId));

  expect(phone.select(selectIsRadarEnabled)).toBe(false);
});

test('an expiry during the deletion of the first profile activates one that exists', async () => {
  const {simulation, phone, billing} = await startPhone();
  const {profileId} = await phone.dispatch(createProfile(WORK_DRAFT));
  billing.grant(MINUTE_MS);
  await simulation.advance(0);
  phone.clock.jumpWallTime(HOUR_MS);

  phone.dispatch(deleteProfile(phone.select(selectProfiles)[0].id));
  phone.services.appLifecycle.controls.setForeground(false);
  await simulation.advance(0);

  expect(phone.queryFile('SELECT active_profile_id FROM account')).toEqual([
    {active_profile_id: profileId},
  ]);
});

test('an encounter queued behind a downgrade is not stored', async () => {
  const {simulation, phone, billing} = await startPhone();
  billing.grant(MINUTE_MS);
  const peer = buildPeer(1, phone.clock.getTimeMs());

  phone.dispatch(recordEncounters([peer]));
  phone.clock.jumpWallTime(HOUR_MS);
  await simulation.advance(0);

  expect(phone.queryFile('SELECT id FROM encounters')).toEqual([]);
});

test('a History page that arrives after the expiry is dropped', async () => {
  const {phone, billing, driver} = await startPhone();
  const peer = buildPeer(1, phone.clock.getTimeMs());
  await phone.dispatch(recordEncounters([peer]));
  driver.setStatementListener(
    sql => sql.includes('SELECT * FROM encounters') && billing.expire(),
  );

  await phone.dispatch(loadHistory(''));

  expect(phone.select(selectHistoryList).items).toEqual([]);
});
