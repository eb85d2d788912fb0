import {fireEvent} from '@testing-library/react-native';
import {View} from 'react-native';
import {deleteContacts} from '../../src/redux/contacts/contactThunks';
import {saveContact} from '../../src/redux/contacts/saveContact';
import {addPeer, addPhonePair} from '../support/peers';
import {renderPhones} from '../support/renderPhones';
import {startSimulation} from '../support/startSimulation';

function MapComponent() {
  return <View testID="map" />;
}

async function renderContacts(options) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({isRadarOn: false, ...options});
  for (const [index, username] of ['june', 'mara_k'].entries()) {
    await phone.dispatch(saveContact(addPeer(phone, index, {username}).peerId));
  }
  const [app] = await renderPhones(simulation, [phone], {MapComponent});
  await app.press('Contacts', 'tab');
  return {app, phone};
}

async function renderContactDetail(options) {
  const context = await renderContacts(options);
  await context.app.press(/^june/);
  return context;
}

async function renderHistory() {
  const simulation = startSimulation();
  const {phone} = await addPhonePair(simulation, {isPro: true});
  const [app] = await renderPhones(simulation, [phone]);
  await app.press('History', 'tab');
  return {app, phone};
}

function fireRowEvent(app, username, ...event) {
  const row = app.getByRole('button', {name: new RegExp(`^${username}`)});
  return app.perform(() => fireEvent(row, ...event));
}

function runRowAction(app, username, actionName) {
  return fireRowEvent(app, username, 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

function readNotes(phone) {
  return phone
    .queryFile("SELECT note FROM contacts WHERE note <> ''")
    .map(row => row.note);
}

describe('Contacts', () => {
  test('lists only the matches of a search', async () => {
    const {app} = await renderContacts();

    await app.enterText('Search contacts', 'JUNE');

    expect(app.getByText('june')).toBeOnTheScreen();
    expect(app.queryByText('mara_k')).not.toBeOnTheScreen();
  });

  test('deletes through the accessibility action', async () => {
    const {app} = await renderContacts();

    await runRowAction(app, 'june', 'delete');

    expect(app.queryByText('june')).not.toBeOnTheScreen();
  });

  test('brings a deleted contact back with Undo', async () => {
    const {app} = await renderContacts();
    await runRowAction(app, 'june', 'delete');

    await app.press('Undo');

    expect(app.getByText('june')).toBeOnTheScreen();
  });

  test('deselects a contact that a search hides', async () => {
    const {app} = await renderContacts();
    await fireRowEvent(app, 'june', 'longPress');
    await app.press(/^mara_k/, 'checkbox');

    await app.enterText('Search contacts', 'june');

    expect(app.getByText('1 selected')).toBeOnTheScreen();
  });

  test('deselects a contact that is deleted elsewhere', async () => {
    const {app, phone} = await renderContacts();
    await fireRowEvent(app, 'june', 'longPress');
    const contactIds = phone
      .queryFile('SELECT id FROM contacts')
      .map(row => row.id);

    await app.perform(() => phone.dispatch(deleteContacts(contactIds)));

    expect(app.getByText('0 selected')).toBeOnTheScreen();
  });

  test('shares the contacts of a long-press selection', async () => {
    const {app, phone} = await renderContacts();
    await fireRowEvent(app, 'june', 'longPress');
    await app.press(/^mara_k/, 'checkbox');

    await app.press('Share as a contact card');

    expect(
      phone.services.sharing.controls.getShared()[0].match(/BEGIN:VCARD/g),
    ).toHaveLength(2);
  });
});

describe('a contact', () => {
  test('saves the typed note on leaving', async () => {
    const {app, phone} = await renderContactDetail();
    await app.enterText('Your note', ' Row 3 ');

    await app.press('Back');

    expect(readNotes(phone)).toEqual(['Row 3']);
    expect(app.getByLabelText('Search contacts')).toBeOnTheScreen();
  });

  test('keeps the typed note when it cannot be saved', async () => {
    const {app, phone} = await renderContactDetail();
    await app.enterText('Your note', 'Row 3');
    phone.services.databaseDriver.controls.setDiskFull(true);

    await app.press('Back');
    await app.press('Keep editing');

    expect(app.getByLabelText('Your note')).toHaveDisplayValue('Row 3');
  });

  test('mounts the map only after "Show map"', async () => {
    const {app} = await renderContactDetail({isPro: true});
    expect(app.queryByTestId('map')).not.toBeOnTheScreen();

    await app.press('Show map');

    expect(app.getByTestId('map')).toBeOnTheScreen();
  });

  test('says that the map needs a connection', async () => {
    const {app, phone} = await renderContactDetail({isPro: true});
    await app.perform(() =>
      phone.services.connectivity.controls.setOnline(false),
    );

    await app.press('Show map');

    expect(app.getByText(/The map needs a connection/)).toBeOnTheScreen();
  });
});

describe('History', () => {
  test('shows the time left until deletion', async () => {
    const {app} = await renderHistory();

    expect(app.getByRole('button', {name: /^mara_k/})).toHaveTextContent(
      /24 h 00 m/,
    );
  });

  test('reads the time left in words', async () => {
    const {app} = await renderHistory();

    expect(app.getByLabelText('deleted in 24 hours')).toBeOnTheScreen();
  });

  test('confirms the deletion of a row', async () => {
    const {app} = await renderHistory();

    await runRowAction(app, 'mara_k', 'delete');

    expect(app.getByText('mara_k deleted from your history')).toBeOnTheScreen();
  });

  test('saves a row as a contact', async () => {
    const {app, phone} = await renderHistory();

    await runRowAction(app, 'mara_k', 'save');

    expect(phone.queryFile('SELECT id FROM contacts')).toHaveLength(1);
  });

  test('is cleared after confirmation', async () => {
    const {app} = await renderHistory();

    await app.press('Clear history');
    await app.press('Clear history');

    expect(app.getByText('No crossings yet')).toBeOnTheScreen();
  });
});
