export const formatTimeOfDay = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
}).format;

export const formatDate = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'long',
}).format;
