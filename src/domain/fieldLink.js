import {formatPhoneNumber} from './fields/phoneNumber';
import {normalizeFieldValue} from './fieldValue';

function buildMailtoUrl(address) {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

/** The HTTPS URLs open the network's app if it is installed, else the browser. */
const URL_BUILDERS = new Map([
  ['instagram', handle => `https://www.instagram.com/${handle}/`],
  [
    'linkedin',
    handle => `https://www.linkedin.com/in/${encodeURIComponent(handle)}`,
  ],
  ['whatsapp', number => `https://wa.me/${number.slice(1)}`],
  ['email', buildMailtoUrl],
  ['x', handle => `https://x.com/${handle}`],
  ['website', url => url],
]);

/**
 * Returns the `http`, `https` or `mailto` URL that a field opens, or null if the field
 * is plain text. Validates `value` again, because the OS opens any scheme.
 */
export function getFieldUrl({type, value}) {
  const buildUrl = URL_BUILDERS.get(type);
  const result = normalizeFieldValue(type, value);
  return buildUrl && !result.error ? buildUrl(result.value) : null;
}

/** Returns the text that shows a normalized field. A domain stays in Punycode, which exposes look-alikes. */
export function formatFieldValue({type, value}) {
  switch (type) {
    case 'whatsapp':
      return formatPhoneNumber(value);
    case 'website':
      return value.replace(/^https:\/\//, '').replace(/\/$/, '');
    default:
      return value;
  }
}
