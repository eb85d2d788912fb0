import {useTranslation} from 'react-i18next';
import licences from '../../assets/licences.json';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Header} from '../../components/Header';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';

export function LicencesScreen({navigation}) {
  const {t} = useTranslation();

  return (
    <Screen
      header={
        <Header
          title={t('settings.licences.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <AppText color="textSecondary">
        {t('settings.licences.description')}
      </AppText>
      <Card>
        {licences.map(({name, licence}) => (
          <ListRow key={name} title={name} subtitle={licence} />
        ))}
      </Card>
    </Screen>
  );
}
