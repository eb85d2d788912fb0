const AGE_RANGES_URL =
  'https://people.googleapis.com/v1/people/me?personFields=ageRanges';
const MINOR_AGE_RANGE = 'LESS_THAN_EIGHTEEN';
const ADULT_AGE_RANGES = ['EIGHTEEN_TO_TWENTY', 'TWENTY_ONE_OR_OLDER'];

export function createFailure(reason) {
  return {status: 'fail', reason};
}

/** An account can have several entries. One minor entry outweighs every adult entry. */
function interpretAgeRanges(entries = []) {
  const ageRanges = entries.map(entry => entry.ageRange);
  if (ageRanges.includes(MINOR_AGE_RANGE)) {
    return {status: 'under18'};
  }
  if (ageRanges.some(ageRange => ADULT_AGE_RANGES.includes(ageRange))) {
    return {status: 'pass'};
  }
  return createFailure('age_unavailable');
}

/** Throws if `bodyText` is needed and does not have the documented structure. */
function interpretResponse(httpStatus, bodyText) {
  switch (httpStatus) {
    case 200:
      return interpretAgeRanges(JSON.parse(bodyText).ageRanges);
    case 403:
      // A missing scope and a disabled API share the status PERMISSION_DENIED.
      return /\bscopes?\b/i.test(JSON.parse(bodyText).error.message)
        ? createFailure('scope_denied')
        : createFailure('configuration_error');
    case 404:
      return createFailure('age_unavailable');
    default:
      return createFailure('service_error');
  }
}

/** Asks the People API for the age range of the owner of `accessToken`. Never rejects. */
export async function fetchAgeResult({fetch, accessToken, signal}) {
  let response;
  let bodyText;
  try {
    response = await fetch(AGE_RANGES_URL, {
      credentials: 'omit',
      // React Native ignores the `cache` option; only this header bypasses its disk cache.
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Cache-Control': 'no-store',
      },
      signal,
    });
    bodyText = await response.text();
  } catch {
    return {status: 'offline'};
  }

  try {
    return interpretResponse(response.status, bodyText);
  } catch {
    return createFailure('service_error');
  }
}
