import {i18n} from '../assets/i18n';
import {BUZZ_ALERT_INTERVAL_MS} from '../domain/limits';
import {
  buzzAlertEnded,
  selectBuzzAlert,
  selectRecentBuzzes,
} from '../redux/buzzes/buzzesSlice';
import {ignoreServiceError} from '../redux/ignoreServiceError';
import {observeStore} from './observeStore';
import {startTimeout} from './timerControls';

/**
 * Raises one alert for each burst of buzzes: a haptic with the banner, or a notification in the
 * background. Returns the function that stops it.
 */
export function startBuzzAlerts({clock, haptics, notifications, store}) {
  function showNotification(buzzId) {
    const buzz = selectRecentBuzzes(store.getState()).find(
      ({id}) => id === buzzId,
    );
    if (buzz) {
      notifications
        .showBuzz({
          peerId: buzz.peerId,
          title: i18n.t('notifications.buzz.title', {
            username: buzz.card.username,
          }),
          body: buzz.text,
          channelName: i18n.t('notifications.buzz.channel'),
        })
        .catch(ignoreServiceError);
    }
  }

  return observeStore(
    store,
    state => selectBuzzAlert(state)?.buzzId,
    buzzId => {
      if (!buzzId) {
        return undefined;
      }
      if (selectBuzzAlert(store.getState()).isBannerVisible) {
        haptics.trigger('buzz');
      } else {
        showNotification(buzzId);
      }
      return startTimeout(
        clock,
        () => store.dispatch(buzzAlertEnded()),
        BUZZ_ALERT_INTERVAL_MS,
      );
    },
  );
}
