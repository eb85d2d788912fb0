import {
  buildAgeResponse,
  buildResponse,
  createPendingPromise,
  setUpAgeCheck,
} from './doubles/ageCheck';
import {ACCESS_TOKEN} from './doubles/googleSignIn';

function buildFailure(reason) {
  return {status: 'fail', reason};
}

function buildErrorResponse(code, message) {
  return buildResponse(code, {error: {code, message}});
}

async function verifyWithResponse(response) {
  const {ageVerifier, fetch} = setUpAgeCheck();
  fetch.mockResolvedValue(response);
  return ageVerifier.verify();
}

describe('People API responses', () => {
  test.each([
    [['LESS_THAN_EIGHTEEN'], {status: 'under18'}],
    [['TWENTY_ONE_OR_OLDER', 'LESS_THAN_EIGHTEEN'], {status: 'under18'}],
    [['EIGHTEEN_TO_TWENTY'], {status: 'pass'}],
    [['TWENTY_ONE_OR_OLDER'], {status: 'pass'}],
    [['AGE_RANGE_UNSPECIFIED', 'EIGHTEEN_TO_TWENTY'], {status: 'pass'}],
    [[], buildFailure('age_unavailable')],
    [['AGE_RANGE_UNSPECIFIED'], buildFailure('age_unavailable')],
    [['A_FUTURE_VALUE'], buildFailure('age_unavailable')],
  ])('the age ranges %j give %j', async (ageRanges, expectedResult) => {
    const result = await verifyWithResponse(buildAgeResponse(...ageRanges));

    expect(result).toEqual(expectedResult);
  });

  test.each([
    [404, 'Requested entity was not found.', 'age_unavailable'],
    [403, 'Request had insufficient authentication scopes.', 'scope_denied'],
    [403, 'People API has not been used in project 1', 'configuration_error'],
    [401, 'Request had invalid authentication credentials.', 'service_error'],
    [429, 'Quota exceeded.', 'service_error'],
    [500, 'Internal error encountered.', 'service_error'],
    [503, 'The service is currently unavailable.', 'service_error'],
  ])('HTTP %i "%s" fails with %s', async (code, message, reason) => {
    const result = await verifyWithResponse(buildErrorResponse(code, message));

    expect(result).toEqual(buildFailure(reason));
  });

  test.each([
    ['{"resourceName": "people/1"}', 'age_unavailable'],
    ['{"ageRange": "TWENTY_ONE_OR_OLDER"}', 'age_unavailable'],
    ['{"ageRanges": "TWENTY_ONE_OR_OLDER"}', 'service_error'],
    ['<html>Sign in to Wi-Fi</html>', 'service_error'],
    ['null', 'service_error'],
  ])('HTTP 200 with the body %s fails with %s', async (body, reason) => {
    const result = await verifyWithResponse(buildResponse(200, body));

    expect(result).toEqual(buildFailure(reason));
  });

  test('a network error gives offline', async () => {
    const {ageVerifier, fetch} = setUpAgeCheck();
    fetch.mockRejectedValue(new TypeError('Network request failed'));

    expect(await ageVerifier.verify()).toEqual({status: 'offline'});
  });

  test('the only request asks for the age range and bypasses the cache', async () => {
    const {ageVerifier, fetch} = setUpAgeCheck();

    await ageVerifier.verify();

    expect(fetch.mock.calls).toEqual([
      [
        'https://people.googleapis.com/v1/people/me?personFields=ageRanges',
        expect.objectContaining({
          headers: {
            Authorization: `Bearer ${ACCESS_TOKEN}`,
            'Cache-Control': 'no-store',
          },
        }),
      ],
    ]);
  });
});

describe('sign-in', () => {
  test.each([
    ['cancelled', 'cancelled'],
    ['noSavedCredentialFound', 'sign_in_failed'],
  ])('the result type %s fails with %s', async (type, reason) => {
    const {ageVerifier, googleSignIn} = setUpAgeCheck();
    googleSignIn.presentExplicitSignIn.mockResolvedValue({type, data: null});

    expect(await ageVerifier.verify()).toEqual(buildFailure(reason));
  });

  test.each([
    'configure',
    'checkPlayServices',
    'presentExplicitSignIn',
    'getTokens',
  ])('an error from %s fails with sign_in_failed', async methodName => {
    const {ageVerifier, googleSignIn} = setUpAgeCheck();
    googleSignIn[methodName].mockImplementation(() => {
      throw new Error('Native error');
    });

    expect(await ageVerifier.verify()).toEqual(buildFailure('sign_in_failed'));
  });

  test('a rejection after the connection is lost gives offline', async () => {
    const {ageVerifier, connectivity, googleSignIn} = setUpAgeCheck();
    googleSignIn.presentExplicitSignIn.mockImplementation(async () => {
      connectivity.isOnline.mockResolvedValue(false);
      throw new Error('Credential request failed.');
    });

    expect(await ageVerifier.verify()).toEqual({status: 'offline'});
  });

  test('gives offline without opening the dialog when disconnected', async () => {
    const {ageVerifier, connectivity, googleSignIn} = setUpAgeCheck();
    connectivity.isOnline.mockResolvedValue(false);

    expect(await ageVerifier.verify()).toEqual({status: 'offline'});
    expect(googleSignIn.presentExplicitSignIn).not.toHaveBeenCalled();
  });

  test('requests only the profile and age range scopes', async () => {
    const {ageVerifier, googleSignIn} = setUpAgeCheck();

    await ageVerifier.verify();

    expect(googleSignIn.configure.mock.calls[0][0].scopes).toEqual([
      'https://www.googleapis.com/auth/userinfo.profile',
      'https://www.googleapis.com/auth/profile.agerange.read',
    ]);
  });
});

describe('configuration', () => {
  test.each([
    {platform: 'android', webClientId: ''},
    {platform: 'android', webClientId: 'YOUR_CLIENT_ID'},
    {platform: 'ios', webClientId: ''},
    {platform: 'ios', iosClientId: ''},
  ])('%j fails with not_configured before sign-in', async options => {
    const {ageVerifier, googleSignIn} = setUpAgeCheck(options);

    expect(await ageVerifier.verify()).toEqual(buildFailure('not_configured'));
    expect(googleSignIn.configure).not.toHaveBeenCalled();
  });

  test('Android needs no iOS client ID', async () => {
    const {ageVerifier} = setUpAgeCheck({iosClientId: ''});

    expect(await ageVerifier.verify()).toEqual({status: 'pass'});
  });
});

describe('timeout', () => {
  function delayResult(clock, mockFunction, delayMs) {
    const implementation = mockFunction.getMockImplementation();
    mockFunction.mockImplementation(() =>
      new Promise(resolve => clock.setTimeout(resolve, delayMs)).then(
        implementation,
      ),
    );
  }

  test.each([
    [19999, {status: 'pass'}],
    [20001, buildFailure('timeout')],
  ])('a response after %i ms gives %j', async (delayMs, expectedResult) => {
    const {ageVerifier, clock, fetch} = setUpAgeCheck();
    delayResult(clock, fetch, delayMs);

    const result = ageVerifier.verify();
    await clock.advance(delayMs);

    expect(await result).toEqual(expectedResult);
  });

  test('covers the token request', async () => {
    const {ageVerifier, clock, googleSignIn} = setUpAgeCheck();
    googleSignIn.getTokens.mockImplementation(createPendingPromise);

    const result = ageVerifier.verify();
    await clock.advance(20000);

    expect(await result).toEqual(buildFailure('timeout'));
  });

  test('aborts the request', async () => {
    const {ageVerifier, clock, fetch} = setUpAgeCheck();
    fetch.mockImplementation(createPendingPromise);

    ageVerifier.verify();
    await clock.advance(20000);

    expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
  });

  test("excludes the time spent in Google's dialog", async () => {
    const {ageVerifier, clock, googleSignIn} = setUpAgeCheck();
    delayResult(clock, googleSignIn.presentExplicitSignIn, 120000);

    const result = ageVerifier.verify();
    await clock.advance(120000);

    expect(await result).toEqual({status: 'pass'});
  });
});
