import {
  buildAgeResponse,
  createPendingPromise,
  setUpAgeCheck,
} from './doubles/ageCheck';
import {createGoogleSignInDouble} from './doubles/googleSignIn';

const LONGER_THAN_ALL_TIMEOUTS_MS = 60000;

async function runCheckToEnd({ageVerifier, clock, googleSignIn}) {
  ageVerifier.verify();
  await clock.advance(LONGER_THAN_ALL_TIMEOUTS_MS);
  return googleSignIn.controls.listRemainingData();
}

describe.each(['android', 'ios'])('on %s', platform => {
  test.each(['TWENTY_ONE_OR_OLDER', 'LESS_THAN_EIGHTEEN'])(
    'leaves no token, e-mail or grant after the answer %s',
    async ageRange => {
      const ageCheck = setUpAgeCheck({platform});
      ageCheck.fetch.mockResolvedValue(buildAgeResponse(ageRange));

      expect(await runCheckToEnd(ageCheck)).toEqual([]);
    },
  );

  test('leaves nothing after a timeout', async () => {
    const ageCheck = setUpAgeCheck({platform});
    ageCheck.fetch.mockImplementation(createPendingPromise);

    expect(await runCheckToEnd(ageCheck)).toEqual([]);
  });

  test('removes an account stored before a dismissed consent dialog', async () => {
    const ageCheck = setUpAgeCheck({platform});
    const {googleSignIn} = ageCheck;
    googleSignIn.presentExplicitSignIn.mockImplementation(async () => {
      googleSignIn.controls.storeAccount();
      throw new Error('Authorization was cancelled.');
    });

    expect(await runCheckToEnd(ageCheck)).toEqual([]);
  });

  test('removes the local data when the revocation fails', async () => {
    const ageCheck = setUpAgeCheck({platform});
    ageCheck.googleSignIn.controls.isRevocationFailing = true;

    expect(await runCheckToEnd(ageCheck)).toEqual(['hasGrant']);
  });

  test('revokes the grant when clearing the token never settles', async () => {
    const ageCheck = setUpAgeCheck({platform});
    const {clearCachedAccessToken} = ageCheck.googleSignIn;
    clearCachedAccessToken.mockImplementation(createPendingPromise);

    expect(await runCheckToEnd(ageCheck)).toEqual(['hasCachedToken']);
  });

  test('removes the account of a killed process at the next start', async () => {
    const googleSignIn = createGoogleSignInDouble(platform);
    googleSignIn.controls.simulateKilledCheck();

    const {clock} = setUpAgeCheck({platform, googleSignIn});
    await clock.advance(0);

    expect(googleSignIn.controls.listRemainingData()).toEqual([]);
  });
});

test('Android retries a revocation that could not run without an Activity', async () => {
  const googleSignIn = createGoogleSignInDouble('android');
  googleSignIn.controls.simulateKilledCheck();
  googleSignIn.revokeAccess.mockRejectedValueOnce(new Error('No Activity.'));

  await setUpAgeCheck({googleSignIn}).clock.advance(0);
  await setUpAgeCheck({googleSignIn}).clock.advance(0);

  expect(googleSignIn.controls.listRemainingData()).toEqual([]);
});

test('a slow revocation does not delay the result', async () => {
  const {ageVerifier, googleSignIn} = setUpAgeCheck();
  googleSignIn.revokeAccess.mockImplementation(createPendingPromise);

  expect(await ageVerifier.verify()).toEqual({status: 'pass'});
});

test('a retry signs in only after the previous cleanup ends', async () => {
  const {ageVerifier, clock, googleSignIn} = setUpAgeCheck();
  googleSignIn.revokeAccess.mockImplementationOnce(createPendingPromise);
  await ageVerifier.verify();

  ageVerifier.verify();
  await clock.advance(1000);

  expect(googleSignIn.presentExplicitSignIn).toHaveBeenCalledTimes(1);
});

test('leaves no timer after a check', async () => {
  const {ageVerifier, clock} = setUpAgeCheck();

  await ageVerifier.verify();
  await clock.advance(0);

  expect(clock.getTimerCount()).toBe(0);
});
