// React Native's global `URL` does not implement the WHATWG parser.
import URL from 'core-js-pure/actual/url';

// The lookahead excludes `host:port`.
const SCHEME = /^([a-z][a-z\d+.-]*):(?!\d{1,5}(?:[/?#]|$))/i;
const DOMAIN_LABEL = /^(?!-)[a-z\d_-]{1,63}$/;
const TOP_LEVEL_DOMAIN = /^(?:[a-z]{2,}|xn--[a-z\d-]+)$/;

/** Returns the lower-case URL scheme of `text`, or null if it has none. */
export function getScheme(text) {
  return SCHEME.exec(text)?.[1].toLowerCase() ?? null;
}

/** Returns whether `hostname` is a lower-case ASCII domain name. An IP address is not. */
export function isDomainName(hostname) {
  const labels = hostname.split('.');
  return (
    labels.length >= 2 &&
    labels.every(label => DOMAIN_LABEL.test(label) && !label.endsWith('-')) &&
    TOP_LEVEL_DOMAIN.test(labels[labels.length - 1])
  );
}

/**
 * Parses `text` as an HTTP or HTTPS URL on a domain name; the default scheme is HTTPS.
 * Returns `{url}` or `{error: 'unsupported_scheme' | 'invalid_url'}`.
 */
export function parseWebUrl(text) {
  const scheme = getScheme(text);
  if (scheme !== null && scheme !== 'http' && scheme !== 'https') {
    return {error: 'unsupported_scheme'};
  }
  const url = text.includes(' ')
    ? null
    : URL.parse(scheme ? text : `https://${text}`);
  return url && isDomainName(url.hostname) ? {url} : {error: 'invalid_url'};
}
