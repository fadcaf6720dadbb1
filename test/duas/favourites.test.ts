import {createPhone} from '../support/phone';

async function startServices() {
  const phone = createPhone();
  const {services, runtime} = await phone.start();
  const {toggleFavourite} = services.favouriteDuas;
  return {phone, runtime, notices: services.notices, toggleFavourite};
}

async function readIdsAfterRestart(phone) {
  await phone.saved();
  const {services} = await phone.start();
  await services.favouriteDuas.load();
  return [...services.favouriteDuas.get().keys()].sort();
}

test('favourites persist across a restart', async () => {
  const {phone, toggleFavourite} = await startServices();
  await toggleFavourite('qunut');
  await toggleFavourite('iftar');
  expect(await readIdsAfterRestart(phone)).toEqual(['iftar', 'qunut']);
});

test('a second toggle removes only that favourite', async () => {
  const {phone, toggleFavourite} = await startServices();
  await toggleFavourite('qunut');
  await toggleFavourite('iftar');
  await toggleFavourite('qunut');
  expect(await readIdsAfterRestart(phone)).toEqual(['iftar']);
});

test('concurrent toggles are applied in order', async () => {
  const {phone, toggleFavourite} = await startServices();
  await Promise.all(['iftar', 'qunut', 'iftar'].map(toggleFavourite));
  expect(await readIdsAfterRestart(phone)).toEqual(['qunut']);
});

test('Undo restores a removed favourite', async () => {
  const {phone, notices, toggleFavourite} = await startServices();
  await toggleFavourite('iftar');
  await toggleFavourite('iftar');
  notices.get().action.run();
  expect(await readIdsAfterRestart(phone)).toEqual(['iftar']);
});

test('Retry stores a favourite whose write failed', async () => {
  const {phone, notices, toggleFavourite} = await startServices();
  phone.disk.full = true;
  await toggleFavourite('iftar');
  phone.disk.full = false;
  notices.get().action.run();
  expect(await readIdsAfterRestart(phone)).toEqual(['iftar']);
});

test('deleting all data removes the favourites', async () => {
  const {phone, runtime, toggleFavourite} = await startServices();
  await toggleFavourite('iftar');
  await runtime.erase();
  expect(await readIdsAfterRestart(phone)).toEqual([]);
});
