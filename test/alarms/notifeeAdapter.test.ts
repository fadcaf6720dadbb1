import {existsSync, readFileSync} from 'node:fs';
import {getFingerprint} from '../../src/domain/alarms/fingerprint';
import {planNotifications} from '../../src/domain/alarms/plan';
import {HOUR} from '../../src/domain/calendar/dates';
import {buildPlanInput, buildReminder} from './fixtures';
import {loadNotifeeAdapter} from './loadNotifeeAdapter';

// Notifee validates timestamps against the real clock. This plan uses all three sounds.
const PLAN = planNotifications(
  buildPlanInput({now: Date.now() + HOUR, reminders: [buildReminder()]}),
);

async function scheduleOne(platform, overrides = {}, isExact = true) {
  const adapter = loadNotifeeAdapter(platform);
  await adapter.center.schedule({...PLAN[0], ...overrides}, isExact);
  return {...adapter, ...adapter.native.triggers.get(PLAN[0].id)};
}

describe.each(['android', 'ios'] as const)('on %s', platform => {
  test("a whole plan passes Notifee's validators and reads back unchanged", async () => {
    const {center} = loadNotifeeAdapter(platform);
    await Promise.all(PLAN.map(planned => center.schedule(planned, true)));
    expect(await center.listPending()).toEqual(
      PLAN.map(planned => ({
        id: planned.id,
        at: planned.at,
        fingerprint: getFingerprint(planned),
      })),
    );
  });

  test('a past timestamp rejects', async () => {
    await expect(scheduleOne(platform, {at: 1})).rejects.toThrow(
      'must be in the future',
    );
  });

  test('a silent notification has no sound', async () => {
    const {notification} = await scheduleOne(platform, {sound: 'silent'});
    expect(notification[platform]).not.toHaveProperty('sound');
  });

  test('cancelPending removes only the given ids', async () => {
    const {center} = await scheduleOne(platform);
    await center.schedule(PLAN[1], true);
    await center.cancelPending([PLAN[0].id]);
    expect(await center.listPending()).toMatchObject([{id: PLAN[1].id}]);
  });

  test.each([
    [1, 'granted'],
    [0, 'denied'],
    [-1, 'undetermined'],
  ])(
    'authorization status %i maps to %s',
    async (authorizationStatus, status) => {
      const {center, native} = loadNotifeeAdapter(platform);
      native.settings.authorizationStatus = authorizationStatus;
      expect(await center.getPermissions()).toEqual({
        status,
        canScheduleExact: true,
        blockedChannels: [],
      });
    },
  );

  test('onDelivery reports deliveries and no other event', async () => {
    const {center, notifee, notification, emitForegroundEvent} =
      await scheduleOne(platform);
    const listener = jest.fn();
    center.onDelivery(listener);
    for (const name of [
      'TRIGGER_NOTIFICATION_CREATED',
      'DELIVERED',
      'DISMISSED',
    ]) {
      emitForegroundEvent({
        type: notifee.EventType[name],
        detail: {notification},
      });
    }
    expect(listener.mock.calls).toEqual([[{id: PLAN[0].id, at: PLAN[0].at}]]);
  });
});

describe('Android', () => {
  test.each([
    [true, 'SET_ALARM_CLOCK'],
    [false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('isExact=%s uses %s', async (isExact, typeName) => {
    const {trigger, notifee} = await scheduleOne('android', {}, isExact);
    expect(trigger.alarmManager).toEqual({type: notifee.AlarmType[typeName]});
  });

  test.each(['adhan', 'beep'])(
    'the %s channel names a bundled resource',
    async sound => {
      const {notification, native} = await scheduleOne('android', {
        sound,
        channel: sound,
      });
      const channel = native.channels.find(
        ({id}) => id === notification.android.channelId,
      );
      expect([channel.sound, notification.android.sound]).toEqual([
        sound,
        sound,
      ]);
      expect(existsSync(`android/app/src/main/res/raw/${sound}.ogg`)).toBe(
        true,
      );
    },
  );

  test('markup in a title is escaped', async () => {
    const {notification} = await scheduleOne('android', {
      title: '<b>Dates</b> & milk',
    });
    expect(notification.title).toBe('&lt;b&gt;Dates&lt;/b&gt; &amp; milk');
  });

  test('a denied exact-alarm permission is reported', async () => {
    const {center, native, notifee} = loadNotifeeAdapter('android');
    native.settings.android.alarm = notifee.AndroidNotificationSetting.DISABLED;
    expect(await center.getPermissions()).toMatchObject({
      canScheduleExact: false,
    });
  });

  test('a blocked channel is reported', async () => {
    const {center, native} = await scheduleOne('android');
    native.channels[0].blocked = true;
    expect(await center.getPermissions()).toMatchObject({
      blockedChannels: ['adhan'],
    });
  });

  test('the headless task awaits the delivery listener', async () => {
    const {notifee, notification, onBackgroundDelivery, runHeadlessTask} =
      await scheduleOne('android');
    const handledIds: string[] = [];
    onBackgroundDelivery(async ({id}) => {
      await new Promise(resolve => setTimeout(resolve, 10));
      handledIds.push(id);
    });
    await runHeadlessTask({
      type: notifee.EventType.DELIVERED,
      detail: {notification},
    });
    expect(handledIds).toEqual([PLAN[0].id]);
  });
});

describe('iOS', () => {
  test.each(['adhan', 'beep'])(
    'the %s is a bundled WAV file of 15 to 30 seconds',
    async sound => {
      const {notification} = await scheduleOne('ios', {sound});
      const file = readFileSync(`ios/Fanous/Sounds/${notification.ios.sound}`);
      const byteRateOffset = 28;
      const seconds = file.length / file.readUInt32LE(byteRateOffset);
      expect(seconds).toBeGreaterThan(15);
      expect(seconds).toBeLessThan(30);
    },
  );

  test('notifications are time-sensitive', async () => {
    const {notification} = await scheduleOne('ios');
    expect(notification.ios.interruptionLevel).toBe('timeSensitive');
  });

  test('a title is passed as plain text', async () => {
    const {notification} = await scheduleOne('ios', {title: 'Dates & milk'});
    expect(notification.title).toBe('Dates & milk');
  });
});
