import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Section} from '../../components/Section';
import {BackgroundRadarRow} from '../parts/BackgroundRadarRow';
import {NavigationRow} from '../parts/NavigationRow';
import {SubscriptionRow} from '../parts/SubscriptionRow';

/** The most used settings, and the way to the others. */
export function SettingsSection() {
  const {t} = useTranslation();

  return (
    <Section title={t('profile.settings.title')}>
      <Card>
        <BackgroundRadarRow />
        <SubscriptionRow />
        <NavigationRow
          icon="cancel"
          title={t('profile.settings.blocked')}
          routeName="BlockedPeople"
        />
        <NavigationRow
          icon="cog-outline"
          title={t('profile.settings.all')}
          routeName="Settings"
        />
      </Card>
    </Section>
  );
}
