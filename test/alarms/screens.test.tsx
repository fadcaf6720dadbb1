import {act, fireEvent, screen} from '@testing-library/react-native';
import {enterText, pressTestId, pressText} from '../support/interactions';
import {flushDeferredRenders, launchApp} from '../times/support';
import {TARAWEEH} from './fixtures';

/** Opens the list with one reminder for each element of `changes`. */
async function openReminders(changes: object[], options = {}) {
  const app = await launchApp(options);
  await act(async () => {
    await Promise.all(
      changes.map(change =>
        app.services.reminders.add({...TARAWEEH, ...change}),
      ),
    );
    await app.services.alarmScheduler.waitUntilIdle();
  });
  await app.navigate('Reminders');
  await flushDeferredRenders();
  return app;
}

describe('the list', () => {
  test('states the limit and how far ahead alarms are set', async () => {
    await openReminders([{}]);
    expect(screen.getByTestId('schedule-note')).toHaveTextContent(
      /^1 of 50 reminders\. Alarms are set until Thu,? 14 Jan at 06:00/,
    );
  });

  test('refuses a 51st reminder', async () => {
    const {services} = await openReminders(Array(51).fill({}));
    expect(services.reminders.get()).toHaveLength(50);
    expect(screen.getByLabelText('Add reminder')).toBeDisabled();
  });

  test('says that a reminder on a blocked channel will not ring', async () => {
    await openReminders([{}], {switches: {notifications: 'channel-blocked'}});
    expect(screen.getByTestId('reminder-row')).toHaveTextContent(
      /Will not ring: blocked/,
    );
  });

  test('marks only the reminder that could not be scheduled', async () => {
    const {phone, services, getPending} = await openReminders([{}]);
    const {schedule} = phone.notifications;
    phone.notifications.schedule = (notification, isExact) =>
      notification.title === 'Witr'
        ? Promise.reject(new Error('schedule failed'))
        : schedule(notification, isExact);
    await act(() => services.reminders.add({...TARAWEEH, title: 'Witr'}));
    await getPending('Witr');
    const [taraweeh, witr] = screen.getAllByTestId('reminder-row');
    expect(taraweeh).toHaveTextContent(/Rings today/);
    expect(witr).toHaveTextContent(/Could not be set/);
  });
});

describe('the form', () => {
  test('gives the reason beside Save when the time has passed', async () => {
    await openReminders([{anchor: 'fajr'}]);
    await pressText('Taraweeh');
    await pressText('Once');
    await pressText('Save');
    expect(screen.getByTestId('error-summary')).toHaveTextContent(
      /That time has already passed/,
    );
  });

  test("saves yesterday's one-off that is still to ring after midnight", async () => {
    const {getPending} = await openReminders(
      [{repeat: 'once', date: '2027-04-30', offsetMin: 120}],
      {now: '2027-05-01T00:10+01:00'},
    );
    await pressText('Taraweeh');
    await enterText(screen.getByTestId('reminder-title'), 'Witr');
    await pressText('Save');
    expect(await getPending('Witr')).toHaveLength(1);
  });

  test('saves an expired one-off that is switched off', async () => {
    const {services} = await openReminders([
      {repeat: 'once', date: '2027-01-02'},
    ]);
    await pressText('Taraweeh');
    fireEvent(screen.getByTestId('enabled-toggle'), 'valueChange', false);
    await pressText('Save');
    expect(services.reminders.get()).toMatchObject([{enabled: false}]);
  });

  test('leaves the time unset when the picker closes without a selection', async () => {
    await openReminders([{}]);
    await pressText('Taraweeh');
    await pressText('Fixed time');
    await pressTestId('time-field');
    await pressTestId('time-field');
    expect(screen.getByTestId('time-field')).toHaveTextContent(/Not set/);
  });

  test('resets the offset when the anchor becomes a fixed time', async () => {
    const {getPending} = await openReminders([
      {anchor: 'suhoor', offsetMin: -45},
    ]);
    await pressText('Taraweeh');
    await pressText('Fixed time');
    await pressTestId('time-field');
    await enterText(screen.getByTestId('time-picker'), '04:30');
    await pressText('Save');
    expect((await getPending('Taraweeh'))[0].at).toBe(
      Date.parse('2027-01-08T04:30Z'),
    );
  });
});

describe('"Ring in silent mode"', () => {
  test('is off by default, and moves that alarm to the alarm stream', async () => {
    const {navigate, getPending} = await launchApp({});
    expect((await getPending('Fajr'))[0].channel).toBe('adhan');
    await navigate('AlarmSettings', {prayer: 'fajr'});
    fireEvent(screen.getByTestId('insistent-toggle'), 'valueChange', true);
    await pressText('Save');
    expect((await getPending('Fajr'))[0].channel).toBe('insistentAdhan');
  });

  test('is not offered on a phone without an alarm stream', async () => {
    const {navigate} = await launchApp({
      switches: {notifications: 'no-alarm-stream'},
    });
    await navigate('AlarmSettings', {prayer: 'fajr'});
    expect(screen.getByText(/will not ring in silent mode/)).toBeOnTheScreen();
    expect(screen.queryByTestId('insistent-toggle')).toBeNull();
  });
});
