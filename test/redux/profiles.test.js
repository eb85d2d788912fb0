import {selectNotice} from '../../src/redux/account/accountSlice';
import {
  createProfile,
  deleteProfile,
  renameProfile,
  setFieldVisibility,
  switchProfile,
  updateProfile,
} from '../../src/redux/profiles/profileThunks';
import {
  selectActiveProfile,
  selectOwnCard,
  selectProfiles,
} from '../../src/redux/profiles/profilesSlice';
import {selectIsRadarEnabled} from '../../src/redux/radar/radarSlice';
import {INTEREST_GROUPS} from '../../src/domain/interests';
import {addPhonePair, findPeer} from '../support/peers';
import {buildDraft} from '../support/setUpPhone';
import {startSimulation} from '../support/startSimulation';

const ALL_INTERESTS = INTEREST_GROUPS.flatMap(group => group.interestIds);
const WORK_DRAFT = buildDraft({name: 'Work', username: 'sunny_work'});

function startPhone(options) {
  return startSimulation().addPhone({isRadarOn: false, ...options});
}

async function addProfiles(phone, count) {
  const results = [];
  for (let index = 0; index < count; index += 1) {
    results.push(
      await phone.dispatch(createProfile(buildDraft({name: `Extra ${index}`}))),
    );
  }
  return results;
}

test('no profile can be created before the age check', async () => {
  const phone = await startPhone({step: 'welcome'});

  expect(await phone.dispatch(createProfile(buildDraft()))).toEqual({
    error: 'age_unverified',
  });
});

test.each([
  [0, {interests: 'too_few'}],
  [1, undefined],
  [10, undefined],
  [11, {interests: 'too_many'}],
])(
  'a profile with %i interests gives the errors %j',
  async (count, expectedErrors) => {
    const phone = await startPhone({step: 'profile'});

    const {errors} = await phone.dispatch(
      createProfile(buildDraft({interests: ALL_INTERESTS.slice(0, count)})),
    );

    expect(errors).toEqual(expectedErrors);
  },
);

test('an invalid link saves nothing', async () => {
  const phone = await startPhone({step: 'profile'});

  await phone.dispatch(
    createProfile(
      buildDraft({fields: [{type: 'email', value: 'sunny@example'}]}),
    ),
  );

  expect(phone.queryFile('SELECT id FROM profiles')).toEqual([]);
});

test('a new link starts hidden', async () => {
  const phone = await startPhone({
    fields: [{type: 'instagram', value: '@sunny.dev'}],
  });

  expect(phone.select(selectOwnCard).fields).toEqual([]);
});

test('two quick visibility changes both hold', async () => {
  const fields = ['first', 'second'].map(value => ({
    type: 'x',
    value,
    visible: true,
  }));
  const phone = await startPhone({fields});
  const profile = phone.select(selectActiveProfile);

  await Promise.all(
    profile.fields.map(({id}) =>
      phone.dispatch(setFieldVisibility(profile.id, id, false)),
    ),
  );

  expect(phone.select(selectOwnCard).fields).toEqual([]);
});

test.each([
  ['keeps', 'sunny_dev', true],
  ['replaces', 'renamed', false],
])(
  'an edit %s the key when the username becomes %s',
  async (verb, username, expectedIsSameKey) => {
    const phone = await startPhone();
    const {id, secretKey} = phone.select(selectActiveProfile);

    await phone.dispatch(updateProfile(id, buildDraft({username})));

    expect(phone.select(selectActiveProfile).secretKey === secretKey).toBe(
      expectedIsSameKey,
    );
  },
);

test('a failed write leaves the store unchanged', async () => {
  const phone = await startPhone();
  const profile = phone.select(selectActiveProfile);
  phone.services.databaseDriver.controls.setDiskFull(true);

  await expect(
    phone.dispatch(updateProfile(profile.id, WORK_DRAFT)),
  ).rejects.toThrow();

  expect(phone.select(selectActiveProfile)).toBe(profile);
});

test('a free account cannot add a second profile', async () => {
  const phone = await startPhone();

  expect(await phone.dispatch(createProfile(WORK_DRAFT))).toEqual({
    error: 'pro_required',
  });
});

test('the 5th profile is stored and the 6th is refused', async () => {
  const phone = await startPhone({isPro: true});

  const results = await addProfiles(phone, 5);

  expect(results.map(result => result.error)).toEqual([
    undefined,
    undefined,
    undefined,
    undefined,
    'profile_limit',
  ]);
});

test('an added profile is not broadcast until it is chosen', async () => {
  const phone = await startPhone({isPro: true});

  await phone.dispatch(createProfile(WORK_DRAFT));

  expect(phone.select(selectOwnCard).username).toBe('sunny_dev');
});

test('two profiles cannot share a name', async () => {
  const phone = await startPhone({isPro: true});
  const {profileId} = await phone.dispatch(createProfile(WORK_DRAFT));

  expect(await phone.dispatch(renameProfile(profileId, ' personal '))).toEqual({
    error: 'duplicate',
  });
});

test('the last profile cannot be deleted', async () => {
  const phone = await startPhone({isPro: true});

  const result = await phone.dispatch(
    deleteProfile(phone.select(selectActiveProfile).id),
  );

  expect([result, phone.select(selectProfiles).length]).toEqual([
    {error: 'last_profile'},
    1,
  ]);
});

test('deleting the active profile turns the radar off and says so', async () => {
  const phone = await startPhone({isPro: true, isRadarOn: true});
  await phone.dispatch(createProfile(WORK_DRAFT));

  await phone.dispatch(deleteProfile(phone.select(selectActiveProfile).id));

  expect([
    phone.select(selectIsRadarEnabled),
    phone.select(selectNotice),
  ]).toEqual([false, 'active_profile_deleted']);
});

test('a switch reaches a peer within 2 s, under a new ID and key', async () => {
  const simulation = startSimulation();
  const {phone, other} = await addPhonePair(simulation, {isPro: true});
  const personal = findPeer(other, 'sunny_dev');
  const {profileId} = await phone.dispatch(createProfile(WORK_DRAFT));

  await phone.dispatch(switchProfile(profileId));
  await simulation.advance(2000);

  const work = findPeer(other, 'sunny_work');
  expect(work.peerId).not.toBe(personal.peerId);
  expect(work.card.ephemeralId).not.toBe(personal.card.ephemeralId);
});
