const SERVICE = 'app.hereabouts.database';
const USERNAME = 'database';

/** Creates the `keyStore` service from react-native-keychain. */
export function createKeyStore({keychain}) {
  return {
    /** Resolves null only if no key is stored. A rejection never means that the key is absent. */
    async readKey() {
      const credentials = await keychain.getGenericPassword({service: SERVICE});
      return credentials ? credentials.password : null;
    },

    /** The key stays on this device, and the background radar can read it while it is locked. */
    async writeKey(key) {
      const result = await keychain.setGenericPassword(USERNAME, key, {
        service: SERVICE,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error('setGenericPassword did not store the key');
      }
    },

    async removeKey() {
      await keychain.resetGenericPassword({service: SERVICE});
    },
  };
}
