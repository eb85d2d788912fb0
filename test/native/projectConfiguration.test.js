import fs from 'node:fs';
import path from 'node:path';
import appConfiguration from '../../app.json';
import packageJson from '../../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_MAIN = 'android/app/src/main';

/** Returns the text of a project file without XML comments. */
function readFile(relativePath) {
  return fs
    .readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8')
    .replace(/<!--.*?-->/gs, '');
}

const fontNames = fs
  .readdirSync(path.join(ROOT_DIRECTORY, 'src/assets/fonts'))
  .filter(name => name.endsWith('.ttf'));

test('op-sqlite is built with SQLCipher and no other backend', () => {
  expect(packageJson['op-sqlite']).toEqual({sqlcipher: true});
});

test('app.json and package.json have the same version', () => {
  expect(appConfiguration.version).toBe(packageJson.version);
});

describe('Android', () => {
  const manifest = readFile(`${ANDROID_MAIN}/AndroidManifest.xml`);

  /** Returns the attributes of the permission's element, or undefined if there is none. */
  function findPermission(name) {
    const pattern = `<uses-permission\\s+android:name="android.permission.${name}"([^>]*)/>`;
    return manifest.match(new RegExp(pattern))?.[1].trim();
  }

  test.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH_ADVERTISE',
    'BLUETOOTH_CONNECT',
    'CHANGE_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
  ])('declares %s for every API level', name => {
    expect(findPermission(name)).toBe('');
  });

  test.each(['BLUETOOTH', 'BLUETOOTH_ADMIN'])(
    'declares %s up to API 30',
    name => {
      expect(findPermission(name)).toBe('android:maxSdkVersion="30"');
    },
  );

  test.each(['BLUETOOTH_SCAN', 'NEARBY_WIFI_DEVICES'])(
    'declares %s so that it needs no location permission',
    name => {
      expect(findPermission(name)).toContain('"neverForLocation"');
    },
  );

  test.each(['ACCESS_BACKGROUND_LOCATION', 'CAMERA', 'READ_MEDIA_IMAGES'])(
    'does not declare %s',
    name => {
      expect(findPermission(name)).toBeUndefined();
    },
  );

  test.each(['SCHEDULE_EXACT_ALARM', 'USE_BIOMETRIC', 'USE_FINGERPRINT'])(
    "removes a library's %s",
    name => {
      expect(findPermission(name)).toBe('tools:node="remove"');
    },
  );

  test.each([
    'android:allowBackup="false"',
    'android:fullBackupContent="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ])('turns backups off with %s', attribute => {
    expect(manifest).toContain(attribute);
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes every domain from %s',
    sectionName => {
      const rules = readFile(
        `${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`,
      );
      const section = rules.split(new RegExp(`</?${sectionName}>`))[1];

      const domains = [
        ...section.matchAll(/<exclude domain="(\w+)" path="."/g),
      ];

      expect(domains.map(match => match[1])).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    },
  );

  test('starts the component that JavaScript registers', () => {
    expect(
      readFile(`${ANDROID_MAIN}/java/app/hereabouts/MainActivity.kt`),
    ).toContain(`getMainComponentName(): String = "${appConfiguration.name}"`);
  });

  test('the installed keychain library never replaces its key during a read', () => {
    const source = readFile(
      'node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/cipherStorage/CipherStorageKeystoreAesGcm.kt',
    );

    const decryptSource = source.split('override fun decrypt(')[1];

    expect(decryptSource).not.toContain('extractGeneratedKey(');
  });
});

describe('iOS', () => {
  const infoPlist = readFile('ios/Hereabouts/Info.plist');
  const xcodeProject = readFile('ios/Hereabouts.xcodeproj/project.pbxproj');

  function readPlistArray(key) {
    const pattern = `<key>${key}</key>\\s*<array>(.*?)</array>`;
    const [, content] = infoPlist.match(new RegExp(pattern, 's'));
    return [...content.matchAll(/<string>(.*?)</g)].map(match => match[1]);
  }

  test.each([
    'NSBluetoothAlwaysUsageDescription',
    'NSBluetoothPeripheralUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has a text for %s', key => {
    expect(infoPlist).toMatch(new RegExp(`<key>${key}</key>\\s*<string>\\w`));
  });

  test('has the two Bluetooth background modes only', () => {
    expect(readPlistArray('UIBackgroundModes')).toEqual([
      'bluetooth-central',
      'bluetooth-peripheral',
    ]);
  });

  test('registers every text font and the icon font', () => {
    expect(readPlistArray('UIAppFonts')).toEqual([
      ...fontNames,
      'MaterialDesignIcons.ttf',
    ]);
  });

  test.each([...fontNames, 'PrivacyInfo.xcprivacy'])('bundles %s', name => {
    expect(xcodeProject).toContain(`/* ${name} in Resources */,`);
  });

  test("excludes the database driver's directory from backups", () => {
    const [, directoryName] = readFile(
      'src/native/createDatabaseDriver.js',
    ).match(/DIRECTORY_NAME = '(\w+)'/);

    expect(readFile('ios/Hereabouts/AppDelegate.swift')).toMatch(
      new RegExp(`"${directoryName}".*isExcludedFromBackup = true`, 's'),
    );
  });

  test('links pods as static libraries', () => {
    expect(readFile('ios/Podfile')).not.toMatch(/^\s*use_frameworks!/m);
  });

  test('starts the component that JavaScript registers', () => {
    expect(readFile('ios/Hereabouts/SceneDelegate.swift')).toContain(
      `withModuleName: "${appConfiguration.name}"`,
    );
  });

  test('only the Debug configuration bundles the dev entry', () => {
    const matches = xcodeProject.matchAll(
      /ENTRY_FILE = (\S+);.*?name = (\w+);/gs,
    );

    expect([...matches].map(match => match.slice(1))).toEqual([
      ['dev/index.js', 'Debug'],
    ]);
  });
});
