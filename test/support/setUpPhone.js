import {
  completePermissionsStep,
  verifyAge,
} from '../../src/redux/account/accountThunks';
import {refreshDevice} from '../../src/redux/device/deviceThunks';
import {purchaseProduct} from '../../src/redux/pro/proThunks';
import {createProfile} from '../../src/redux/profiles/profileThunks';
import {
  confirmFirstBroadcast,
  setBackgroundRadarEnabled,
} from '../../src/redux/radar/radarThunks';

export function buildDraft(overrides = {}) {
  return {
    name: 'Personal',
    username: 'sunny_dev',
    photoThumb: null,
    interests: ['hiking', 'jazz'],
    fields: [],
    ...overrides,
  };
}

async function dispatchOrThrow(phone, thunk) {
  const result = await phone.dispatch(thunk);
  if (result.error) {
    throw new Error(`Setup was refused: ${JSON.stringify(result)}`);
  }
}

/**
 * Takes `phone` through the real thunks up to the setup `step`: 'welcome', 'permissions', 'profile'
 * or 'complete'. Other `options` are `isPro`, `isRadarOn`, `hasBackgroundRadar` and draft values.
 */
export async function setUpPhone(phone, options) {
  const {
    step = 'complete',
    isPro,
    isRadarOn = true,
    hasBackgroundRadar,
    ...draft
  } = options;
  if (step === 'welcome') {
    return;
  }
  await phone.dispatch(verifyAge());
  if (step === 'permissions') {
    return;
  }
  phone.services.permissions.controls.grantAll();
  await phone.dispatch(refreshDevice());
  await dispatchOrThrow(phone, completePermissionsStep());
  if (step === 'profile') {
    return;
  }
  await dispatchOrThrow(phone, createProfile(buildDraft(draft)));
  if (isPro) {
    await dispatchOrThrow(phone, purchaseProduct('pro_monthly'));
  }
  if (hasBackgroundRadar) {
    await dispatchOrThrow(phone, setBackgroundRadarEnabled(true));
  }
  if (isRadarOn) {
    await dispatchOrThrow(phone, confirmFirstBroadcast());
  }
}
