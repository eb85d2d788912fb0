export function formatTimeOfDay(timeMs) {
  return new Date(timeMs).toLocaleTimeString('en-GB', {timeStyle: 'short'});
}

export function formatDate(timeMs) {
  return new Date(timeMs).toLocaleDateString('en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'long',
  });
}
