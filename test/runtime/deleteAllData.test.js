import {existsSync} from 'node:fs';
import {MINUTE_MS, SECOND_MS} from '../../src/domain/limits';
import {verifyAge} from '../../src/redux/account/accountThunks';
import {deleteAllData} from '../../src/redux/app/appThunks';
import {shareContacts} from '../../src/redux/contacts/contactThunks';
import {saveContact} from '../../src/redux/contacts/saveContact';
import {addPhonePair} from '../support/peers';
import {startSimulation} from '../support/startSimulation';

/** Deletes while a location request, a connection and the background service are running. */
async function deleteWhileBusy() {
  const simulation = startSimulation();
  const {phone, peerId} = await addPhonePair(simulation, {
    isPro: true,
    hasBackgroundRadar: true,
  });
  phone.services.geolocation.controls.setDelay(5 * SECOND_MS);
  const {contactId} = await phone.dispatch(saveContact(peerId));
  await phone.dispatch(shareContacts([contactId]));
  await simulation.addPhone({username: 'june'});
  await simulation.advance(150);
  await phone.dispatch(deleteAllData());
  return {simulation, phone, ...phone.services};
}

test('leaves no file, key, export or notification, even after late callbacks', async () => {
  const {simulation, phone, databaseDriver, keyStore, temporaryFiles} =
    await deleteWhileBusy();

  await simulation.advance(MINUTE_MS);

  expect({
    hasFile: existsSync(databaseDriver.controls.filePath),
    key: keyStore.controls.getKey(),
    temporaryFileCount: temporaryFiles.controls.getFileCount(),
    notifications: phone.services.notifications.controls.getDisplayed(),
  }).toEqual({
    hasFile: false,
    key: null,
    temporaryFileCount: 0,
    notifications: [],
  });
});

test('stops the radio, the service and every timer', async () => {
  const {simulation, phone, radio} = await deleteWhileBusy();

  await simulation.advance(SECOND_MS);

  expect([
    radio.controls.isAdvertising(),
    await radio.backgroundService.isRunning(),
    phone.processClock.getTimerCount(),
  ]).toEqual([false, false, 0]);
});

test('leaves nothing about anyone in memory', async () => {
  const {simulation, phone} = await deleteWhileBusy();

  await simulation.advance(MINUTE_MS);

  expect(JSON.stringify(phone.store.getState())).not.toMatch(
    /sunny_dev|mara_k|june/,
  );
});

test('lets no late callback write into the next account', async () => {
  const {simulation, phone} = await deleteWhileBusy();

  await phone.dispatch(verifyAge());
  await simulation.advance(MINUTE_MS);

  expect(
    phone.queryFile(
      'SELECT id FROM contacts UNION ALL SELECT id FROM encounters',
    ),
  ).toEqual([]);
});

test('is not undone by an age check that passes afterwards', async () => {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({isRadarOn: false});
  phone.services.ageVerifier.controls.setDelay(SECOND_MS);
  phone.dispatch(verifyAge());

  await phone.dispatch(deleteAllData());
  await simulation.advance(SECOND_MS);

  expect(existsSync(phone.services.databaseDriver.controls.filePath)).toBe(
    false,
  );
});

test('clears exports and memory even if the key cannot be removed', async () => {
  const phone = await startSimulation().addPhone({isRadarOn: false});
  await phone.dispatch(shareContacts([]));
  phone.services.keyStore.removeKey = () =>
    Promise.reject(new Error('The key store failed'));

  await phone.dispatch(deleteAllData());

  expect(phone.services.temporaryFiles.controls.getFileCount()).toBe(0);
  expect(JSON.stringify(phone.store.getState())).not.toContain('sunny_dev');
});
