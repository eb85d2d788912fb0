import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {GroupedRow} from '../../components/GroupedRow';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {getNamesakeSuffixes} from '../../domain/person';
import {
  selectContactCount,
  selectContactList,
} from '../../redux/contacts/contactsSlice';
import {
  loadContacts,
  loadMoreContacts,
} from '../../redux/contacts/contactThunks';
import {PagedList} from '../parts/PagedList';
import {ContactRow} from './ContactRow';
import {SelectionHeader} from './SelectionHeader';
import {useContactSelection} from './useContactSelection';

export function ContactsScreen({navigation}) {
  const {t} = useTranslation();

  const list = useSelector(selectContactList);
  const contactCount = useSelector(selectContactCount);
  const suffixes = useMemo(() => getNamesakeSuffixes(list.items), [list.items]);
  const {selectedIds, startSelection, toggleSelection, endSelection} =
    useContactSelection(list.items);

  function renderContact({item: contact, index}) {
    return (
      <GroupedRow
        isFirst={index === 0}
        isLast={index === list.items.length - 1}
      >
        <ContactRow
          contact={contact}
          suffix={suffixes[contact.peerId]}
          isSelected={selectedIds?.includes(contact.id)}
          onToggleSelection={toggleSelection}
        />
      </GroupedRow>
    );
  }

  const subtitle =
    contactCount > 0 ? t('contacts.count', {count: contactCount}) : null;
  const header = selectedIds ? (
    <SelectionHeader
      selectedIds={selectedIds}
      subtitle={subtitle}
      onClose={endSelection}
    />
  ) : (
    <Header
      title={t('contacts.title')}
      subtitle={subtitle}
      actions={
        contactCount > 0 && (
          <IconButton
            icon="checkbox-marked-circle-outline"
            label={t('contacts.select')}
            variant="header"
            onPress={startSelection}
          />
        )
      }
    />
  );

  return (
    <Screen isScrollable={false} header={header}>
      <PagedList
        list={list}
        data={list.items}
        loadFirstPage={loadContacts}
        loadNextPage={loadMoreContacts}
        renderItem={renderContact}
        searchLabel={t('contacts.search')}
        noResultMessage={t('contacts.noResult')}
        emptyState={{
          icon: 'account-multiple-outline',
          title: t('contacts.empty.title'),
          message: t('contacts.empty.message'),
          actionLabel: t('contacts.empty.action'),
          onAction: () => navigation.navigate('Radar'),
        }}
      />
    </Screen>
  );
}
