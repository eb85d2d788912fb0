import {existsSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../src/domain/limits';
import {createProfile} from '../../src/redux/profiles/profileThunks';
import {createAdapterMedium} from '../native/radio/adapterMedium';
import {DISCOVERY_MS, addPhonePair} from '../support/peers';
import {advanceRendered, renderPhones} from '../support/renderPhones';
import {buildDraft} from '../support/setUpPhone';
import {startSimulation} from '../support/startSimulation';

const WORK_DRAFT = buildDraft({name: 'Work', username: 'sunny_work'});

async function renderOnePhone(options) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone(options);
  const [app] = await renderPhones(simulation, [phone]);
  return {simulation, phone, app};
}

/** Renders a Pro phone that has listed mara_k, whose own phone runs without a screen. */
async function renderProPhoneNearPeer(options) {
  const simulation = startSimulation();
  const {phone, other} = await addPhonePair(simulation, {
    isPro: true,
    ...options,
  });
  const [app] = await renderPhones(simulation, [phone]);
  return {simulation, phone, other, app};
}

async function turnRadarOn(app) {
  await app.press('Radar', 'switch');
  await app.press('Turn on radar');
}

/** Turns on the radar of two offline phones, waits 10 s, and asserts that each lists the other. */
async function expectOfflineDiscovery(simulation, [radioA, radioB] = []) {
  const phones = [
    await simulation.addPhone({
      radio: radioA,
      isRadarOn: false,
      username: 'sunny_dev',
      interests: ['hiking'],
    }),
    await simulation.addPhone({
      radio: radioB,
      isRadarOn: false,
      username: 'mara_k',
      interests: ['jazz'],
    }),
  ];
  for (const {services} of phones) {
    services.connectivity.controls.setOnline(false);
    services.radio.controls.setWifiDirectAvailable(false);
  }
  const [appA, appB] = await renderPhones(simulation, phones);
  await turnRadarOn(appA);
  await turnRadarOn(appB);

  await advanceRendered(simulation, 10 * SECOND_MS);

  expect(appA.getByRole('button', {name: /^mara_k/})).toHaveTextContent(/Jazz/);
  expect(appB.getByRole('button', {name: /^sunny_dev/})).toHaveTextContent(
    /Hiking/,
  );
}

test('acceptance check 1: an identity of age 17 is blocked and cannot reach Profile setup', async () => {
  const {phone, app} = await renderOnePhone({step: 'welcome'});
  phone.services.ageVerifier.controls.setAge(17);

  await app.press('Verify with Google');

  expect(app.getByText('Hereabouts is for adults only')).toBeOnTheScreen();
  expect(app.queryAllByRole('button')).toHaveLength(0);
  expect(await phone.dispatch(createProfile(buildDraft()))).toEqual({
    error: 'age_unverified',
  });
});

test('acceptance check 2: the username "ab" shows "3–20 characters" and saves nothing', async () => {
  const {phone, app} = await renderOnePhone({step: 'profile'});
  await app.enterText('Username', 'ab');
  await app.press('Jazz', 'checkbox');

  await app.press('Save');

  expect(app.getByText('3–20 characters')).toBeOnTheScreen();
  expect(phone.queryFile('SELECT id FROM profiles')).toEqual([]);
});

test('acceptance check 3: two phones in airplane mode list each other within 10 s', async () => {
  await expectOfflineDiscovery(startSimulation());
});

test('two phones in airplane mode also list each other through the real radio adapter', async () => {
  const simulation = startSimulation();
  const medium = createAdapterMedium({clock: simulation.clock});

  await expectOfflineDiscovery(simulation, [
    medium.addRadio({platform: 'android'}),
    medium.addRadio({platform: 'android'}),
  ]);
});

test('acceptance check 4: a hidden e-mail is not shown, captured or sent', async () => {
  const simulation = startSimulation();
  const fields = [
    {type: 'instagram', value: 'sunny.dev', visible: true},
    {type: 'email', value: 'sunny@example.com', visible: true},
  ];
  const phoneA = await simulation.addPhone({fields, isRadarOn: false});
  const phoneB = await simulation.addPhone({username: 'mara_k', isPro: true});
  const sentChunks = [];
  simulation.medium.subscribeToTraffic(({sender, channel, bytes}) => {
    if (sender === phoneA.services.radio && channel !== 'beacon') {
      sentChunks.push(bytes);
    }
  });
  const [appA, appB] = await renderPhones(simulation, [phoneA, phoneB]);
  await appA.press('Profile', 'tab');
  await appA.press(/sunny@example.com/, 'switch');
  await appA.press('Radar', 'tab');
  await turnRadarOn(appA);
  await advanceRendered(simulation, DISCOVERY_MS);

  await appB.press(/^sunny_dev/);

  expect(appB.getByText('sunny.dev')).toBeOnTheScreen();
  expect(appB.queryByText(/example\.com/)).not.toBeOnTheScreen();
  const [encounter] = phoneB.queryFile('SELECT card_json FROM encounters');
  expect(JSON.parse(encounter.card_json).f).toEqual([
    {t: 'instagram', v: 'sunny.dev'},
  ]);
  const sentText = Buffer.concat(sentChunks).toString('latin1');
  expect(sentText).toContain('sunny.dev');
  expect(sentText).not.toMatch(/example\.com|email/);
});

test('acceptance check 5: History shows a free user the upsell and no records', async () => {
  const {phone, app} = await renderProPhoneNearPeer({isPro: false});

  await app.press('History', 'tab');

  expect(
    app.getByRole('button', {name: 'See Hereabouts Pro'}),
  ).toBeOnTheScreen();
  expect(app.queryByText('mara_k')).not.toBeOnTheScreen();
  expect(phone.queryFile('SELECT id FROM encounters')).toEqual([]);
});

test('acceptance check 6: an encounter is gone from History and the file 24 h 1 min later', async () => {
  const {phone, app} = await renderProPhoneNearPeer();
  await app.press('Radar', 'switch');
  expect(phone.queryFile('SELECT id FROM encounters')).toHaveLength(1);
  phone.clock.jumpWallTime(24 * HOUR_MS + MINUTE_MS);

  await app.press('History', 'tab');

  expect(app.getByText('No crossings yet')).toBeOnTheScreen();
  expect(phone.queryFile('SELECT id FROM encounters')).toEqual([]);
});

test('acceptance check 7: the background radar records an encounter with no screen mounted', async () => {
  const {simulation, phone, app} = await renderOnePhone({isPro: true});
  await app.press('Profile', 'tab');
  await app.press('Background radar', 'switch');
  screen.unmount();
  phone.services.appLifecycle.controls.setForeground(false);

  await simulation.addPhone({username: 'mara_k'});
  await simulation.advance(5 * MINUTE_MS);

  expect(phone.services.notifications.controls.getDisplayed()).toMatchObject([
    {kind: 'radar_status', stopLabel: 'Stop'},
  ]);
  expect(
    phone.queryFile("SELECT card_json ->> 'u' AS username FROM encounters"),
  ).toEqual([{username: 'mara_k'}]);
});

test('acceptance check 8: a peer sees the Work username within 5 s of the switch', async () => {
  const simulation = startSimulation();
  const {phone, other} = await addPhonePair(simulation, {isPro: true});
  await phone.dispatch(createProfile(WORK_DRAFT));
  const [app, otherApp] = await renderPhones(simulation, [phone, other]);
  await app.press('Profile', 'tab');

  await app.press('Work', 'radio');
  await advanceRendered(simulation, 5 * SECOND_MS);

  expect(otherApp.getByRole('button', {name: /^sunny_work/})).toBeOnTheScreen();
});

test('acceptance check 9: a second buzz after 30 s is blocked with "wait 2 min"', async () => {
  const {simulation, other, app} = await renderProPhoneNearPeer();
  async function buzzPeer() {
    await app.press('Buzz');
    await app.enterText('Message', 'Hi from row 3!');
    await app.press('Send buzz');
  }
  await app.press(/^mara_k/);
  await buzzPeer();
  await advanceRendered(simulation, 30 * SECOND_MS);

  await buzzPeer();

  expect(app.getByText(/wait 2 min/)).toBeOnTheScreen();
  expect(other.queryFile('SELECT text FROM buzzes')).toEqual([
    {text: 'Hi from row 3!'},
  ]);
});

test('acceptance check 10: a contact saved with Pro shows a pin with coordinates', async () => {
  const {phone, app} = await renderProPhoneNearPeer();
  phone.services.geolocation.controls.setPosition({
    lat: 38.7139,
    lng: -9.1394,
    accuracyM: 12,
  });
  await app.press(/^mara_k/);

  await app.press('Save contact');
  await app.press('View contact');

  expect(
    app.getByRole('img', {name: 'Pin on the meeting place'}),
  ).toBeOnTheScreen();
  expect(app.getByText('38.7139° N, 9.1394° W')).toBeOnTheScreen();
});

test('acceptance check 11: reopening after Pro expired ends the background radar, history and second profile', async () => {
  const {simulation, phone, app} = await renderProPhoneNearPeer({
    hasBackgroundRadar: true,
  });
  await app.perform(() => phone.dispatch(createProfile(WORK_DRAFT)));
  await app.press('Profile', 'tab');
  await app.press('Work', 'radio');
  expect(phone.queryFile('SELECT id FROM encounters')).toHaveLength(1);
  screen.unmount();
  phone.kill();
  phone.services.billing.controls.expire();

  await phone.start();
  const [reopenedApp] = await renderPhones(simulation, [phone]);
  await reopenedApp.press('Profile', 'tab');

  expect(
    reopenedApp.getByRole('switch', {name: 'Background radar'}),
  ).not.toBeChecked();
  expect(await phone.services.radio.backgroundService.isRunning()).toBe(false);
  expect(phone.queryFile('SELECT id FROM encounters')).toEqual([]);
  expect(reopenedApp.getByRole('radio', {name: 'Personal'})).toBeChecked();
});

test('acceptance check 12: Delete all data returns to Welcome and removes the database file', async () => {
  const {phone, app} = await renderProPhoneNearPeer();
  const {filePath} = phone.services.databaseDriver.controls;
  expect(existsSync(filePath)).toBe(true);
  await app.press('Profile', 'tab');
  await app.press('All settings');

  await app.press(/^Delete all data/);
  await app.press('Delete everything');

  expect(
    app.getByRole('button', {name: 'Verify with Google'}),
  ).toBeOnTheScreen();
  expect(existsSync(filePath)).toBe(false);
  expect(phone.services.keyStore.controls.getKey()).toBeNull();
});
