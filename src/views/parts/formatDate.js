import {HOUR_MS, MINUTE_MS} from '../../domain/limits';

let phoneLocale;

/** The phone's region decides the order of a date's parts and the 12- or 24-hour clock. */
function formatInPhoneLocale(key, timeMs, t) {
  // Hermes builds a formatter through the OS, which is too slow for start-up or for every call.
  phoneLocale ??= new Intl.DateTimeFormat().resolvedOptions().locale;
  return t(key, {value: timeMs, formatParams: {value: {locale: phoneLocale}}});
}

function isSameDay(timeMs, otherTimeMs) {
  return (
    new Date(timeMs).toDateString() === new Date(otherTimeMs).toDateString()
  );
}

export function formatTime(timeMs, t) {
  return formatInPhoneLocale('dates.time', timeMs, t);
}

/** Returns the day and month of `timeMs`, with the year unless it is that of `nowMs`. */
export function formatDate(timeMs, nowMs, t) {
  const isSameYear =
    new Date(timeMs).getFullYear() === new Date(nowMs).getFullYear();
  return formatInPhoneLocale(
    isSameYear ? 'dates.date' : 'dates.dateWithYear',
    timeMs,
    t,
  );
}

/** Returns "Today" or "Yesterday" for `timeMs`, which lies in the 24 hours before `nowMs`. */
export function formatDay(timeMs, nowMs, t) {
  return t(
    timeMs >= nowMs || isSameDay(timeMs, nowMs)
      ? 'dates.today'
      : 'dates.yesterday',
  );
}

/** Returns how long ago an event was, such as "5 min ago". A negative `ageMs` counts as now. */
export function formatAge(ageMs, t) {
  if (ageMs < MINUTE_MS) {
    return t('dates.age.now');
  }
  return ageMs < HOUR_MS
    ? t('dates.age.minutes', {minutes: Math.floor(ageMs / MINUTE_MS)})
    : t('dates.age.hours', {hours: Math.floor(ageMs / HOUR_MS)});
}
