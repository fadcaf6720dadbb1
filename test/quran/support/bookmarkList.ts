import {screen, waitFor} from '@testing-library/react-native';
import {pressElement} from '../../support/interactions';

/** A row shows a no-break space until its verse has loaded. */
const listLoadingRows = () =>
  screen.queryAllByText('\u00a0', {normalizer: text => text});

export async function openBookmarkList() {
  await pressElement(screen.getByText('Bookmarks'));
  await waitFor(() => expect(listLoadingRows().length).toBe(0), {
    timeout: 10_000,
  });
}
