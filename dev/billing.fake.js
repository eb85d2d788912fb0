import {HOUR_MS} from '../src/domain/limits';
import {createQueuedEmitter} from './fakes/createEmitter';
import {waitForDelay} from './fakes/waitForDelay';

const DAY_MS = 24 * HOUR_MS;
const PERIOD_DURATIONS_MS = {year: 365 * DAY_MS, month: 30 * DAY_MS};
const PRODUCTS = [
  {id: 'pro_yearly', period: 'year', price: '€24.99'},
  {id: 'pro_monthly', period: 'month', price: '€3.99'},
];

function createBillingError(code) {
  return Object.assign(new Error(`Billing request failed with code ${code}`), {
    code,
  });
}

/** Returns a `Billing` with two products, whose subscription is changed through `controls`. */
export function createFakeBilling({clock, connectivity}) {
  const entitlementChanges = createQueuedEmitter();
  let expiresAt = null;
  let isConfigured = true;
  let isRefusing = false;
  let delayMs = 0;

  function getEntitlement() {
    return expiresAt !== null && expiresAt > clock.getTimeMs()
      ? {isPro: true, proExpiresAt: expiresAt}
      : {isPro: false, proExpiresAt: null};
  }

  async function connectToStore() {
    if (!isConfigured) {
      throw createBillingError('not_configured');
    }
    if (!(await connectivity.isOnline())) {
      throw createBillingError('offline');
    }
    await waitForDelay(clock, delayMs);
  }

  async function authorizeTransaction() {
    await connectToStore();
    if (isRefusing) {
      throw createBillingError('refused');
    }
  }

  return {
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchase(productId) {
      await authorizeTransaction();
      const product = PRODUCTS.find(({id}) => id === productId);
      if (!product) {
        throw createBillingError('refused');
      }
      expiresAt = clock.getTimeMs() + PERIOD_DURATIONS_MS[product.period];
      return getEntitlement();
    },
    async restore() {
      await authorizeTransaction();
      return getEntitlement();
    },
    onEntitlementChange: entitlementChanges.subscribe,
    controls: {
      getEntitlement,
      grant(durationMs = PERIOD_DURATIONS_MS.month) {
        expiresAt = clock.getTimeMs() + durationMs;
        entitlementChanges.emit(getEntitlement());
      },
      expire() {
        expiresAt = null;
        entitlementChanges.emit(getEntitlement());
      },
      setRefusing(nextIsRefusing) {
        isRefusing = nextIsRefusing;
      },
      setConfigured(nextIsConfigured) {
        isConfigured = nextIsConfigured;
      },
      setDelay(nextDelayMs) {
        delayMs = nextDelayMs;
      },
    },
  };
}
