import {
  HOUR_MS,
  ID_ROTATION_INTERVAL_MS,
  MAX_RECEIVED_BUZZ_COUNT,
  MINUTE_MS,
  SECOND_MS,
} from '../../src/domain/limits';
import {setBuzzAudience} from '../../src/redux/account/accountThunks';
import {selectRequestedPeerId} from '../../src/redux/app/appSlice';
import {blockPerson} from '../../src/redux/blocks/blockThunks';
import {
  selectBuzzBanner,
  selectRecentBuzzes,
} from '../../src/redux/buzzes/buzzesSlice';
import {receiveBuzz} from '../../src/redux/buzzes/receiveBuzz';
import {sendBuzz} from '../../src/redux/buzzes/sendBuzz';
import {saveContact} from '../../src/redux/contacts/saveContact';
import {selectOpenPerson} from '../../src/redux/people/peopleSlice';
import {openPerson} from '../../src/redux/people/peopleThunks';
import {
  createProfile,
  switchProfile,
} from '../../src/redux/profiles/profileThunks';
import {enableRadar} from '../../src/redux/radar/radarThunks';
import {purgeExpiredRecords} from '../../src/redux/time/timeThunks';
import {
  DISCOVERY_MS,
  OUT_OF_RANGE_POSITION,
  addPeer,
  addPhonePair,
  buildIncomingBuzz,
} from '../support/peers';
import {buildDraft} from '../support/setUpPhone';
import {startSimulation} from '../support/startSimulation';

const YEAR_MS = 365 * 24 * HOUR_MS;

async function startPair(otherOptions) {
  const simulation = startSimulation();
  const pair = await addPhonePair(simulation, {isPro: true}, otherOptions);
  /** Resolves the result of a buzz to the other phone, after `durationMs`. */
  async function buzzOther(
    text = 'Hi from row 3!',
    durationMs = 2 * SECOND_MS,
  ) {
    const result = pair.phone.dispatch(sendBuzz(pair.peerId, text));
    await simulation.advance(durationMs);
    return result;
  }
  return {simulation, buzzOther, ...pair};
}

async function startRecipient() {
  const simulation = startSimulation();
  return {simulation, phone: await simulation.addPhone({isRadarOn: false})};
}

function getAlerts(phone) {
  return {
    hasBanner: phone.select(selectBuzzBanner) !== null,
    haptics: phone.services.haptics.controls.getTriggered(),
    notifications: phone.services.notifications.controls
      .getDisplayed()
      .filter(({kind}) => kind === 'buzz'),
  };
}

function listTexts(phone) {
  return phone.select(selectRecentBuzzes).map(buzz => buzz.text);
}

describe('sending', () => {
  test('is confirmed by an acknowledgement', async () => {
    const {other, buzzOther} = await startPair();

    expect(await buzzOther()).toEqual({status: 'delivered'});
    expect(listTexts(other)).toEqual(['Hi from row 3!']);
  });

  test('is still pending at 9.9 s and has failed at 10.1 s without an acknowledgement', async () => {
    const {simulation, phone, other, peerId} = await startPair();
    other.services.radio.controls.setPosition(OUT_OF_RANGE_POSITION);
    const readStatus = () =>
      phone.queryFile('SELECT status FROM buzzes')[0].status;

    phone.dispatch(sendBuzz(peerId, 'Hi'));
    await simulation.advance(9900);
    const earlyStatus = readStatus();
    await simulation.advance(200);

    expect([earlyStatus, readStatus()]).toEqual(['sent', 'failed']);
  });

  test('can be repeated at once when it never connected', async () => {
    const {other, buzzOther} = await startPair();
    other.services.radio.controls.setPosition(OUT_OF_RANGE_POSITION);
    await buzzOther('Hi', 11 * SECOND_MS);
    other.services.radio.controls.setPosition({x: 1, y: 0});

    expect(await buzzOther()).toEqual({status: 'delivered'});
  });

  test.each([
    [60, {status: 'delivered'}],
    [61, {error: 'too_long'}],
  ])('%i emoji gives %j', async (length, expected) => {
    const {buzzOther} = await startPair();

    expect(await buzzOther('🎷'.repeat(length))).toEqual(expected);
  });

  test('twice at the same moment sends one buzz', async () => {
    const {phone, peerId, buzzOther} = await startPair();

    const results = await Promise.all([
      phone.dispatch(sendBuzz(peerId, 'Hi')),
      buzzOther(),
    ]);

    expect(results).toEqual([
      {status: 'delivered'},
      {error: 'peer_limit', waitMinutes: 2},
    ]);
  });

  test('allows the 20th buzz of an hour and refuses the 21st', async () => {
    const {buzzOther} = await startPair();
    const results = [];

    for (let index = 0; index < 21; index += 1) {
      results.push(await buzzOther('Hi', 2 * MINUTE_MS));
    }

    expect(results.slice(19)).toEqual([
      {status: 'delivered'},
      {error: 'hourly_limit', waitMinutes: 20},
    ]);
  });

  test('stays limited after a restart', async () => {
    const {simulation, phone, buzzOther} = await startPair();
    await buzzOther();
    await phone.restart();
    phone.dispatch(enableRadar());
    await simulation.advance(DISCOVERY_MS);

    expect((await buzzOther()).error).toBe('peer_limit');
  });

  test('stays limited after a profile switch', async () => {
    const {phone, buzzOther} = await startPair();
    await buzzOther();
    const {profileId} = await phone.dispatch(
      createProfile(buildDraft({name: 'Work', username: 'sunny_work'})),
    );
    await phone.dispatch(switchProfile(profileId));

    expect((await buzzOther()).error).toBe('peer_limit');
  });

  test('during a rotation delivers once and keeps the limit', async () => {
    const {simulation, other, buzzOther} = await startPair();
    await simulation.advance(ID_ROTATION_INTERVAL_MS - DISCOVERY_MS - 50);

    const results = [await buzzOther('Hi', 10 * SECOND_MS), await buzzOther()];

    expect(results).toEqual([
      {status: 'delivered'},
      {error: 'peer_limit', waitMinutes: 2},
    ]);
    expect(listTexts(other)).toEqual(['Hi']);
  });

  test('goes on after the clock jumps a year ahead and back', async () => {
    const {simulation, phone, other, buzzOther} = await startPair();
    for (const jumpMs of [YEAR_MS, -YEAR_MS]) {
      [phone, other].forEach(({clock}) => clock.jumpWallTime(jumpMs));
      await simulation.advance(MINUTE_MS);
    }

    await buzzOther();

    expect(listTexts(other)).toEqual(['Hi from row 3!']);
  });

  test('is limited for 2 minutes, not a year, when the clock is set back', async () => {
    const {simulation, phone, buzzOther} = await startPair();
    await buzzOther();

    phone.clock.jumpWallTime(-YEAR_MS);
    const earlyResult = await buzzOther();
    await simulation.advance(2 * MINUTE_MS);

    expect([earlyResult.error, await buzzOther()]).toEqual([
      'peer_limit',
      {status: 'delivered'},
    ]);
  });

  test('that a kill interrupted shows as failed', async () => {
    const {simulation, phone, peerId} = await startPair();
    phone.dispatch(sendBuzz(peerId, 'Hi'));
    await simulation.advance(0);

    await phone.restart();

    expect(phone.select(selectRecentBuzzes).map(buzz => buzz.status)).toEqual([
      'failed',
    ]);
  });
});

describe('receiving', () => {
  test('in the foreground shows a banner with a haptic', async () => {
    const {phone} = await startRecipient();

    await phone.dispatch(receiveBuzz(buildIncomingBuzz(1)));

    expect(getAlerts(phone)).toEqual({
      hasBanner: true,
      haptics: ['buzz'],
      notifications: [],
    });
  });

  test('in the background shows a notification with the text as typed', async () => {
    const {other, buzzOther} = await startPair({
      isPro: true,
      hasBackgroundRadar: true,
    });
    other.services.appLifecycle.controls.setForeground(false);

    await buzzOther('<b>$t(common.back) {{username}}</b>');

    expect(getAlerts(other)).toMatchObject({
      hasBanner: false,
      notifications: [
        {
          title: 'sunny_dev buzzed you',
          body: '<b>$t(common.back) {{username}}</b>',
        },
      ],
    });
  });

  test('50 buzzes in 10 s raises one alert', async () => {
    const {simulation, phone} = await startRecipient();

    for (let index = 0; index < 50; index += 1) {
      await phone.dispatch(receiveBuzz(buildIncomingBuzz(index)));
      await simulation.advance(200);
    }

    expect(getAlerts(phone).haptics).toEqual(['buzz']);
    expect(phone.select(selectBuzzBanner).additionalCount).toBe(49);
  });

  test('drops a second buzz from one sender within the limit, also under another profile', async () => {
    const {phone} = await startRecipient();

    await phone.dispatch(receiveBuzz(buildIncomingBuzz(1, {text: 'First'})));
    await phone.dispatch(
      receiveBuzz(buildIncomingBuzz(2, {text: 'Second', senderTag: 'tag_1'})),
    );

    expect(listTexts(phone)).toEqual(['First']);
  });

  test('keeps a bounded number of buzzes', async () => {
    const {phone} = await startRecipient();

    for (let index = 0; index <= MAX_RECEIVED_BUZZ_COUNT; index += 1) {
      await phone.dispatch(receiveBuzz(buildIncomingBuzz(index)));
    }

    expect([
      listTexts(phone).length,
      phone.queryFile('SELECT id FROM buzzes').length,
    ]).toEqual([200, 200]);
  });

  test.each([
    ['blocked', true, phone => blockPerson(addPeer(phone, 1).peerId)],
    ['blocked', false, phone => blockPerson(addPeer(phone, 1).peerId)],
    ['muted', true, () => setBuzzAudience('nobody')],
    ['muted', false, () => setBuzzAudience('contacts')],
  ])(
    'a %s buzz leaves no trace (foreground: %s)',
    async (title, isForeground, createThunk) => {
      const {phone} = await startRecipient();
      await phone.dispatch(createThunk(phone));
      phone.services.appLifecycle.controls.setForeground(isForeground);

      await phone.dispatch(receiveBuzz(buildIncomingBuzz(1)));

      expect(getAlerts(phone)).toEqual({
        hasBanner: false,
        haptics: [],
        notifications: [],
      });
      expect(phone.queryFile('SELECT id FROM buzzes')).toEqual([]);
    },
  );

  test('accepts a saved contact when only contacts may buzz', async () => {
    const {phone} = await startRecipient();
    await phone.dispatch(setBuzzAudience('contacts'));
    await phone.dispatch(saveContact(addPeer(phone, 1).peerId));

    await phone.dispatch(receiveBuzz(buildIncomingBuzz(1)));

    expect(listTexts(phone)).toHaveLength(1);
  });

  test('a notification press after a cold start finds the sender', async () => {
    const {phone} = await startRecipient();
    const buzz = buildIncomingBuzz(1);
    await phone.dispatch(receiveBuzz(buzz));
    phone.kill();

    phone.services.notifications.controls.emit({
      type: 'buzz_pressed',
      peerId: buzz.person.peerId,
    });
    await phone.start();
    await phone.dispatch(openPerson(phone.select(selectRequestedPeerId)));

    expect(
      phone.select(selectOpenPerson, buzz.person.peerId).card.username,
    ).toBe('person_1');
  });

  test('a buzz is purged after 24 hours', async () => {
    const {phone} = await startRecipient();
    await phone.dispatch(receiveBuzz(buildIncomingBuzz(1)));
    phone.clock.jumpWallTime(24 * HOUR_MS);

    await phone.dispatch(purgeExpiredRecords());

    expect(phone.queryFile('SELECT id FROM buzzes')).toEqual([]);
  });
});
