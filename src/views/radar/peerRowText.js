/** Returns the distinct types of the fields of `card`, in their order. */
export function getFieldTypes(card) {
  return [...new Set(card.fields.map(field => field.type))];
}

/** Returns the band and age of `row`, such as "Near · now". A null `band` means out of range. */
export function formatSignal({band, secondsSinceSeen}, t) {
  if (band === null) {
    return t('peer.outOfRange');
  }
  const bandName = t(`peer.bands.${band}`);
  return secondsSinceSeen === 0
    ? t('radar.row.seenNow', {band: bandName})
    : t('radar.row.seenAgo', {band: bandName, seconds: secondsSinceSeen});
}

/**
 * Returns the accessible name of `row`: name, band, shared interests and links. It leaves out the
 * age, because a screen reader repeats a focused name whenever it changes.
 */
export function describePeerRow({card, band, suffix, isSaved}, sharedIds, t) {
  const separator = t('radar.row.separator');
  const interests = sharedIds.map(id => t(`interests.names.${id}`));
  const links = getFieldTypes(card).map(type => t(`fields.types.${type}`));
  return [
    card.username,
    suffix && t('peer.suffix', {suffix}),
    isSaved && t('peer.saved'),
    band ? t(`peer.bands.${band}`) : t('peer.outOfRange'),
    interests.length > 0 &&
      t('radar.row.sharedInterests', {names: interests.join(separator)}),
    links.length > 0 && t('radar.row.links', {names: links.join(separator)}),
  ]
    .filter(Boolean)
    .join(separator);
}
