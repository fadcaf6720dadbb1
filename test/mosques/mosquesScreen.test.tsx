import {act, screen} from '@testing-library/react-native';
import {pressText} from '../support/interactions';
import {openScreen} from '../qibla/screenHelpers';

const CAIRO = {lat: 30.0444, lng: 31.2357};

test('a row shows the name, address and distance', async () => {
  await openScreen('Mosques');
  expect(screen.getAllByTestId('mosque')[0]).toHaveTextContent(
    /Central Mosque12 Market Street.*430 m/,
  );
});

test('a row shows the English name below the local one', async () => {
  await openScreen('Mosques');
  expect(screen.getAllByTestId('mosque')[2]).toHaveTextContent(
    /مسجد الرحمةAr-Rahmah Mosque/,
  );
});

test('shows results even if the system wrongly reports no connection', async () => {
  await openScreen('Mosques', {device: {isOffline: async () => true}});
  expect(screen.getByText('Central Mosque')).toBeOnTheScreen();
});

test('labels a mosque without a name', async () => {
  await openScreen('Mosques');
  expect(screen.getByText('Unnamed mosque')).toBeOnTheScreen();
});

test('names the recipients of the location', async () => {
  await openScreen('Mosques');
  expect(screen.getByText(/about 100 m.*Overpass/)).toBeOnTheScreen();
  expect(screen.getByText(/from Google/)).toBeOnTheScreen();
});

test('shows only the list in a build without a Maps key', async () => {
  await openScreen('Mosques', {device: {useIsMapAvailable: () => false}});
  expect(screen.getByText('Central Mosque')).toBeOnTheScreen();
  expect(screen.queryByTestId('mosque-map')).toBeNull();
  expect(screen.queryByText(/Google/)).toBeNull();
});

test('repeats a failed search only on Retry', async () => {
  const {phone, requests} = await openScreen('Mosques', {
    switches: {mosques: 'refused'},
  });
  await act(async () => phone.lifecycle.foreground());
  expect(requests).toHaveLength(1);
  await pressText('Retry');
  expect(requests).toHaveLength(2);
});

test('shows a notice when no app handles the directions URL', async () => {
  const openUrl = () => Promise.reject(new Error('No Activity found'));
  await openScreen('Mosques', {device: {openUrl}});
  await pressText('Central Mosque');
  expect(
    await screen.findByText('No maps app could open the directions.'),
  ).toBeOnTheScreen();
});

test('ignores a late response for the previous location', async () => {
  const resolvers = [];
  const find = () => new Promise(resolve => resolvers.push(resolve));
  const {services} = await openScreen('Mosques', {
    device: {mosqueSearch: {find}},
  });
  await act(() => services.settings.update(CAIRO));
  const [resolveLondon, resolveCairo] = resolvers;

  const mosque = {...CAIRO, placeId: 'way/1', name: 'Al-Azhar', distanceM: 90};
  await act(async () => resolveCairo([mosque]));
  await act(async () => resolveLondon([]));
  expect(screen.getByText('Al-Azhar')).toBeOnTheScreen();
});
