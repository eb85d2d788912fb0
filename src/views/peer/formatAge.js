import {HOUR_MS, MINUTE_MS} from '../../domain/limits';

/** Returns how long ago an event was, such as "5 min ago". A negative `ageMs` counts as now. */
export function formatAge(ageMs, t) {
  if (ageMs < MINUTE_MS) {
    return t('peer.age.now');
  }
  return ageMs < HOUR_MS
    ? t('peer.age.minutes', {minutes: Math.floor(ageMs / MINUTE_MS)})
    : t('peer.age.hours', {hours: Math.floor(ageMs / HOUR_MS)});
}
