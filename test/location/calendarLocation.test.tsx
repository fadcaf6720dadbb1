import {act, screen, within} from '@testing-library/react-native';
import {pressElement} from '../support/interactions';
import {createPhone, IN_LONDON} from '../support/phone';
import {createLocationSwitches, KARACHI, MAKKAH} from './fixtures';

const IN_LAHORE = {
  ...IN_LONDON,
  lat: 31.5204,
  lng: 74.3587,
  placeName: 'Lahore',
  placeZone: 'Asia/Karachi',
  placeCountry: 'PK',
};

async function openRamadanTab() {
  const phone = createPhone({
    settings: IN_LAHORE,
    switches: createLocationSwitches(IN_LAHORE),
    now: '2027-02-15T10:00:00Z',
    zone: 'Asia/Karachi',
  });
  await (await phone.launch()).navigate('Tabs', {screen: 'Ramadan'});
  return {
    header: within(screen.getByTestId('calendar-location')),
    travelTo: coordinates =>
      act(async () => {
        phone.switches.set(createLocationSwitches(coordinates));
        phone.lifecycle.foreground();
      }),
  };
}

test('the Ramadan tab names its city', async () => {
  const {header} = await openRamadanTab();
  expect(header.getByText('Times for Lahore')).toBeOnTheScreen();
});

test('after travel, it says that the times are for the previous city', async () => {
  const {header, travelTo} = await openRamadanTab();
  await travelTo(KARACHI);
  expect(header.getByText(/are for Lahore, about 1,034\skm/)).toBeOnTheScreen();
});

test('its offer updates the location', async () => {
  const {header, travelTo} = await openRamadanTab();
  await travelTo(KARACHI);
  await pressElement(header.getByText('Update location'));
  expect(header.getByText('Times for Karachi')).toBeOnTheScreen();
});

test('an update to another country offers its method there', async () => {
  const {header, travelTo} = await openRamadanTab();
  await travelTo(MAKKAH);
  await pressElement(header.getByText('Update location'));
  expect(header.getByTestId('method-offer')).toHaveTextContent(/Umm al-Qura/);
});
