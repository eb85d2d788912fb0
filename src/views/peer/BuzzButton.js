import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {selectHasProAccess} from '../../redux/pro/proSlice';

/** Opens the sheet of `composer`, or the Paywall without Pro. Disabled while the peer is unreachable. */
export function BuzzButton({composer}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasProAccess = useSelector(selectHasProAccess);

  return (
    <Button
      label={t('buzz.action')}
      icon={hasProAccess ? 'hand-wave' : 'lock-outline'}
      isDisabled={!composer.isReachable}
      accessibilityHint={hasProAccess ? undefined : t('buzz.proHint')}
      onPress={
        hasProAccess ? composer.openSheet : () => navigation.navigate('Paywall')
      }
    />
  );
}
