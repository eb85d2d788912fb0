import {AGE_CHECK_TIMEOUT_MS} from '../../../src/domain/limits';

const RESPONSE_DELAY_MS = 600;

/** The panel's settings that the app cannot change. `apply(services, value)` passes one to its fake. */
export const PHONE_SETTINGS = {
  ageResult: {
    defaultValue: 'pass',
    apply({ageVerifier: {controls}}, value) {
      controls.setDelay(
        value === 'slow' ? AGE_CHECK_TIMEOUT_MS + 1 : RESPONSE_DELAY_MS,
      );
      controls.setResult(
        value === 'fail'
          ? {status: 'fail', reason: 'service_error'}
          : {status: value},
      );
    },
  },
  promptAnswer: {
    defaultValue: 'granted',
    apply: ({permissions}, value) =>
      permissions.controls.setRequestResult(value),
  },
  isOnline: {
    defaultValue: true,
    apply: ({connectivity}, value) => connectivity.controls.setOnline(value),
  },
  isLocationOn: {
    defaultValue: true,
    apply: ({radio}, value) => radio.controls.setLocationServicesEnabled(value),
  },
  isRefusingPurchases: {
    defaultValue: false,
    apply({billing: {controls}}, value) {
      controls.setDelay(RESPONSE_DELAY_MS);
      controls.setRefusing(value);
    },
  },
};
