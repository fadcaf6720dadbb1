import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {pressElement} from '../support/interactions';
import {createPhone} from '../support/phone';
import {createPhoneWithUserData, readUserDataAfterRestart} from './userData';

const SCREEN_FAULT = 'This screen could not be shown';

// React logs each error that an error boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.restoreAllMocks());

const getStoredBookmarkIds = async phone =>
  Object.keys((await readUserDataAfterRestart(phone)).bookmarks);

describe('with a full disk', () => {
  let phone;
  let app;
  beforeEach(async () => {
    phone = createPhone();
    phone.disk.full = true;
    app = await phone.launch();
  });
  const toggleBookmark = (verse: number) =>
    act(() => app.services.bookmarks.toggle(verse));

  test('a failed write says that the phone is out of space', async () => {
    await toggleBookmark(262);
    expect(
      await screen.findByText(/Could not save.*out of space/),
    ).toBeOnTheScreen();
  });

  test('Retry stores a failed write once there is space', async () => {
    await toggleBookmark(262);
    phone.disk.full = false;
    await pressElement(screen.findByText('Retry'));
    await phone.saved();
    expect(await getStoredBookmarkIds(phone)).toEqual(['262']);
  });

  test('the next successful write also stores a failed one', async () => {
    await toggleBookmark(262);
    phone.disk.full = false;
    await toggleBookmark(263);
    await phone.saved();
    expect(await getStoredBookmarkIds(phone)).toEqual(['262', '263']);
  });

  test('backgrounding stores a failed write once there is space', async () => {
    await toggleBookmark(262);
    phone.disk.full = false;
    await act(async () => phone.lifecycle.background());
    await phone.waitForQueuedWrites();
    expect(await getStoredBookmarkIds(phone)).toEqual(['262']);
  });

  test('the notice clears once a retry succeeds', async () => {
    await toggleBookmark(262);
    phone.disk.full = false;
    await act(async () => phone.lifecycle.foreground());
    await phone.waitForQueuedWrites();
    expect(screen.queryByText(/Could not save/)).toBeNull();
  });
});

describe('when a write fails with space to spare', () => {
  const error = new Error('disk I/O error');
  async function failWrite() {
    const phone = createPhone();
    const {services} = await phone.start(device => ({
      keyValue: {...device.keyValue, setItem: () => Promise.reject(error)},
    }));
    await services.settings.update({arabicSize: 30});
    return {phone, services};
  }

  test('the notice does not mention space', async () => {
    const {services} = await failWrite();
    expect(services.notices.get()?.text).toBe('Could not save.');
  });

  test('the cause is in the device log', async () => {
    const {phone} = await failWrite();
    expect(phone.loggedErrors).toContainEqual({
      operation: 'Saving user data',
      error,
    });
  });
});

describe('when AsyncStorage cannot be opened', () => {
  let phone;
  let storedData;
  beforeEach(async () => {
    ({phone, storedData} = await createPhoneWithUserData());
    const getAllKeys = jest.fn(async (): Promise<string[]> => {
      throw new Error('unable to open database file');
    });
    let workingDevice;
    await phone.launch(device => {
      workingDevice = device;
      return {keyValue: {...device.keyValue, getAllKeys}};
    });
    await screen.findByText('Fanous could not open its storage');
    getAllKeys.mockImplementation(workingDevice.keyValue.getAllKeys);
  });

  test('Try again on the fault screen opens Today', async () => {
    await pressElement(screen.getByText('Try again'));
    expect(await screen.findByTestId('time-fajr')).toBeOnTheScreen();
  });

  test('Copy details copies the version and the cause', async () => {
    await pressElement(screen.getByText('Copy details'));
    expect(phone.effects.get().at(-1)).toEqual({
      kind: 'copy',
      text: expect.stringMatching(/^Fanous \d.*unable to open database file/s),
    });
  });

  test('no user record is lost', async () => {
    expect(await readUserDataAfterRestart(phone)).toEqual(storedData);
  });

  test('the alarms stay scheduled', () => {
    expect(phone.notifications.pending.get().length).toBeGreaterThanOrEqual(35);
  });
});

describe('when a screen throws during rendering', () => {
  let shouldThrow;
  function ThrowingText(props) {
    if (shouldThrow) {
      throw new Error('Simulated render error');
    }
    return <Text {...props} />;
  }

  beforeEach(async () => {
    shouldThrow = true;
    const app = await createPhone().launch(() => ({
      MeasuredText: ThrowingText,
    }));
    await app.navigate('Reader', {verse: 262});
    await screen.findByText(SCREEN_FAULT);
  });

  test('Back returns to the previous screen', async () => {
    await pressElement(screen.getByText('Back'));
    expect(screen.getByTestId('time-fajr')).toBeOnTheScreen();
  });

  test('Try again renders the screen again', async () => {
    shouldThrow = false;
    await pressElement(screen.getByText('Try again'));
    expect(await screen.findByTestId('verse-2-255')).toBeOnTheScreen();
  });
});
