import {MINUTE_MS, SECOND_MS} from '../../src/domain/limits';
import {
  selectAccount,
  selectNotice,
} from '../../src/redux/account/accountSlice';
import {sendBuzz} from '../../src/redux/buzzes/sendBuzz';
import {loadHistory} from '../../src/redux/history/historyThunks';
import {selectHasProAccess} from '../../src/redux/pro/proSlice';
import {purchaseProduct, restorePurchases} from '../../src/redux/pro/proThunks';
import {
  createProfile,
  deleteProfile,
  switchProfile,
  updateProfile,
} from '../../src/redux/profiles/profileThunks';
import {
  selectActiveProfile,
  selectProfiles,
} from '../../src/redux/profiles/profilesSlice';
import {selectIsRadarEnabled} from '../../src/redux/radar/radarSlice';
import {
  confirmFirstBroadcast,
  setBackgroundRadarEnabled,
} from '../../src/redux/radar/radarThunks';
import {DISCOVERY_MS, addPhonePair, findPeer} from '../support/peers';
import {buildDraft} from '../support/setUpPhone';
import {startSimulation} from '../support/startSimulation';

const WORK_DRAFT = buildDraft({name: 'Work', username: 'sunny_work'});

/** Starts a Pro phone that broadcasts its second profile. */
async function startWorkPhone() {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({
    isPro: true,
    hasBackgroundRadar: true,
    isRadarOn: false,
  });
  const {profileId} = await phone.dispatch(createProfile(WORK_DRAFT));
  await phone.dispatch(switchProfile(profileId));
  await phone.dispatch(confirmFirstBroadcast());
  async function expirePro() {
    phone.services.billing.controls.expire();
    await simulation.advance(0);
  }
  return {simulation, phone, profileId, expirePro};
}

describe('billing', () => {
  test.each([
    ['offline', ({connectivity}) => connectivity.controls.setOnline(false)],
    ['refused', ({billing}) => billing.controls.setRefusing(true)],
    ['not_configured', ({billing}) => billing.controls.setConfigured(false)],
  ])(
    'a purchase or restore that is %s changes nothing',
    async (error, injectFault) => {
      const phone = await startSimulation().addPhone({isRadarOn: false});
      const account = phone.select(selectAccount);
      injectFault(phone.services);

      const results = [
        await phone.dispatch(purchaseProduct('pro_yearly')),
        await phone.dispatch(restorePurchases()),
      ];

      expect(results).toEqual([{error}, {error}]);
      expect(phone.select(selectAccount)).toEqual(account);
    },
  );

  test('restore without a subscription says so', async () => {
    const phone = await startSimulation().addPhone({isRadarOn: false});

    expect(await phone.dispatch(restorePurchases())).toEqual({
      error: 'nothing_to_restore',
    });
  });

  test('Pro survives a restart without a connection', async () => {
    const phone = await startSimulation().addPhone({
      isPro: true,
      isRadarOn: false,
    });
    phone.services.connectivity.controls.setOnline(false);

    await phone.restart();

    expect(phone.select(selectHasProAccess)).toBe(true);
  });
});

test.each([
  ['buzz', () => sendBuzz('peer', 'Hi')],
  ['history', () => loadHistory('')],
  ['background radar', () => setBackgroundRadarEnabled(true)],
])('the %s thunk refuses a free account', async (feature, createThunk) => {
  const phone = await startSimulation().addPhone({isRadarOn: false});

  expect(await phone.dispatch(createThunk())).toEqual({error: 'pro_required'});
});

describe('expiry', () => {
  test('fires from the timer at the exact time', async () => {
    const simulation = startSimulation();
    const phone = await simulation.addPhone({isRadarOn: false});
    phone.services.billing.controls.grant(62 * SECOND_MS);

    await simulation.advance(62 * SECOND_MS - 1);
    const hadAccess = phone.select(selectHasProAccess);
    await simulation.advance(1);

    expect([hadAccess, phone.select(selectHasProAccess)]).toEqual([
      true,
      false,
    ]);
  });

  test('fires on return to the foreground after the phone slept through it', async () => {
    const simulation = startSimulation();
    const phone = await simulation.addPhone({isRadarOn: false});
    phone.services.billing.controls.grant(MINUTE_MS);
    await simulation.advance(0);
    phone.services.appLifecycle.controls.setForeground(false);
    phone.clock.jumpWallTime(2 * MINUTE_MS);

    phone.services.appLifecycle.controls.setForeground(true);

    expect(phone.select(selectHasProAccess)).toBe(false);
  });

  test('purges the history', async () => {
    const simulation = startSimulation();
    const {phone} = await addPhonePair(simulation, {isPro: true});
    const countBefore = phone.queryFile('SELECT id FROM encounters').length;

    phone.services.billing.controls.expire();
    await simulation.advance(MINUTE_MS);

    expect([
      countBefore,
      phone.queryFile('SELECT id FROM encounters').length,
    ]).toEqual([1, 0]);
  });

  test('stops the background service', async () => {
    const {phone, expirePro} = await startWorkPhone();

    await expirePro();

    expect(await phone.services.radio.backgroundService.isRunning()).toBe(
      false,
    );
  });

  test('makes the first profile active and says so', async () => {
    const {phone, expirePro} = await startWorkPhone();

    await expirePro();

    expect([
      phone.select(selectActiveProfile).name,
      phone.select(selectNotice),
    ]).toEqual(['Personal', 'pro_expired_profile_changed']);
  });

  test.each([false, true])(
    'never broadcasts the first profile in place of another (disk full: %s)',
    async isDiskFull => {
      const {simulation, phone, expirePro} = await startWorkPhone();
      const other = await simulation.addPhone({username: 'mara_k'});
      phone.services.databaseDriver.controls.setDiskFull(isDiskFull);

      await expirePro();
      await simulation.advance(DISCOVERY_MS);

      expect([
        phone.select(selectHasProAccess),
        findPeer(other, 'sunny_dev'),
      ]).toEqual([false, undefined]);
    },
  );

  test('leaves the radar on when the profile does not change', async () => {
    const simulation = startSimulation();
    const phone = await simulation.addPhone({isPro: true});

    phone.services.billing.controls.expire();
    await simulation.advance(0);

    expect(phone.select(selectIsRadarEnabled)).toBe(true);
  });

  test.each([
    ['switched to', profileId => switchProfile(profileId)],
    ['edited', profileId => updateProfile(profileId, WORK_DRAFT)],
  ])('a locked profile cannot be %s', async (title, createThunk) => {
    const {phone, profileId, expirePro} = await startWorkPhone();
    await expirePro();

    expect(await phone.dispatch(createThunk(profileId))).toEqual({
      error: 'pro_required',
    });
  });

  test('a locked profile can be deleted', async () => {
    const {phone, profileId, expirePro} = await startWorkPhone();
    await expirePro();

    await phone.dispatch(deleteProfile(profileId));

    expect(phone.select(selectProfiles)).toHaveLength(1);
  });

  test('a locked profile unlocks on renewal', async () => {
    const {phone, profileId, expirePro} = await startWorkPhone();
    await expirePro();

    await phone.dispatch(purchaseProduct('pro_monthly'));
    await phone.dispatch(switchProfile(profileId));

    expect(phone.select(selectActiveProfile).name).toBe('Work');
  });
});
