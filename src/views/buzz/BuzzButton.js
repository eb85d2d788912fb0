import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {selectPeer} from '../../redux/radar/radarSlice';
import {BuzzSheet} from './BuzzSheet';
import {useBuzzComposer} from './useBuzzComposer';

/** Opens the buzz sheet for `person`, or the Paywall without Pro. Disabled while they cannot be reached. */
export function BuzzButton({person}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasProAccess = useSelector(selectHasProAccess);
  const isReachable = useSelector(
    state => selectPeer(state, person.peerId)?.isConnectable ?? false,
  );
  const composer = useBuzzComposer(person);
  const availableHint = hasProAccess ? undefined : t('buzz.proHint');

  return (
    <>
      <Button
        label={t('buzz.action')}
        icon={hasProAccess ? 'hand-wave' : 'lock-outline'}
        isDisabled={!isReachable}
        accessibilityHint={
          isReachable ? availableHint : t('buzz.refusals.out_of_range.title')
        }
        onPress={
          hasProAccess
            ? composer.openSheet
            : () => navigation.navigate('Paywall')
        }
      />
      {composer.isOpen && (
        <BuzzSheet
          card={person.card}
          isReachable={isReachable}
          composer={composer}
        />
      )}
    </>
  );
}
