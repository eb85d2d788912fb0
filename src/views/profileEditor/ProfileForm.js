import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {spacing} from '../../assets/theme';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {TextField} from '../../components/TextField';
import {useTheme} from '../../components/ThemeProvider';
import {MAX_USERNAME_LENGTH, MIN_USERNAME_LENGTH} from '../../domain/limits';
import {ProfileNameField} from '../parts/ProfileNameField';
import {FieldSection} from './FieldSection';
import {InterestSection} from './InterestSection';
import {PhotoButton} from './PhotoButton';
import {PhotoErrorNotice} from './PhotoErrorNotice';
import {usePhotoPicker} from './usePhotoPicker';

/** The screen body of setup and edit. `form` comes from `useProfileDraft`; `onSaved` receives the profile's ID. */
export function ProfileForm({form, header, hasNameField, onSaved}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const scrollViewRef = useRef(null);
  const {draft, errors, isSaving, changeDraft, saveDraft} = form;
  const photoPicker = usePhotoPicker(thumb => changeDraft('photoThumb', thumb));

  async function submitForm() {
    Keyboard.dismiss();
    const profileId = await saveDraft();
    if (profileId) {
      onSaved?.(profileId);
    } else {
      // Every input that a save can refuse is at the top.
      scrollViewRef.current?.scrollTo({y: 0});
    }
  }

  return (
    <Screen
      header={header}
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isSaving}
          isDisabled={photoPicker.isProcessing}
          onPress={submitForm}
        />
      }
    >
      {hasNameField && (
        <ProfileNameField
          value={draft.name}
          errorCode={errors.name}
          onChangeText={name => changeDraft('name', name)}
        />
      )}
      <View style={isLargeText ? styles.identityStack : styles.identityRow}>
        <PhotoButton
          username={draft.username.trim()}
          thumb={draft.photoThumb}
          isProcessing={photoPicker.isProcessing}
          onPick={photoPicker.pickPhoto}
          onRemove={() => changeDraft('photoThumb', null)}
        />
        <TextField
          label={t('profileEditor.username.label')}
          hint={t('profileEditor.username.hint')}
          error={
            errors.username &&
            t(`profileEditor.username.errors.${errors.username}`, {
              min: MIN_USERNAME_LENGTH,
              max: MAX_USERNAME_LENGTH,
            })
          }
          value={draft.username}
          onChangeText={username => changeDraft('username', username)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="done"
          style={isLargeText ? styles.stackedUsername : styles.username}
        />
      </View>
      {photoPicker.errorCode && (
        <PhotoErrorNotice
          errorCode={photoPicker.errorCode}
          onDismiss={photoPicker.clearError}
        />
      )}
      <InterestSection
        selectedIds={draft.interests}
        error={errors.interests && t('profileEditor.interests.required')}
        onChange={interests => changeDraft('interests', interests)}
      />
      <FieldSection
        fields={draft.fields}
        onChange={fields => changeDraft('fields', fields)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identityRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.medium,
  },
  identityStack: {alignItems: 'center', gap: spacing.small},
  username: {flex: 1},
  stackedUsername: {alignSelf: 'stretch'},
});
