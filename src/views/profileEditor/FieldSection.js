import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Switch} from '../../components/Switch';
import {formatFieldValue} from '../../domain/fieldLink';
import {MAX_FIELD_COUNT} from '../../domain/limits';
import {describeField, describeFieldVisibility} from '../parts/describeField';
import {FieldEditorSheet} from './FieldEditorSheet';
import {FieldTypeSheet} from './FieldTypeSheet';

/** The links of a draft profile, each with its visibility switch. A new link starts hidden. */
export function FieldSection({fields, onChange}) {
  const {t} = useTranslation();
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const [editedField, setEditedField] = useState(null);
  const otherFields = fields.filter(field => field !== editedField);

  function updateField(targetField, changes) {
    onChange(
      fields.map(field =>
        field === targetField ? {...field, ...changes} : field,
      ),
    );
  }

  function startNewField(type) {
    setIsTypeSheetOpen(false);
    setEditedField({type, value: '', visible: false});
  }

  function submitValue(value) {
    if (fields.includes(editedField)) {
      updateField(editedField, {value});
    } else {
      onChange([...fields, {...editedField, value}]);
    }
    setEditedField(null);
  }

  function removeField() {
    onChange(otherFields);
    setEditedField(null);
  }

  return (
    <Section title={t('profileEditor.links.title')}>
      {fields.length > 0 && (
        <Card>
          {fields.map(field => (
            <ListRow
              key={`${field.type}:${field.value}`}
              icon={FIELD_ICONS[field.type]}
              title={formatFieldValue(field)}
              subtitle={describeFieldVisibility(field, t)}
              isTitleTruncated
              accessibilityHint={t('profileEditor.links.editHint')}
              onPress={() => setEditedField(field)}
              action={
                <Switch
                  label={t('fields.show', {field: describeField(field, t)})}
                  isOn={field.visible}
                  onChange={visible => updateField(field, {visible})}
                />
              }
            />
          ))}
        </Card>
      )}
      {fields.length < MAX_FIELD_COUNT && (
        <Button
          label={t('profileEditor.links.add')}
          icon="plus"
          variant="tonal"
          onPress={() => setIsTypeSheetOpen(true)}
        />
      )}
      <AppText variant="secondary" color="textSecondary" isCentered>
        {fields.length < MAX_FIELD_COUNT
          ? t('profileEditor.links.hint')
          : t('profileEditor.links.limit', {max: MAX_FIELD_COUNT})}
      </AppText>
      {isTypeSheetOpen && (
        <FieldTypeSheet
          onSelect={startNewField}
          onClose={() => setIsTypeSheetOpen(false)}
        />
      )}
      {editedField && (
        <FieldEditorSheet
          field={editedField}
          otherFields={otherFields}
          onSubmit={submitValue}
          onRemove={removeField}
          onClose={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}
