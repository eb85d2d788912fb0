import {useTranslation} from 'react-i18next';
import {FIELD_ICONS} from '../../assets/fieldIcons';
import {BottomSheet} from '../../components/BottomSheet';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {FIELD_TYPES} from '../../domain/fieldValue';

/** The first step of adding a link. It is separate so that the input fits above the keyboard. */
export function FieldTypeSheet({onSelect, onClose}) {
  const {t} = useTranslation();

  return (
    <BottomSheet title={t('profileEditor.links.add')} onClose={onClose}>
      <Card>
        {FIELD_TYPES.map(type => (
          <ListRow
            key={type}
            icon={FIELD_ICONS[type]}
            title={t(`fields.types.${type}`)}
            trailingIcon="chevron-right"
            onPress={() => onSelect(type)}
          />
        ))}
      </Card>
    </BottomSheet>
  );
}
