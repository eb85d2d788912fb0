import {selectLoadedAccountId} from '../redux/app/selectLoadedAccountId';
import {peerDetailRequested} from '../redux/app/appSlice';
import {
  deviceChanged,
  selectIsPermissionGranted,
} from '../redux/device/deviceSlice';
import {refreshDevice} from '../redux/device/deviceThunks';
import {applyEntitlement} from '../redux/pro/proThunks';
import {synchronizeProAccess} from '../redux/pro/synchronizeProAccess';
import {radarDisabled} from '../redux/radar/radarSlice';
import {observeStore} from './observeStore';

/** Feeds the phone's events into the store. Returns the function that stops it. */
export function startDeviceSubscriptions(context) {
  const {appLifecycle, billing, connectivity, device, notifications, radio} =
    context;
  const {store, runTask} = context;
  const updateDevice = changes => store.dispatch(deviceChanged(changes));

  function handleForegroundChange(isForeground) {
    // Pro is checked first, so an expired profile is not broadcast when the radar resumes.
    runTask(synchronizeProAccess());
    updateDevice({isForeground});
    if (isForeground) {
      runTask(refreshDevice());
    }
  }

  function handleNotificationEvent(event) {
    if (event.type === 'stop_pressed') {
      store.dispatch(radarDisabled());
    } else {
      store.dispatch(peerDetailRequested(event.peerId));
    }
  }

  updateDevice({...device, isForeground: appLifecycle.isForeground()});
  connectivity.isOnline().then(isOnline => updateDevice({isOnline}));

  const stopFunctions = [
    appLifecycle.subscribe(handleForegroundChange),
    connectivity.subscribe(isOnline => updateDevice({isOnline})),
    notifications.subscribe(handleNotificationEvent),
    // On iOS, touching the radio earlier would raise the permission prompt.
    observeStore(
      store,
      state => selectIsPermissionGranted(state, 'bluetooth'),
      isGranted =>
        isGranted
          ? radio.subscribeToBluetoothState(bluetoothState =>
              updateDevice({bluetoothState}),
            )
          : undefined,
    ),
    observeStore(store, selectLoadedAccountId, accountId =>
      accountId
        ? billing.onEntitlementChange(entitlement =>
            runTask(applyEntitlement(entitlement)),
          )
        : undefined,
    ),
  ];
  return () => stopFunctions.forEach(stopFunction => stopFunction());
}
