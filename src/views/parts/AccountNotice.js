import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Notice} from '../../components/Notice';
import {selectNotice} from '../../redux/account/accountSlice';
import {dismissNotice} from '../../redux/account/accountThunks';
import {selectActiveProfile} from '../../redux/profiles/profilesSlice';
import {useSafeDispatch} from './useSafeDispatch';

/** Says what changed when Pro ended or the active profile was deleted, until it is dismissed. */
export function AccountNotice({style}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchSafely = useSafeDispatch();
  const notice = useSelector(selectNotice);
  const name = useSelector(state => selectActiveProfile(state)?.name);

  if (!notice) {
    return null;
  }
  return (
    <Notice
      icon="information-outline"
      title={t(`profile.notices.${notice}.title`, {name})}
      message={t(`profile.notices.${notice}.message`, {name})}
      actionLabel={
        notice === 'active_profile_deleted' ? undefined : t('profile.renew')
      }
      onAction={() => navigation.navigate('Paywall')}
      onDismiss={() => dispatchSafely(dismissNotice())}
      style={style}
    />
  );
}
