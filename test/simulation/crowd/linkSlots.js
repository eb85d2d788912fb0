import parameters from '../radio-model.json';

const {maximumLinkCount, disconnectDelayMs} = parameters.connection;

/** Counts each controller's links. A closed link holds its slots for `disconnectDelayMs`. */
export function createLinkSlots(clock) {
  function addClosingLinks({central, peripheral}, count) {
    central.closingLinkCount += count;
    peripheral.closingLinkCount += count;
  }

  function getLinkCount(device) {
    return device.links.size + device.closingLinkCount;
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
