import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import itani from '../../assets/data/editions/itani.json';
import uthmani from '../../assets/data/editions/uthmani.json';
import {citationOf, getPageRange} from '../../src/domain/quran/structure';
import {BASMALA} from '../../src/domain/quran/verseText';
import {lightColors} from '../../src/theme/colors';
import {parseCitation} from './support/citations';
import {
  LANDSCAPE,
  launchPageView,
  layOutPageView,
  scrollToPage,
} from './support/pageView';

/** The drawn lines are hidden from screen readers, and so from queries by default. */
const HIDDEN = {includeHiddenElements: true};

const getVerseText = (citation: string) => uthmani[parseCitation(citation) - 1];
const getVerseLabel = (citation: string) =>
  `${citation} ${getVerseText(citation)}`;
const getLines = (page: number) =>
  within(screen.getByTestId(`mushaf-page-${page}`)).getAllByTestId(
    'mushaf-line',
    HIDDEN,
  );

/** Starts a touch on `line`, `locationX` points from the left, and completes it as `gesture`. */
const touchLine = (line, locationX: number, gesture = 'onPress') =>
  act(async () => {
    let pressable = line;
    while (!pressable.props.onLongPress) {
      pressable = pressable.parent;
    }
    const event = {nativeEvent: {locationX}};
    pressable.props.onStartShouldSetResponderCapture(event);
    line.props.onStartShouldSetResponder?.(event);
    await pressable.props[gesture](event);
  });

/** Returns the words on `page` that are drawn in green, without verse numbers. */
const getMarkedText = (page: number) =>
  screen
    .getByTestId(`mushaf-page-${page}`, HIDDEN)
    .findAll(
      ({type, props}) =>
        type === 'Text' && props.style?.color === lightColors.primary,
    )
    .flatMap(({props}) => props.children.split(' '))
    .filter(word => word !== '' && !/[٠-٩]/.test(word))
    .join(' ');

const runAccessibilityAction = (element, actionName: string) =>
  act(async () =>
    fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}}),
  );

describe('a page', () => {
  test('has 15 lines, its heading and basmala included', async () => {
    await launchPageView('3:1');
    const lines = getLines(50);
    expect(lines).toHaveLength(15);
    expect(lines[0]).toHaveTextContent(/آل عِمران/);
    expect(lines[1]).toHaveTextContent(BASMALA);
  });

  test.each([
    ['3:92', 'Juz 4 · 3:93'],
    ['15:32', '¼ Hizb 27 · 15:49'],
    ['7:196', 'Sajdah · 7:206'],
  ])('that starts at %s notes "%s"', async (citation, expectedNote) => {
    await launchPageView(citation);
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  test.each([
    ['indopak', 1],
    ['uthmani', 0],
  ])(
    'is Uthmani for a reader of %s, with %i notes saying so',
    async (script, expectedCount) => {
      await launchPageView('112:1', {settings: {script}});
      expect(getMarkedText(604)).toBe(getVerseText('112:1'));
      expect(screen.queryAllByText(/Uthmani script only/)).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('the opened verse', () => {
  test('is marked on all of its lines', async () => {
    await launchPageView('2:255');
    expect(getMarkedText(42)).toBe(getVerseText('2:255'));
  });

  test('stays the position after a peek at the next page', async () => {
    const {leaveReader} = await launchPageView('2:255');
    await scrollToPage(42.7);
    await scrollToPage(42);
    expect(citationOf((await leaveReader()).lastPosition.verseId)).toBe(
      '2:255',
    );
  });

  test('stays marked and the position through a rotation', async () => {
    const {leaveReader} = await launchPageView('2:255');
    await scrollToPage(300, LANDSCAPE);
    await layOutPageView(LANDSCAPE);
    expect(getMarkedText(42)).toBe(getVerseText('2:255'));
    expect(citationOf((await leaveReader()).lastPosition.verseId)).toBe(
      '2:255',
    );
  });

  test('is no longer marked once the page has turned', async () => {
    const {turnToPage} = await launchPageView('2:255');
    await turnToPage(43);
    await turnToPage(42);
    expect(getMarkedText(42)).toBe('');
  });
});

describe('turning', () => {
  test('loads the text of pages that are not yet mounted', async () => {
    const {services, turnToPage} = await launchPageView('78:1');
    await turnToPage(583);
    await waitFor(() =>
      expect(
        services.editions.get('uthmani', getPageRange(589).last),
      ).toBeDefined(),
    );
  });

  test.each([
    [43, '2:257'],
    [41, '2:249'],
  ])('to page %i saves its first verse, %s', async (page, expectedCitation) => {
    const {turnToPage, leaveReader} = await launchPageView('2:255');
    await turnToPage(page);
    expect(citationOf((await leaveReader()).lastPosition.verseId)).toBe(
      expectedCitation,
    );
  });

  test('keeps two pages mounted on each side, the later ones to the left', async () => {
    const {turnToPage} = await launchPageView('3:1');
    for (const page of [51, 52, 53]) {
      await turnToPage(page);
    }
    await waitFor(() =>
      expect(
        screen
          .getAllByTestId(/^mushaf-page-/, HIDDEN)
          .map(({props}) => props.testID),
      ).toEqual([55, 54, 53, 52, 51].map(page => `mushaf-page-${page}`)),
    );
  });
});

describe('the khatm', () => {
  test('starts and follows when reading goes on from page 1', async () => {
    const {turnToPage, leaveReader} = await launchPageView('1:1');
    await turnToPage(2);
    await turnToPage(3);
    expect(citationOf((await leaveReader()).khatm.verseId)).toBe('2:6');
  });

  test('finishes on page 604', async () => {
    const {services, turnToPage, leaveReader} = await launchPageView('109:1');
    await act(async () => services.khatm.moveTo(parseCitation('109:1')));
    await turnToPage(604);
    expect((await leaveReader()).finishDates).toHaveLength(1);
  });
});

describe('a verse', () => {
  test.each([
    [385, '3:1'],
    [250, '3:2'],
    [40, '3:3'],
  ])(
    'is bookmarked by a tap %i points along a shared line: %s',
    async (locationX, expectedCitation) => {
      const {services} = await launchPageView('3:1');
      await touchLine(getLines(50)[2], locationX);
      expect([...services.bookmarks.get().keys()].map(citationOf)).toEqual([
        expectedCitation,
      ]);
    },
  );

  test('is highlighted on all of its lines once bookmarked', async () => {
    await launchPageView('2:6');
    await touchLine(getLines(3)[0], 200);
    expect(screen.getAllByTestId('mushaf-highlight', HIDDEN)).toHaveLength(2);
  });

  test.each([
    ['the heading', 0, 200],
    ['the basmala', 1, 200],
    ['the margin', 2, 2],
  ])(
    'keeps its bookmark after a tap on %s',
    async (_name, lineIndex, locationX) => {
      const {services} = await launchPageView('3:1');
      await touchLine(getLines(50)[2], 250);
      await touchLine(getLines(50)[lineIndex], locationX);
      expect([...services.bookmarks.get().keys()].map(citationOf)).toEqual([
        '3:2',
      ]);
    },
  );

  test('opens its sheet with the translation on a long press', async () => {
    await launchPageView('112:1', {settings: {showTranslation: false}});
    await touchLine(getLines(604)[2], 170, 'onLongPress');
    expect(
      await screen.findByText(itani[parseCitation('112:2') - 1]),
    ).toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  test('gets the headings and whole verses of the current page alone, in order', async () => {
    await launchPageView('3:5');
    const labels = within(screen.getByTestId('mushaf'))
      .getAllByLabelText(/./)
      .map(({props}) => props['aria-label'] ?? props.accessibilityLabel);
    expect(labels).toEqual([
      "Surah Ali 'Imran",
      BASMALA,
      ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map(ayah => getVerseLabel(`3:${ayah}`)),
      'Turn the page',
    ]);
  });

  test.each(['copy', 'share'])('can %s a verse', async actionName => {
    const {phone} = await launchPageView('112:1');
    await runAccessibilityAction(
      screen.getByLabelText(getVerseLabel('112:2')),
      actionName,
    );
    await waitFor(() =>
      expect(phone.effects.get()).toEqual([
        {kind: actionName, text: expect.stringContaining('112:2')},
      ]),
    );
  });

  test('can bookmark a verse, which is then selected', async () => {
    await launchPageView('112:1');
    await runAccessibilityAction(
      screen.getByLabelText(getVerseLabel('112:2')),
      'bookmark',
    );
    await waitFor(() =>
      expect(screen.getByLabelText(getVerseLabel('112:2'))).toBeSelected(),
    );
  });
});
