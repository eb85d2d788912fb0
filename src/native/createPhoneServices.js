// Installs `crypto.getRandomValues`, which React Native lacks.
import 'react-native-get-random-values';
import * as notifeeLibrary from '@notifee/react-native';
import * as opSqlite from '@op-engineering/op-sqlite';
import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import {AppState, Linking, Platform} from 'react-native';
import * as fileAccess from 'react-native-file-access';
import HapticFeedback from 'react-native-haptic-feedback';
import * as imagePicker from 'react-native-image-picker';
import * as keychain from 'react-native-keychain';
import MapView, {Marker} from 'react-native-maps';
import {GoogleOneTapSignIn} from 'react-native-nitro-google-signin';
import * as permissionsLibrary from 'react-native-permissions';
import Share from 'react-native-share';
import appConfiguration from '../../app.json';
import {createAgeVerifier} from './createAgeVerifier';
import {createAppLifecycle} from './createAppLifecycle';
import {createClipboard} from './createClipboard';
import {createClock} from './createClock';
import {createConnectivity} from './createConnectivity';
import {createDatabaseDriver} from './createDatabaseDriver';
import {createGeolocation} from './createGeolocation';
import {createHaptics} from './createHaptics';
import {createKeyStore} from './createKeyStore';
import {createLinking} from './createLinking';
import {createMapComponent} from './createMapComponent';
import {createNotifications} from './createNotifications';
import {createPermissions} from './createPermissions';
import {createPhotoPicker} from './createPhotoPicker';
import {createRandom} from './createRandom';
import {createSharing} from './createSharing';
import {createTemporaryFiles} from './createTemporaryFiles';
import {createUnconfiguredBilling} from './createUnconfiguredBilling';
import {
  createPhoneRadio,
  subscribeToNativeTick,
} from './radio/createPhoneRadio';

const platform = Platform.OS;
const {webClientId, iosClientId, androidMapsApiKey} = appConfiguration.google;

/** The map for `App`, or null if this build cannot show one. */
export const PhoneMap = createMapComponent({
  MapView,
  Marker,
  platform,
  androidMapsApiKey,
});

/** Connects every adapter to its device library. Call it once, from the entry file. */
export function createPhoneServices() {
  const clock = createClock({
    system: globalThis,
    subscribeToTick: subscribeToNativeTick,
  });
  const connectivity = createConnectivity({NetInfo});
  const permissions = createPermissions({
    permissionsLibrary,
    Linking,
    platform,
    apiLevel: Platform.Version,
  });
  const temporaryFiles = createTemporaryFiles({fileAccess, platform});

  return {
    ageVerifier: createAgeVerifier({
      googleSignIn: GoogleOneTapSignIn,
      fetch,
      clock,
      connectivity,
      platform,
      webClientId,
      iosClientId,
    }),
    appLifecycle: createAppLifecycle({AppState}),
    billing: createUnconfiguredBilling(),
    clipboard: createClipboard({Clipboard}),
    clock,
    connectivity,
    databaseDriver: createDatabaseDriver({opSqlite, fileAccess, platform}),
    device: {platform, appVersion: appConfiguration.version},
    geolocation: createGeolocation({Geolocation, permissions, clock}),
    haptics: createHaptics({HapticFeedback}),
    keyStore: createKeyStore({keychain}),
    linking: createLinking({Linking}),
    notifications: createNotifications({notifeeLibrary, clock, platform}),
    permissions,
    photoPicker: createPhotoPicker({
      imagePicker,
      permissionsLibrary,
      temporaryFiles,
      platform,
    }),
    radio: createPhoneRadio({clock}),
    random: createRandom({crypto: globalThis.crypto}),
    sharing: createSharing({Share, platform}),
    temporaryFiles,
  };
}
