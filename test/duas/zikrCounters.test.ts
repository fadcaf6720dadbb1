import fc from 'fast-check';
import {ZikrCount} from '../../src/model/ZikrCount';
import {createPhone} from '../support/phone';

const SEED = 1448;

/** Starts, or restarts, the services. `counter` is the first phrase's, with default target 33. */
async function startCounters(phone = createPhone()) {
  const {services, runtime} = await phone.start();
  const counters = await services.zikrCounters.load();
  return {phone, runtime, services, counters, counter: counters[0]};
}

async function readStateAfterRestart(phone) {
  await phone.saved();
  const {counter} = await startCounters(phone);
  return counter.get();
}

function tapCounter(counter, tapCount: number) {
  for (let index = 0; index < tapCount; index++) {
    counter.incrementCount();
  }
}

function countVibrations(phone) {
  return phone.effects.get().filter(({kind}) => kind === 'vibrate').length;
}

test('the count and target persist across a restart', async () => {
  const {phone, counter} = await startCounters();
  tapCounter(counter, 40);
  counter.setTarget(100);
  expect(await readStateAfterRestart(phone)).toEqual({count: 40, target: 100});
});

test('taps made while a write is queued share that write', async () => {
  const {phone, services, counter} = await startCounters();
  const {adapter} = await services.storage.userDb.open();
  const batchSpy = jest.spyOn(adapter, 'batch');
  tapCounter(counter, 200);
  await phone.saved();
  expect(batchSpy).toHaveBeenCalledTimes(1);
});

test('Reset stores a zero count and keeps the target', async () => {
  const {phone, counter} = await startCounters();
  counter.setTarget(10);
  tapCounter(counter, 7);
  await phone.saved();
  counter.resetCount();
  expect(await readStateAfterRestart(phone)).toEqual({count: 0, target: 10});
});

test('Undo restores the count and keeps taps made after Reset', async () => {
  const {phone, services, counter} = await startCounters();
  tapCounter(counter, 20);
  counter.resetCount();
  tapCounter(counter, 2);
  services.notices.get().action.run();
  expect(await readStateAfterRestart(phone)).toEqual({count: 22, target: 33});
});

test('Undo restores the count after a double tap on Reset', async () => {
  const {services, counter} = await startCounters();
  tapCounter(counter, 20);
  counter.resetCount();
  counter.resetCount();
  services.notices.get().action.run();
  expect(counter.get().count).toBe(20);
});

test('the counter vibrates again at the target after Reset', async () => {
  const {phone, counter} = await startCounters();
  tapCounter(counter, 33);
  counter.resetCount();
  tapCounter(counter, 33);
  expect(countVibrations(phone)).toBe(2);
});

test('Retry stores the taps whose write failed', async () => {
  const {phone, services, counter} = await startCounters();
  tapCounter(counter, 3);
  await phone.saved();
  phone.disk.full = true;
  tapCounter(counter, 5);
  await phone.saved();

  phone.disk.full = false;
  services.notices.get().action.run();

  expect(await readStateAfterRestart(phone)).toEqual({count: 8, target: 33});
});

test('the next tap stores the taps whose first write failed', async () => {
  const {phone, counter} = await startCounters();
  phone.disk.full = true;
  tapCounter(counter, 5);
  await phone.saved();

  phone.disk.full = false;
  tapCounter(counter, 1);

  expect(await readStateAfterRestart(phone)).toEqual({count: 6, target: 33});
});

test('deleting all data restores the default count and target', async () => {
  const {phone, runtime, counter} = await startCounters();
  counter.setTarget(10);
  tapCounter(counter, 5);
  await runtime.erase();
  expect(await readStateAfterRestart(phone)).toEqual({count: 0, target: 33});
});

test('for any target, only the tap that reaches it vibrates', async () => {
  const {phone, counter} = await startCounters();
  fc.assert(
    fc.property(fc.integer({min: 1, max: 120}), target => {
      counter.resetCount();
      counter.setTarget(target);
      const initialVibrations = countVibrations(phone);

      tapCounter(counter, target - 1);
      expect(countVibrations(phone)).toBe(initialVibrations);
      tapCounter(counter, 1);
      expect(countVibrations(phone)).toBe(initialVibrations + 1);
      tapCounter(counter, 2 * target);
      expect(countVibrations(phone)).toBe(initialVibrations + 1);
    }),
    {seed: SEED},
  );
});

test('for any timing of taps against writes, one row stores every tap', async () => {
  const microtaskDelays = fc.array(fc.nat(40), {minLength: 1, maxLength: 30});
  await fc.assert(
    fc.asyncProperty(microtaskDelays, async delays => {
      const {phone, services, counter} = await startCounters();
      for (const delay of delays) {
        counter.incrementCount();
        for (let index = 0; index < delay; index++) {
          await Promise.resolve();
        }
      }
      await phone.saved();

      const database = await services.storage.userDb.open();
      const table = database.get(ZikrCount.table);
      const rows = await table.query().unsafeFetchRaw();
      expect(rows).toMatchObject([{count: delays.length}]);
    }),
    {seed: SEED, numRuns: 20},
  );
});

test('for any sequence of operations, each phrase stores its own state', async () => {
  const operation = fc.record({
    index: fc.nat(2),
    kind: fc.constantFrom('tap', 'reset', 'setTarget'),
    value: fc.integer({min: 1, max: 50}),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(operation, {minLength: 5}), async operations => {
      const {phone, counters} = await startCounters();
      const expected = counters.map(counter => ({...counter.get()}));
      for (const {index, kind, value} of operations) {
        if (kind === 'tap') {
          tapCounter(counters[index], value);
          expected[index].count += value;
        } else if (kind === 'reset') {
          counters[index].resetCount();
          expected[index].count = 0;
        } else {
          counters[index].setTarget(value);
          expected[index].target = value;
        }
        await phone.saved();
      }

      const secondRun = await startCounters(phone);
      expect(secondRun.counters.map(counter => counter.get())).toEqual(
        expected,
      );
    }),
    {seed: SEED, numRuns: 15},
  );
});
