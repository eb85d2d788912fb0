import {useTranslation} from 'react-i18next';
import {TextField} from '../../components/TextField';
import {MAX_PROFILE_NAME_LENGTH} from '../../domain/limits';

/** `errorCode` is an error of `normalizeProfileName`. Other props go to the `TextField`. */
export function ProfileNameField({errorCode, ...textFieldProps}) {
  const {t} = useTranslation();

  return (
    <TextField
      label={t('profileEditor.name.label')}
      placeholder={t('profileEditor.name.placeholder')}
      hint={t('profileEditor.name.hint')}
      error={
        errorCode &&
        t(`profileEditor.name.errors.${errorCode}`, {
          max: MAX_PROFILE_NAME_LENGTH,
        })
      }
      characterLimit={MAX_PROFILE_NAME_LENGTH}
      autoCapitalize="words"
      enterKeyHint="done"
      {...textFieldProps}
    />
  );
}
