import {AccessibilityInfo, BackHandler, Platform} from 'react-native';
import {
  selectActiveProfile,
  selectProfiles,
} from '../../src/redux/profiles/profilesSlice';
import {renderPhones} from '../support/renderPhones';
import {startSimulation} from '../support/startSimulation';

async function renderStep(step) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({step, isRadarOn: false});
  const [app] = await renderPhones(simulation, [phone]);
  return {app, phone, services: phone.services};
}

describe('recovery', () => {
  async function renderRecovery() {
    const simulation = startSimulation();
    const phone = await simulation.addPhone({isRadarOn: false});
    const key = phone.services.keyStore.controls.getKey();
    phone.services.keyStore.controls.setKey(null);
    await phone.restart();
    const [app] = await renderPhones(simulation, [phone]);
    return {app, key, services: phone.services};
  }

  test('opens the stored data on Retry once the key can be read', async () => {
    const {app, key, services} = await renderRecovery();
    services.keyStore.controls.setKey(key);

    await app.press('Retry');

    expect(app.getByRole('tab', {name: 'Radar'})).toBeSelected();
  });

  test('keeps the database until Erase is confirmed', async () => {
    const {app, services} = await renderRecovery();

    await app.press('Erase and start again');
    await app.press('Cancel');

    expect(await services.databaseDriver.exists()).toBe(true);
  });

  test('returns to Welcome after a confirmed Erase', async () => {
    const {app} = await renderRecovery();

    await app.press('Erase and start again');
    await app.press('Erase');

    expect(app.getByRole('button', {name: 'Verify with Google'})).toBeEnabled();
  });
});

describe('Welcome', () => {
  test('asks for a connection before the first attempt while offline', async () => {
    const {app, services} = await renderStep('welcome');

    await app.perform(() => services.connectivity.controls.setOnline(false));

    expect(
      app.getByText('Age check needs a connection once'),
    ).toBeOnTheScreen();
  });

  test.each([
    [{status: 'offline'}, 'Age check needs a connection once', 'Retry'],
    [
      {status: 'fail', reason: 'timeout'},
      'Google is taking too long to answer',
      'Retry',
    ],
    [
      {status: 'fail', reason: 'service_error'},
      'We couldn’t confirm your age',
      'Try again',
    ],
    [{status: 'fail', reason: 'cancelled'}, 'Hereabouts', 'Verify with Google'],
  ])(
    'after %j shows "%s" and offers "%s"',
    async (result, text, buttonName) => {
      const {app, services} = await renderStep('welcome');
      services.ageVerifier.controls.setResult(result);

      await app.press('Verify with Google');

      expect(app.getByText(text)).toBeOnTheScreen();
      expect(app.getByRole('button', {name: buttonName})).toBeEnabled();
    },
  );

  test('offers no action to someone under 18', async () => {
    const {app, services} = await renderStep('welcome');
    services.ageVerifier.controls.setAge(17);

    await app.press('Verify with Google');

    expect(app.queryAllByRole('button')).toHaveLength(0);
  });

  test('disables the button while the check runs', async () => {
    const {app, services} = await renderStep('welcome');
    services.ageVerifier.controls.setDelay(5000);

    await app.press('Verify with Google');

    expect(
      app.getByRole('button', {name: 'Checking your age…'}),
    ).toBeDisabled();
  });

  test('leads to Permissions when a retry passes', async () => {
    const {app, services} = await renderStep('welcome');
    await app.perform(() => services.connectivity.controls.setOnline(false));
    await app.press('Verify with Google');
    await app.perform(() => services.connectivity.controls.setOnline(true));

    await app.press('Retry');

    expect(app.getByText('Let the radar work')).toBeOnTheScreen();
  });
});

describe('Permissions', () => {
  const allowFirstRow = app =>
    app.pressElement(app.getAllByRole('button', {name: 'Allow'})[0]);

  test('disables Continue while a needed permission is missing', async () => {
    const {app} = await renderStep('permissions');

    await allowFirstRow(app);

    expect(app.getByRole('button', {name: 'Continue'})).toBeDisabled();
  });

  test('continues without the optional permissions', async () => {
    const {app} = await renderStep('permissions');
    await allowFirstRow(app);
    await allowFirstRow(app);

    await app.press('Continue');

    expect(app.getByLabelText('Username')).toBeOnTheScreen();
  });

  test('opens the system settings from a denied row', async () => {
    const {app, services} = await renderStep('permissions');
    services.permissions.controls.setRequestResult('denied');
    await allowFirstRow(app);

    await app.press('Open settings');

    expect(services.permissions.controls.getSettingsOpenCount()).toBe(1);
  });

  test('offers to turn Bluetooth on when it is off', async () => {
    const {app, services} = await renderStep('permissions');
    services.radio.controls.setBluetoothState('powered_off');

    await allowFirstRow(app);

    expect(app.getByRole('button', {name: 'Turn on'})).toBeEnabled();
  });
});

describe('Profile setup', () => {
  async function renderFilledForm() {
    const rendered = await renderStep('profile');
    await rendered.app.enterText('Username', 'sunny_dev');
    await rendered.app.press('Jazz', 'checkbox');
    return rendered;
  }

  async function addInstagramLink(app, input) {
    await app.press('Add a link');
    await app.press('Instagram');
    await app.enterText('Handle or profile link', input);
    await app.press('Add link');
  }

  test('opens the Radar tab after Save', async () => {
    const {app} = await renderFilledForm();

    await app.press('Save');

    expect(app.getByRole('tab', {name: 'Radar'})).toBeSelected();
  });

  test('announces each error of a refused form once', async () => {
    const {app} = await renderStep('profile');

    await app.press('Save');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['3–20 characters'],
      ['Pick at least one interest'],
    ]);
  });

  test('keeps the form when the write fails', async () => {
    const {app, phone, services} = await renderFilledForm();
    services.databaseDriver.controls.setDiskFull(true);

    await app.press('Save');

    expect(app.getByText(/free storage/)).toBeOnTheScreen();
    expect(app.getByLabelText('Username')).toHaveDisplayValue('sunny_dev');
    expect(phone.select(selectProfiles)).toEqual([]);
  });

  test('saves a pasted profile URL as a hidden handle', async () => {
    const {app, phone} = await renderFilledForm();

    await addInstagramLink(app, 'https://instagram.com/Sunny.Dev/?igsh=1');
    await app.press('Save');

    expect(phone.select(selectActiveProfile).fields).toMatchObject([
      {type: 'instagram', value: 'sunny.dev', visible: false},
    ]);
  });

  test('keeps a refused link as typed and names the cause', async () => {
    const {app} = await renderStep('profile');

    await addInstagramLink(app, 'sunny dev');

    expect(app.getByText(/with no spaces/)).toBeOnTheScreen();
    expect(app.getByLabelText('Handle or profile link')).toHaveDisplayValue(
      'sunny dev',
    );
  });

  test('shows the phone keypad for a WhatsApp number', async () => {
    const {app} = await renderStep('profile');
    await app.press('Add a link');

    await app.press('WhatsApp');

    expect(app.getByLabelText('Number with country code')).toHaveProp(
      'inputMode',
      'tel',
    );
  });

  test('asks before it drops a typed link', async () => {
    const {app} = await renderStep('profile');
    await app.press('Add a link');
    await app.press('Instagram');
    await app.enterText('Handle or profile link', 'sunny');

    await app.press('Close');

    expect(app.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('closes a sheet on the Android back button', async () => {
    const {app} = await renderStep('profile');
    const platformOs = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await app.press('Add a photo');
    platformOs.restore();
    const [, handleBack] = addListener.mock.lastCall;

    await app.perform(handleBack);

    expect(app.queryByText('Your photo')).not.toBeOnTheScreen();
  });

  test('adds an interest found by search to the form', async () => {
    const {app} = await renderStep('profile');
    await app.press('See all');
    await app.enterText('Search interests', 'CHE');

    await app.press('Chess', 'checkbox');
    await app.press('Done');

    expect(app.getByRole('checkbox', {name: 'Chess'})).toBeChecked();
  });

  test('explains a photo that cannot be read', async () => {
    const {app, services} = await renderStep('profile');
    services.photoPicker.controls.setResult({error: 'unreadable'});

    await app.press('Add a photo');
    await app.press('Choose from gallery');

    expect(app.getByText('That photo couldn’t be read')).toBeOnTheScreen();
  });
});
