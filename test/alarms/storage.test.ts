import {createPhone} from '../support/phone';
import {buildAlarms, TARAWEEH} from './fixtures';
import {restartScheduler, startScheduler} from './startScheduler';

async function readRemindersAfterRestart(phone) {
  const {services} = await restartScheduler(phone);
  return services.reminders.get();
}

describe('reminders', () => {
  test('every field survives a restart', async () => {
    const {phone, services} = await startScheduler();
    const fields = {
      title: `زكاة "Eid" 🌙'; DROP TABLE reminders; --`,
      anchor: 'fixed',
      fixedTime: '07:05',
      offsetMin: -120,
      repeat: 'once',
      date: '2027-03-09',
      enabled: false,
    } as const;
    await services.reminders.add(fields);
    const [{id, createdAt}] = services.reminders.get()!;
    expect(await readRemindersAfterRestart(phone)).toEqual([
      {
        ...fields,
        id,
        createdAt,
        isWakeUp: false,
        zone: 'Europe/London',
        pinnedOccurrence: null,
      },
    ]);
  });

  test('an update survives a restart', async () => {
    const {phone, services} = await startScheduler();
    await services.reminders.add(TARAWEEH);
    await services.reminders.update(services.reminders.get()![0].id, {
      title: 'Witr',
    });
    expect(await readRemindersAfterRestart(phone)).toMatchObject([
      {...TARAWEEH, title: 'Witr'},
    ]);
  });

  test('a removal deletes only its own row', async () => {
    const {phone, services} = await startScheduler();
    await services.reminders.add(TARAWEEH);
    await services.reminders.add({...TARAWEEH, title: 'Witr'});
    await services.reminders.remove(services.reminders.get()![0].id);
    expect(await readRemindersAfterRestart(phone)).toMatchObject([
      {title: 'Witr'},
    ]);
  });

  test('Retry stores a reminder whose first write failed', async () => {
    const {phone, services} = await startScheduler();
    phone.disk.full = true;
    expect(await services.reminders.add(TARAWEEH)).toBe(false);

    phone.disk.full = false;
    services.notices.get()!.action!.run();
    await phone.saved();

    expect(await readRemindersAfterRestart(phone)).toMatchObject([TARAWEEH]);
  });

  test.each([
    [
      'update',
      (reminders, id) => reminders.update(id, {title: 'Witr'}),
      [{title: 'Witr'}],
    ],
    ['removal', (reminders, id) => reminders.remove(id), []],
  ])('Retry completes a failed %s', async (_name, mutate, expected) => {
    const {phone, services} = await startScheduler();
    await services.reminders.add(TARAWEEH);
    phone.disk.full = true;
    expect(
      await mutate(services.reminders, services.reminders.get()![0].id),
    ).toBe(false);

    phone.disk.full = false;
    services.notices.get()!.action!.run();
    await phone.saved();

    expect(await readRemindersAfterRestart(phone)).toMatchObject(expected);
  });

  test('a corrupt row does not block the other reminders', async () => {
    const {phone, services} = await startScheduler();
    const userDb = await services.storage.userDb.open();
    await services.reminders.add(TARAWEEH);
    await userDb.write(() =>
      userDb.batch(
        userDb
          .get('reminders')
          .prepareCreateFromDirtyRaw({title: 'Corrupt', anchor: 'noon'}),
      ),
    );
    expect(await readRemindersAfterRestart(phone)).toMatchObject([TARAWEEH]);
  });
});

describe('alarm settings', () => {
  test('a change survives a restart', async () => {
    const {phone, services} = await startScheduler();
    const sunrise = {
      enabled: true,
      sound: 'silent',
      offsetMin: -30,
      isInsistent: true,
    } as const;
    await services.alarmSettings.update({sunrise});
    const restarted = await restartScheduler(phone);
    expect(restarted.services.alarmSettings.get()).toEqual({
      ...buildAlarms(),
      sunrise,
    });
  });

  test('an invalid field falls back without resetting the others', async () => {
    const phone = createPhone();
    const stored = {
      fajr: {enabled: false, sound: 'beep', offsetMin: 31},
      sunrise: {enabled: true, sound: 'adhan', offsetMin: -5},
      asr: 'corrupt',
    };
    phone.disk.records.set('alarms', JSON.stringify(stored));
    const {services} = await restartScheduler(phone);
    expect(services.alarmSettings.get()).toMatchObject({
      fajr: {enabled: false, sound: 'beep', offsetMin: 0},
      sunrise: {enabled: true, sound: 'beep', offsetMin: -5},
      asr: {enabled: true, sound: 'adhan', offsetMin: 0},
    });
  });
});
