import {BACKGROUND_AUTO_OFF_HOURS, SECOND_MS} from '../../src/domain/limits';
import {selectHasConfirmedBroadcast} from '../../src/redux/account/accountSlice';
import * as accountThunks from '../../src/redux/account/accountThunks';
import * as appThunks from '../../src/redux/app/appThunks';
import {refreshDevice} from '../../src/redux/device/deviceThunks';
import {purchaseProduct, restorePurchases} from '../../src/redux/pro/proThunks';
import * as profileThunks from '../../src/redux/profiles/profileThunks';
import {
  selectActiveProfile,
  selectProfiles,
} from '../../src/redux/profiles/profilesSlice';
import {radarDisabled} from '../../src/redux/radar/radarSlice';
import * as radarThunks from '../../src/redux/radar/radarThunks';
import {buildDraft} from '../support/setUpPhone';
import {buildThumbnail} from '../support/thumbnails';
import {createModel, getProfileNumber, isFree} from './model';

const PHOTOS = [null, buildThumbnail(0), buildThumbnail(255)];

/** Like `user.dispatch`, and reports a violation if the thunk confirms for a free account. */
export async function dispatchProThunk(user, feature, thunk) {
  const {disturbanceCount} = user;
  const wasFree = isFree(user);
  const result = await user.dispatch(thunk);
  if (result && wasFree && disturbanceCount === user.disturbanceCount) {
    user.reportViolation(`A free account used ${feature}`);
  }
  return result;
}

function buildNewDraft(user, chooser) {
  user.nameCount += 1;
  const prefix = `${user.name}_${user.nameCount}`;
  return buildDraft({
    name: prefix,
    username: `${prefix}_v0`,
    photoThumb: chooser.chooseItem(PHOTOS),
    fields: [0, 1].map(index => ({
      type: 'other',
      value: `${prefix}_link${index}`,
      visible: chooser.chooseBoolean(),
    })),
  });
}

function chooseProfile(user, chooser) {
  return chooser.chooseItem(user.phone.select(selectProfiles));
}

async function verifyAge(user, {chooser}) {
  const {model, phone} = user;
  // A slow check overlaps with later actions, such as Delete all data.
  phone.services.ageVerifier.controls.setDelay(
    model.hasAccount ? chooser.chooseInteger(0, 15) * SECOND_MS : 0,
  );
  model.mayHaveFile = true;
  const result = await user.dispatch(accountThunks.verifyAge());
  if (result?.status === 'pass') {
    model.hasAccount = true;
    model.isAgeVerified = true;
  }
}

async function grantPermissions(user) {
  user.phone.services.permissions.controls.grantAll();
  await user.dispatch(refreshDevice());
  await user.dispatch(accountThunks.completePermissionsStep());
}

function createFirstProfile(user, {chooser}) {
  return user.dispatch(
    profileThunks.createProfile(buildNewDraft(user, chooser)),
  );
}

/** The action that continues from each incomplete value of `selectSetupStep`. */
export const SETUP_ACTIONS = {
  welcome: verifyAge,
  permissions: grantPermissions,
  profile: createFirstProfile,
};

export async function turnRadarOn(user) {
  const {model, phone} = user;
  const thunk = phone.select(selectHasConfirmedBroadcast)
    ? radarThunks.enableRadar()
    : radarThunks.confirmFirstBroadcast();
  if (await user.dispatch(thunk)) {
    model.isRadarOn = true;
    // Turning the radar on chooses the profile that the screen shows.
    model.chosenProfileNumber = getProfileNumber(
      phone.select(selectActiveProfile).username,
    );
  }
}

export async function repeatAgeCheck(user, room) {
  if (!user.model.isAgeVerified) {
    await verifyAge(user, room);
  }
}

function turnRadarOff(user) {
  user.model.isRadarOn = false;
  user.phone.dispatch(radarDisabled());
}

async function withdrawAgeCheck(user) {
  const {model} = user;
  model.isRadarOn = false;
  if (await user.dispatch(accountThunks.withdrawAgeCheck())) {
    model.isAgeVerified = false;
    model.isRadarOn = false;
  }
}

async function deleteAllData(user) {
  user.model.isRadarOn = false;
  await user.dispatch(appThunks.deleteAllData());
  user.model = createModel();
  user.installCount += 1;
}

function buyPro(user) {
  return user.dispatch(purchaseProduct('pro_monthly'));
}

function restorePro(user) {
  return user.dispatch(restorePurchases());
}

async function setBackgroundRadar(user, {chooser}) {
  const {model} = user;
  const isEnabled = chooser.chooseBoolean(0.8);
  const thunk = radarThunks.setBackgroundRadarEnabled(isEnabled);
  const result = await (isEnabled
    ? dispatchProThunk(user, 'the background radar', thunk)
    : user.dispatch(thunk));
  if (result) {
    model.hasBackgroundRadar = isEnabled;
  }
}

function setAutoOff(user, {chooser}) {
  const hours = chooser.chooseItem([null, ...BACKGROUND_AUTO_OFF_HOURS]);
  return user.dispatch(radarThunks.setAutoOffHours(hours));
}

async function setBuzzAudience(user, {chooser}) {
  const {model} = user;
  const audience = chooser.chooseBoolean(0.7)
    ? 'everyone'
    : chooser.chooseItem(['contacts', 'nobody']);
  if (await user.dispatch(accountThunks.setBuzzAudience(audience))) {
    model.buzzAudience = audience;
  }
}

function addProfile(user, {chooser}) {
  const thunk = profileThunks.createProfile(buildNewDraft(user, chooser));
  return dispatchProThunk(user, 'a second profile', thunk);
}

async function switchProfile(user, {chooser}) {
  const {model} = user;
  const {id, username} = chooseProfile(user, chooser);
  if (await user.dispatch(profileThunks.switchProfile(id))) {
    model.chosenProfileNumber = getProfileNumber(username);
  }
}

function changeUsername(user, {chooser}) {
  const profile = chooseProfile(user, chooser);
  user.nameCount += 1;
  const username = `${profile.name}_v${user.nameCount}`;
  return user.dispatch(
    profileThunks.updateProfile(profile.id, {...profile, username}),
  );
}

function toggleLink(user, {chooser}) {
  const {id, fields} = chooseProfile(user, chooser);
  const field = chooser.chooseItem(fields);
  return user.dispatch(
    profileThunks.setFieldVisibility(id, field.id, !field.visible),
  );
}

function deleteProfile(user, {chooser}) {
  const {id} = chooseProfile(user, chooser);
  return user.dispatch(profileThunks.deleteProfile(id));
}

/** `[weight, action]` pairs. An action takes the `user` and the room. */
export const ACCOUNT_ACTIONS = [
  [60, turnRadarOn],
  [4, turnRadarOff],
  [2, withdrawAgeCheck],
  [20, repeatAgeCheck],
  [1, deleteAllData],
  [8, buyPro],
  [2, restorePro],
  [10, setBackgroundRadar],
  [2, setAutoOff],
  [4, setBuzzAudience],
  [6, addProfile],
  [12, switchProfile],
  [3, changeUsername],
  [6, toggleLink],
  [3, deleteProfile],
];
