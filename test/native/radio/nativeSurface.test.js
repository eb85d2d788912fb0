// No native code is compiled in CI, so these tests compare its declarations with their callers.
import {RADAR_TASK_NAME} from '../../../src/native/radio/backgroundService';
import {NativeEvent} from '../../../src/native/radio/nativeEvents';
import {
  describeSelector,
  findBridgeSelectors,
  findJavaScriptCalls,
  findKotlinPromiseMethods,
  findMatches,
  readSource,
  readSources,
} from './nativeSources';

const KOTLIN_DIRECTORY =
  'modules/radio/android/src/main/java/app/hereabouts/radio';
const WIFI_P2P_DIRECTORY = 'node_modules/react-native-wifi-p2p';

const javaScript = readSources('src/native/radio', '.js');
const kotlin = readSources(KOTLIN_DIRECTORY, '.kt');
const swift = readSources('modules/radio/ios', '.swift');
const bridge = readSource('modules/radio/ios/BlePeripheralBridge.m');

const ANDROID_EVENTS = [NativeEvent.SERVICE_TICK, NativeEvent.SERVICE_STOP];
const IOS_EVENTS = [NativeEvent.READY_TO_NOTIFY];

function listEventsExcept(excludedEvents) {
  return Object.values(NativeEvent)
    .filter(eventName => !excludedEvents.includes(eventName))
    .sort();
}

describe('Kotlin', () => {
  test.each([
    ['blePeripheral', 'BlePeripheralModule.kt'],
    ['radarService', 'RadarServiceModule.kt'],
  ])('exports exactly the methods called on %s', (objectName, fileName) => {
    const source = readSource(`${KOTLIN_DIRECTORY}/${fileName}`);

    expect(findKotlinPromiseMethods(source)).toEqual(
      findJavaScriptCalls(javaScript, objectName),
    );
  });

  test('names the modules that JavaScript reads', () => {
    const [, names] = javaScript.match(/const {(.*)} = NativeModules/);

    expect(findMatches(kotlin, /const val NAME = "(\w+)"/g)).toEqual(
      names.split(', '),
    );
  });

  test('declares exactly the Android events', () => {
    expect(findMatches(kotlin, /const val \w+_EVENT = "(\w+)"/g)).toEqual(
      listEventsExcept(IOS_EVENTS),
    );
  });

  test('emits each event that it declares', () => {
    expect(findMatches(kotlin, /emit\w*Event\((\w+_EVENT)/g)).toEqual(
      findMatches(kotlin, /const val (\w+_EVENT)/g),
    );
  });

  test('starts the headless task that JavaScript registers', () => {
    expect(kotlin).toContain(`TASK_NAME = "${RADAR_TASK_NAME}"`);
  });
});

describe('Swift', () => {
  test('exports exactly the methods called on blePeripheral', () => {
    expect(findBridgeSelectors(bridge).map(describeSelector)).toEqual(
      findJavaScriptCalls(javaScript, 'blePeripheral'),
    );
  });

  test('implements each selector of the bridge', () => {
    expect(findMatches(swift, /@objc\(([\w:]+:)\)/g)).toEqual(
      findBridgeSelectors(bridge),
    );
  });

  test('sends exactly the iOS events', () => {
    expect(findMatches(swift, /sendEvent\(withName: "(\w+)"/g)).toEqual(
      listEventsExcept(ANDROID_EVENTS),
    );
  });

  test('lists each iOS event in supportedEvents', () => {
    const [, list] = swift.match(/supportedEvents\(\).*\s+return \[(.*)\]/);

    expect(findMatches(list, /"(\w+)"/g)).toEqual(
      listEventsExcept(ANDROID_EVENTS),
    );
  });
});

describe.each([
  ['Kotlin', kotlin, /event\.put\w+\("(\w+)"/g],
  ['Swift', swift, /"(\w+)": /g],
])('%s', (_, source, fieldPattern) => {
  test('sends the event fields that JavaScript reads', () => {
    const [, fields] = javaScript.match(/NativeEvent\.WRITE,\s*\({(.*?)}\)/);

    expect(findMatches(source, fieldPattern)).toEqual(
      fields.split(', ').sort(),
    );
  });

  test('declares each error code that JavaScript maps', () => {
    expect(findMatches(source, /"(E_\w+)"/g)).toEqual(
      expect.arrayContaining(findMatches(javaScript, /\b(E_\w+):/g)),
    );
  });
});

describe('the patched react-native-wifi-p2p', () => {
  const entry = readSource(`${WIFI_P2P_DIRECTORY}/index.js`);
  const java = readSources(
    `${WIFI_P2P_DIRECTORY}/android/src/main/java/io/wifi/p2p`,
    '.java',
  );

  test('exports each function that the adapter calls', () => {
    expect(findMatches(entry, /^ {4}(\w+),$/gm)).toEqual(
      expect.arrayContaining(findMatches(javaScript, /wifiP2p\.(\w+)\(/g)),
    );
  });

  test('has a Java method for each native call of its entry file', () => {
    expect(findMatches(java, /@ReactMethod\s+public void (\w+)/g)).toEqual(
      findMatches(entry, /WiFiP2PManager\.(\w+)\(/g),
    );
  });

  test('reads the limits that the adapter passes to receiveMessage', () => {
    const [, options] = javaScript.match(/receiveMessage\({(.*?)}\)/s);

    expect(findMatches(java, /props\.getInt\("(\w+)"\)/g)).toEqual(
      findMatches(options, /^\s*(\w+):/gm),
    );
  });

  test('does not log the message', () => {
    expect(java).not.toMatch(/Log\.\w\(.*\+ message/);
  });
});

describe('react-native-ble-plx', () => {
  test('has each manager method that the adapter calls', () => {
    const source = readSource(
      'node_modules/react-native-ble-plx/src/BleManager.js',
    );

    expect(findMatches(source, /^ {2}(?:async )?(\w+)\(/gm)).toEqual(
      expect.arrayContaining(
        findMatches(javaScript, /\bmanager\s*\??\.(\w+)\(/g),
      ),
    );
  });
});
