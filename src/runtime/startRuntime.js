import {createDatabase} from '../database/createDatabase';
import {createEngine} from '../discovery/createEngine';
import {loadApp} from '../redux/app/appThunks';
import {receiveBuzz} from '../redux/buzzes/receiveBuzz';
import {ignoreServiceError} from '../redux/ignoreServiceError';
import {ignoreStorageError} from '../redux/ignoreStorageError';
import {applyPeerChanges} from '../redux/radar/applyPeerChanges';
import {selectThumbnailPriority} from '../redux/radar/peerSelectors';
import {engineStatusChanged} from '../redux/radar/radarSlice';
import {selectEngineConfiguration} from '../redux/radar/radarStatusSelectors';
import {createStore} from '../redux/store';
import {startBackgroundRadar} from './backgroundRadar';
import {startBuzzAlerts} from './buzzAlerts';
import {startDeviceSubscriptions} from './deviceSubscriptions';
import {startEncounterRecorder} from './encounterRecorder';
import {generateUuid} from './generateUuid';
import {observeStore} from './observeStore';
import {startTimers} from './timers';

/**
 * Starts the app on `services`, with or without a screen. Returns the `store`, a `ready` promise
 * that resolves when the stored data has loaded or failed to, and `stop`.
 */
export function startRuntime(services) {
  const {clock, radio, random, temporaryFiles} = services;
  const database = createDatabase(services);
  const engine = createEngine({
    radio,
    clock,
    random,
    onPeersChange(changes) {
      encounterRecorder.addChanges(changes);
      runTask(applyPeerChanges(changes));
    },
    onStatusChange: status => store.dispatch(engineStatusChanged(status)),
    onBuzz: buzz => runTask(receiveBuzz(buzz)),
  });
  const store = createStore({
    ...services,
    database,
    engine,
    generateId: () => generateUuid(random),
  });

  /** Dispatches a `thunk` that no screen waits for. */
  function runTask(thunk) {
    return store.dispatch(thunk).catch(ignoreStorageError);
  }

  const context = {...services, store, runTask};
  const encounterRecorder = startEncounterRecorder(context);
  const stopFunctions = [
    startDeviceSubscriptions(context),
    observeStore(store, selectEngineConfiguration, configuration => {
      engine.configure(configuration);
      if (configuration === null) {
        store.dispatch(
          engineStatusChanged({scanError: null, advertisingError: null}),
        );
      }
    }),
    observeStore(store, selectThumbnailPriority, peerIds => {
      engine.setThumbnailPriority(peerIds);
    }),
    startTimers(context),
    startBackgroundRadar(context),
    startBuzzAlerts(context),
    encounterRecorder.stop,
  ];

  // A file that cannot be removed now is tried again at the next start.
  temporaryFiles.removeAll().catch(ignoreServiceError);

  return {
    store,
    ready: store.dispatch(loadApp()),
    stop() {
      stopFunctions.forEach(stopFunction => stopFunction());
      engine.configure(null);
      return database.close();
    },
  };
}
