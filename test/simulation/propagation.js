import parameters from './radio-model.json';

const RANGE_METERS = 50;
const MIN_DISTANCE_METERS = 0.5;

function getDistanceMeters(device, other) {
  return Math.hypot(
    device.position.x - other.position.x,
    device.position.y - other.position.y,
  );
}

export function isInRange(device, other) {
  return device !== other && getDistanceMeters(device, other) <= RANGE_METERS;
}

/** Log-distance path loss: -59 dBm at 1 m, -74 at 5 m, -81 at 10 m and -91 at 30 m. */
export function getMeanRssi(device, other) {
  const {rssiAtOneMeterDbm, pathLossExponent} = parameters.room;
  const distanceMeters = Math.max(
    MIN_DISTANCE_METERS,
    getDistanceMeters(device, other),
  );
  return rssiAtOneMeterDbm - 10 * pathLossExponent * Math.log10(distanceMeters);
}
