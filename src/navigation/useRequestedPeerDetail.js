import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  peerDetailRequestHandled,
  selectRequestedPeerId,
} from '../redux/app/appSlice';

/** Opens Peer Detail for a notification press. The store keeps the request through a cold start. */
export function useRequestedPeerDetail() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const peerId = useSelector(selectRequestedPeerId);

  useEffect(() => {
    if (peerId) {
      navigation.navigate('PeerDetail', {peerId});
      dispatch(peerDetailRequestHandled());
    }
  }, [dispatch, navigation, peerId]);
}
