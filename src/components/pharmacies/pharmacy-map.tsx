import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { boxAround } from '@/domain/pharmacies/geography';
import { cardSurface, palette } from '@/ui';

import { framedMiles, MAP_HEIGHT, type MapProps } from './map-frame';

/** The platform's own map, as a view only. Android's crashes without a key, so there the list stands alone. */
export function PharmacyMap({
  center,
  pharmacies,
}: MapProps): ReactElement | null {
  if (
    Platform.OS === 'android' &&
    Constants.expoConfig?.extra?.hasAndroidMapsKey !== true
  )
    return null;
  const { north, south } = boxAround(center, framedMiles(pharmacies));
  return (
    <View style={styles.frame}>
      <MapView
        key={`${center.lat} ${center.lng}`}
        aria-label="Map of the pharmacies listed below"
        style={styles.map}
        toolbarEnabled={false}
        initialRegion={{
          latitude: center.lat,
          longitude: center.lng,
          latitudeDelta: north - south,
          longitudeDelta: north - south,
        }}
      >
        {pharmacies.map(({ id, name, address, lat, lng }, index) => (
          <Marker
            key={id}
            coordinate={{ latitude: lat, longitude: lng }}
            title={`${index + 1}. ${name}`}
            description={address}
            pinColor={palette.green}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...cardSurface, height: MAP_HEIGHT, overflow: 'hidden' },
  map: { flex: 1 },
});
