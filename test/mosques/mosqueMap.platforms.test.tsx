/** `MosqueMap`, through react-native-maps' own JavaScript down to its native views. */
import {act, render, screen} from '@testing-library/react-native';
import {Platform, UIManager} from 'react-native';
import {installNativeModules} from '../native/nativeModules';

const VIEW_NAMES = Platform.select({
  ios: {map: 'RNMapsGoogleMapView', marker: 'RNMapsGoogleMarker'},
  android: {map: 'RNMapsMapView', marker: 'RNMapsMarker'},
});
const ORIGIN = {lat: 30.04442, lng: 31.23571};
const MOSQUE = {
  placeId: 'way/1',
  name: 'الجامع الأزهر',
  englishName: 'Al-Azhar Mosque',
  address: 'Cairo',
  lat: 30.0457,
  lng: 31.2627,
  distanceM: 2600,
};

installNativeModules();
// The Google subspec of the pod registers this view manager.
UIManager.hasViewManagerConfig = name => name === 'AIRGoogleMap';

const {MosqueMap} = require('../../src/device/MosqueMap');

const getMapView = () => screen.UNSAFE_getByType(VIEW_NAMES.map);

function createMap(props = {}) {
  return (
    <MosqueMap
      origin={ORIGIN}
      originLabel="Cairo"
      mosques={[MOSQUE]}
      isDark={false}
      onSelect={() => {}}
      {...props}
    />
  );
}

/** The library mounts the markers only after the native map reports that it is ready. */
function renderMarkers(props = {}) {
  render(createMap(props));
  act(() => getMapView().props.onMapReady({nativeEvent: {}}));
  return screen
    .UNSAFE_getAllByType(VIEW_NAMES.marker)
    .map(marker => marker.props);
}

test('centres a Google map on the rounded origin', () => {
  render(createMap());
  expect(getMapView().props.initialRegion).toMatchObject({
    latitude: 30.044,
    longitude: 31.236,
  });
});

test('does not let the Maps SDK track the device', () => {
  render(createMap());
  expect(getMapView().props.showsUserLocation).toBeFalsy();
});

test('marks the origin and each mosque', () => {
  expect(renderMarkers()).toMatchObject([
    {title: 'Cairo', coordinate: {latitude: ORIGIN.lat, longitude: ORIGIN.lng}},
    {
      title: MOSQUE.name,
      description: 'Al-Azhar Mosque, Cairo',
      coordinate: {latitude: MOSQUE.lat, longitude: MOSQUE.lng},
    },
  ]);
});

test('a press on a callout selects its mosque', () => {
  const onSelect = jest.fn();
  renderMarkers({onSelect})[1].onCalloutPress({nativeEvent: {}});
  expect(onSelect.mock.calls).toEqual([[MOSQUE]]);
});

test('a change of theme mounts a new native map in that style', () => {
  render(createMap());
  const lightView = getMapView();
  screen.rerender(createMap({isDark: true}));
  expect(getMapView() === lightView).toBe(false);
  expect(getMapView().props.userInterfaceStyle).toBe('dark');
});
