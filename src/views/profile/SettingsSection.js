import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {selectProExpiresAt} from '../../redux/account/accountSlice';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {BackgroundRadarRow} from '../settings/BackgroundRadarRow';

/** The most used settings, and the way to the others. */
export function SettingsSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isPro = useSelector(selectHasProAccess);
  const proExpiresAt = useSelector(selectProExpiresAt);
  const proStatus = proExpiresAt
    ? t('profile.settings.proUntil', {date: new Date(proExpiresAt)})
    : t('profile.settings.proActive');

  return (
    <Section title={t('profile.settings.title')}>
      <Card>
        <BackgroundRadarRow />
        <ListRow
          icon="star-four-points-outline"
          title={t('profile.settings.pro')}
          subtitle={isPro ? proStatus : t('profile.settings.proPitch')}
          trailingIcon="chevron-right"
          onPress={() =>
            navigation.navigate(isPro ? 'Subscription' : 'Paywall')
          }
        />
        <ListRow
          icon="cancel"
          title={t('profile.settings.blocked')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <ListRow
          icon="cog-outline"
          title={t('profile.settings.all')}
          trailingIcon="chevron-right"
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
    </Section>
  );
}
