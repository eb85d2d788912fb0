/** Height and width of the visible region: about 550 m of latitude. */
const REGION_SPAN_DEGREES = 0.005;

/**
 * Returns a view-only map component with the props `{position, style}`, built on react-native-maps.
 * Returns null on Android without `androidMapsApiKey`, where mounting a map crashes the app.
 * iOS uses Apple Maps, which needs no key.
 */
export function createMapComponent({
  MapView,
  Marker,
  platform,
  androidMapsApiKey,
}) {
  if (platform === 'android' && !androidMapsApiKey) {
    return null;
  }

  return function PositionMap({position, style}) {
    const coordinate = {latitude: position.lat, longitude: position.lng};
    return (
      <MapView
        style={style}
        initialRegion={{
          ...coordinate,
          latitudeDelta: REGION_SPAN_DEGREES,
          longitudeDelta: REGION_SPAN_DEGREES,
        }}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        scrollEnabled={false}
        toolbarEnabled={false}
      >
        <Marker coordinate={coordinate} />
      </MapView>
    );
  };
}
