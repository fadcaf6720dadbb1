import {waitFor} from '@testing-library/react-native';
import {createPhone} from '../support/phone';
import {createPhoneWithUserData, readUserDataAfterRestart} from './userData';

const readFreshInstallData = () =>
  readUserDataAfterRestart(createPhone({settings: null}));

test('erase leaves the same data as a fresh install', async () => {
  const {phone} = await createPhoneWithUserData();
  await (await phone.start()).runtime.erase();
  expect(await readUserDataAfterRestart(phone)).toEqual(
    await readFreshInstallData(),
  );
});

test('an erase interrupted by a kill finishes at the next launch', async () => {
  const {phone} = await createPhoneWithUserData();
  const {runtime, services} = await phone.start();
  // A close handler that never resolves stops the erase after it has written its marker.
  services.onClose(() => new Promise(() => {}));
  runtime.erase();
  await waitFor(() => expect(runtime.get().status).toBe('opening'));
  expect(phone.disk.records.has('settings')).toBe(true);

  expect(await readUserDataAfterRestart(phone)).toEqual(
    await readFreshInstallData(),
  );
});

test('a write issued by the old services after an erase is discarded', async () => {
  const {phone} = await createPhoneWithUserData();
  const {runtime, services} = await phone.start();
  await runtime.erase();
  await services.settings.update({arabicSize: 40});
  expect(phone.disk.records.has('settings')).toBe(false);
});

describe('when the erase marker cannot be written', () => {
  async function failErase() {
    const {phone, storedData} = await createPhoneWithUserData();
    const {runtime, services} = await phone.start();
    phone.disk.full = true;
    await runtime.erase();
    phone.disk.full = false;
    return {phone, storedData, services};
  }

  test('a notice says that nothing was deleted', async () => {
    const {services} = await failErase();
    expect(services.notices.get()?.text).toMatch(/Nothing was deleted/);
  });

  test('a later successful write does not erase', async () => {
    const {phone, storedData, services} = await failErase();
    await services.settings.update({});
    await phone.saved();
    expect(await readUserDataAfterRestart(phone)).toEqual(storedData);
  });
});
