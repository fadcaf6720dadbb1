import {createPhone} from '../support/phone';

test('Undo of a removal keeps a note that was written since', async () => {
  const {bookmarks, notices} = (await createPhone().start()).services;
  await bookmarks.toggle(262);
  await bookmarks.toggle(262);
  bookmarks.setNote(262, 'Written since');

  notices.get().action.run();

  expect(bookmarks.get().get(262).note).toBe('Written since');
});
