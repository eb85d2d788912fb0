import {countCodePoints, normalizeForParsing} from '../text';
import {decodePercentEscapes} from './pastedText';
import {getScheme, parseWebUrl} from './webUrl';

const STARTS_WITH_HOST_AND_PATH = /^(?:\/\/)?[^/@ .]+\.[^/@ ]+\/./;

function validateHandle(network, text) {
  const handle = normalizeForParsing(decodePercentEscapes(text).toLowerCase())
    .replace(network.handlePrefix, '')
    .replace(/\/$/, '');
  if (handle === '') {
    return {error: 'empty'};
  }
  if (
    network.hostPattern.test(handle) ||
    network.reservedHandlePattern.test(handle)
  ) {
    return {error: 'not_a_profile_url'};
  }
  if (!network.handlePattern.test(handle)) {
    return {error: 'invalid_character'};
  }
  const length = countCodePoints(handle);
  if (length < network.minHandleLength) {
    return {error: 'too_short'};
  }
  return length > network.maxHandleLength
    ? {error: 'too_long'}
    : {value: handle};
}

function normalizeProfileUrl(network, text) {
  const {url, error} = parseWebUrl(text);
  if (error) {
    return {error};
  }
  if (!network.hostPattern.test(url.hostname)) {
    return {error: 'unexpected_host'};
  }
  const location = url.hostname + url.pathname + url.search + url.hash;
  const match = network.profileUrlPatterns
    .map(pattern => pattern.exec(location))
    .find(Boolean);
  return match
    ? validateHandle(network, match[1])
    : {error: 'not_a_profile_url'};
}

/**
 * Returns `{value}` with the lower-case handle in `text`, or `{error}`. `text` is a
 * handle or a profile URL of `network`, one of the constants in `socialNetworks.js`.
 */
export function normalizeHandle(network, text) {
  const isUrl =
    getScheme(text) !== null || STARTS_WITH_HOST_AND_PATH.test(text);
  return isUrl
    ? normalizeProfileUrl(network, text)
    : validateHandle(network, text);
}
