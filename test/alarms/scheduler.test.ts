import {planNotifications} from '../../src/domain/alarms/plan';
import {buildPlanInput, filterByTitle, LONDON, TARAWEEH} from './fixtures';
import {restartScheduler, startScheduler} from './startScheduler';

/** Five prayers for seven days, and the refill notice. */
const DEFAULT_COUNT = 36;

const buildExpectedPlan = (configOverrides = {}) =>
  planNotifications(buildPlanInput({config: {...LONDON, ...configOverrides}}));

/** Makes every `schedule` call for `failingId` reject. */
function failScheduling(center, failingId: string) {
  const {schedule} = center;
  return jest
    .spyOn(center, 'schedule')
    .mockImplementation((notification, isExact) =>
      notification.id === failingId
        ? Promise.reject(new Error('schedule failed'))
        : schedule(notification, isExact),
    );
}

describe('rebuild triggers', () => {
  test('a launch schedules the plan', async () => {
    const {getPending} = await startScheduler();
    expect(await getPending()).toHaveLength(DEFAULT_COUNT);
    expect(await getPending()).toMatchObject(buildExpectedPlan());
  });

  test.each([
    {lat: 53.48, lng: -2.24},
    {method: 'Karachi'},
    {asrSchool: 'hanafi'},
  ])('the settings change %j reschedules', async change => {
    const {services, getPending} = await startScheduler();
    await services.settings.update(change);
    expect(await getPending()).toMatchObject(buildExpectedPlan(change));
  });

  test('a zone change recreates every trigger on foreground', async () => {
    const {phone, getPending} = await startScheduler();
    phone.clock.setTimeZone('Europe/Paris');
    phone.lifecycle.foreground();
    expect(await getPending()).toMatchObject(
      buildExpectedPlan({zone: 'Europe/Paris'}),
    );
  });

  test('disabling a reminder cancels its notifications', async () => {
    const {services, getPending} = await startScheduler();
    await services.reminders.add(TARAWEEH);
    expect(filterByTitle(await getPending(), 'Taraweeh')).toHaveLength(7);

    await services.reminders.update(services.reminders.get()![0].id, {
      enabled: false,
    });
    expect(await getPending()).toMatchObject(buildExpectedPlan());
  });

  test('a reader setting does not rebuild', async () => {
    const {services, center, getPending} = await startScheduler();
    const listPending = jest.spyOn(center, 'listPending');
    await services.settings.update({arabicSize: 32});
    await getPending();
    expect(listPending).not.toHaveBeenCalled();
  });

  test('a launch after a force-stop arms every trigger again', async () => {
    const {phone, center} = await startScheduler();
    await phone.kill();
    center.disarmAll();
    await restartScheduler(phone);
    expect(center.pending.get().filter(({isArmed}) => isArmed)).toHaveLength(
      DEFAULT_COUNT,
    );
  });
});

describe('applying the difference', () => {
  test('an unchanged plan schedules and cancels nothing', async () => {
    const {phone, center, getPending} = await startScheduler();
    const onWrite = jest.fn();
    center.pending.subscribe(onWrite);
    phone.lifecycle.foreground();
    await getPending();
    expect(onWrite).not.toHaveBeenCalled();
  });

  test('changing one alarm schedules only its seven notifications', async () => {
    const {services, center, getPending} = await startScheduler();
    const schedule = jest.spyOn(center, 'schedule');
    await services.alarmSettings.update({
      asr: {enabled: true, sound: 'beep', offsetMin: 0},
    });
    await getPending();
    expect(
      schedule.mock.calls.map(([{title, sound}]) => `${title} ${sound}`),
    ).toEqual(Array(7).fill('Asr beep'));
  });

  test('all 35 alarms are pending at every step of a rebuild, so a kill loses none', async () => {
    const {services, center, getPending} = await startScheduler();
    const alarmCounts = new Set<number>();
    center.pending.subscribe(() =>
      alarmCounts.add(
        center.pending.get().filter(({id}) => id.startsWith('alarm:')).length,
      ),
    );
    await services.settings.update({lat: 53.48, lng: -2.24});
    await getPending();
    expect([...alarmCounts]).toEqual([35]);
  });

  test('ten overlapping changes and one failed call end in the final plan', async () => {
    const {services, center, getPending} = await startScheduler();
    jest
      .spyOn(center, 'schedule')
      .mockRejectedValueOnce(new Error('schedule failed'));
    for (let lat = 41; lat <= 50; lat++) {
      await services.settings.update({lat});
    }
    expect(await getPending()).toMatchObject(buildExpectedPlan({lat: 50}));
  });

  test('a transient failure is retried', async () => {
    const {services, center, getPending} = await startScheduler();
    jest
      .spyOn(center, 'schedule')
      .mockRejectedValueOnce(new Error('schedule failed'));
    await services.settings.update({lat: 50});
    expect(await getPending()).toMatchObject(buildExpectedPlan({lat: 50}));
  });

  test('a trigger that cannot be replaced is cancelled, and the others are scheduled', async () => {
    const {services, center, getPending} = await startScheduler();
    const failingId = 'alarm:maghrib:2027-01-08';
    failScheduling(center, failingId);
    await services.settings.update({lat: 50});
    expect(await getPending()).toMatchObject(
      buildExpectedPlan({lat: 50}).filter(({id}) => id !== failingId),
    );
  });

  test('hasFailed is true until a rebuild succeeds', async () => {
    const {services, center, getPending} = await startScheduler();
    const {status, rebuild} = services.alarmScheduler;
    const schedule = failScheduling(center, 'alarm:maghrib:2027-01-08');
    await services.settings.update({lat: 50});
    await getPending();
    expect(status.get().hasFailed).toBe(true);

    schedule.mockRestore();
    await rebuild();
    expect(status.get().hasFailed).toBe(false);
  });
});

describe('permissions', () => {
  test('without the exact-alarm permission, triggers are armed inexactly', async () => {
    const {getPending} = await startScheduler({switches: {exact: 'denied'}});
    expect(await getPending()).toMatchObject(
      Array(DEFAULT_COUNT).fill({isExact: false, isArmed: true}),
    );
  });

  test('granting the exact-alarm permission recreates every trigger', async () => {
    const {center, getPending} = await startScheduler({
      switches: {exact: 'denied'},
    });
    await center.openExactAlarmSettings();
    expect(await getPending()).toMatchObject(
      Array(DEFAULT_COUNT).fill({isExact: true, isArmed: true}),
    );
  });

  test('a denied request resolves to false and schedules nothing', async () => {
    const {services, getPending} = await startScheduler({
      switches: {notifications: 'denied'},
    });
    expect(await services.requestNotificationPermission()).toBe(false);
    expect(await getPending()).toEqual([]);
  });

  test('a granted request resolves to true and schedules the plan', async () => {
    const {services, getPending} = await startScheduler({
      switches: {notifications: 'undetermined'},
    });
    expect(await services.requestNotificationPermission()).toBe(true);
    expect(await getPending()).toHaveLength(DEFAULT_COUNT);
  });

  test('after the permission is revoked, only outdated triggers are cancelled', async () => {
    const {phone, services, getPending} = await startScheduler();
    phone.switches.set({notifications: 'denied'});
    await services.settings.update({asrSchool: 'hanafi'});
    expect(await getPending()).toMatchObject(
      buildExpectedPlan().filter(({title}) => title !== 'Asr'),
    );
  });
});
