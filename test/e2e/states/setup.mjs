import {press} from '../support/press.mjs';

async function openRecovery({page, phone}) {
  await phone.start();
  await phone.control('keyStore.setReadFailing', true);
  await phone.restart();
  await page.getByText('Your data can’t be opened').waitFor();
}

/** Returns the state that shows `expectedText` after the age check runs under `control`. */
function createAgeCheckState(control, value, expectedText) {
  return async ({page, phone}) => {
    await phone.start({stage: 'welcome'});
    await phone.control(control, value);
    await press(page, 'Verify with Google');
    await page.getByText(expectedText).waitFor();
  };
}

/** Returns the Permissions state with `statuses`, which maps permission IDs to their status. */
function createPermissionsState({
  statuses = {},
  platform = 'android',
  bluetoothState = 'powered_on',
}) {
  return async ({page, phone}) => {
    await phone.start({stage: 'permissions', platform});
    await phone.control('radio.setBluetoothState', bluetoothState);
    for (const [id, status] of Object.entries(statuses)) {
      await phone.control('permissions.setStatus', id, status);
    }
    await phone.returnToApp();
    await page.getByText('Let the radar work').waitFor();
  };
}

export const states = {
  'launch-loading': async ({page, phone}) => {
    await phone.start();
    await phone.stallService('keyStore.readKey');
    await phone.restart();
    await page.getByRole('progressbar').waitFor();
  },
  'launch-recovery': openRecovery,
  'launch-erase-dialog': async context => {
    await openRecovery(context);
    await press(context.page, 'Erase and start again');
  },
  'launch-unexpected-error': async ({page, phone}) => {
    await phone.start();
    await phone.crashScreen();
    await page.getByText('Something went wrong').waitFor();
  },

  'welcome-idle': async ({page, phone}) => {
    await phone.start({stage: 'welcome'});
    await page.getByText('Verify with Google').waitFor();
  },
  'welcome-verifying': createAgeCheckState(
    'ageVerifier.setDelay',
    15000,
    'Checking your age',
  ),
  'welcome-offline-first-launch': async ({page, phone}) => {
    await phone.start({stage: 'welcome'});
    await phone.control('connectivity.setOnline', false);
    await page.getByText('Age check needs a connection once').waitFor();
  },
  'welcome-offline': createAgeCheckState(
    'connectivity.setOnline',
    false,
    'Age check needs a connection once',
  ),
  'welcome-slow': createAgeCheckState(
    'ageVerifier.setResult',
    {status: 'fail', reason: 'timeout'},
    'taking too long',
  ),
  'welcome-under-18': createAgeCheckState(
    'ageVerifier.setAge',
    17,
    'is for adults only',
  ),
  'welcome-failed': createAgeCheckState(
    'ageVerifier.setResult',
    {status: 'fail', reason: 'age_unavailable'},
    'Try again',
  ),

  'welcome-verify-again': async ({page, phone}) => {
    await phone.start();
    await press(page, 'Profile', 'tab');
    await press(page, 'All settings');
    await page.getByRole('button', {name: 'Withdraw age check'}).click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Withdraw'})
      .click();
    await press(page, 'Back');
    await press(page, 'Radar', 'tab');
    await press(page, 'Verify again');
    await page.getByText('Check your age again').waitFor();
  },

  'permissions-not-asked': createPermissionsState({}),
  'permissions-partly-granted': createPermissionsState({
    statuses: {bluetooth: 'granted', nearbyWifi: 'granted'},
  }),
  'permissions-denied': createPermissionsState({
    statuses: {
      bluetooth: 'granted',
      location: 'denied',
      notifications: 'denied',
    },
  }),
  'permissions-bluetooth-off': createPermissionsState({
    statuses: {bluetooth: 'granted', location: 'granted'},
    bluetoothState: 'powered_off',
  }),
  'permissions-complete': createPermissionsState({
    statuses: {
      bluetooth: 'granted',
      location: 'granted',
      nearbyWifi: 'granted',
      notifications: 'granted',
    },
  }),
  'permissions-ios': async context => {
    await createPermissionsState({
      platform: 'ios',
      statuses: {bluetooth: 'granted'},
      bluetoothState: 'powered_off',
    })(context);
    await press(context.page, 'Turn on');
    await context.page.getByText('Open Settings, then Bluetooth').waitFor();
  },
};
