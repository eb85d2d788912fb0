import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectUnreadBuzzCount} from '../../redux/buzzes/buzzesSlice';
import {markBuzzesRead} from '../../redux/buzzes/receiveBuzz';
import {selectIsForeground} from '../../redux/device/deviceSlice';
import {ignoreStorageError} from '../../redux/ignoreStorageError';

/** While the user can see the screen, marks the buzzes from `peerId` as read, or all without one. */
export function useMarkBuzzesRead(peerId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const unreadCount = useSelector(selectUnreadBuzzCount);

  useEffect(() => {
    if (isFocused && isForeground && unreadCount > 0) {
      dispatch(markBuzzesRead(peerId)).catch(ignoreStorageError);
    }
  }, [dispatch, isFocused, isForeground, peerId, unreadCount]);
}
