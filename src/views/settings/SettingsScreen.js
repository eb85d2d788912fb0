import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {BACKGROUND_AUTO_OFF_HOURS} from '../../domain/limits';
import {
  selectAutoOffHours,
  selectBuzzAudience,
} from '../../redux/account/accountSlice';
import {setBuzzAudience} from '../../redux/account/accountThunks';
import {selectAppVersion} from '../../redux/device/deviceSlice';
import {selectHasProAccess} from '../../redux/pro/proSlice';
import {setAutoOffHours} from '../../redux/radar/radarThunks';
import {useSafeDispatch} from '../shared/useSafeDispatch';
import {BackgroundRadarRow} from './BackgroundRadarRow';
import {ChoiceRow} from './ChoiceRow';
import {AgeCheckRow, DeleteAllDataRow} from './DataRows';
import {NavigationRow} from './NavigationRow';
import {SubscriptionRow} from './SubscriptionRow';

const BUZZ_AUDIENCES = ['everyone', 'contacts', 'nobody'];

export function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const safeDispatch = useSafeDispatch();
  const hasProAccess = useSelector(selectHasProAccess);
  const autoOffHours = useSelector(selectAutoOffHours);
  const buzzAudience = useSelector(selectBuzzAudience);
  const version = useSelector(selectAppVersion);

  const autoOffOptions = [
    ...BACKGROUND_AUTO_OFF_HOURS.map(count => ({
      value: count,
      label: t('settings.autoOff.hours', {count}),
    })),
    {value: null, label: t('settings.autoOff.never')},
  ];
  const audienceOptions = BUZZ_AUDIENCES.map(value => ({
    value,
    label: t(`settings.buzzAudience.${value}`),
  }));

  return (
    <Screen
      header={<Header title={t('settings.title')} onBack={navigation.goBack} />}
    >
      <Section title={t('settings.sections.radar')}>
        <Card>
          <BackgroundRadarRow />
          {hasProAccess && (
            <ChoiceRow
              icon="timer-outline"
              title={t('settings.autoOff.title')}
              options={autoOffOptions}
              value={autoOffHours}
              onChange={value => safeDispatch(setAutoOffHours(value))}
            />
          )}
          <SubscriptionRow />
        </Card>
      </Section>
      <Section title={t('settings.sections.safety')}>
        <Card>
          <ChoiceRow
            icon="hand-wave-outline"
            title={t('settings.buzzAudience.title')}
            options={audienceOptions}
            value={buzzAudience}
            onChange={value => safeDispatch(setBuzzAudience(value))}
          />
          <NavigationRow
            icon="cancel"
            title={t('settings.blocked.title')}
            routeName="BlockedPeople"
          />
        </Card>
      </Section>
      <Section title={t('settings.sections.about')}>
        <Card>
          <NavigationRow
            icon="shield-lock-outline"
            title={t('settings.privacy.title')}
            routeName="Privacy"
          />
          <NavigationRow
            icon="file-document-outline"
            title={t('settings.licences.title')}
            routeName="Licences"
          />
        </Card>
      </Section>
      <Section title={t('settings.sections.data')}>
        <Card>
          <AgeCheckRow />
          <DeleteAllDataRow />
        </Card>
      </Section>
      <AppText variant="secondary" color="textSecondary" isCentered>
        {t('settings.version', {version})}
      </AppText>
    </Screen>
  );
}
