// The default metadata checks only lengths, and accepts a truncated German mobile number.
import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {decodePercentEscapes} from './pastedText';
import {getScheme, parseWebUrl} from './webUrl';

const DECIMAL_DIGIT = /\p{Nd}/u;
const NON_ASCII_DECIMAL_DIGIT = /(?!\d)\p{Nd}/gu;
// U+2212 is the minus sign; Japanese keyboards type U+30FC for a hyphen.
const SEPARATOR = /[ ./()[\]·\u2212\u30fc\p{Pd}]/gu;
const TEL_PREFIX = /^tel:/i;
const STARTS_WITH_HOSTNAME = /^[a-z][a-z\d-]*\.[a-z]/i;
const WHATSAPP_HOST = /^(?:[a-z]+\.)?(?:wa\.me|wa\.link|whatsapp\.com)$/;
// WhatsApp still shows the mobile prefix 1 that Mexico removed in 2019.
const MEXICAN_MOBILE_PREFIX = /^\+521(?=\d{10}$)/;

/** Unicode encodes the digits of each script consecutively, from zero to nine. */
function getDigitValue(digit) {
  const codePoint = digit.codePointAt(0);
  let firstCodePoint = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(firstCodePoint - 1))) {
    firstCodePoint -= 1;
  }
  return (codePoint - firstCodePoint) % 10;
}

function normalizeDialString(text) {
  const digits = text
    .replace(NON_ASCII_DECIMAL_DIGIT, getDigitValue)
    .replace(SEPARATOR, '')
    .replace(/^\+?00/, '+')
    .replace(MEXICAN_MOBILE_PREFIX, '+52');
  if (/^\d+$/.test(digits)) {
    return {error: 'missing_country_code'};
  }
  const phoneNumber = /^\+\d+$/.test(digits)
    ? parsePhoneNumberFromString(digits, {extract: false})
    : null;
  return phoneNumber?.isValid()
    ? {value: phoneNumber.number}
    : {error: 'invalid_phone_number'};
}

/** Reads `wa.me/<number>` and `whatsapp.com/send?phone=<number>`, which omit the plus sign. */
function normalizeChatUrl(text) {
  const {url, error} = parseWebUrl(text);
  if (error) {
    return {error};
  }
  if (!WHATSAPP_HOST.test(url.hostname)) {
    return {error: 'unexpected_host'};
  }
  const pathNumber = url.hostname.endsWith('wa.me')
    ? decodePercentEscapes(url.pathname.slice(1))
    : '';
  const number = (url.searchParams.get('phone') ?? pathNumber).trim();
  if (!/^[+(\d]/.test(number)) {
    return {error: 'not_a_profile_url'};
  }
  return normalizeDialString(/^[1-9]/.test(number) ? `+${number}` : number);
}

/** Returns `{value}` with the international number in `text` in E.164 form, or `{error}`. */
export function normalizePhoneNumber(text) {
  if (TEL_PREFIX.test(text)) {
    return normalizeDialString(
      decodePercentEscapes(text.replace(TEL_PREFIX, '')),
    );
  }
  const isUrl = getScheme(text) !== null || STARTS_WITH_HOSTNAME.test(text);
  return isUrl ? normalizeChatUrl(text) : normalizeDialString(text);
}

/** Returns the E.164 `number` with the spacing of its country. */
export function formatPhoneNumber(number) {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
