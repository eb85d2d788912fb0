import {createKeyStore} from '../../src/native/createKeyStore';

const KEY = 'a1'.repeat(32);

function setUpKeyStore() {
  const entries = new Map();
  const keychain = {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this_device_only'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'no_authentication'},
    getGenericPassword: jest.fn(
      async ({service}) => entries.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      entries.set(service, {username, password});
      return {service};
    }),
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
  return {keyStore: createKeyStore({keychain}), keychain};
}

test('reads null when no key is stored', async () => {
  expect(await setUpKeyStore().keyStore.readKey()).toBeNull();
});

test('reads the key that was written', async () => {
  const {keyStore} = setUpKeyStore();

  await keyStore.writeKey(KEY);

  expect(await keyStore.readKey()).toBe(KEY);
});

test('reads null after the key is removed', async () => {
  const {keyStore} = setUpKeyStore();
  await keyStore.writeKey(KEY);

  await keyStore.removeKey();

  expect(await keyStore.readKey()).toBeNull();
});

test('rejects a failed read instead of reporting no key', async () => {
  const {keyStore, keychain} = setUpKeyStore();
  keychain.getGenericPassword.mockRejectedValue(new Error('Keystore is busy'));

  await expect(keyStore.readKey()).rejects.toThrow('Keystore is busy');
});

test('rejects a write that stored nothing', async () => {
  const {keyStore, keychain} = setUpKeyStore();
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(keyStore.writeKey(KEY)).rejects.toThrow('did not store');
});

test('stores the key for this device only, without authentication or sync', async () => {
  const {keyStore, keychain} = setUpKeyStore();

  await keyStore.writeKey(KEY);

  expect(keychain.setGenericPassword.mock.calls[0][2]).toEqual({
    service: 'app.hereabouts.database',
    accessible: 'this_device_only',
    storage: 'no_authentication',
  });
});
