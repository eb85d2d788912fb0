import {SECOND_MS} from '../../src/domain/limits';

const REPORTED_EVENT_COUNT = 25;

/** Counts the events of a run, and keeps the first violation with the events that led to it. */
export function createEventLog(clock) {
  const events = [];
  const counts = {};
  let violation = null;

  function formatTime() {
    return `${(clock.getMonotonicTimeMs() / SECOND_MS).toFixed(3)} s`;
  }

  function countEvent(name) {
    counts[name] = (counts[name] ?? 0) + 1;
  }

  return {
    countEvent,

    addEvent(phoneName, name) {
      countEvent(name);
      events.push({phoneName, text: `  ${formatTime()}  ${phoneName} ${name}`});
    },

    /** `phoneName` is null when the violation belongs to no single phone. */
    addViolation(phoneName, message) {
      const lines = events
        .filter(event => phoneName === null || event.phoneName === phoneName)
        .slice(-REPORTED_EVENT_COUNT)
        .map(event => event.text);
      violation ??= [
        `At ${formatTime()}, ${phoneName ?? 'the process'}: ${message}`,
        'Preceding events:',
        ...lines,
      ].join('\n');
    },

    getReport: () => ({violation, counts}),
  };
}
