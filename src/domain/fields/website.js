import {MAX_WEBSITE_LENGTH} from '../limits';
import {getScheme, parseWebUrl} from './webUrl';

/** Returns `{value}` with `text` as an absolute ASCII URL, or `{error}`. */
export function normalizeWebsite(text) {
  if (text.length > MAX_WEBSITE_LENGTH) {
    return {error: 'too_long'};
  }
  const {url, error} = parseWebUrl(text);
  if (error) {
    return {error};
  }
  if (url.username || url.password) {
    // Without a scheme, `name@host` is an e-mail address.
    return {error: getScheme(text) ? 'credentials_in_url' : 'invalid_url'};
  }
  // A backslash takes two bytes in JSON, so `MAX_WEBSITE_LENGTH` would not bound the card.
  const value = url.href.replace(/\\/g, '%5C');
  return value.length > MAX_WEBSITE_LENGTH ? {error: 'too_long'} : {value};
}
