import {createAgeVerifier} from '../../../src/native/createAgeVerifier';
import {createVirtualClock} from '../../simulation/virtualClock';
import {createGoogleSignInDouble} from './googleSignIn';

export function buildResponse(status, body) {
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return {status, text: async () => text};
}

export function buildAgeResponse(...ageRanges) {
  return buildResponse(200, {
    resourceName: 'people/1234567890',
    ageRanges: ageRanges.map(ageRange => ({metadata: {}, ageRange})),
  });
}

export function createPendingPromise() {
  return new Promise(() => {});
}

/** Returns an age verifier and its doubles. By default the account is an adult's. */
export function setUpAgeCheck({
  platform = 'android',
  googleSignIn = createGoogleSignInDouble(platform),
  ...clientIds
} = {}) {
  const clock = createVirtualClock();
  const connectivity = {isOnline: jest.fn(async () => true)};
  const fetch = jest.fn(async () => buildAgeResponse('TWENTY_ONE_OR_OLDER'));
  const ageVerifier = createAgeVerifier({
    googleSignIn,
    fetch,
    clock,
    connectivity,
    platform,
    webClientId: '1-web.apps.googleusercontent.com',
    iosClientId: '1-ios.apps.googleusercontent.com',
    ...clientIds,
  });
  return {ageVerifier, clock, connectivity, fetch, googleSignIn};
}
