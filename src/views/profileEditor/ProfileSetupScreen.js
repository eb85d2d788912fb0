import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {ProfileForm} from './ProfileForm';
import {useProfileDraft} from './useProfileDraft';

/** The last step of setup. The navigator shows the tabs as soon as the first profile exists. */
export function ProfileSetupScreen() {
  const {t} = useTranslation();
  const form = useProfileDraft(null, t('profileEditor.defaultName'));

  return (
    <ProfileForm
      form={form}
      header={
        <Header
          overline={t('common.setupStep', {step: 3})}
          title={t('profileEditor.setupTitle')}
        />
      }
    />
  );
}
