import {SECOND_MS} from '../domain/limits';
import {createRateLimiter} from './rateLimiter';
import {createSession} from './session';
import {
  MAX_INCOMING_SESSION_COUNT,
  MAX_INCOMING_SESSIONS_PER_SECOND,
} from './tuning';

/** Tracks the open sessions. `exchange` comes from `createExchange`. */
export function createSessionPool({clock, getIdentity, exchange, onClose}) {
  const sessions = new Set();
  const tryAcceptSession = createRateLimiter(
    clock,
    MAX_INCOMING_SESSIONS_PER_SECOND,
    SECOND_MS,
  );

  function listSessions() {
    return [...sessions];
  }

  function countOutgoingSessions() {
    return listSessions().filter(session => session.target).length;
  }

  function hasOutgoingSession(handle) {
    return listSessions().some(session => session.target?.handle === handle);
  }

  /** Resolves when the session has closed. */
  function runSession(connection, target) {
    const identity = getIdentity();
    if (!identity) {
      connection.close();
      return Promise.resolve();
    }
    return new Promise(resolve => {
      const session = createSession({
        connection,
        clock,
        identity,
        target,
        responders: exchange.responders,
        listeners: exchange.listeners,
        onHello: exchange.startExchange,
        onClose() {
          sessions.delete(session);
          exchange.handleClose(session);
          resolve();
          onClose();
        },
      });
      sessions.add(session);
      session.start();
    });
  }

  return {
    listSessions,
    countOutgoingSessions,
    runOutgoingSession: runSession,
    closeAllSessions: () => sessions.forEach(session => session.close()),

    acceptConnection(connection) {
      const incomingCount = sessions.size - countOutgoingSessions();
      if (incomingCount < MAX_INCOMING_SESSION_COUNT && tryAcceptSession()) {
        runSession(connection, null);
      } else {
        connection.close();
      }
    },

    hasOutgoingSession,

    /**
     * Returns whether a session is fetching from the phone behind `sighting`. Anyone can name an ID
     * in a HELLO, so an incoming session counts only once that ID has an undisputed summary.
     */
    isInSession: sighting =>
      hasOutgoingSession(sighting.handle) ||
      (sighting.peer !== null &&
        !sighting.isDisputed &&
        listSessions().some(
          ({remote, isFinished}) =>
            remote?.ephemeralId === sighting.ephemeralId && !isFinished,
        )),
  };
}
