import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {TextField} from '../../components/TextField';
import {normalizeFieldValue} from '../../domain/fieldValue';
import {MAX_OTHER_FIELD_LENGTH} from '../../domain/limits';
import {DiscardDialog} from '../parts/DiscardDialog';

const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

/** Keyboard and autofill for each field type. */
const INPUT_PROPS = {
  instagram: {...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'off'},
  linkedin: {...VERBATIM_INPUT, inputMode: 'url', autoComplete: 'off'},
  whatsapp: {...VERBATIM_INPUT, inputMode: 'tel', autoComplete: 'tel'},
  email: {...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'email'},
  x: {...VERBATIM_INPUT, inputMode: 'email', autoComplete: 'off'},
  website: {...VERBATIM_INPUT, inputMode: 'url', autoComplete: 'off'},
  other: {
    inputMode: 'text',
    autoComplete: 'off',
    characterLimit: MAX_OTHER_FIELD_LENGTH,
  },
};

/**
 * Edits the value of `field`, which is empty for a new one. `onSubmit` receives a normalized value
 * that is not among `otherFields`. A refused input stays as it was typed.
 */
export function FieldEditorSheet({
  field,
  otherFields,
  onSubmit,
  onRemove,
  onClose,
}) {
  const {t} = useTranslation();
  const {type} = field;
  const isNew = field.value === '';
  const [input, setInput] = useState(field.value);
  const [errorCode, setErrorCode] = useState(null);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function changeInput(nextInput) {
    setInput(nextInput);
    setErrorCode(null);
  }

  function submitField() {
    const {value, error} = normalizeFieldValue(type, input);
    if (error) {
      setErrorCode(error);
    } else if (
      otherFields.some(other => other.type === type && other.value === value)
    ) {
      setErrorCode('duplicate');
    } else {
      onSubmit(value);
    }
  }

  const typeName = t(`fields.types.${type}`);

  return (
    <>
      <BottomSheet
        title={typeName}
        onClose={input === field.value ? onClose : () => setIsDiscardOpen(true)}
        footer={
          <ButtonRow>
            {!isNew && (
              <Button
                label={t('profileEditor.links.remove')}
                variant="dangerTonal"
                onPress={onRemove}
              />
            )}
            <Button
              label={
                isNew ? t('profileEditor.links.confirmAdd') : t('common.done')
              }
              onPress={submitField}
            />
          </ButtonRow>
        }
      >
        <TextField
          label={t(`profileEditor.links.inputs.${type}.label`)}
          placeholder={t(`profileEditor.links.inputs.${type}.placeholder`)}
          hint={isNew ? t('profileEditor.links.startsHidden') : undefined}
          error={
            errorCode &&
            t(`profileEditor.links.errors.${errorCode}`, {
              type: typeName,
              context: type,
            })
          }
          value={input}
          onChangeText={changeInput}
          onSubmitEditing={submitField}
          enterKeyHint="done"
          submitBehavior="submit"
          autoFocus={isNew}
          {...INPUT_PROPS[type]}
        />
      </BottomSheet>
      {isDiscardOpen && (
        <DiscardDialog
          message={t('profileEditor.discard.linkMessage')}
          onDiscard={onClose}
          onKeepEditing={() => setIsDiscardOpen(false)}
        />
      )}
    </>
  );
}
