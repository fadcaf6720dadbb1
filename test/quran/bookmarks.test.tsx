import {fireEvent, screen} from '@testing-library/react-native';
import {createPhone} from '../support/phone';

test('a tapped verse is in Bookmarks after a restart', async () => {
  const phone = createPhone();
  const {navigate} = await phone.launch();
  await navigate('Reader', {verse: 262});
  fireEvent.press(await screen.findByTestId('verse-2-255'));
  expect(await screen.findByText('Bookmarked 2:255')).toBeOnTheScreen();
  await phone.saved();

  await phone.launch();
  fireEvent.press(screen.getByTestId('tab-quran'));
  fireEvent.press(await screen.findByText('Bookmarks'));
  expect(await screen.findByTestId('bookmark-2-255')).toBeOnTheScreen();
});
