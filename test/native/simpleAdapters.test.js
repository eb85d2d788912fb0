import {createClipboard} from '../../src/native/createClipboard';
import {createHaptics} from '../../src/native/createHaptics';
import {createLinking} from '../../src/native/createLinking';
import {createMapComponent} from '../../src/native/createMapComponent';
import {createRandom} from '../../src/native/createRandom';
import {createSharing} from '../../src/native/createSharing';
import {createUnconfiguredBilling} from '../../src/native/createUnconfiguredBilling';

test('random returns the bytes of the system generator', () => {
  const crypto = {getRandomValues: bytes => bytes.fill(7)};

  expect(createRandom({crypto}).getBytes(2)).toEqual(new Uint8Array([7, 7]));
});

test('clipboard copies the text', () => {
  const Clipboard = {setString: jest.fn()};

  createClipboard({Clipboard}).copyText('sunny.dev');

  expect(Clipboard.setString).toHaveBeenCalledWith('sunny.dev');
});

test('linking rejects when no app handles the URL', async () => {
  const openURL = url => Promise.reject(new Error(`Could not open ${url}`));
  const {openUrl} = createLinking({Linking: {openURL}});

  await expect(openUrl('mailto:a@example.com')).rejects.toThrow('mailto:a@');
});

test.each([
  ['selection', 'selection', false],
  ['success', 'notificationSuccess', false],
  ['warning', 'notificationWarning', false],
  ['buzz', 'impactHeavy', true],
])('the haptic %s triggers %s', (kind, type, enableVibrateFallback) => {
  const HapticFeedback = {trigger: jest.fn()};

  createHaptics({HapticFeedback}).trigger(kind);

  expect(HapticFeedback.trigger).toHaveBeenCalledWith(type, {
    enableVibrateFallback,
  });
});

test.each(['getProducts', 'purchase', 'restore'])(
  'billing without a store rejects %s as not configured',
  async methodName => {
    await expect(
      createUnconfiguredBilling()[methodName](),
    ).rejects.toMatchObject({code: 'not_configured'});
  },
);

describe('sharing', () => {
  async function getShareOptions(platform, text = 'BEGIN:VCARD') {
    const Share = {open: jest.fn(async () => ({success: true}))};
    await createSharing({Share, platform}).shareVCard(text);
    return Share.open.mock.calls[0][0];
  }

  test('encodes the vCard as UTF-8', async () => {
    const {url} = await getShareOptions('android', 'FN:José 東京');

    const base64 = Buffer.from('FN:José 東京', 'utf8').toString('base64');
    expect(url).toBe(`data:text/x-vcard;base64,${base64}`);
  });

  test.each([
    ['android', 'contact'],
    ['ios', 'contact.vcf'],
  ])('on %s names the file %s', async (platform, filename) => {
    expect(await getShareOptions(platform)).toMatchObject({filename});
  });

  test("writes the file to the app's internal storage", async () => {
    expect((await getShareOptions('android')).useInternalStorage).toBe(true);
  });

  test('does not treat a dismissed sheet as a failure', async () => {
    expect((await getShareOptions('ios')).failOnCancel).toBe(false);
  });
});

describe('map', () => {
  function createMap(platform, androidMapsApiKey) {
    const library = {MapView: 'MapView', Marker: 'Marker'};
    return createMapComponent({...library, platform, androidMapsApiKey});
  }

  test('is null on Android without a key', () => {
    expect(createMap('android', '')).toBeNull();
  });

  test.each([
    ['android', 'maps-key'],
    ['ios', ''],
  ])('on %s with the key %j marks the position', (platform, key) => {
    const PositionMap = createMap(platform, key);

    const element = PositionMap({position: {lat: 38.71, lng: -9.14}});

    expect(element.props.children.props.coordinate).toEqual({
      latitude: 38.71,
      longitude: -9.14,
    });
  });
});
