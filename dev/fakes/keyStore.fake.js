export function createFakeKeyStore() {
  let key = null;
  let isReadFailing = false;

  function setKey(nextKey) {
    key = nextKey;
  }

  return {
    async readKey() {
      if (isReadFailing) {
        throw new Error('Key store read failed');
      }
      return key;
    },
    writeKey: async nextKey => setKey(nextKey),
    removeKey: async () => setKey(null),
    controls: {
      getKey: () => key,
      setKey,
      setReadFailing(nextIsReadFailing) {
        isReadFailing = nextIsReadFailing;
      },
    },
  };
}
