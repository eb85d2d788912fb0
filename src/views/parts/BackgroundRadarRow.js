import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SwitchRow} from '../../components/SwitchRow';
import {selectIsBackgroundRadarEnabled} from '../../redux/account/accountSlice';
import {selectPlatform} from '../../redux/device/deviceSlice';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {setBackgroundRadarEnabled} from '../../redux/radar/radarThunks';
import {useSafeDispatch} from './useSafeDispatch';

export function BackgroundRadarRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchSafely = useSafeDispatch();
  const hasProAccess = useSelector(selectHasProAccess);
  const isEnabled = useSelector(selectIsBackgroundRadarEnabled);
  const platform = useSelector(selectPlatform);

  async function handleChange(isOn) {
    const {value} = await dispatchSafely(setBackgroundRadarEnabled(isOn));
    if (value?.error === 'pro_required') {
      navigation.navigate('Paywall');
    }
  }

  return (
    <SwitchRow
      icon="radar"
      title={t('settings.background.title')}
      subtitle={
        hasProAccess
          ? t('settings.background.description', {context: platform})
          : t('settings.background.proOnly')
      }
      isOn={hasProAccess && isEnabled}
      onChange={handleChange}
    />
  );
}
