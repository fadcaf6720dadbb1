import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {enterText, pressElement} from '../support/interactions';
import {createPhone, IN_LONDON} from '../support/phone';
import {openBookmarkList} from './support/bookmarkList';
import {parseCitation} from './support/citations';
import {getVerseRow, launchQuranTab, launchReader} from './support/navigation';

const VERSE_ID = parseCitation('2:255');

const enterNote = (text: string) =>
  enterText(screen.getByTestId('note-input'), text);

const emitKeyboardEvent = (name: string) =>
  act(async () =>
    DeviceEventEmitter.emit(name, {
      endCoordinates: {height: 300, screenY: 500},
    }),
  );

async function openVerseSheet(phone = createPhone()) {
  const app = await launchReader('2:255', phone);
  await act(async () => fireEvent(getVerseRow('2:255'), 'longPress'));
  await screen.findByTestId('note-input');
  return app;
}

async function readNoteAfterKill(phone) {
  await phone.saved();
  const {bookmarks} = (await phone.start()).services;
  return (await bookmarks.load()).get(VERSE_ID)?.note;
}

async function createPhoneWithNotes(notes: Record<string, string>) {
  const phone = createPhone();
  const {bookmarks} = (await phone.start()).services;
  await bookmarks.load();
  for (const [citation, note] of Object.entries(notes)) {
    await bookmarks.putItem({
      verseId: parseCitation(citation),
      createdAt: 1,
      note,
    });
  }
  return phone;
}

describe('in the verse’s sheet', () => {
  test('the translation shows although the reader hides it', async () => {
    await openVerseSheet(
      createPhone({settings: {...IN_LONDON, showTranslation: false}}),
    );
    expect(screen.getByText(/There is no god except He/)).toBeOnTheScreen();
  });

  test('the note moves above the translation while the keyboard is open', async () => {
    await launchReader('112:1');
    const verse = within(screen.getByTestId('verse-112-1')).getByTestId(
      'arabic',
    );
    await act(async () => fireEvent(verse, 'longPress'));
    await screen.findByTestId('note-input');
    const getLastPart = () =>
      screen.getAllByTestId(/^(translation|note-input)$/).at(-1).props.testID;
    expect(getLastPart()).toBe('note-input');

    await emitKeyboardEvent('keyboardDidShow');
    expect(getLastPart()).toBe('translation');
    await emitKeyboardEvent('keyboardDidHide');
  });

  test('a note survives a kill with the sheet still open', async () => {
    const note = 'آیت الکرسی\n<b>{{count}}</b> $t(common.undo) 🌙';
    const {phone} = await openVerseSheet();
    await enterNote(note);
    expect(await readNoteAfterKill(phone)).toBe(note);
  });

  test('a blank note adds no bookmark', async () => {
    const {phone} = await openVerseSheet();
    await enterNote(' \n');
    expect(await readNoteAfterKill(phone)).toBeUndefined();
  });

  test('2,000 characters outside the basic plane fit', async () => {
    const {phone} = await openVerseSheet();
    await enterNote('🌙'.repeat(2000));
    expect(await readNoteAfterKill(phone)).toBe('🌙'.repeat(2000));
  });

  test('an edit over the limit is refused with the reason, and the note is kept', async () => {
    const {phone} = await openVerseSheet();
    await enterNote('Kept');
    await enterNote('a'.repeat(2001));
    expect(screen.getByText(/2,000 characters.*2,001/)).toBeOnTheScreen();
    expect(await readNoteAfterKill(phone)).toBe('Kept');
  });

  test('a restored note over the limit can be shortened', async () => {
    const phone = await createPhoneWithNotes({'2:255': 'a'.repeat(3000)});
    await openVerseSheet(phone);
    await enterNote('a'.repeat(2999));
    expect(await readNoteAfterKill(phone)).toHaveLength(2999);
  });

  test('Undo restores a removed bookmark with its note', async () => {
    const phone = await createPhoneWithNotes({'2:255': 'Before sleep'});
    await openVerseSheet(phone);
    await pressElement(screen.getByText('Remove bookmark'));
    await pressElement(screen.findByText('Undo'));
    expect(await readNoteAfterKill(phone)).toBe('Before sleep');
  });
});

test('a tap on a verse with a note opens its sheet and deletes nothing', async () => {
  const phone = await createPhoneWithNotes({'2:255': 'Before sleep'});
  await launchReader('2:255', phone);
  await pressElement(getVerseRow('2:255'));
  expect(await screen.findByDisplayValue('Before sleep')).toBeOnTheScreen();
  expect(await readNoteAfterKill(phone)).toBe('Before sleep');
});

test('Undo of an added bookmark keeps a note written since', async () => {
  const phone = createPhone();
  const {bookmarks, notices} = (await phone.start()).services;
  await bookmarks.toggle(VERSE_ID);
  bookmarks.setNote(VERSE_ID, 'Before sleep');
  notices.get()!.action!.run();
  expect(await readNoteAfterKill(phone)).toBe('Before sleep');
});

describe('in the bookmark list', () => {
  let phone;
  beforeEach(async () => {
    phone = await createPhoneWithNotes({'2:255': '', '18:10': 'On Fridays'});
    const {services} = await launchQuranTab(phone);
    await openBookmarkList(services);
  });

  test('a note can be added', async () => {
    await pressElement(screen.getByLabelText('Add a note to 2:255'));
    await enterNote('Before sleep');
    await pressElement(screen.getByLabelText('Close'));
    expect(screen.getByTestId('bookmark-2-255')).toHaveTextContent(
      /Before sleep/,
    );
  });

  test('the filter narrows the list', async () => {
    await enterText(screen.getByTestId('bookmark-filter'), 'friday');
    expect(screen.getByTestId(/^bookmark-\d/)).toHaveTextContent(/18:10/);
  });

  test('a filter without matches says so', async () => {
    await enterText(screen.getByTestId('bookmark-filter'), 'zzz');
    expect(screen.getByText('No bookmark matches')).toBeOnTheScreen();
  });

  test('a note stays open when an edit takes it out of the filter', async () => {
    await enterText(screen.getByTestId('bookmark-filter'), 'friday');
    await pressElement(screen.getByLabelText('Edit the note on 18:10'));
    await enterNote('Weekly');
    expect(screen.getByDisplayValue('Weekly')).toBeOnTheScreen();
  });
});
