import {useCallback, useState} from 'react';
import {MINUTE_MS} from '../../../src/domain/limits';
import favicon from '../favicon.svg';
import {NAMED_CARDS} from '../people/sampleCards';
import {usePolledValue} from '../usePolledValue';
import {PhoneControls} from './PhoneControls';
import {PhoneFrame} from './PhoneFrame';
import {RoomControls} from './RoomControls';
import './page.css';
import './panel.css';

async function readPreviewStatus({clock, crowd, phones, isClockAhead}) {
  return {
    // Whole minutes, so that an idle page does not render at each poll.
    timeMs: Math.floor(clock.getTimeMs() / MINUTE_MS) * MINUTE_MS,
    isClockAhead: isClockAhead(),
    sampleCount: crowd.getCount(),
    presences: NAMED_CARDS.map(({username}) => {
      const person = crowd.getPerson(username);
      return person ? {thumb: person.card.thumb} : null;
    }),
    phones: await Promise.all(phones.map(phone => phone.readStatus())),
  };
}

export function PreviewPage({preview}) {
  const {phones} = preview;
  const status = usePolledValue(
    useCallback(() => readPreviewStatus(preview), [preview]),
  );
  const [tabIndex, setTabIndex] = useState(0);
  const [colorScheme, setColorScheme] = useState('light dark');
  const tabNames = [...phones.map(phone => phone.name), 'Room'];

  if (!status) {
    return null;
  }
  return (
    <div className="page" style={{colorScheme}}>
      <main>
        {phones.map((phone, index) => (
          <PhoneFrame
            key={phone.name}
            phone={phone}
            status={status.phones[index]}
            timeMs={status.timeMs}
            colorScheme={colorScheme}
          />
        ))}
      </main>
      <aside aria-label="Simulation controls">
        <header>
          <img src={favicon} alt="" />
          <div>
            <h1>Hereabouts preview</h1>
            <p>The real app on simulated phones</p>
          </div>
        </header>
        <div role="tablist">
          {tabNames.map((name, index) => (
            <button
              key={name}
              role="tab"
              aria-selected={index === tabIndex}
              onClick={() => setTabIndex(index)}
            >
              {name}
            </button>
          ))}
        </div>
        <div role="tabpanel" aria-label={tabNames[tabIndex]}>
          {tabIndex < phones.length ? (
            <PhoneControls
              phone={phones[tabIndex]}
              status={status.phones[tabIndex]}
            />
          ) : (
            <RoomControls
              preview={preview}
              status={status}
              colorScheme={colorScheme}
              onColorSchemeChange={setColorScheme}
            />
          )}
        </div>
      </aside>
    </div>
  );
}
