async function rejectAsNotConfigured() {
  const error = new Error('No store is configured for billing');
  error.code = 'not_configured';
  throw error;
}

/** Creates the `billing` service of a build without a store. docs/release.md shows how to add one. */
export function createUnconfiguredBilling() {
  return {
    getProducts: rejectAsNotConfigured,
    purchase: rejectAsNotConfigured,
    restore: rejectAsNotConfigured,
    onEntitlementChange: () => () => {},
  };
}
