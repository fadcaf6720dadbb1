import {handleBackgroundDelivery} from '../../src/services/alarms/backgroundDelivery';
import {createPhone} from '../support/phone';

const mockLoadAsset = jest.fn();
jest.mock('../../src/assets/cities/cities.json', () => mockLoadAsset('cities'));
jest.mock('../../src/assets/quran/arabic.json', () => mockLoadAsset('arabic'));
jest.mock('../../src/assets/quran/itani.json', () => mockLoadAsset('itani'));
jest.mock('../../src/assets/quran/plain.json', () => mockLoadAsset('plain'));

async function runHeadlessTask() {
  const phone = createPhone();
  const {device} = await phone.start(({openDatabase}) => ({
    openDatabase: jest.fn(openDatabase),
  }));
  await handleBackgroundDelivery(device, {
    id: 'alarm:dhuhr:2027-01-07',
    at: phone.clock.now(),
  });
  return device;
}

test('the headless task loads neither the Quran text nor the cities', async () => {
  await runHeadlessTask();
  expect(mockLoadAsset).not.toHaveBeenCalled();
});

test('the headless task opens only the user database', async () => {
  const {openDatabase} = await runHeadlessTask();
  expect(jest.mocked(openDatabase).mock.calls).toMatchObject([
    [{dbName: 'fanous-user'}],
  ]);
});
