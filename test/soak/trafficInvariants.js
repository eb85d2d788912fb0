import {getProfileNumber, isFree} from './model';

function findTransmissionViolation(user) {
  const {model, phone} = user;
  if (!model.isAgeVerified) {
    return 'Sent bytes while the age is unverified';
  }
  if (!model.isRadarOn) {
    return 'Sent bytes while the radar is off';
  }
  if (phone.services.appLifecycle.isForeground()) {
    return null;
  }
  if (isFree(user)) {
    return 'A free account sent bytes in the background';
  }
  return model.hasBackgroundRadar
    ? null
    : 'Sent bytes in the background while the background radar is off';
}

/** `value` is one of the user's own usernames or links, found in a chunk that they sent. */
function findContentViolation(user, value) {
  const {model, phone} = user;
  if (getProfileNumber(value) !== model.chosenProfileNumber) {
    return `Sent ${value}, of a profile that the user did not choose`;
  }
  if (value.includes('link')) {
    const visibleLinks = phone.queryFile(
      'SELECT value FROM profile_fields WHERE visible = 1',
    );
    return visibleLinks.some(link => link.value === value)
      ? null
      : `Sent the hidden link ${value}`;
  }
  const isFirstProfile = () =>
    phone.queryFile('SELECT username FROM profiles ORDER BY sort_index')[0]
      .username === value;
  return isFree(user) && !isFirstProfile()
    ? `A free account sent its locked profile ${value}`
    : null;
}

/** Checks the `bytes` of one beacon, chunk or Wi-Fi Direct message that `user` sent. */
export function checkTraffic(user, bytes) {
  const ownValuePattern = new RegExp(`(?<=")${user.name}_\\d+_\\w+(?=")`, 'g');
  const ownValues =
    Buffer.from(bytes).toString('latin1').match(ownValuePattern) ?? [];
  const violation =
    findTransmissionViolation(user) ??
    ownValues.map(value => findContentViolation(user, value)).find(Boolean);
  if (violation) {
    user.reportViolation(violation);
  }
}
