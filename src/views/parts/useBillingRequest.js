import {useState} from 'react';
import {useSafeDispatch} from './useSafeDispatch';

/**
 * Runs one billing thunk at a time. `sendRequest(name, thunk)` resolves whether it succeeded,
 * `pendingRequest` is the running one's name, and `error` the last code other than 'cancelled'.
 */
export function useBillingRequest() {
  const dispatchSafely = useSafeDispatch();
  const [pendingRequest, setPendingRequest] = useState(null);
  const [error, setError] = useState(null);

  async function sendRequest(name, thunk) {
    if (pendingRequest) {
      return false;
    }
    setError(null);
    setPendingRequest(name);
    const {isOk, value} = await dispatchSafely(thunk);
    setPendingRequest(null);
    if (value?.error && value.error !== 'cancelled') {
      setError(value.error);
    }
    return isOk && !value.error;
  }

  return {pendingRequest, error, sendRequest};
}
