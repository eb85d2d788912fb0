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
import {BackgroundRadarRow} from '../parts/BackgroundRadarRow';
import {NavigationRow} from '../parts/NavigationRow';
import {SubscriptionRow} from '../parts/SubscriptionRow';
import {useSafeDispatch} from '../parts/useSafeDispatch';
import {ChoiceRow} from './ChoiceRow';
import {AgeCheckRow, DeleteAllDataRow} from './DataRows';

const BUZZ_AUDIENCES = ['everyone', 'contacts', 'nobody'];

export function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const dispatchSafely = useSafeDispatch();
  const hasProAccess = useSelector(selectHasProAccess);
  const autoOffHours = useSelector(selectAutoOffHours);
  const buzzAudience = useSelector(selectBuzzAudience);
  const version = useSelector(selectAppVersion);

  const autoOffOptions = [
    ...BACKGROUND_AUTO_OFF_HOURS.map(count => ({
      value: count,
      title: t('settings.autoOff.hours', {count}),
    })),
    {value: null, title: t('settings.autoOff.never')},
  ];
  const audienceOptions = BUZZ_AUDIENCES.map(value => ({
    value,
    title: t(`settings.buzzAudience.${value}`),
  }));

  return (
    <Screen
      header={<Header title={t('settings.title')} onBack={navigation.goBack} />}
    >
      <Section title={t('settings.sections.pro')}>
        <Card>
          <SubscriptionRow />
          <BackgroundRadarRow />
          {hasProAccess && (
            <ChoiceRow
              icon="timer-outline"
              title={t('settings.autoOff.title')}
              message={t('settings.autoOff.message')}
              options={autoOffOptions}
              selectedValue={autoOffHours}
              onChange={value => dispatchSafely(setAutoOffHours(value))}
            />
          )}
        </Card>
      </Section>
      <Section title={t('settings.sections.safety')}>
        <Card>
          <ChoiceRow
            icon="hand-wave-outline"
            title={t('settings.buzzAudience.title')}
            message={t('settings.buzzAudience.message')}
            options={audienceOptions}
            selectedValue={buzzAudience}
            onChange={value => dispatchSafely(setBuzzAudience(value))}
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
