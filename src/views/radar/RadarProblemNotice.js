import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Notice} from '../../components/Notice';
import {
  openLocationSettings,
  openSystemSettings,
} from '../../redux/device/deviceThunks';
import {radarDisabled} from '../../redux/radar/radarSlice';
import {selectRadarProblem} from '../../redux/radar/radarStatusSelectors';
import {enableRadar} from '../../redux/radar/radarThunks';
import {BluetoothNotice} from '../parts/BluetoothNotice';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/** Names the cause that keeps the radar from working, and offers its remedy. */
export function RadarProblemNotice({style}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const dispatchSafely = useSafeDispatch();
  const navigation = useNavigation();
  const problem = useSelector(selectRadarProblem);

  if (problem === null) {
    return null;
  }
  if (problem === 'bluetooth_off' || problem === 'bluetooth_unsupported') {
    return <BluetoothNotice style={style} />;
  }

  function restartRadar() {
    dispatch(radarDisabled());
    dispatch(enableRadar());
  }

  const {icon, onAction} = {
    age_withdrawn: {
      icon: 'shield-account-outline',
      onAction: () => navigation.navigate('AgeCheck'),
    },
    permission_denied: {
      icon: 'lock-outline',
      onAction: () => dispatchSafely(openSystemSettings()),
    },
    paused: {
      icon: 'pause-circle-outline',
      onAction: () => dispatch(enableRadar()),
    },
    location_services_off: {
      icon: 'map-marker-off-outline',
      onAction: () => dispatchSafely(openLocationSettings()),
    },
    scan_failed: {icon: 'alert-circle-outline', onAction: restartRadar},
    cannot_advertise: {icon: 'eye-off-outline'},
  }[problem];

  return (
    <Notice
      icon={icon}
      title={t(`radar.problems.${problem}.title`)}
      message={t(`radar.problems.${problem}.message`)}
      actionLabel={onAction && t(`radar.problems.${problem}.action`)}
      onAction={onAction}
      style={style}
    />
  );
}
