// The phone's region decides the order of a date's parts and the 12- or 24-hour clock.
const formatParams = {
  value: {locale: Intl.DateTimeFormat().resolvedOptions().locale},
};

function isSameDay(timeMs, otherTimeMs) {
  return (
    new Date(timeMs).toDateString() === new Date(otherTimeMs).toDateString()
  );
}

export function formatTime(timeMs, t) {
  return t('dates.time', {value: timeMs, formatParams});
}

/** Returns the day and month of `timeMs`, with the year unless it is that of `nowMs`. */
export function formatDate(timeMs, nowMs, t) {
  const isSameYear =
    new Date(timeMs).getFullYear() === new Date(nowMs).getFullYear();
  return t(isSameYear ? 'dates.date' : 'dates.dateWithYear', {
    value: timeMs,
    formatParams,
  });
}

/** Returns "Today" or "Yesterday" for `timeMs`, which lies in the 24 hours before `nowMs`. */
export function formatDay(timeMs, nowMs, t) {
  return t(
    timeMs >= nowMs || isSameDay(timeMs, nowMs)
      ? 'dates.today'
      : 'dates.yesterday',
  );
}
