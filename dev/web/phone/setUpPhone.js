import {
  completePermissionsStep,
  verifyAge,
} from '../../../src/redux/account/accountThunks';
import {selectSetupStep} from '../../../src/redux/app/selectSetupStep';
import {selectPermissions} from '../../../src/redux/device/deviceSlice';
import {requestPermission} from '../../../src/redux/device/deviceThunks';
import {createProfile} from '../../../src/redux/profiles/profileThunks';
import {drawPortrait} from '../people/drawPortrait';

const SETUP_STEPS = ['welcome', 'permissions', 'profile'];

/** Stores `sampleCard` as a profile called `name`. A field is visible unless it says otherwise. */
export async function createSampleProfile(store, sampleCard, name) {
  const {username, interests, fields, portrait} = sampleCard;
  const result = await store.dispatch(
    createProfile({
      name,
      username,
      interests,
      photoThumb: portrait && (await drawPortrait(portrait)),
      fields: fields.map(field => ({visible: true, ...field})),
    }),
  );
  if (result.error) {
    throw new Error(`createProfile failed with ${JSON.stringify(result)}`);
  }
}

async function allowPermissions(store) {
  for (const {id} of selectPermissions(store.getState())) {
    await store.dispatch(requestPermission(id));
  }
  await store.dispatch(completePermissionsStep());
}

/** Runs the remaining setup steps through the app's thunks, and stops before `stopStep` if given. */
export async function setUpPhone(store, sampleCard, stopStep) {
  const stepActions = {
    welcome: () => store.dispatch(verifyAge()),
    permissions: () => allowPermissions(store),
    profile: () => createSampleProfile(store, sampleCard, 'Personal'),
  };
  for (const step of SETUP_STEPS) {
    if (step !== stopStep && step === selectSetupStep(store.getState())) {
      await stepActions[step]();
    }
  }
}
