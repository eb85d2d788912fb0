import {memo, useState} from 'react';
import {useSelector} from 'react-redux';
import {Avatar} from '../../components/Avatar';
import {RadarDial, RadarMarker} from '../../components/RadarDial';
import {selectOwnCard} from '../../redux/profiles/profilesSlice';
import {selectNearbyPeerIds} from '../../redux/radar/peerSelectors';
import {
  selectPeer,
  selectPeersById,
  selectRadar,
} from '../../redux/radar/radarSlice';
import {selectIsRadarRunning} from '../../redux/radar/radarStatusSelectors';
import {assignDialSlots, DIAL_SIZE, getMarkerPosition} from './dialLayout';

const OWN_AVATAR_SIZE = 48;
const RING_WIDTH = 2;

const PeerMarker = memo(function PeerMarker({marker}) {
  const card = useSelector(state => selectPeer(state, marker.peerId)?.card);
  const position = getMarkerPosition(marker);

  if (!card) {
    return null;
  }
  return (
    <RadarMarker {...position}>
      <Avatar
        username={card.username}
        thumb={card.thumb}
        size={position.size}
        ringWidth={RING_WIDTH}
      />
    </RadarMarker>
  );
});

function PeerMarkers() {
  const peersById = useSelector(selectPeersById);
  const peers = useSelector(selectNearbyPeerIds).map(id => peersById[id]);
  const [previousMarkers, setPreviousMarkers] = useState([]);
  const markers = assignDialSlots(previousMarkers, peers);
  if (markers !== previousMarkers) {
    setPreviousMarkers(markers);
  }

  return markers.map(marker => (
    <PeerMarker key={`${marker.peerId}-${marker.band}`} marker={marker} />
  ));
}

/** The user at the center and the people nearby on the ring of their band. `isHidden` stops the sweep. */
export const PeerDial = memo(function PeerDial({isHidden}) {
  const ownCard = useSelector(selectOwnCard);
  const isScanning = useSelector(
    state =>
      selectIsRadarRunning(state) && selectRadar(state).scanError === null,
  );

  return (
    <RadarDial size={DIAL_SIZE} isSweeping={isScanning && !isHidden}>
      {ownCard && (
        <RadarMarker size={OWN_AVATAR_SIZE}>
          <Avatar
            username={ownCard.username}
            thumb={ownCard.thumb}
            size={OWN_AVATAR_SIZE}
            ringWidth={RING_WIDTH}
          />
        </RadarMarker>
      )}
      <PeerMarkers />
    </RadarDial>
  );
});
