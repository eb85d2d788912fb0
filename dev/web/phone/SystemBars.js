import {useCallback} from 'react';
import {BluetoothState} from '../../../src/domain/radio';
import {formatTimeOfDay} from '../formatTime';
import {Glyph} from '../Glyph';
import {usePolledValue} from '../usePolledValue';

/** The status bar and home indicator, drawn over the app as on an edge-to-edge phone. */
export function SystemBars({services}) {
  const readStatus = useCallback(
    async () => ({
      time: formatTimeOfDay(services.clock.getTimeMs()),
      bluetoothState: await services.radio.getBluetoothState(),
      isOnline: await services.connectivity.isOnline(),
    }),
    [services],
  );
  const status = usePolledValue(readStatus);

  return (
    status && (
      <div aria-hidden>
        <div className="status-bar">
          <time>{status.time}</time>
          {status.bluetoothState === BluetoothState.POWERED_ON && (
            <Glyph name="bluetooth" />
          )}
          <Glyph name={status.isOnline ? 'wifi' : 'airplane'} />
          <Glyph name="battery-80" />
        </div>
        <div className="home-indicator" />
      </div>
    )
  );
}
