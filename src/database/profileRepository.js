import {getThumbnailUri} from '../domain/card';
import {deleteRows, insertRow} from './rows';

function readField(row) {
  return {
    id: row.id,
    profileId: row.profile_id,
    type: row.type,
    value: row.value,
    visible: row.visible === 1,
  };
}

/** Returns all profiles with their fields, oldest first. */
export async function listProfiles(database) {
  const profiles = await database.execute(
    'SELECT * FROM profiles ORDER BY sort_index',
  );
  const fields = await database.execute(
    'SELECT * FROM profile_fields ORDER BY sort_index',
  );
  return profiles.rows.map(row => ({
    id: row.id,
    sortIndex: row.sort_index,
    name: row.name,
    username: row.username,
    photoThumb: row.photo_thumb,
    photoUri: getThumbnailUri(row.photo_thumb),
    interests: JSON.parse(row.interests_json),
    secretKey: row.secret_key,
    sequenceNumber: row.sequence_number,
    createdAt: row.created_at,
    fields: fields.rows
      .filter(field => field.profile_id === row.id)
      .map(readField),
  }));
}

/** Deletes a profile and, through the foreign key, its fields. */
export function deleteProfileRow(database, profileId) {
  return deleteRows(database, 'profiles', [profileId]);
}

/** Inserts `profile` and its fields in place of any stored version. */
export async function replaceProfile(transaction, profile) {
  await deleteProfileRow(transaction, profile.id);
  await insertRow(transaction, 'profiles', {
    id: profile.id,
    sort_index: profile.sortIndex,
    name: profile.name,
    username: profile.username,
    interests_json: JSON.stringify(profile.interests),
    secret_key: profile.secretKey,
    sequence_number: profile.sequenceNumber,
    created_at: profile.createdAt,
    photo_thumb: profile.photoThumb,
  });
  for (const [index, field] of profile.fields.entries()) {
    await insertRow(transaction, 'profile_fields', {
      id: field.id,
      profile_id: profile.id,
      sort_index: index,
      type: field.type,
      value: field.value,
      visible: field.visible,
    });
  }
}
