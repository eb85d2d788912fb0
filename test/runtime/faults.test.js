import {HOUR_MS, SECOND_MS} from '../../src/domain/limits';
import {withdrawAgeCheck} from '../../src/redux/account/accountThunks';
import {selectAppStatus} from '../../src/redux/app/appSlice';
import {blockPerson} from '../../src/redux/blocks/blockThunks';
import {selectRecentBuzzes} from '../../src/redux/buzzes/buzzesSlice';
import {receiveBuzz} from '../../src/redux/buzzes/receiveBuzz';
import {sendBuzz} from '../../src/redux/buzzes/sendBuzz';
import {
  deleteContacts,
  restoreContacts,
  saveContactNote,
} from '../../src/redux/contacts/contactThunks';
import {saveContact} from '../../src/redux/contacts/saveContact';
import {
  historyClosed,
  selectEncounters,
  selectHistoryList,
} from '../../src/redux/history/historySlice';
import {loadHistory} from '../../src/redux/history/historyThunks';
import {recordEncounters} from '../../src/redux/history/recordEncounters';
import {openPerson} from '../../src/redux/people/peopleThunks';
import {
  radarDisabled,
  selectIsRadarEnabled,
} from '../../src/redux/radar/radarSlice';
import {selectRadarProblem} from '../../src/redux/radar/radarStatusSelectors';
import {
  enableRadar,
  setBackgroundRadarEnabled,
} from '../../src/redux/radar/radarThunks';
import {addPeer, buildIncomingBuzz, buildPeer} from '../support/peers';
import {startSimulation} from '../support/startSimulation';

const DAY_MS = 24 * HOUR_MS;
const TICK_MS = 5 * SECOND_MS;
const BACKGROUND_OPTIONS = {hasBackgroundRadar: true, isRadarOn: true};

async function startPhone(options) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({
    isPro: true,
    isRadarOn: false,
    ...options,
  });
  await simulation.advance(0);
  return {
    simulation,
    phone,
    driver: phone.services.databaseDriver.controls,
    setForeground: phone.services.appLifecycle.controls.setForeground,
  };
}

function recordEncounter(phone) {
  return phone.dispatch(
    recordEncounters([buildPeer(1, phone.clock.getTimeMs())]),
  );
}

async function rejectCall() {
  throw new Error('The service failed');
}

describe('a failing service', () => {
  test.each([
    ['permissions', 'checkAll'],
    ['radio', 'getBluetoothState'],
  ])('(%s.%s) does not lead to the recovery screen', async (name, method) => {
    const {phone} = await startPhone();
    phone.services[name][method] = rejectCall;

    await phone.restart();

    expect(phone.select(selectAppStatus)).toBe('ready');
  });

  test('that cannot stop still loses its notification', async () => {
    const {simulation, phone} = await startPhone(BACKGROUND_OPTIONS);
    phone.services.radio.backgroundService.stop = rejectCall;

    phone.dispatch(radarDisabled());
    await simulation.advance(0);

    expect(phone.services.notifications.controls.getDisplayed()).toEqual([]);
  });
});

describe('a service that is killed in the background', () => {
  async function killService() {
    const context = await startPhone(BACKGROUND_OPTIONS);
    context.setForeground(false);
    await context.simulation.advance(0);
    context.phone.services.radio.controls.stopBackgroundService();
    await context.simulation.advance(0);
    return context;
  }

  test('ends the broadcast at once', async () => {
    const {phone} = await killService();

    expect(phone.services.radio.controls.isAdvertising()).toBe(false);
  });

  test('shows the pause even if the process is killed afterwards', async () => {
    const {phone} = await killService();

    await phone.restart();

    expect(phone.select(selectRadarProblem)).toBe('paused');
  });
});

describe('a full disk', () => {
  test('when the service stops does not pause a later radar', async () => {
    const {simulation, phone, driver, setForeground} =
      await startPhone(BACKGROUND_OPTIONS);
    driver.setStatementListener(sql =>
      driver.setDiskFull(sql.includes('is_background_radar_active')),
    );
    await phone.dispatch(setBackgroundRadarEnabled(false));
    await simulation.advance(0);

    setForeground(false);
    setForeground(true);
    await simulation.advance(0);

    expect(phone.select(selectIsRadarEnabled)).toBe(true);
  });

  test('at start does not leave an interrupted buzz pending', async () => {
    const {phone, driver} = await startPhone();
    driver.setStatementListener(sql =>
      driver.setDiskFull(sql.includes('UPDATE buzzes')),
    );
    await phone.dispatch(sendBuzz(addPeer(phone, 1).peerId, 'Hi'));

    await phone.restart();

    expect(phone.select(selectRecentBuzzes)[0].status).toBe('failed');
  });

  test('and a clock set back do not show an expired encounter again', async () => {
    const {simulation, phone, driver} = await startPhone();
    await recordEncounter(phone);
    await phone.dispatch(loadHistory(''));
    driver.setDiskFull(true);

    for (const jumpMs of [DAY_MS, -HOUR_MS]) {
      phone.clock.jumpWallTime(jumpMs);
      await simulation.advance(TICK_MS);
    }

    expect(phone.select(selectEncounters)).toEqual([]);
  });
});

describe('expiry', () => {
  test('hides a listed encounter at the exact time, between two ticks', async () => {
    const {simulation, phone} = await startPhone();
    await recordEncounter(phone);
    phone.clock.jumpWallTime(DAY_MS - SECOND_MS);
    await phone.dispatch(loadHistory(''));

    await simulation.advance(SECOND_MS);

    expect(phone.select(selectEncounters)).toEqual([]);
  });

  test('after sleep hides a listed encounter with the first write, before a tick', async () => {
    const {phone} = await startPhone();
    await recordEncounter(phone);
    await phone.dispatch(loadHistory(''));
    phone.clock.jumpWallTime(DAY_MS);

    await phone.dispatch(receiveBuzz(buildIncomingBuzz(2)));

    expect(phone.select(selectEncounters)).toEqual([]);
  });

  test('hides the sender of a buzz that is not yet purged', async () => {
    const {simulation, phone} = await startPhone();
    const buzz = buildIncomingBuzz(1);
    await phone.dispatch(receiveBuzz(buzz));

    phone.clock.jumpWallTime(DAY_MS);
    await simulation.advance(TICK_MS);

    expect(await phone.dispatch(openPerson(buzz.person.peerId))).toEqual({
      error: 'not_found',
    });
  });
});

describe('overlapping actions', () => {
  test('a buzz that arrives while its block is written raises no alert', async () => {
    const {simulation, phone, driver} = await startPhone();
    driver.setStatementListener(sql => {
      if (sql.includes('INTO blocks')) {
        phone.dispatch(receiveBuzz(buildIncomingBuzz(1)));
      }
    });

    await phone.dispatch(blockPerson(addPeer(phone, 1).peerId));
    await simulation.advance(0);

    expect(phone.services.haptics.controls.getTriggered()).toEqual([]);
  });

  test('a block made while a buzz is written stores its sender tag', async () => {
    const {phone} = await startPhone();
    const {peerId} = addPeer(phone, 1);

    phone.dispatch(receiveBuzz(buildIncomingBuzz(1)));
    await phone.dispatch(blockPerson(peerId));

    expect(phone.queryFile('SELECT sender_tag FROM blocks')).toEqual([
      {sender_tag: 'tag_1'},
    ]);
  });

  test('a radar turned on while the age check is withdrawn stays off', async () => {
    const {phone} = await startPhone({isRadarOn: true});

    const withdrawal = phone.dispatch(withdrawAgeCheck());
    phone.dispatch(enableRadar());
    await withdrawal;

    expect(phone.select(selectIsRadarEnabled)).toBe(false);
  });

  test('History that is closed while it loads holds nothing', async () => {
    const {phone} = await startPhone();
    await recordEncounter(phone);

    const loading = phone.dispatch(loadHistory(''));
    phone.dispatch(historyClosed());
    await loading;

    expect(phone.select(selectHistoryList).items).toEqual([]);
  });

  test('Undo keeps a note that was written after saving the person again', async () => {
    const {phone} = await startPhone();
    const {peerId} = addPeer(phone, 1);
    const first = await phone.dispatch(saveContact(peerId));
    const {contacts} = await phone.dispatch(deleteContacts([first.contactId]));
    const second = await phone.dispatch(saveContact(peerId));
    await phone.dispatch(saveContactNote(second.contactId, 'Row 3'));

    await phone.dispatch(restoreContacts(contacts));

    expect(phone.queryFile('SELECT note FROM contacts')).toEqual([
      {note: 'Row 3'},
    ]);
  });
});
