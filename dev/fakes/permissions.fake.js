const PERMISSION_ROWS = {
  android: [
    {id: 'bluetooth', isRequired: true},
    {id: 'location', isRequired: true},
    {id: 'nearbyWifi', isRequired: false},
    {id: 'notifications', isRequired: false},
  ],
  ios: [
    {id: 'bluetooth', isRequired: true},
    {id: 'location', isRequired: false},
    {id: 'notifications', isRequired: false},
  ],
};

/** Returns the permissions of `platform`. Each starts as not asked and is granted on request. */
export function createFakePermissions(platform) {
  let permissions = PERMISSION_ROWS[platform].map(row => ({
    ...row,
    status: 'not_asked',
  }));
  let requestResult = 'granted';
  let settingsOpenCount = 0;

  function updatePermission(id, changes) {
    permissions = permissions.map(permission =>
      permission.id === id ? {...permission, ...changes} : permission,
    );
  }

  async function openSettings() {
    settingsOpenCount += 1;
  }

  return {
    checkAll: async () => permissions,
    async request(id) {
      updatePermission(id, {status: requestResult});
      return requestResult;
    },
    openSettings,
    openLocationSettings: openSettings,
    controls: {
      setStatus: (id, status) => updatePermission(id, {status}),
      grantAll() {
        permissions.forEach(({id}) =>
          updatePermission(id, {status: 'granted'}),
        );
      },
      setRequestResult(nextRequestResult) {
        requestResult = nextRequestResult;
      },
      getSettingsOpenCount: () => settingsOpenCount,
    },
  };
}
