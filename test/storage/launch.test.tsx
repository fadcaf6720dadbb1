import {screen} from '@testing-library/react-native';
import {handleBackgroundDelivery} from '../../src/services/alarms/backgroundDelivery';
import {createLocationSwitches, PARIS} from '../location/fixtures';
import {waitForTimeout} from '../support/interactions';
import {createPhone} from '../support/phone';

/** Longer than any delay before deferred work. */
const IDLE_TIMEOUT_MS = 2000;

test('a launch shows Today and the travel offer without reading an asset', async () => {
  const phone = createPhone({switches: createLocationSwitches(PARIS)});
  await phone.launch();
  await screen.findByTestId('location-change-offer');
  await waitForTimeout(IDLE_TIMEOUT_MS);
  expect(phone.disk.assetReads).toEqual([]);
});

test('a background refill reads no asset', async () => {
  const phone = createPhone();
  const {device} = await phone.start();
  await handleBackgroundDelivery(device, {id: 'dhuhr', at: phone.clock.now()});
  expect(phone.notifications.pending.get()).not.toEqual([]);
  expect(phone.disk.assetReads).toEqual([]);
});

test('opening the reader is what reads an edition', async () => {
  const phone = createPhone();
  await (await phone.launch()).navigate('Reader', {verse: 262});
  await screen.findByTestId('verse-2-255');
  expect(phone.disk.assetReads).toContain('editions/uthmani.json');
});
