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
import {describeField} from '../shared/describeField';
import {FieldEditorSheet} from './FieldEditorSheet';

/** The links of a draft profile, each with its visibility switch. A new link starts hidden. */
export function FieldSection({fields, onChange}) {
  const {t} = useTranslation();
  // `fields.length` stands for a new field, and null for a closed editor.
  const [editedIndex, setEditedIndex] = useState(null);
  const editedField = fields[editedIndex];
  const otherFields = fields.filter(field => field !== editedField);

  function updateField(targetField, changes) {
    onChange(
      fields.map(field =>
        field === targetField ? {...field, ...changes} : field,
      ),
    );
  }

  function submitField(content) {
    if (editedField) {
      updateField(editedField, content);
    } else {
      onChange([...fields, {...content, visible: false}]);
    }
    setEditedIndex(null);
  }

  function removeField() {
    onChange(otherFields);
    setEditedIndex(null);
  }

  return (
    <Section title={t('profileEditor.links.title')}>
      {fields.length > 0 && (
        <Card>
          {fields.map((field, index) => (
            <ListRow
              key={`${field.type}:${field.value}`}
              icon={FIELD_ICONS[field.type]}
              title={formatFieldValue(field)}
              subtitle={
                field.visible ? t('fields.visible') : t('fields.hidden')
              }
              aria-label={t('profileEditor.links.edit', {
                field: describeField(field, t),
              })}
              onPress={() => setEditedIndex(index)}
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
          onPress={() => setEditedIndex(fields.length)}
        />
      )}
      <AppText variant="secondary" color="textSecondary" isCentered>
        {fields.length < MAX_FIELD_COUNT
          ? t('profileEditor.links.hint')
          : t('profileEditor.links.limit', {max: MAX_FIELD_COUNT})}
      </AppText>
      {editedIndex !== null && (
        <FieldEditorSheet
          field={editedField}
          otherFields={otherFields}
          onSubmit={submitField}
          onRemove={removeField}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
