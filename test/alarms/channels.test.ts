import {readFileSync} from 'node:fs';
import {planNotifications} from '../../src/domain/alarms/plan';
import {HOUR, MINUTE} from '../../src/domain/calendar/dates';
import {buildAlarms, buildPlanInput, buildReminder} from './fixtures';
import {loadNotifeeAdapter} from './loadNotifeeAdapter';

describe('in one minute', () => {
  function planIftar(overrides = {}) {
    const plan = planNotifications(
      buildPlanInput({
        now: Date.parse('2027-02-09T16:00Z'),
        reminders: ['Dates', 'Water'].map(title =>
          buildReminder({id: title, title, anchor: 'iftar', offsetMin: 0}),
        ),
        ...overrides,
      }),
    );
    return plan.slice(0, 3).map(({title, sound}) => `${title} ${sound}`);
  }

  test('only the adhan sounds, and the reminders are still shown', () => {
    expect(planIftar()).toEqual([
      'Maghrib adhan',
      'Dates silent',
      'Water silent',
    ]);
  });

  test('one reminder sounds if the alarm is silent', () => {
    const alarms = buildAlarms({maghrib: {sound: 'silent'}});
    expect(planIftar({alarms})).toEqual([
      'Maghrib silent',
      'Dates beep',
      'Water silent',
    ]);
  });

  test("one reminder sounds if the adhan's channel is blocked", () => {
    expect(planIftar({blockedChannels: ['adhan']}).slice(1)).toEqual([
      'Dates beep',
      'Water silent',
    ]);
  });
});

describe('the Notifee adapter', () => {
  const [PLANNED] = planNotifications(buildPlanInput({now: Date.now() + HOUR}));
  const readKotlin = (name: string) =>
    readFileSync(`android/app/src/main/java/app/fanous/${name}.kt`, 'utf8');

  async function scheduleOn(channel: string, apiLevel = 35) {
    const adapter = loadNotifeeAdapter('android', apiLevel);
    await adapter.center.schedule({...PLANNED, channel}, true);
    return {...adapter, ...adapter.native.triggers.get(PLANNED.id)};
  }

  test.each(['insistentAdhan', 'insistentBeep'])(
    '%s repeats for ten minutes, on a channel that is created natively',
    async channel => {
      const {notification} = await scheduleOn(channel);
      expect(notification.android).toMatchObject({
        loopSound: true,
        timeoutAfter: 10 * MINUTE,
      });
      expect(readKotlin('AlarmChannels')).toContain(
        `"${notification.android.channelId}"`,
      );
    },
  );

  test('the native channels use the alarm stream, and exist before JavaScript starts', () => {
    expect(readKotlin('AlarmChannels')).toContain(
      'setUsage(AudioAttributes.USAGE_ALARM)',
    );
    expect(readKotlin('MainApplication')).toMatch(
      /createAlarmChannels\(this\)\s+loadReactNative/,
    );
  });

  test('Stop removes the notification', async () => {
    const {
      notification,
      notifee,
      native,
      onBackgroundDelivery,
      runHeadlessTask,
    } = await scheduleOn('insistentBeep');
    onBackgroundDelivery(async () => {});
    const [{pressAction}] = notification.android.actions;
    await runHeadlessTask({
      type: notifee.EventType.ACTION_PRESS,
      detail: {notification, pressAction},
    });
    expect(native.triggers.has(PLANNED.id)).toBe(false);
  });

  test.each([
    ['an ordinary alarm', 'adhan', 35],
    ['Android 7, which has no timeout,', 'insistentBeep', 25],
  ])('%s does not repeat', async (_, channel, apiLevel) => {
    const {notification} = await scheduleOn(channel, apiLevel);
    expect(notification.android.loopSound).toBe(false);
  });

  test('the muted channel neither sounds nor vibrates', async () => {
    const {notification, native} = await scheduleOn('muted');
    const channel = native.channels.find(
      ({id}) => id === notification.android.channelId,
    );
    expect(channel.vibration).toBe(false);
    expect(channel).not.toHaveProperty('sound');
  });

  test('iOS reports that it cannot ring in silent mode', () => {
    expect(loadNotifeeAdapter('ios').center.supportsInsistent).toBe(false);
  });
});
