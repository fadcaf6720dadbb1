import {createPhone} from '../support/phone';

async function startWithFavourites(duaIds: string[]) {
  const {services} = await createPhone().start();
  await Promise.all(duaIds.map(services.favouriteDuas.toggleFavourite));
  return services;
}

test('Undo restores everything that was removed or reset while its notice was shown', async () => {
  const {favouriteDuas, zikrCounters, notices} = await startWithFavourites([
    'iftar',
    'new-moon',
  ]);
  const [counter] = await zikrCounters.load();
  counter.incrementCount();
  await favouriteDuas.toggleFavourite('iftar');
  counter.resetCount();
  await favouriteDuas.toggleFavourite('new-moon');

  notices.get().action.run();

  expect([...favouriteDuas.get().keys()].sort()).toEqual(['iftar', 'new-moon']);
  expect(counter.get().count).toBe(1);
});

test('the notice counts the earlier removals', async () => {
  const {favouriteDuas, notices} = await startWithFavourites([
    'iftar',
    'new-moon',
  ]);
  await favouriteDuas.toggleFavourite('iftar');
  await favouriteDuas.toggleFavourite('new-moon');
  expect(notices.get().text).toBe('Removed from favourites, and 1 more');
});

test('Undo does not restore a removal whose notice has gone', async () => {
  const {favouriteDuas, notices} = await startWithFavourites([
    'iftar',
    'new-moon',
  ]);
  await favouriteDuas.toggleFavourite('iftar');
  notices.dismiss(notices.get().id);
  await favouriteDuas.toggleFavourite('new-moon');

  notices.get().action.run();

  expect([...favouriteDuas.get().keys()]).toEqual(['new-moon']);
});
