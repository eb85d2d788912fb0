import {MINUTE_MS, SECOND_MS} from '../domain/limits';

// Local choices of the engine. Phones with different values still interoperate.

// Table sizes.
export const MAX_PEER_COUNT = 500;
export const MAX_UNRESOLVED_SIGHTING_COUNT = 512;
export const MAX_BACKOFF_COUNT = 512;
export const MAX_SEQUENCE_NUMBER_COUNT = 2048;
export const MAX_VERIFICATION_RESULT_COUNT = 2048;
export const MAX_PENDING_VERIFICATION_COUNT = 256;
export const MAX_CACHED_THUMBNAIL_COUNT = 256;
export const MAX_SHARED_SECRET_COUNT = 64;
export const MAX_MESSAGE_ID_COUNT = 2048;

// Signal.
export const RSSI_SMOOTHING_FACTOR = 0.2;
export const MIN_NEAR_RSSI_DBM = -68;
export const MIN_MEDIUM_RSSI_DBM = -80;
export const BAND_HYSTERESIS_DB = 3;

// Reports to the application.
export const PEER_REPORT_INTERVAL_MS = 500;
export const LAST_SEEN_REPORT_INTERVAL_MS = 5 * SECOND_MS;
export const MIN_EXPIRY_INTERVAL_MS = 250;

// Scanning and advertising.
export const RADIO_RETRY_INTERVAL_MS = 3 * SECOND_MS;
// Longer than the 6.5 s for which Android may defer a scan start, and therefore its error.
export const SCAN_RECOVERY_DELAY_MS = 7 * SECOND_MS;

// Connections.
export const CONNECT_TIMEOUT_MS = 6 * SECOND_MS;
export const MAX_OUTGOING_SESSION_COUNT = 3;
// Phones hold about 7 links, so one always remains for an outgoing connection.
export const MAX_INCOMING_SESSION_COUNT = 6;
export const MAX_INCOMING_SESSIONS_PER_SECOND = 20;
export const LINK_IDLE_TIMEOUT_MS = 5 * SECOND_MS;
export const LINK_LIFETIME_MS = 30 * SECOND_MS;
// A session starts no further request after this time.
export const EXCHANGE_DURATION_MS = 6 * SECOND_MS;
// With this many unresolved IDs, summaries precede thumbnails and empty rounds repeat.
export const MIN_BACKLOG_COUNT = 3;
export const MIN_BACKLOG_RATIO = 0.05;
export const MAX_EMPTY_ROUND_COUNT = 3;
export const EMPTY_ROUND_DELAY_MS = 300;
// Smaller batches let the receiver verify while the rest is in transit.
export const SEND_BATCH_BYTES = 3072;

// Scheduling.
export const NEW_BEACON_DELAY_MS = 50;
export const SCHEDULER_POLL_INTERVAL_MS = 250;
export const MIN_BACKOFF_MS = 250;
export const MAX_BACKOFF_MS = 8 * SECOND_MS;
export const MAX_FAILURE_COUNT = 8;
export const RELAY_FALLBACK_FAILURE_COUNT = 3;
export const HANDLE_COOLDOWN_MS = MINUTE_MS;
export const RECENT_SIGHTING_MS = 15 * SECOND_MS;
export const DELAY_PER_SIGNAL_RANK_MS = 100;
export const MAX_SIGNAL_RANK_DELAY_MS = 20 * SECOND_MS;
export const FAIRNESS_ATTEMPT_INTERVAL = 4;
export const BACKGROUND_BATCH_INTERVAL_MS = 20 * SECOND_MS;
export const BACKGROUND_BATCH_DURATION_MS = 5 * SECOND_MS;

// Relay and thumbnails. At MTU 23, 32 summaries would occupy a link for about 7 s.
export const MIN_FAST_LINK_MTU = 64;
export const SLOW_LINK_SUMMARY_COUNT = 6;
export const SLOW_LINK_REQUESTED_ID_COUNT = 32;
export const MAX_RELAY_RESPONSE_BYTES = 24 * 1024;
export const NEAREST_THUMBNAIL_COUNT = 12;
export const MAX_PRIORITY_THUMBNAIL_COUNT = 64;
export const MAX_REQUESTED_THUMBNAIL_COUNT = 12;
export const IDLE_THUMBNAIL_DELAY_MS = 20 * SECOND_MS;

// Wi-Fi Direct.
export const WIFI_DIRECT_TIMEOUT_MS = 20 * SECOND_MS;
export const MAX_WIFI_DIRECT_GROUPS_PER_MINUTE = 2;

// Buzzes. Both timeouts leave time for another attempt within `BUZZ_TIMEOUT_MS`.
export const BUZZ_CONNECT_TIMEOUT_MS = 4 * SECOND_MS;
export const BUZZ_ACK_TIMEOUT_MS = 4 * SECOND_MS;
