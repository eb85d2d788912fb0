import {insertRow, updateRows} from './rows';

const VALUE_COLUMNS = {
  id: 'id',
  verifiedAt: 'verified_at',
  proExpiresAt: 'pro_expires_at',
  activeProfileId: 'active_profile_id',
  installSecret: 'install_secret',
  autoOffHours: 'auto_off_hours',
  buzzAudience: 'buzz_audience',
  notice: 'notice',
  clockCheckpointAt: 'clock_checkpoint_at',
};

const BOOLEAN_COLUMNS = {
  ageVerified: 'age_verified',
  isPro: 'is_pro',
  hadProAccess: 'had_pro_access',
  hasCompletedPermissions: 'has_completed_permissions',
  hasConfirmedBroadcast: 'has_confirmed_broadcast',
  isBackgroundRadarEnabled: 'is_background_radar_enabled',
  isBackgroundRadarActive: 'is_background_radar_active',
};

const COLUMNS = {...VALUE_COLUMNS, ...BOOLEAN_COLUMNS};

function toColumns(values) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [COLUMNS[key], value]),
  );
}

/** Returns the only account, which includes the settings, or null before the first age check. */
export async function getAccount(database) {
  const {rows} = await database.execute('SELECT * FROM account');
  if (rows.length === 0) {
    return null;
  }
  return Object.fromEntries(
    Object.entries(COLUMNS).map(([key, column]) => [
      key,
      key in BOOLEAN_COLUMNS ? rows[0][column] === 1 : rows[0][column],
    ]),
  );
}

/** Inserts `account`. Omitted values take the schema's defaults. */
export function insertAccount(database, account) {
  return insertRow(database, 'account', toColumns(account));
}

export function updateAccount(database, accountId, changes) {
  return updateRows(database, 'account', [accountId], toColumns(changes));
}
