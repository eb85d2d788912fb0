import {AGE_CHECK_TIMEOUT_MS, SECOND_MS} from '../domain/limits';
import {createFailure, fetchAgeResult} from './fetchAgeResult';

const SCOPES = [
  'https://www.googleapis.com/auth/userinfo.profile',
  'https://www.googleapis.com/auth/profile.agerange.read',
];
const CLIENT_ID_PATTERN = /^[\w-]+\.apps\.googleusercontent\.com$/;
const CLEANUP_STEP_TIMEOUT_MS = 5 * SECOND_MS;

/** Settles as `promise` does, or resolves `timeoutValue` after `timeoutMs`. */
async function raceWithTimeout(clock, promise, timeoutMs, timeoutValue) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = clock.setTimeout(() => resolve(timeoutValue), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clock.clearTimeout(timer);
  }
}

/**
 * Creates the `ageVerifier` service from react-native-nitro-google-signin and the People API.
 * The Google session lasts for one check: its grant, tokens and account data are then removed.
 */
export function createAgeVerifier({
  googleSignIn,
  fetch,
  clock,
  connectivity,
  platform,
  webClientId,
  iosClientId,
}) {
  // On iOS, signing in without a client ID and its URL scheme raises a native exception.
  const requiredClientIds =
    platform === 'ios' ? [webClientId, iosClientId] : [webClientId];
  const isConfigured = requiredClientIds.every(clientId =>
    CLIENT_ID_PATTERN.test(clientId),
  );

  async function runCleanupStep(step) {
    try {
      await raceWithTimeout(clock, step(), CLEANUP_STEP_TIMEOUT_MS);
    } catch {
      // The remaining steps still run, and the next start repeats the cleanup.
    }
  }

  async function removeSession(accessToken) {
    if (accessToken) {
      await runCleanupStep(() =>
        googleSignIn.clearCachedAccessToken(accessToken),
      );
    }
    await runCleanupStep(() => {
      const session = googleSignIn.getCurrentUser();
      return session && googleSignIn.revokeAccess(session.user.id);
    });
    // On iOS only `signOut` clears a session that is unrevoked or left by an earlier process.
    // On Android `revokeAccess` signs out, and `signOut` alone would orphan the stored e-mail.
    if (platform === 'ios') {
      await runCleanupStep(() => googleSignIn.signOut());
    }
  }

  /** The library's rejections carry no code, so connectivity is the only available cause. */
  async function createSignInFailure() {
    return (await connectivity.isOnline())
      ? createFailure('sign_in_failed')
      : {status: 'offline'};
  }

  async function signIn() {
    googleSignIn.configure({webClientId, iosClientId, scopes: SCOPES});
    await googleSignIn.checkPlayServices();
    return googleSignIn.presentExplicitSignIn();
  }

  // Removes the session of a process that was killed during a check.
  let cleanup = isConfigured ? removeSession() : Promise.resolve();

  async function checkAge() {
    const abortController = new AbortController();
    let accessToken;

    async function requestAgeResult() {
      ({accessToken} = await googleSignIn.getTokens());
      return fetchAgeResult({
        fetch,
        accessToken,
        signal: abortController.signal,
      });
    }

    try {
      const {type} = await signIn();
      if (type === 'cancelled') {
        return createFailure('cancelled');
      }
      if (type !== 'success') {
        return await createSignInFailure();
      }
      // The timeout starts here, so the time spent in Google's dialog does not count.
      return await raceWithTimeout(
        clock,
        requestAgeResult(),
        AGE_CHECK_TIMEOUT_MS,
        createFailure('timeout'),
      );
    } catch {
      return await createSignInFailure();
    } finally {
      abortController.abort();
      // Not awaited: a slow revocation must not delay the result.
      cleanup = removeSession(accessToken);
    }
  }

  return {
    async verify() {
      if (!isConfigured) {
        return createFailure('not_configured');
      }
      if (!(await connectivity.isOnline())) {
        return {status: 'offline'};
      }
      // A cleanup that is still running would remove the new session.
      await cleanup;
      return checkAge();
    },
  };
}
