import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {pressElement} from '../support/interactions';
import {createPhone} from '../support/phone';
import {openBookmarkList} from './support/bookmarkList';
import {getVerseTestId, parseCitation, parseTestId} from './support/citations';
import {getVerseRow, launchQuranTab, launchReader} from './support/navigation';
import {layOutReader} from './support/readerLayout';

const hasBookmarkIcon = (citation: string) =>
  within(getVerseRow(citation)).queryByLabelText('Bookmarked') !== null;

const getListedCitations = () =>
  screen
    .queryAllByTestId(/^bookmark-\d/)
    .map(row => parseTestId(row.props.testID));

const pressUndo = () => pressElement(screen.findByText('Undo'));

async function tapVerse(citation: string) {
  const row = await screen.findByTestId(getVerseTestId(citation));
  const text = within(row).getByTestId('arabic');
  fireEvent(text, 'startShouldSetResponderCapture');
  await pressElement(text);
}

async function relaunchBookmarkList(phone) {
  await phone.saved();
  const {services} = await launchQuranTab(phone);
  await openBookmarkList(services);
}

async function launchBookmarkList(citations: string[]) {
  const phone = createPhone();
  const {bookmarks} = (await phone.start()).services;
  for (const citation of citations) {
    phone.clock.set(phone.clock.now() + 1000);
    await bookmarks.toggle(parseCitation(citation));
  }
  await relaunchBookmarkList(phone);
  return phone;
}

describe('in the reader', () => {
  let app;
  beforeEach(async () => {
    app = await launchReader('2:255');
  });

  test('a tap adds a bookmark', async () => {
    await tapVerse('2:255');
    expect(hasBookmarkIcon('2:255')).toBe(true);
  });

  test('a second tap removes the bookmark', async () => {
    await tapVerse('2:255');
    await tapVerse('2:255');
    expect(hasBookmarkIcon('2:255')).toBe(false);
  });

  test('Undo reverts an added bookmark', async () => {
    await tapVerse('2:255');
    await pressUndo();
    expect(hasBookmarkIcon('2:255')).toBe(false);
  });

  test('only tapped verses are listed, in Quran order', async () => {
    for (const citation of ['10:1', '2:255', '2:30']) {
      await app.navigate('Reader', {verse: parseCitation(citation)});
      await tapVerse(citation);
    }
    await app.navigate('Reader', {verse: parseCitation('67:1')});
    await (await layOutReader()).scrollToVerse('67:10');

    await relaunchBookmarkList(app.phone);
    expect(getListedCitations()).toEqual(['2:30', '2:255', '10:1']);
  });

  test('five fast taps store one bookmark', async () => {
    const row = getVerseRow('2:255');
    await act(async () => {
      for (let tapCount = 0; tapCount < 5; tapCount += 1) {
        fireEvent.press(row);
      }
    });
    await app.phone.saved();

    const {storage} = (await app.phone.start()).services;
    const userDb = await storage.userDb.open();
    const records = await userDb.get('bookmarks').query().fetch();
    expect(records.map(({surah, ayah}) => ({surah, ayah}))).toEqual([
      {surah: 2, ayah: 255},
    ]);
  });

  test('a tap on a surah’s title adds no bookmark', async () => {
    await app.navigate('Reader', {verse: parseCitation('36:1')});
    await pressElement(screen.findByTestId('surah-heading-36'));
    expect(app.services.bookmarks.get().size).toBe(0);
  });

  test('a touch that stops a scroll adds no bookmark', async () => {
    jest.spyOn(app.phone.clock, 'now').mockReturnValue(app.phone.clock.now());
    await app.navigate('Reader', {verse: parseCitation('2:255')});
    const reader = await layOutReader();
    for (let frame = 0; frame < 4; frame += 1) {
      await reader.scrollBy(20);
    }
    await tapVerse('2:255');
    expect(hasBookmarkIcon('2:255')).toBe(false);
  });
});

describe('in the bookmark list', () => {
  test('a row shows the reference and opening words', async () => {
    await launchBookmarkList(['2:255']);
    await screen.findByText(/There is no god except He/);
    expect(screen.getByTestId('bookmark-2-255')).toHaveTextContent(
      /Al-Baqarah 2:255.*There is no god except He/,
    );
  });

  test('a row opens its verse', async () => {
    await launchBookmarkList(['2:30']);
    await pressElement(screen.getByTestId('bookmark-2-30'));
    expect((await layOutReader()).getTopVerse()).toBe('2:30');
  });

  test('the Newest order persists across a restart', async () => {
    const phone = await launchBookmarkList(['10:1', '2:30', '2:255']);
    await pressElement(screen.getByText('Newest'));
    await relaunchBookmarkList(phone);
    expect(getListedCitations()).toEqual(['2:255', '2:30', '10:1']);
  });

  test('deleting the last bookmark shows the empty state', async () => {
    await launchBookmarkList(['2:255']);
    await pressElement(screen.getByLabelText('Delete bookmark 2:255'));
    expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
  });

  test('Undo stores a deleted bookmark again', async () => {
    const phone = await launchBookmarkList(['2:255']);
    await pressElement(screen.getByLabelText('Delete bookmark 2:255'));
    await pressUndo();
    await relaunchBookmarkList(phone);
    expect(getListedCitations()).toEqual(['2:255']);
  });
});
