import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {radius, spacing} from '../../assets/theme';
import {AppText} from '../../components/AppText';
import {SwitchTrack} from '../../components/SwitchTrack';
import {useTheme} from '../../components/ThemeProvider';
import {Touchable} from '../../components/Touchable';
import {triggerHaptic} from '../../redux/device/deviceThunks';
import {selectOwnCard} from '../../redux/profiles/profilesSlice';
import {
  radarDisabled,
  selectIsRadarEnabled,
} from '../../redux/radar/radarSlice';
import {
  selectIsRadarRunning,
  selectRadarProblem,
} from '../../redux/radar/radarStatusSelectors';
import {enableRadar} from '../../redux/radar/radarThunks';

function selectStatus(state) {
  if (!selectIsRadarEnabled(state)) {
    return 'off';
  }
  if (!selectIsRadarRunning(state)) {
    return 'waiting';
  }
  return selectRadarProblem(state) === 'cannot_advertise' ? 'limited' : 'on';
}

/** The main switch, with who can see the user. Its first use calls `onConfirmationRequired`. */
export function RadarSwitch({onConfirmationRequired}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {colors} = useTheme();
  const status = useSelector(selectStatus);
  const username = useSelector(state => selectOwnCard(state)?.username);
  const isOn = status !== 'off';
  const visibility = t(`radar.status.${status}.visibility`, {username});

  function toggleRadar() {
    dispatch(triggerHaptic('selection'));
    if (isOn) {
      dispatch(radarDisabled());
      return;
    }
    const {error} = dispatch(enableRadar());
    if (error === 'confirmation_required') {
      onConfirmationRequired();
    } else if (error === 'age_unverified') {
      navigation.navigate('AgeCheck');
    }
  }

  return (
    <Touchable
      role="switch"
      aria-label={t('radar.title')}
      aria-checked={isOn}
      accessibilityHint={visibility}
      onPress={toggleRadar}
      style={[styles.pill, {backgroundColor: colors.surface}]}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">
          {t(`radar.status.${status}.title`)}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {visibility}
        </AppText>
      </View>
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: 20,
    paddingRight: 15,
    paddingVertical: spacing.small,
    borderRadius: radius.sheet,
  },
  text: {flex: 1},
});
