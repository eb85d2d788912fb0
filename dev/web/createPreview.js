import {createPreviewClock} from './createPreviewClock';
import {createPreviewMedium} from './createPreviewMedium';
import {createPreviewPhone} from './device/createPreviewPhone';
import {createCrowd} from './people/createCrowd';
import {PHONE_B_CARD} from './people/sampleCards';

const CLOCK_OFFSET_STORAGE_KEY = 'clockOffsetMs';
const INITIAL_SAMPLE_COUNT = 6;

function readClockOffsetMs() {
  return Number(localStorage.getItem(CLOCK_OFFSET_STORAGE_KEY));
}

/** Returns the simulated room: one clock and one medium, shared by two phones and the sample people. */
export function createPreview() {
  const clock = createPreviewClock(Date.now() + readClockOffsetMs());
  const medium = createPreviewMedium(clock);
  const crowd = createCrowd({clock, medium});
  crowd.resize(INITIAL_SAMPLE_COUNT);

  return {
    clock,
    crowd,
    phones: [
      {name: 'Phone A', position: {x: 0, y: 0}},
      {name: 'Phone B', position: {x: 0.5, y: 0}, sampleCard: PHONE_B_CARD},
    ].map(options => createPreviewPhone({...options, clock, medium})),
    skipTime(durationMs) {
      localStorage.setItem(
        CLOCK_OFFSET_STORAGE_KEY,
        readClockOffsetMs() + durationMs,
      );
      clock.skipTime(durationMs);
    },
    isClockAhead: () => readClockOffsetMs() > 0,
    resetClock() {
      localStorage.removeItem(CLOCK_OFFSET_STORAGE_KEY);
      window.location.reload();
    },
  };
}
