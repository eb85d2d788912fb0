import {
  BAND_HYSTERESIS_DB,
  MIN_MEDIUM_RSSI_DBM,
  MIN_NEAR_RSSI_DBM,
  RSSI_SMOOTHING_FACTOR,
} from './tuning';

const WEAKEST_RSSI_DBM = -127;

function getBandOfRssi(rssi) {
  if (rssi >= MIN_NEAR_RSSI_DBM) {
    return 'near';
  }
  return rssi >= MIN_MEDIUM_RSSI_DBM ? 'medium' : 'far';
}

/** Returns the moving average after `sample`. iOS reports 127 when it has no measurement. */
export function smoothRssi(rssi, sample) {
  if (!(sample < 0 && sample >= WEAKEST_RSSI_DBM)) {
    return rssi;
  }
  return rssi === null
    ? sample
    : rssi + RSSI_SMOOTHING_FACTOR * (sample - rssi);
}

/**
 * Returns the band of `rssi`, or null if `rssi` is null.
 * Keeps `previousBand` until `rssi` is `BAND_HYSTERESIS_DB` beyond its boundary.
 */
export function getSignalBand(rssi, previousBand) {
  if (rssi === null) {
    return null;
  }
  const isNearPreviousBand =
    getBandOfRssi(rssi + BAND_HYSTERESIS_DB) === previousBand ||
    getBandOfRssi(rssi - BAND_HYSTERESIS_DB) === previousBand;
  return isNearPreviousBand ? previousBand : getBandOfRssi(rssi);
}

/** Returns the RSSI of `sighting`, or the weakest value if it has no measurement. */
export function getSignalStrength(sighting) {
  return sighting.rssi ?? WEAKEST_RSSI_DBM;
}

/** Sorts sightings with the strongest signal first. */
export function compareBySignal(sighting, other) {
  return getSignalStrength(other) - getSignalStrength(sighting);
}
