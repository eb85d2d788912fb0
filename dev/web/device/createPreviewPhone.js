import {BluetoothState} from '../../../src/domain/radio';
import {createDevice} from './createDevice';
import {createIndexedDbFile} from './createIndexedDbFile';
import {persistDevice} from './persistDevice';
import {PHONE_SETTINGS} from './phoneSettings';

const MESSAGE_DURATION_MS = 4000;

/**
 * Returns one phone of the preview page: its device, and the actions that the panel takes on it.
 * With a `sampleCard`, the phone sets itself up and turns its radar on after a page load or a reset.
 */
export function createPreviewPhone({
  name,
  position,
  sampleCard,
  clock,
  medium,
}) {
  const file = createIndexedDbFile(name);
  let device;
  let saveState;
  let settings;
  let processId = 0;
  let isRunning = false;
  let isSetUpDue;
  let message = null;
  let getUsername = () => null;

  function setSetting(id, value) {
    settings = {...settings, [id]: value};
    PHONE_SETTINGS[id].apply(device.services, value);
  }

  /** Shows `text` over the phone, in place of the other app that a real phone would open. */
  async function showMessage(text) {
    message = {text, expiresAt: performance.now() + MESSAGE_DURATION_MS};
  }

  function launch() {
    if (!isRunning) {
      processId += 1;
      isRunning = true;
    }
    device.services.appLifecycle.controls.setForeground(true);
  }

  function kill() {
    isRunning = false;
    device.killProcess();
  }

  function installDevice() {
    device = createDevice({clock, medium, platform: 'android', position, file});
    const {linking, permissions, sharing} = device.services;
    saveState = persistDevice({...device.services, clock}, name);
    Object.entries(PHONE_SETTINGS).forEach(([id, {defaultValue}]) =>
      setSetting(id, defaultValue),
    );
    linking.openUrl = url => showMessage(`A phone opens ${url}`);
    sharing.shareVCard = () =>
      showMessage('A phone opens its share sheet with the vCard');
    permissions.openSettings = () =>
      showMessage('A phone opens Settings. Here, use Permissions in the panel');
    permissions.openLocationSettings = () =>
      showMessage(
        'A phone opens Settings. Here, use Location services in the panel',
      );
    isSetUpDue = Boolean(sampleCard);
    launch();
  }

  installDevice();

  return {
    name,
    launch,
    kill,
    setSetting,
    getUsername: () => getUsername(),
    lock: () => device.services.appLifecycle.controls.setForeground(false),

    /** Called by the phone's iframe when it loads. `readUsername` returns the active username. */
    startProcess(readUsername) {
      const setUpCard = isSetUpDue ? sampleCard : null;
      isSetUpDue = false;
      getUsername = readUsername;
      return {services: device.startProcess(), setUpCard};
    },

    async reset() {
      kill();
      device.services.radio.controls.remove();
      await file.remove();
      localStorage.removeItem(name);
      installDevice();
    },

    setBluetoothOn(isOn) {
      device.services.radio.controls.setBluetoothState(
        isOn ? BluetoothState.POWERED_ON : BluetoothState.POWERED_OFF,
      );
    },

    /** A permission is changed in the system settings, so the app leaves the foreground and returns. */
    setPermissionStatus(id, status) {
      const {appLifecycle, permissions} = device.services;
      const wasForeground = appLifecycle.isForeground();
      appLifecycle.controls.setForeground(false);
      permissions.controls.setStatus(id, status);
      appLifecycle.controls.setForeground(wasForeground);
      saveState();
    },

    grantPro() {
      device.services.billing.controls.grant();
      saveState();
    },

    expirePro() {
      device.services.billing.controls.expire();
      saveState();
    },

    pressNotification({kind, peerId}) {
      launch();
      if (kind === 'buzz') {
        device.services.notifications.controls.emit({
          type: 'buzz_pressed',
          peerId,
        });
      }
    },

    pressStop() {
      device.services.notifications.controls.emit({type: 'stop_pressed'});
    },

    async readStatus() {
      const {appLifecycle, billing, notifications, permissions, radio} =
        device.services;
      return {
        ...settings,
        processId,
        isRunning,
        isLocked: !appLifecycle.isForeground(),
        isBluetoothOn:
          (await radio.getBluetoothState()) === BluetoothState.POWERED_ON,
        isBroadcasting: radio.controls.isAdvertising(),
        isPro: billing.controls.getEntitlement().isPro,
        permissions: await permissions.checkAll(),
        notifications: notifications.controls.getDisplayed(),
        message: message?.expiresAt > performance.now() ? message.text : null,
      };
    },
  };
}
