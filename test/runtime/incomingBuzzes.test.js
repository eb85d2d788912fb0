import {
  HOUR_MS,
  MAX_RECEIVED_BUZZ_COUNT,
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
import {radarDisabled} from '../../src/redux/radar/radarSlice';
import {purgeExpiredRecords} from '../../src/redux/time/timeThunks';
import {
  addPeer,
  addPhonePair,
  buildIncomingBuzz,
  buildPerson,
} from '../support/peers';
import {startSimulation} from '../support/startSimulation';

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
    const simulation = startSimulation();
    const {phone, other, peerId} = await addPhonePair(
      simulation,
      {isPro: true},
      {isPro: true, hasBackgroundRadar: true},
    );
    other.services.appLifecycle.controls.setForeground(false);

    phone.dispatch(sendBuzz(peerId, '<b>$t(common.back) {{username}}</b>'));
    await simulation.advance(2 * SECOND_MS);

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

  test('50 buzzes at once do not delay turning the radar off', async () => {
    const simulation = startSimulation();
    const phone = await simulation.addPhone();
    await simulation.advance(SECOND_MS);
    const receptions = Array.from({length: 50}, (_, index) =>
      phone.dispatch(receiveBuzz(buildIncomingBuzz(index))),
    );

    phone.dispatch(radarDisabled());
    const isAdvertising = phone.services.radio.controls.isAdvertising();
    await Promise.all(receptions);

    expect(isAdvertising).toBe(false);
  });

  test("stores SQL syntax in a peer's text and card as text", async () => {
    const {phone} = await startRecipient();
    const text = "'); DROP TABLE buzzes; --";
    const person = buildPerson(1, {fields: [{type: 'other', value: text}]});
    await phone.dispatch(receiveBuzz(buildIncomingBuzz(1, {person, text})));

    await phone.restart();

    expect(phone.select(selectRecentBuzzes)).toMatchObject([
      {text, card: person.card},
    ]);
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
