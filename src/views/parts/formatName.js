/** Returns `username`, followed by the `suffix` that tells namesakes apart if there is one. */
export function formatName(username, suffix, t) {
  return suffix ? `${username} ${t('peer.suffix', {suffix})}` : username;
}
