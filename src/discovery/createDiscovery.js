import {createAdvertiser} from './advertiser';
import {createBackoffTable} from './backoffTable';
import {createBuzzReceiver} from './buzzReceiver';
import {createBuzzSender} from './buzzSender';
import {createExchange} from './exchange';
import {createOwnIdentity} from './ownIdentity';
import {createPeerPublisher} from './peerPublisher';
import {createPeerTable} from './peerTable';
import {createRelay} from './relay';
import {createScanner} from './scanner';
import {createScheduler} from './scheduler';
import {createSessionPool} from './sessionPool';
import {createSharedSecretCache} from './sharedSecrets';
import {createSightingTable} from './sightingTable';
import {createSummaryVerifier} from './summaryVerifier';
import {createTargetSelector} from './targetSelector';
import {createTaskQueue} from './taskQueue';
import {createThumbnailPriority} from './thumbnailPriority';
import {createThumbnails} from './thumbnails';
import {createTimerScope} from './timerScope';
import {NEW_BEACON_DELAY_MS} from './tuning';
import {createWifiDirect} from './wifiDirect';

/**
 * Wires the parts of the engine for one run of the radar. All state ends with the run.
 * No callback of `options` runs after `stop()`.
 */
export function createDiscovery(options) {
  const {radio, random, verifySignature, getPriorityPeerIds} = options;
  const clock = createTimerScope(options.clock);
  let status = {scanError: null, advertisingError: null};
  let scanMode = null;
  let secretKey = null;
  let isStopped = false;

  const tasks = createTaskQueue(clock);
  const verifySummary = createSummaryVerifier({tasks, verifySignature});
  const getSharedSecret = createSharedSecretCache(tasks);
  const ownIdentity = createOwnIdentity({
    clock,
    random,
    tasks,
    onChange: handleIdentityChange,
  });

  const sightings = createSightingTable(clock);
  const publisher = createPeerPublisher({
    clock,
    onPeersChange: options.onPeersChange,
  });
  const peers = createPeerTable({
    clock,
    sightings,
    onUpdate: handlePeerUpdate,
    onRemove: publisher.handleRemoval,
  });
  const listMissingThumbnails = createThumbnailPriority({
    clock,
    peers,
    getPriorityPeerIds,
  });

  const relay = createRelay({clock, sightings, peers, verifySummary});
  const wifiDirect = createWifiDirect({radio, clock, random});
  const buzzSender = createBuzzSender({
    clock,
    random,
    getSharedSecret,
    onChange: wakeScheduler,
  });
  const exchange = createExchange({
    clock,
    sightings,
    recordSighting,
    relay,
    wifiDirect,
    buzzSender,
    thumbnails: createThumbnails({
      peers,
      relay,
      wifiDirect,
      listMissingThumbnails,
    }),
    buzzReceiver: createBuzzReceiver({
      random,
      peers,
      getIdentity,
      verifySummary,
      getSharedSecret,
      onBuzz: options.onBuzz,
    }),
  });
  const sessions = createSessionPool({
    clock,
    getIdentity,
    exchange,
    onClose: wakeScheduler,
  });

  const backoff = createBackoffTable(clock);
  const tables = {clock, sightings, peers, sessions, backoff};
  const scheduler = createScheduler({
    ...tables,
    radio,
    buzzSender,
    targets: createTargetSelector({...tables, listMissingThumbnails}),
    getIdentity,
    getScanMode: () => scanMode,
  });
  const scanner = createScanner({
    radio,
    clock,
    onSighting: recordSighting,
    onErrorChange: errorCode => updateStatus('scanError', errorCode),
  });
  const advertiser = createAdvertiser({
    radio,
    clock,
    onConnection: sessions.acceptConnection,
    onErrorChange: errorCode => updateStatus('advertisingError', errorCode),
  });

  function getIdentity() {
    return isStopped ? null : ownIdentity.getIdentity();
  }

  function wakeScheduler() {
    scheduler.wake();
  }

  function updateStatus(key, errorCode) {
    if (!isStopped && status[key] !== errorCode) {
      status = {...status, [key]: errorCode};
      options.onStatusChange(status);
    }
  }

  function recordSighting(beacon) {
    const {peer} = sightings.recordSighting(beacon);
    if (peer) {
      publisher.handleUpdate(peer);
    }
    if (!peer || beacon.ephemeralId === null) {
      scheduler.wake(NEW_BEACON_DELAY_MS);
    }
  }

  function handlePeerUpdate(peer) {
    publisher.handleUpdate(peer);
    scheduler.wake(NEW_BEACON_DELAY_MS);
  }

  function handleIdentityChange({summary}) {
    if (!isStopped) {
      advertiser.startAdvertising(summary.ephemeralId);
      scheduler.wake();
    }
  }

  function closeConnections() {
    scheduler.cancelAttempt();
    sessions.closeAllSessions();
  }

  return {
    handlePriorityChange: wakeScheduler,

    /** Withdraws the previous card at once. Listed peers stay. */
    setProfile(profile) {
      if (profile.secretKey !== secretKey) {
        secretKey = profile.secretKey;
        // A buzz must not go out under a profile other than the one that wrote it.
        buzzSender.failAllBuzzes();
      }
      advertiser.stopAdvertising();
      closeConnections();
      ownIdentity.setProfile(profile);
    },

    setScanMode(mode) {
      scanMode = mode;
      scanner.startScan(mode);
      scheduler.wake();
    },

    async sendBuzz({peerId, text}) {
      const peer = peers.findPeer(peerId);
      return peer ? buzzSender.addBuzz(peer.summary, text) : 'not_connected';
    },

    /** Returns the IDs of the peers that the application still lists. */
    stop() {
      isStopped = true;
      clock.dispose();
      closeConnections();
      buzzSender.failAllBuzzes();
      return publisher.listReportedPeerIds();
    },
  };
}
