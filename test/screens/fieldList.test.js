import {saveContact} from '../../src/redux/contacts/saveContact';
import {addPeer} from '../support/peers';
import {renderPhones} from '../support/renderPhones';
import {startSimulation} from '../support/startSimulation';

const FIELDS = [
  {type: 'instagram', value: 'mara.k'},
  {type: 'other', value: 'Stand 14'},
];

/** Cold-starts the app from a press on the buzz notification of a saved person with `FIELDS`. */
async function launchFromNotification() {
  const simulation = startSimulation();
  const phone = await simulation.addPhone();
  const {peerId} = addPeer(phone, 1, {fields: FIELDS});
  await phone.dispatch(saveContact(peerId));
  phone.kill();
  phone.services.notifications.controls.emit({type: 'buzz_pressed', peerId});
  await phone.start();
  const [app] = await renderPhones(simulation, [phone]);
  return {app, services: phone.services};
}

test('opens Peer Detail when a notification press launches the app', async () => {
  const {app} = await launchFromNotification();

  expect(app.getByRole('heading', {name: 'person_1'})).toBeOnTheScreen();
});

test('opens a link built from the handle', async () => {
  const {app, services} = await launchFromNotification();

  await app.press(/mara\.k/, 'link');

  expect(services.linking.controls.getOpenedUrls()).toEqual([
    'https://www.instagram.com/mara.k/',
  ]);
});

test('shows free text without a link', async () => {
  const {app} = await launchFromNotification();

  expect(app.queryByRole('link', {name: /Stand 14/})).not.toBeOnTheScreen();
});

test('marks a link while offline', async () => {
  const {app, services} = await launchFromNotification();

  await app.perform(() => services.connectivity.controls.setOnline(false));

  expect(app.getByText('Instagram · needs connection')).toBeOnTheScreen();
});

test('copies a value while offline', async () => {
  const {app, services} = await launchFromNotification();
  await app.perform(() => services.connectivity.controls.setOnline(false));

  await app.press('Copy Instagram, mara.k');

  expect(services.clipboard.controls.getText()).toBe('mara.k');
});
