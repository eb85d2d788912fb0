import parameters from '../radio-model.json';

const {maximumLinkCount, disconnectDelayMs} = parameters.connection;

/** Counts each controller's links. A closed link holds its slots for `disconnectDelayMs`. */
export function createLinkSlots(clock) {
  const closingLinkCounts = new WeakMap();

  function addClosingLinks({central, peripheral}, count) {
    for (const device of [central, peripheral]) {
      closingLinkCounts.set(
        device,
        (closingLinkCounts.get(device) ?? 0) + count,
      );
    }
  }

  function getLinkCount(device) {
    return device.links.size + (closingLinkCounts.get(device) ?? 0);
  }

  return {
    getLinkCount,
    canInitiate: device => getLinkCount(device) < maximumLinkCount,
    canAccept: device =>
      getLinkCount(device) + (device.attempt ? 1 : 0) < maximumLinkCount,

    releaseSlots(link) {
      addClosingLinks(link, 1);
      clock.setTimeout(() => addClosingLinks(link, -1), disconnectDelayMs);
    },
  };
}
