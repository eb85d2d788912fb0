import {HOUR_MS, MINUTE_MS} from '../../../src/domain/limits';
import {formatDate, formatTimeOfDay} from '../formatTime';
import {MAX_SAMPLE_COUNT, NAMED_CARDS} from '../people/sampleCards';
import {Row, Section, SelectRow} from './controls';
import {PersonRow} from './PersonRow';

const SAMPLE_COUNTS = [0, 6, 20, 100, MAX_SAMPLE_COUNT];
const COLOR_SCHEMES = {'light dark': 'System', light: 'Light', dark: 'Dark'};
const SKIP_DURATIONS_MS = {
  '+1 min': MINUTE_MS,
  '+15 min': 15 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+24 h': 24 * HOUR_MS,
};

export function RoomControls({
  preview,
  status,
  colorScheme,
  onColorSchemeChange,
}) {
  return (
    <>
      <Section title="Both phones">
        <SelectRow
          icon="theme-light-dark"
          label="Appearance"
          options={COLOR_SCHEMES}
          value={colorScheme}
          onChange={onColorSchemeChange}
        />
        <Row
          as="div"
          icon="clock-outline"
          label={`${formatDate(status.timeMs)}, ${formatTimeOfDay(status.timeMs)}`}
        >
          {status.isClockAhead && (
            <button className="chip is-muted" onClick={preview.resetClock}>
              Real time
            </button>
          )}
        </Row>
        <div className="choices" role="group" aria-label="Skip time">
          {Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
            <button
              key={label}
              className="chip"
              onClick={() => preview.skipTime(durationMs)}
            >
              {label}
            </button>
          ))}
        </div>
      </Section>
      <Section title="Sample people">
        <Row
          as="div"
          icon="account-multiple-outline"
          label={`${status.sampleCount} in the room`}
        />
        <div className="choices" role="group" aria-label="Number of people">
          {SAMPLE_COUNTS.map(count => (
            <button
              key={count}
              className="chip"
              aria-pressed={count === status.sampleCount}
              onClick={() => preview.crowd.resize(count)}
            >
              {count}
            </button>
          ))}
        </div>
        {NAMED_CARDS.map((sampleCard, index) => (
          <PersonRow
            key={sampleCard.username}
            preview={preview}
            sampleCard={sampleCard}
            presence={status.presences[index]}
            phoneStatuses={status.phones}
          />
        ))}
      </Section>
      <p className="note">
        A person who leaves stays on the radar for 60 seconds. Portraits:
        Notionists by Zoish (CC0), drawn with DiceBear.
      </p>
    </>
  );
}
