import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Chip, ChipRow} from '../../components/Chip';
import {TextField} from '../../components/TextField';
import {MAX_OTHER_FIELD_LENGTH} from '../../domain/limits';
import {FIELD_TYPES, normalizeFieldValue} from '../../domain/fieldValue';
import {DiscardDialog} from './DiscardDialog';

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
 * Edits `field`, or adds one when `field` is undefined. `onSubmit` receives `{type, value}` with a
 * normalized value that is not among `otherFields`. A refused input stays as it was typed.
 */
export function FieldEditorSheet({
  field,
  otherFields,
  onSubmit,
  onRemove,
  onClose,
}) {
  const {t} = useTranslation();
  const initialInput = field?.value ?? '';
  const [type, setType] = useState(field?.type ?? FIELD_TYPES[0]);
  const [input, setInput] = useState(initialInput);
  const [errorCode, setErrorCode] = useState(null);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  function changeType(nextType) {
    setType(nextType);
    setErrorCode(null);
  }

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
      onSubmit({type, value});
    }
  }

  const typeName = t(`fields.types.${type}`);

  return (
    <>
      <BottomSheet
        title={
          field
            ? t('profileEditor.links.editTitle', {type: typeName})
            : t('profileEditor.links.add')
        }
        onClose={
          input === initialInput ? onClose : () => setIsDiscardOpen(true)
        }
        footer={
          <ButtonRow>
            {field && (
              <Button
                label={t('profileEditor.links.remove')}
                variant="dangerTonal"
                onPress={onRemove}
              />
            )}
            <Button
              label={
                field ? t('common.done') : t('profileEditor.links.confirmAdd')
              }
              onPress={submitField}
            />
          </ButtonRow>
        }
      >
        {!field && (
          <ChipRow role="radiogroup" aria-label={t('profileEditor.links.type')}>
            {FIELD_TYPES.map(fieldType => (
              <Chip
                key={fieldType}
                role="radio"
                label={t(`fields.types.${fieldType}`)}
                icon={FIELD_ICONS[fieldType]}
                isSelected={fieldType === type}
                onPress={() => changeType(fieldType)}
              />
            ))}
          </ChipRow>
        )}
        <TextField
          label={t(`profileEditor.links.inputs.${type}.label`)}
          placeholder={t(`profileEditor.links.inputs.${type}.placeholder`)}
          hint={field ? undefined : t('profileEditor.links.startsHidden')}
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
