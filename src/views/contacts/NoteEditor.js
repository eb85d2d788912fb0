import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {useSnackbar} from '../../components/SnackbarProvider';
import {TextField} from '../../components/TextField';
import {MAX_NOTE_LENGTH} from '../../domain/limits';
import {saveContactNote} from '../../redux/contacts/contactThunks';
import {DiscardDialog} from '../parts/DiscardDialog';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/** Edits the note of `contact`. Leaving the screen saves it, and asks only if that fails. */
export function NoteEditor({contact}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatchSafely = useSafeDispatch();
  const showSnackbar = useSnackbar();
  // Null while the field shows the stored note.
  const [draft, setDraft] = useState(null);
  const [isTooLong, setIsTooLong] = useState(false);
  const [pendingLeaveAction, setPendingLeaveAction] = useState(null);
  const hasChanges = draft !== null && draft !== contact.note;

  /** Resolves whether the draft may be let go: it was stored, or the contact no longer exists. */
  async function saveDraft() {
    const {isOk, value} = await dispatchSafely(
      saveContactNote(contact.id, draft),
    );
    setIsTooLong(value?.error === 'too_long');
    if (isOk && !value.error) {
      setDraft(currentDraft => (currentDraft === draft ? null : currentDraft));
      showSnackbar({message: t('contacts.note.saved')});
    }
    return isOk && value.error !== 'too_long';
  }

  usePreventRemove(hasChanges, async ({data: {action}}) => {
    if (await saveDraft()) {
      navigation.dispatch(action);
    } else {
      setPendingLeaveAction(action);
    }
  });

  function handleChange(text) {
    setDraft(text);
    setIsTooLong(false);
  }

  return (
    <View>
      <TextField
        label={t('contacts.note.label')}
        placeholder={t('contacts.note.placeholder')}
        value={draft ?? contact.note}
        onChangeText={handleChange}
        characterLimit={hasChanges ? MAX_NOTE_LENGTH : undefined}
        error={
          isTooLong
            ? t('contacts.note.tooLong', {limit: MAX_NOTE_LENGTH})
            : undefined
        }
        multiline
      />
      {hasChanges && (
        <Chip
          label={t('contacts.note.save')}
          variant="primary"
          onPress={saveDraft}
          style={styles.saveButton}
        />
      )}
      {pendingLeaveAction && (
        <DiscardDialog
          onDiscard={() => navigation.dispatch(pendingLeaveAction)}
          message={t('contacts.note.discard')}
          onKeepEditing={() => setPendingLeaveAction(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({saveButton: {alignSelf: 'flex-end'}});
