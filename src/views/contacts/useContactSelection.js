import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useBackButton} from '../../components/useBackButton';
import {triggerHaptic} from '../../redux/device/deviceThunks';

/**
 * The multi-select over the listed `contacts`. `selectedIds` is null outside it. A contact that
 * leaves the list is deselected, so that Share and Delete never act on one that the user cannot see.
 */
export function useContactSelection(contacts) {
  const dispatch = useDispatch();
  const [selectedIds, setSelectedIds] = useState(null);
  const listedIds = new Set(contacts.map(contact => contact.id));
  if (selectedIds?.some(id => !listedIds.has(id))) {
    setSelectedIds(selectedIds.filter(id => listedIds.has(id)));
  }

  const endSelection = () => setSelectedIds(null);
  useBackButton(useIsFocused() && selectedIds !== null, endSelection);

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

  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    toggleSelection,
    endSelection,
  };
}
