import {handleBackgroundDelivery} from '../../src/services/alarms/backgroundDelivery';
import {createPhone} from '../support/phone';

async function runHeadlessTask() {
  const phone = createPhone();
  const {device} = await phone.start(({openDatabase}) => ({
    openDatabase: jest.fn(openDatabase),
  }));
  await handleBackgroundDelivery(device, {
    id: 'alarm:dhuhr:2027-01-07',
    at: phone.clock.now(),
  });
  return {...device, disk: phone.disk};
}

test('the headless task loads neither the Quran text nor the cities', async () => {
  const {disk} = await runHeadlessTask();
  expect(disk.assetReads).toEqual([]);
});

test('the headless task opens only the user database', async () => {
  const {openDatabase} = await runHeadlessTask();
  expect(jest.mocked(openDatabase).mock.calls).toMatchObject([
    [{dbName: 'fanous-user'}],
  ]);
});
