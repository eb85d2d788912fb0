import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {personClosed, selectOpenPerson} from '../../redux/people/peopleSlice';
import {openPerson} from '../../redux/people/peopleThunks';
import {selectPeer} from '../../redux/radar/radarSlice';
import {useSafeDispatch} from '../parts/useSafeDispatch';

/**
 * Returns `{person, isLoading}`. `person` follows the peer while in range and stays after they
 * leave. It is null while loading, and when no record of `peerId` is left.
 */
export function usePersonSnapshot(peerId) {
  const dispatch = useDispatch();
  const dispatchSafely = useSafeDispatch();
  const [isLoading, setIsLoading] = useState(true);
  const person = useSelector(
    state => selectOpenPerson(state, peerId) ?? selectPeer(state, peerId),
  );

  useEffect(() => {
    const opening = dispatchSafely(openPerson(peerId));
    opening.then(() => setIsLoading(false));
    return () => {
      // A snapshot that is still loading would otherwise be stored after its release.
      opening.then(() => dispatch(personClosed(peerId)));
    };
  }, [dispatch, dispatchSafely, peerId]);

  return {person, isLoading};
}
