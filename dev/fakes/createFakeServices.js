import {createFakeAgeVerifier} from '../ageVerifier.fake';
import {createFakeBilling} from '../billing.fake';
import {
  createFakeAppLifecycle,
  createFakeConnectivity,
} from './deviceState.fake';
import {createFakeFileServices} from './files.fake';
import {createFakeGeolocation} from './geolocation.fake';
import {createFakeKeyStore} from './keyStore.fake';
import {createFakeNotifications} from './notifications.fake';
import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeLinking,
} from './outputs.fake';
import {createFakePermissions} from './permissions.fake';

/**
 * Returns a fake of every service except `clock`, `random`, `databaseDriver` and `radio`.
 * Tests and the preview drive each fake through its `controls`. The fakes model the operating
 * system, so one set can serve successive runtimes.
 */
export function createFakeServices({clock, platform = 'android'}) {
  const connectivity = createFakeConnectivity();
  const permissions = createFakePermissions(platform);

  return {
    device: {platform, appVersion: '1.0.0'},
    ageVerifier: createFakeAgeVerifier({clock, connectivity}),
    appLifecycle: createFakeAppLifecycle(),
    billing: createFakeBilling({clock, connectivity}),
    clipboard: createFakeClipboard(),
    connectivity,
    geolocation: createFakeGeolocation({clock, permissions}),
    haptics: createFakeHaptics(),
    keyStore: createFakeKeyStore(),
    linking: createFakeLinking(),
    notifications: createFakeNotifications(),
    permissions,
    ...createFakeFileServices(),
  };
}
