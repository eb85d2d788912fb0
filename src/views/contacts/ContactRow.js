import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {SelectionMark} from '../../components/SelectionMark';
import {SwipeableRow} from '../../components/SwipeableRow';
import {useTheme} from '../../components/ThemeProvider';
import {selectNowMs} from '../../redux/time/timeSlice';
import {formatDate} from '../parts/formatDate';
import {formatName} from '../parts/formatName';
import {useDeleteContacts} from './useDeleteContacts';

/** `isSelected` is a boolean during multi-select, and undefined otherwise. */
function ContactRowContent({contact, suffix, isSelected, onToggleSelection}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLargeText} = useTheme();
  const deleteWithUndo = useDeleteContacts();
  // Only the year matters, so the row does not subscribe to the clock.
  const nowMs = selectNowMs(useStore().getState());
  const {username, thumb} = contact.card;
  const title = formatName(username, suffix, t);
  const detail =
    contact.note ||
    t('contacts.metOn', {date: formatDate(contact.metAt, nowMs, t)});
  const toggleSelection = () => onToggleSelection(contact.id);

  const selectionProps = {
    role: 'checkbox',
    'aria-checked': isSelected,
    trailing: <SelectionMark isSelected={isSelected} />,
    swipeActions: [],
    onPress: toggleSelection,
  };
  const browsingProps = {
    trailingIcon: 'chevron-right',
    swipeActions: [
      {
        name: 'delete',
        label: t('common.delete'),
        icon: 'delete-outline',
        variant: 'danger',
        onPress: () => deleteWithUndo([contact.id]),
      },
    ],
    onPress: () =>
      navigation.navigate('ContactDetail', {contactId: contact.id}),
  };

  return (
    <SwipeableRow
      leading={<Avatar username={username} thumb={thumb} />}
      title={title}
      isTitleTruncated
      onLongPress={toggleSelection}
      {...(isSelected === undefined ? browsingProps : selectionProps)}
    >
      <AppText
        variant="secondary"
        color="textSecondary"
        numberOfLines={isLargeText ? 2 : 1}
      >
        {detail}
      </AppText>
    </SwipeableRow>
  );
}

export const ContactRow = memo(ContactRowContent);
