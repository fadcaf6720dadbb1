import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Marker, PROVIDER_GOOGLE, type LatLng} from 'react-native-maps';
import {getMapRegion} from '../domain/mosques/mapRegion';
import {lightColors} from '../theme/colors';
import type {Coordinates} from '../types/location';
import type {MosqueMapProps} from '../types/mosquesDevice';

function toLatLng({lat, lng}: Coordinates): LatLng {
  return {latitude: lat, longitude: lng};
}

/** Draws `origin` as a marker, because `showsUserLocation` would let the Maps SDK track the device. */
export function MosqueMap({
  origin,
  originLabel,
  mosques,
  isDark,
  onSelect,
}: MosqueMapProps): ReactElement {
  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <MapView
      // Android reads `userInterfaceStyle` only on mount.
      key={colorScheme}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={getMapRegion(origin, mosques)}
      userInterfaceStyle={colorScheme}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
    >
      <Marker
        coordinate={toLatLng(origin)}
        title={originLabel}
        pinColor={lightColors.heading}
      />
      {mosques.map(mosque => (
        <Marker
          key={mosque.placeId}
          coordinate={toLatLng(mosque)}
          title={mosque.name}
          description={
            [mosque.englishName, mosque.address].filter(Boolean).join(', ') ||
            undefined
          }
          pinColor={lightColors.artwork}
          onCalloutPress={() => onSelect(mosque)}
        />
      ))}
    </MapView>
  );
}
