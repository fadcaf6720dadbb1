import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {citationOf} from '../../src/domain/quran/structure';
import {PRESS_DELAY_MS} from '../../src/screens/Reader/pressDelays';
import {fonts} from '../../src/theme';
import {lightColors} from '../../src/theme/colors';
import {pressElement, waitForTimeout} from '../support/interactions';
import {parseCitation} from './support/citations';
import {pressBack} from './support/navigation';
import {layOutReader} from './support/readerLayout';
import {
  getVerseElement,
  INCLUDE_HIDDEN,
  launchReaderWith,
  SCROLLING_VIEWS,
  updateSettings,
} from './support/readerViews';

const isFlowing = () =>
  screen.queryAllByTestId('passage-text', INCLUDE_HIDDEN).length > 0;

const pressTranslationButton = () =>
  pressElement(screen.getByTestId('toggle-translation'));

async function chooseOption(name: string) {
  await pressElement(screen.getByLabelText('Reading settings'));
  await pressElement(screen.findByRole('radio', {name}));
  await pressElement(screen.getByLabelText('Close'));
}

describe.each(SCROLLING_VIEWS)('the %s view', readerView => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => act(async () => Dimensions.set({window: initialWindow})));

  test('saves a verse that stops twelve points below the top', async () => {
    const {reader, services} = await launchReaderWith('2:254', {readerView});
    await reader.scrollToVerse('2:255');
    await reader.scrollBy(-12);
    await pressBack();
    expect(
      citationOf(services.readingHistory.get().lastPosition!.verseId),
    ).toBe('2:255');
  });

  test("keeps its list mounted when only the window's height changes", async () => {
    await launchReaderWith('2:282', {readerView});
    const list = screen.getByTestId('reader-list');
    await act(async () =>
      Dimensions.set({window: {...initialWindow, height: 500}}),
    );
    expect(list).toBeOnTheScreen();
  });

  test('keeps its position when a rotation scrolls the reflowed rows', async () => {
    const {reader, services} = await launchReaderWith('2:254', {readerView});
    reader.viewport.width = 844;
    await reader.scrollWithoutLayout(600);
    await pressBack();
    expect(
      citationOf(services.readingHistory.get().lastPosition!.verseId),
    ).toBe('2:254');
  });

  test.each([
    ['the list', 'emitLayoutEvent'],
    ['a row', 'runLayoutPass'],
  ])(
    'reopens at its position when %s reports a new width',
    async (_, emitMethod) => {
      const {reader} = await launchReaderWith('2:254', {readerView});
      await reader.scrollToVerse('2:255');
      const list = screen.getByTestId('reader-list');
      reader.viewport.width = 844;
      await reader[emitMethod]();
      expect(list).not.toBeOnTheScreen();
      expect((await layOutReader()).getTopVerse()).toBe('2:255');
    },
  );

  test("bookmarks nothing on a tap on a surah's title", async () => {
    const {phone, services} = await launchReaderWith('36:1', {readerView});
    await pressElement(screen.getByLabelText('Surah Ya-Sin'));
    await phone.saved();
    expect(services.bookmarks.get()?.size).toBe(0);
  });

  test('sets the IndoPak text, with its signs, in the IndoPak font', async () => {
    await launchReaderWith('2:7', {readerView, script: 'indopak'});
    expect(getVerseElement('2:7')).toHaveTextContent(/\u06dd٧\u08d6/);
    expect(
      screen.getAllByTestId(/^(arabic|passage-text)$/, INCLUDE_HIDDEN)[0],
    ).toHaveStyle({fontFamily: fonts.indopak});
  });

  describe('with a screen reader', () => {
    const getCitation = verse =>
      (
        verse.props.accessibilityLabel ??
        within(verse).getByText(/^\d+:\d+$/).props.children
      ).split(' ')[0];

    /** Earlier verses mount after a timeout, so the opened verse is not always the first. */
    function getAccessibleVersesFrom(citation: string) {
      const verses = within(screen.getByTestId('reader-list')).getAllByRole(
        'button',
      );
      return verses.slice(verses.map(getCitation).indexOf(citation));
    }

    async function runAction(actionName: string) {
      const [verse] = getAccessibleVersesFrom('112:1');
      expect(verse.props.accessibilityActions).toContainEqual(
        expect.objectContaining({name: actionName}),
      );
      await act(async () =>
        fireEvent(verse, 'accessibilityAction', {nativeEvent: {actionName}}),
      );
    }

    test('has one element for each verse, in order', async () => {
      await launchReaderWith('112:1', {readerView, showTranslation: false});
      const citations = getAccessibleVersesFrom('112:1').map(getCitation);
      expect(citations.slice(0, 3)).toEqual(['112:1', '112:2', '112:3']);
    });

    test('bookmarks a verse', async () => {
      const {phone, services} = await launchReaderWith('112:1', {readerView});
      await runAction('bookmark');
      await phone.saved();
      expect([...services.bookmarks.get()!.keys()]).toEqual([
        parseCitation('112:1'),
      ]);
    });

    test.each(['copy', 'share'])('can %s a verse', async kind => {
      const {phone} = await launchReaderWith('112:1', {readerView});
      await runAction(kind);
      await waitFor(() =>
        expect(phone.effects.get()).toEqual([
          {kind, text: expect.stringContaining('112:1')},
        ]),
      );
    });
  });
});

test('the verse view keeps a verse as the position while its last line shows', async () => {
  const {reader, services} = await launchReaderWith('2:254', {});
  await reader.scrollToVerse('2:255');
  await reader.scrollBy(-45);
  await pressBack();
  expect(citationOf(services.readingHistory.get().lastPosition!.verseId)).toBe(
    '2:254',
  );
});

test('a verse is highlighted only once a touch has rested on it', async () => {
  await launchReaderWith('2:255', {});
  const verse = getVerseElement('2:255');
  const touch = {
    nativeEvent: {touches: []},
    currentTarget: {measure() {}},
    persist() {},
  };
  const pressedStyle = {backgroundColor: lightColors.pressed};

  act(() => {
    verse.props.onResponderGrant(touch);
  });
  expect(verse).not.toHaveStyle(pressedStyle);
  await waitForTimeout(PRESS_DELAY_MS);
  expect(verse).toHaveStyle(pressedStyle);
});

test('a juz marker in the flowing view stands directly above its own verse', async () => {
  await launchReaderWith('3:92', {readerView: 'recitation'});
  // ٩٢ is the ending of 3:92, and ۞ the first character of 3:93.
  expect(screen.getByTestId('reader-list')).toHaveTextContent(
    /٩٢\u202cJuz 4Hizb 7۞/,
  );
});

test("a screen reader can open a verse's footnotes", async () => {
  await launchReaderWith('2:255', {translation: 'saheeh'});
  await act(async () =>
    fireEvent(getVerseElement('2:255'), 'accessibilityAction', {
      nativeEvent: {actionName: 'footnotes'},
    }),
  );
  expect(await screen.findByText('Footnotes on 2:255')).toBeOnTheScreen();
});

describe('the view switch', () => {
  test('shows the flowing view although the translation is on', async () => {
    await launchReaderWith('2:255', {showTranslation: true});
    await chooseOption('Flowing');
    expect(isFlowing()).toBe(true);
  });

  test('keeps the verse through all three views', async () => {
    const {reader} = await launchReaderWith('2:254', {});
    await reader.scrollToVerse('2:255');
    await chooseOption('Flowing');
    expect((await layOutReader()).getTopVerse()).toBe('2:255');
    await chooseOption('Page');
    expect(screen.getByTestId('mushaf')).toBeOnTheScreen();
    await chooseOption('Verses');
    expect((await layOutReader()).getTopVerse()).toBe('2:255');
  });
});

describe.each(['recitation', 'pages'] as const)(
  'the translation button in the %s view',
  readerView => {
    async function launchView() {
      const {services} = await launchReaderWith('2:255', {
        showTranslation: false,
      });
      await updateSettings(services, {readerView});
      return services;
    }

    test('shows the same verse with its translation', async () => {
      await launchView();
      await pressElement(screen.getByLabelText('Show translation'));
      expect((await layOutReader()).getTopVerse()).toBe('2:255');
      expect(getVerseElement('2:255')).toHaveTextContent(/no god except He/);
    });

    test('returns to that view on a second press', async () => {
      const {settings} = await launchView();
      await pressTranslationButton();
      await pressTranslationButton();
      expect(settings.get().readerView).toBe(readerView);
    });
  },
);

test.each([
  ['Dark', 'dark'],
  ['Light', 'light'],
])(
  "the %s theme is applied to the system's bars",
  async (name, expectedScheme) => {
    const {phone} = await launchReaderWith('1:1', {});
    expect(phone.colorScheme.get()).toBe('unspecified');
    await chooseOption(name);
    expect(phone.colorScheme.get()).toBe(expectedScheme);
  },
);
