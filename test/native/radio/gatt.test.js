import {
  SERVICE_UUID,
  decodeEphemeralId,
  encodeAdvertisement,
} from '../../../src/native/radio/gatt';

test('encodes the ID as 4 bytes of service data and as a local name', () => {
  expect(encodeAdvertisement('a91f3c07')).toEqual({
    serviceData: 'qR88Bw==',
    localName: 'a91f3c07',
  });
});

test('prefers the service data to the local name', () => {
  const serviceData = {[SERVICE_UUID]: 'qR88Bw=='};

  expect(decodeEphemeralId({serviceData, localName: '00000000'})).toBe(
    'a91f3c07',
  );
});

test.each([
  ['a backgrounded iPhone', {serviceData: null, localName: null}],
  ["the phone's own name", {localName: "Sam's iPhone"}],
  ['a truncated name', {localName: 'a91f3c'}],
  ['an upper-case name', {localName: 'A91F3C07'}],
  ['service data of 5 bytes', {serviceData: {[SERVICE_UUID]: 'qR88BwA='}}],
  ["another service's data", {serviceData: {'other-uuid': 'qR88Bw=='}}],
])('finds no ID in %s', (_, scanResult) => {
  expect(decodeEphemeralId(scanResult)).toBeNull();
});
