import {MAX_EMAIL_LENGTH} from '../limits';
import {decodePercentEscapes} from './pastedText';
import {isDomainName, parseWebUrl} from './webUrl';

const MAX_LOCAL_PART_LENGTH = 64;
const ADDRESS_WITH_DISPLAY_NAME = /^(?:"[^"]*" ?|[^<>@]*)<([^<>]*)>$/;
// Outlook's plain text repeats a linked address: `address<mailto:address>`.
const REPEATED_ADDRESS = /^([^ <>]+) ?<(?:mailto:)?\1>$/i;
const MAILTO_URL = /^mailto: ?([^?]*)/i;
// An atom of RFC 5322 without `?`, `&` and `/`, which are URL syntax.
const ATOM = /^[\w!#$%'*+=^`{|}~-]+$/;
const URL_SYNTAX = /[/\\?#:%]/;

/** Returns the address in `Name <address>` or in a `mailto:` URL, else `text`. */
function extractAddress(text) {
  const match =
    REPEATED_ADDRESS.exec(text) ?? ADDRESS_WITH_DISPLAY_NAME.exec(text);
  const address = match?.[1].trim() ?? text;
  const mailtoMatch = MAILTO_URL.exec(address);
  return mailtoMatch ? decodePercentEscapes(mailtoMatch[1]) : address;
}

function isLocalPart(text) {
  return (
    text.length <= MAX_LOCAL_PART_LENGTH &&
    text.split('.').every(atom => ATOM.test(atom))
  );
}

/** Returns `domain` in lower-case ASCII (Punycode), or null if it is not a domain name. */
function toAsciiDomain(domain) {
  if (isDomainName(domain)) {
    return domain;
  }
  return URL_SYNTAX.test(domain)
    ? null
    : (parseWebUrl(domain).url?.hostname ?? null);
}

/** Returns `{value}` with the one address in `text`, or `{error}`. The local part keeps its case. */
export function normalizeEmailAddress(text) {
  const address = extractAddress(text);
  if (address.length > MAX_EMAIL_LENGTH) {
    return {error: 'too_long'};
  }
  // Phone keyboards replace the apostrophe with U+2019.
  const parts = address.replace(/’/g, "'").split('@');
  const domain =
    parts.length === 2 && isLocalPart(parts[0])
      ? toAsciiDomain(parts[1])
      : null;
  // A URL's host may hold an underscore, and a mail domain may not (RFC 5321).
  if (domain === null || domain.includes('_')) {
    return {error: 'invalid_email'};
  }
  const value = `${parts[0]}@${domain}`;
  return value.length > MAX_EMAIL_LENGTH ? {error: 'too_long'} : {value};
}
