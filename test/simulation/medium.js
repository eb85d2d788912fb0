import {createDevice} from './device';
import {RELIABLE_MODEL} from './models';
import {createSeededRandom} from './seededRandom';
import {createSimulatedRadio} from './simulatedRadio';

/**
 * Returns a simulated room whose radios exchange real bytes. `model` comes from `models.js`.
 * On a virtual clock, equal seeds and equal calls give equal results.
 */
export function createMedium({clock, seed = 1, model = RELIABLE_MODEL}) {
  const devices = new Set();
  const devicesByRadio = new WeakMap();
  const trafficListeners = new Set();
  const random = createSeededRandom(`medium:${seed}`);
  const physics = model.createPhysics({clock, model, seed, random, devices});
  let handleCount = 0;

  const environment = {
    clock,
    model,
    physics,
    devices,
    // Advertising devices by handle.
    advertisers: new Map(),
    // Formed Wi-Fi Direct groups.
    groups: new Set(),

    createHandle() {
      handleCount += 1;
      return `handle-${handleCount}`;
    },

    reportTraffic(sender, receiver, channel, bytes) {
      for (const listener of trafficListeners) {
        listener({
          sender: sender.radio,
          receiver: receiver?.radio ?? null,
          channel,
          bytes,
        });
      }
    },
  };

  return {
    /** `options` is `{position: {x, y}, mtu, platform}`; each is optional. Positions are in metres. */
    addRadio(options) {
      const device = createDevice(options);
      device.radio = createSimulatedRadio(environment, device);
      devices.add(device);
      devicesByRadio.set(device.radio, device);
      physics.handleLayoutChange();
      return device.radio;
    },

    /** Returns the RSSI, in dBm, that the radio `receiver` reports for the radio `sender` in range. */
    getRssi: (receiver, sender) =>
      physics.getRssi(devicesByRadio.get(receiver), devicesByRadio.get(sender)),

    /**
     * Calls `listener({sender, receiver, channel, bytes})` for each beacon, GATT chunk and Wi-Fi
     * Direct message. A beacon has a null `receiver`, and its `bytes` are the ID as UTF-8.
     */
    subscribeToTraffic(listener) {
      trafficListeners.add(listener);
      return () => trafficListeners.delete(listener);
    },
  };
}
