import {HOUR_MS} from '../../src/domain/limits';
import {blockPerson} from '../../src/redux/blocks/blockThunks';
import {addPeer} from '../support/peers';
import {renderPhones} from '../support/renderPhones';
import {startSimulation} from '../support/startSimulation';

describe('the Paywall', () => {
  async function renderPaywall(injectFault) {
    const simulation = startSimulation();
    const phone = await simulation.addPhone({isRadarOn: false});
    injectFault?.(phone.services);
    const [app] = await renderPhones(simulation, [phone]);
    await app.press('History', 'tab');
    await app.press('See Hereabouts Pro');
    return {app, phone};
  }

  test('buys the chosen product', async () => {
    const {app, phone} = await renderPaywall();
    await app.press(/^Monthly/, 'radio');

    await app.press('Buy');

    expect(app.getByText('You’re Pro')).toBeOnTheScreen();
    const {proExpiresAt} = phone.services.billing.controls.getEntitlement();
    expect(proExpiresAt - phone.clock.getTimeMs()).toBe(30 * 24 * HOUR_MS);
  });

  test('shows a refusal', async () => {
    const {app} = await renderPaywall(({billing}) =>
      billing.controls.setRefusing(true),
    );

    await app.press('Buy');

    expect(app.getByText('The store declined')).toBeOnTheScreen();
  });

  test('loads the products when the connection returns', async () => {
    const {app, phone} = await renderPaywall(({connectivity}) =>
      connectivity.controls.setOnline(false),
    );
    expect(app.getByText('The store needs a connection')).toBeOnTheScreen();

    await app.perform(() =>
      phone.services.connectivity.controls.setOnline(true),
    );

    expect(app.getByText('€24.99')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function renderSettings(prepare) {
    const simulation = startSimulation();
    const phone = await simulation.addPhone({isRadarOn: false});
    await prepare?.(phone);
    const [app] = await renderPhones(simulation, [phone]);
    await app.press('Profile', 'tab');
    await app.press('All settings');
    return {app, phone};
  }

  test('stores who can buzz', async () => {
    const {app, phone} = await renderSettings();
    await app.press(/^Who can buzz me/);

    await app.press('Nobody', 'radio');

    expect(phone.queryFile('SELECT buzz_audience FROM account')).toEqual([
      {buzz_audience: 'nobody'},
    ]);
  });

  test('unblocks a person', async () => {
    const {app} = await renderSettings(phone =>
      phone.dispatch(blockPerson(addPeer(phone, 1).peerId)),
    );
    await app.press('Blocked people');

    await app.press('Unblock person_1');

    expect(app.getByText('No one is blocked')).toBeOnTheScreen();
  });

  test('offers the age check again after it is withdrawn', async () => {
    const {app} = await renderSettings();

    await app.press(/^Withdraw age check/);
    await app.press('Withdraw');

    expect(app.getByText('Verify your age')).toBeOnTheScreen();
  });
});
