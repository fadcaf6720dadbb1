import {act, screen} from '@testing-library/react-native';
import type {Services} from '../../../src/services/services';
import {pressElement} from '../../support/interactions';

/** Loads the rows' text first, so that no row renders again outside act(). */
export async function openBookmarkList({
  bookmarks,
  editions,
  settings,
}: Services) {
  await act(async () => {
    for (const verseId of (await bookmarks.load()).keys()) {
      await editions.load(settings.get().translation, verseId, verseId);
    }
  });
  await pressElement(screen.getByText('Bookmarks'));
}
