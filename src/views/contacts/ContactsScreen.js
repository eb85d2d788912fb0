import {useIsFocused} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {GroupedRow} from '../../components/GroupedRow';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useTheme} from '../../components/ThemeProvider';
import {useBackButton} from '../../components/useBackButton';
import {getNamesakeSuffixes} from '../../domain/person';
import {
  loadContacts,
  loadMoreContacts,
} from '../../redux/contacts/contactThunks';
import {
  selectContactCount,
  selectContactList,
} from '../../redux/contacts/contactsSlice';
import {triggerHaptic} from '../../redux/device/deviceThunks';
import {PagedList} from '../shared/PagedList';
import {ScrollableEmptyState} from '../shared/ScrollableEmptyState';
import {ContactRow} from './ContactRow';
import {SelectionHeader} from './SelectionHeader';

export function ContactsScreen({navigation}) {
  const {t} = useTranslation();
  const {isLargeText} = useTheme();
  const dispatch = useDispatch();
  const list = useSelector(selectContactList);
  const contactCount = useSelector(selectContactCount);
  const suffixes = useMemo(() => getNamesakeSuffixes(list.items), [list.items]);
  // Null outside multi-select.
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;
  const endSelection = () => setSelectedIds(null);
  useBackButton(useIsFocused() && isSelecting, endSelection);

  const toggleSelection = useCallback(
    contactId => {
      dispatch(triggerHaptic('selection'));
      setSelectedIds(ids =>
        ids?.includes(contactId)
          ? ids.filter(id => id !== contactId)
          : [...(ids ?? []), contactId],
      );
    },
    [dispatch],
  );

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
    contactCount > 0 && !isLargeText
      ? t('contacts.count', {count: contactCount})
      : null;
  const header = isSelecting ? (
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
            icon="checkbox-multiple-marked-circle-outline"
            label={t('contacts.select')}
            variant="header"
            onPress={() => setSelectedIds([])}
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
        emptyState={
          <ScrollableEmptyState
            icon="account-multiple-outline"
            title={t('contacts.empty.title')}
            message={t('contacts.empty.message')}
            actionLabel={t('contacts.empty.action')}
            onAction={() => navigation.navigate('Radar')}
          />
        }
      />
    </Screen>
  );
}
