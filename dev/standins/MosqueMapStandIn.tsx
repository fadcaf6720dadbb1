import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';
import {Icon} from '../../src/components/Icon';
import {Tappable} from '../../src/components/Tappable';
import {useTheme} from '../../src/contexts/ThemeContext';
import {getMapRegion} from '../../src/domain/mosques/mapRegion';
import {TOUCH_TARGET} from '../../src/theme';
import type {Coordinates} from '../../src/types/location';
import type {MosqueMapProps} from '../../src/types/mosquesDevice';

/** Plots the markers on a grid, without map tiles. */
export function MosqueMapStandIn({
  origin,
  mosques,
  onSelect,
}: MosqueMapProps): ReactElement {
  const {colors} = useTheme();
  const region = getMapRegion(origin, mosques);
  function getMarkerPosition({lat, lng}: Coordinates): ViewStyle {
    return {
      left: `${50 + (100 * (lng - region.longitude)) / region.longitudeDelta}%`,
      top: `${50 - (100 * (lat - region.latitude)) / region.latitudeDelta}%`,
    };
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id="grid"
            width={40}
            height={40}
            patternUnits="userSpaceOnUse"
          >
            <Path d="M0 20H40M20 0V40" stroke={colors.softBorder} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#grid)" />
      </Svg>
      <View style={[styles.marker, getMarkerPosition(origin)]}>
        <Icon name="record-circle" color="heading" />
      </View>
      {mosques.map((mosque, index) => (
        <Tappable
          key={mosque.placeId}
          testID="mosque-marker"
          aria-label={`Pin ${index + 1}`}
          style={[styles.marker, getMarkerPosition(mosque)]}
          onPress={() => onSelect(mosque)}
        >
          <Icon name="map-marker" size={32} color="artwork" />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
  },
});
