import {HOUR} from '../../src/domain/calendar/dates';
import {TARAWEEH} from './fixtures';
import {restartScheduler, startScheduler} from './startScheduler';

test('an erase cancels pending and displayed notifications', async () => {
  const {phone, center, services, runtime, getPending} = await startScheduler();
  await services.reminders.add(TARAWEEH);
  await center.advanceTo(phone.clock.now() + HOUR);
  expect(center.displayed.get()).toHaveLength(1);

  await runtime.erase();

  expect(await getPending()).toEqual([]);
  expect(center.displayed.get()).toEqual([]);
});

test('an erase cancels the triggers of a rebuild in progress', async () => {
  const {center, services, runtime, getPending} = await startScheduler();
  const {schedule} = center;
  const delayedCalls: Promise<void>[] = [];
  const rebuildStarted = new Promise<void>(onStart => {
    center.schedule = (...args) => {
      onStart();
      const delay = new Promise(resolve => setTimeout(resolve, 200));
      const call = delay.then(() => schedule(...args));
      delayedCalls.push(call);
      return call;
    };
  });
  services.reminders.add(TARAWEEH);
  await rebuildStarted;

  await runtime.erase();
  await Promise.all(delayedCalls);

  expect(await getPending()).toEqual([]);
});

test('the launch after an interrupted erase cancels everything', async () => {
  const {phone, center} = await startScheduler();
  await phone.kill();
  phone.disk.records.set('erasing', 'true');
  expect(center.pending.get()).not.toEqual([]);

  await restartScheduler(phone);

  expect(center.pending.get()).toEqual([]);
});
