import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng } from 'react-native-maps';

import type { PinMapProps } from '../types';

// About 500 m, which shows the surrounding streets.
const INITIAL_SPAN_DEGREES = 0.005;

export function PinMap({ coordinates, onChange }: PinMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const { lat: latitude, lng: longitude } = coordinates;

  // A controlled `region` would reset the user's zoom level on each pin move.
  useEffect(() => {
    mapRef.current?.animateCamera({ center: { latitude, longitude } });
  }, [latitude, longitude]);

  function movePin(position: LatLng): void {
    onChange({ lat: position.latitude, lng: position.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude,
        longitude,
        latitudeDelta: INITIAL_SPAN_DEGREES,
        longitudeDelta: INITIAL_SPAN_DEGREES,
      }}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onPress={(event) => movePin(event.nativeEvent.coordinate)}
    >
      <Marker
        draggable
        coordinate={{ latitude, longitude }}
        onDragEnd={(event) => movePin(event.nativeEvent.coordinate)}
      />
    </MapView>
  );
}
