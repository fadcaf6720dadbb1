import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {PREPEND_DELAY_MS} from '../../src/screens/Reader/list/AnchoredList';
import {bundledText} from '../../src/services/quran/bundledText';
import {enterText, pressElement, waitForTimeout} from '../support/interactions';
import {parseCitation} from './support/citations';
import {
  getVerseRow,
  launchQuranTab,
  launchReader,
  pressBack,
} from './support/navigation';
import {layOutReader} from './support/readerLayout';

const enterQuery = (query: string) =>
  enterText(screen.getByTestId('quran-search'), query);

describe('verse rows', () => {
  test.each([
    ['1:1', 0],
    ['2:1', 1],
    ['9:1', 0],
    ['95:1', 1],
    ['27:30', 0],
  ])('R5: %s has %i basmala headings', async (citation, expectedCount) => {
    await launchReader(citation);
    expect(
      within(getVerseRow(citation)).queryAllByTestId('basmala'),
    ).toHaveLength(expectedCount);
  });

  test('mark a sajdah', async () => {
    await launchReader('7:206');
    expect(getVerseRow('7:206')).toHaveTextContent(/^7:206Sajdah/);
  });

  test('mark the start of a juz and a page', async () => {
    await launchReader('2:142');
    expect(getVerseRow('2:142')).toHaveTextContent(/^2:142Juz 2Page 22/);
  });
});

test.each([
  ['3:1', '2:286', /Al-Baqara.*Juz 3 · Page 49/],
  ['2:286', '3:2', /Aal-i-Imraan.*Juz 3 · Page 50/],
])(
  'the header follows a scroll from %s to %s',
  async (start, end, expectedHeader) => {
    const {reader} = await launchReader(start);
    await waitForTimeout(PREPEND_DELAY_MS);
    await reader.layOutUntilStable();
    await reader.scrollToVerse(end);
    expect(screen.getByTestId('go-to')).toHaveTextContent(expectedHeader);
  },
);

test('the screen stays awake only while the reader is open', async () => {
  const {phone} = await launchReader('2:282');
  expect(phone.isKeptAwake()).toBe(true);
  await pressBack();
  expect(phone.isKeptAwake()).toBe(false);
});

describe('translation', () => {
  let phone;
  beforeEach(async () => {
    ({phone} = await launchReader('1:1'));
  });

  test('defaults to Itani, with credit', () => {
    expect(getVerseRow('1:1')).toHaveTextContent(
      /Talal Itani, ClearQuran.com.*In the name of God/,
    );
  });

  test('stays hidden after a restart', async () => {
    await pressElement(screen.getByLabelText('Hide translation'));
    await launchReader('1:1', phone);
    expect(getVerseRow('1:1')).not.toHaveTextContent(/In the name/);
  });

  test('stays Pickthall after a restart', async () => {
    await pressElement(screen.getByLabelText('Reading settings'));
    await pressElement(screen.findByText('Pickthall'));
    await launchReader('1:1', phone);
    expect(getVerseRow('1:1')).toHaveTextContent(
      /Pickthall.*In the name of Allah/,
    );
  });

  test('updates the sample in the settings sheet', async () => {
    await pressElement(screen.getByLabelText('Reading settings'));
    await pressElement(screen.findByText('Pickthall'));
    expect(await screen.findByTestId('reading-sample')).toHaveTextContent(
      /He is Allah, the One/,
    );
  });
});

describe('exporting a verse', () => {
  const expectedText = [
    bundledText.standard()[parseCitation('2:2') - 1],
    'This is the Book in which there is no doubt, a guide for the righteous.',
    'Quran, Al-Baqara 2:2\nTranslation by Talal Itani, ClearQuran.com',
  ].join('\n\n');

  test('a long press offers Copy, in standard Unicode with reference and credit', async () => {
    const {phone} = await launchReader('2:2');
    await act(async () => fireEvent(getVerseRow('2:2'), 'longPress'));
    await pressElement(screen.findByText('Copy'));
    expect(phone.effects.get()).toEqual([{kind: 'copy', text: expectedText}]);
  });

  test('a screen reader action shares the verse', async () => {
    const {phone} = await launchReader('2:2');
    await act(async () =>
      fireEvent(getVerseRow('2:2'), 'accessibilityAction', {
        nativeEvent: {actionName: 'share'},
      }),
    );
    expect(phone.effects.get()).toEqual([{kind: 'share', text: expectedText}]);
  });
});

test.each([
  ['٢٥٥', 'result-verse-2-255', '2:255'],
  ['page 50', 'result-page-50', '3:1'],
])('Go to %j opens %s', async (query, resultTestId, expectedCitation) => {
  await launchReader('2:282');
  await pressElement(screen.getByTestId('go-to'));
  await enterQuery(query);
  await pressElement(screen.getByTestId(resultTestId));
  expect((await layOutReader()).getTopVerse()).toBe(expectedCitation);
});

describe('Quran tab', () => {
  beforeEach(() => launchQuranTab());

  test('a surah row shows its number, names, verse count and origin', () => {
    expect(screen.getByTestId('surah-2')).toHaveTextContent(
      /^2Al-BaqaraThe Cow\s286 verses · Medinan/,
    );
  });

  test('search shows the match count', async () => {
    await enterQuery('spider');
    expect(screen.getByTestId('search-count')).toHaveTextContent('1 verse');
  });

  test('search highlights the matched word', async () => {
    await enterQuery('spider');
    const [highlight] = await screen.findAllByTestId('search-match');
    expect(highlight).toHaveTextContent(/^spider/);
  });

  test('R11: search states the verse count for an out-of-range reference', async () => {
    await enterQuery('2:287');
    expect(screen.getByText('Al-Baqara has 286 verses.')).toBeOnTheScreen();
  });

  test('search states its length limit', async () => {
    await enterQuery('x'.repeat(201));
    expect(screen.getByText(/up to 200 characters/)).toBeOnTheScreen();
  });
});
