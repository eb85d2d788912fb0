import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {BlockingMessage} from '../../components/GradientScreen';
import {useSnackbar} from '../../components/SnackbarProvider';
import {AgeGate} from './AgeGate';

/** Repeats the age check after it was withdrawn. */
export function AgeCheckScreen({navigation}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();

  function handlePass() {
    showSnackbar({message: t('welcome.again.passed')});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <AgeGate
      exitButton={
        <Button
          label={t('welcome.notNow')}
          variant="header"
          onPress={() => navigation.goBack()}
        />
      }
      onPass={handlePass}
    >
      <BlockingMessage
        icon="shield-account-outline"
        title={t('welcome.again.title')}
        message={t('welcome.again.message')}
      />
    </AgeGate>
  );
}
