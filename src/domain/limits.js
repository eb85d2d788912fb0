export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

// Profiles. Text lengths count code points.
export const MAX_PROFILE_COUNT = 5;
export const MAX_PROFILE_NAME_LENGTH = 20;
export const MIN_USERNAME_LENGTH = 3;
export const MAX_USERNAME_LENGTH = 20;
export const MIN_INTEREST_COUNT = 1;
export const MAX_INTEREST_COUNT = 10;
export const MAX_FIELD_COUNT = 10;
export const MAX_FIELD_INPUT_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_WEBSITE_LENGTH = 300;
export const MAX_OTHER_FIELD_LENGTH = 80;

// Cards and thumbnails.
export const MAX_CARD_BYTES = 12 * 1024;
export const BLE_CARD_LIMIT_BYTES = 8192;
export const THUMBNAIL_SIDE_PX = 160;
export const MAX_THUMBNAIL_BYTES = 5400;
export const MAX_RECEIVED_THUMBNAIL_BASE64_LENGTH = 8 * 1024;

// Discovery.
export const ID_ROTATION_INTERVAL_MS = 15 * MINUTE_MS;
export const PEER_TIMEOUT_MS = 60 * SECOND_MS;
export const BACKGROUND_AUTO_OFF_HOURS = [1, 4, 8];

// Encounters, contacts and positions.
export const ENCOUNTER_LIFETIME_MS = 24 * HOUR_MS;
export const MAX_ENCOUNTER_COUNT = 20000;
export const ENCOUNTER_WRITE_INTERVAL_MS = 30 * SECOND_MS;
export const PURGE_INTERVAL_MS = HOUR_MS;
export const PAGE_SIZE = 30;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_SEARCH_LENGTH = 200;
export const LOCATION_TIMEOUT_MS = 10 * SECOND_MS;
export const LOCATION_REQUEST_INTERVAL_MS = MINUTE_MS;
export const MAX_MEETING_AGE_MS = 5 * MINUTE_MS;

// Buzzes.
export const MAX_BUZZ_LENGTH = 60;
export const BUZZ_TIMEOUT_MS = 10 * SECOND_MS;
export const BUZZ_PEER_INTERVAL_MS = 2 * MINUTE_MS;
export const MAX_BUZZES_PER_HOUR = 20;
export const BUZZ_ALERT_INTERVAL_MS = 12 * SECOND_MS;
export const MAX_RECEIVED_BUZZ_COUNT = 200;

// Age check.
export const AGE_CHECK_TIMEOUT_MS = 20 * SECOND_MS;
