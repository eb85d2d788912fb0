/**
 * Restores the key, permissions and subscription of the fakes in `services` from `localStorage`,
 * and stores them again whenever the app changes one. Returns the function that stores them.
 */
export function persistDevice(services, storageKey) {
  const {billing, clock, keyStore, permissions} = services;

  async function saveState() {
    const state = {
      key: keyStore.controls.getKey(),
      proExpiresAt: billing.controls.getEntitlement().proExpiresAt,
      permissionRows: await permissions.checkAll(),
    };
    localStorage.setItem(storageKey, JSON.stringify(state));
  }

  function saveAfterEachCall(service, methodName) {
    const method = service[methodName];
    service[methodName] = async (...args) => {
      const result = await method(...args);
      await saveState();
      return result;
    };
  }

  const savedState = JSON.parse(localStorage.getItem(storageKey));
  if (savedState) {
    keyStore.controls.setKey(savedState.key);
    savedState.permissionRows.forEach(({id, status}) =>
      permissions.controls.setStatus(id, status),
    );
    if (savedState.proExpiresAt) {
      billing.controls.grant(savedState.proExpiresAt - clock.getTimeMs());
    }
  }
  saveAfterEachCall(keyStore, 'writeKey');
  saveAfterEachCall(keyStore, 'removeKey');
  saveAfterEachCall(permissions, 'request');
  saveAfterEachCall(billing, 'purchase');
  return saveState;
}
