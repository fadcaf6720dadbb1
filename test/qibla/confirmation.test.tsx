import {screen} from '@testing-library/react-native';
import {createLocationSwitches, JAKARTA, LONDON} from '../location/fixtures';
import {pressText} from '../support/interactions';
import {GPS_SOURCE, HOUR_MS, openScreen} from './screenHelpers';

const CONFIRMATION = 'You are facing the Qibla';
/** Each `heading` is the magnetic heading of that city's Qibla. */
const FACING_IN_LONDON = {...createLocationSwitches(LONDON), heading: '118'};
const FACING_IN_JAKARTA = {...createLocationSwitches(JAKARTA), heading: '295'};
const LONDON_HEADING_IN_JAKARTA = {...FACING_IN_JAKARTA, heading: '118'};

function expectInPlaceOfConfirmation(text: string) {
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText(CONFIRMATION)).toBeNull();
}

describe('saved by GPS in London, with the device in Jakarta', () => {
  const openQibla = switches =>
    openScreen('Qibla', {switches, settings: GPS_SOURCE});

  test.each(['slow', 'timeout', 'off', 'denied'])(
    'names London while the fix is %p',
    async location => {
      await openQibla({...LONDON_HEADING_IN_JAKARTA, location});
      expectInPlaceOfConfirmation('Qibla from London');
    },
  );

  test('confirms once a slow fix arrives', async () => {
    const {setSwitches} = await openQibla({
      ...FACING_IN_JAKARTA,
      location: 'slow',
    });
    await setSwitches(FACING_IN_JAKARTA);
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('"Use my position" updates the bearing after a failure', async () => {
    const {setSwitches} = await openQibla({
      ...FACING_IN_JAKARTA,
      location: 'timeout',
    });
    await setSwitches(FACING_IN_JAKARTA);
    await pressText('Use my position');
    expect(screen.getByTestId('qibla-bearing')).toHaveTextContent('295.2°');
  });

  test('keeps a good fix through a later timeout, and states its age', async () => {
    const {leaveAndReturn} = await openQibla(FACING_IN_JAKARTA);
    await leaveAndReturn(
      {...FACING_IN_JAKARTA, location: 'timeout'},
      2 * HOUR_MS,
    );
    expect(screen.getByTestId('qibla-bearing')).toHaveTextContent('295.2°');
    expect(screen.getByText(/where you were 2 hours ago/)).toBeOnTheScreen();
  });

  test('does not confirm from a fix taken before the flight', async () => {
    const {leaveAndReturn} = await openQibla(FACING_IN_LONDON);
    await leaveAndReturn(
      {...LONDON_HEADING_IN_JAKARTA, location: 'slow'},
      16 * HOUR_MS,
    );
    expectInPlaceOfConfirmation('Qibla from London');
  });
});

describe('with London entered manually', () => {
  test('confirms if the device is in London', async () => {
    await openScreen('Qibla', {
      switches: {...FACING_IN_LONDON, place: '51.55,-0.07'},
    });
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('names London if the device is elsewhere', async () => {
    await openScreen('Qibla', {switches: LONDON_HEADING_IN_JAKARTA});
    expectInPlaceOfConfirmation('Qibla from London');
  });
});

test('does not confirm while the compass accuracy is low', async () => {
  await openScreen('Qibla', {switches: {...FACING_IN_LONDON, compass: 'low'}});
  expectInPlaceOfConfirmation('Calibrate to confirm');
});
