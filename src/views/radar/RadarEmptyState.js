import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {selectNearbyPeerIds} from '../../redux/radar/peerSelectors';
import {selectIsRadarEnabled} from '../../redux/radar/radarSlice';
import {selectRadarProblem} from '../../redux/radar/radarStatusSelectors';

const ICONS = {
  off: 'account-search-outline',
  searching: 'radar',
  waiting: 'bluetooth-connect',
  noMatch: 'magnify',
};

/** Returns a key of `ICONS`, or null when a problem's notice already explains the empty list. */
function selectEmptyReason(state) {
  if (selectNearbyPeerIds(state).length > 0) {
    return 'noMatch';
  }
  const problem = selectRadarProblem(state);
  if (problem !== null && problem !== 'bluetooth_off') {
    return null;
  }
  if (!selectIsRadarEnabled(state)) {
    return 'off';
  }
  return problem === null ? 'searching' : 'waiting';
}

export function RadarEmptyState() {
  const {t} = useTranslation();
  const reason = useSelector(selectEmptyReason);

  if (reason === null) {
    return null;
  }
  return (
    <EmptyState
      icon={ICONS[reason]}
      title={t(`radar.empty.${reason}.title`)}
      message={t(`radar.empty.${reason}.message`)}
    />
  );
}
