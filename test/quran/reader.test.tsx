import {screen, within} from '@testing-library/react-native';
import {PREPEND_DELAY_MS} from '../../src/screens/Reader/list/AnchoredList';
import {enterText, pressElement, waitForTimeout} from '../support/interactions';
import {
  getVerseRow,
  launchQuranTab,
  launchReader,
  pressBack,
} from './support/navigation';
import {layOutReader} from './support/readerLayout';
import {updateSettings} from './support/readerViews';

const enterQuery = (query: string) =>
  enterText(screen.getByTestId('quran-search'), query);

describe('verse rows', () => {
  test.each([
    ['1:1', 0],
    ['2:1', 1],
    ['9:1', 0],
    ['95:1', 1],
    ['27:30', 0],
  ])('%s has %i basmala headings', async (citation, expectedCount) => {
    await launchReader(citation);
    expect(
      within(getVerseRow(citation)).queryAllByTestId('basmala'),
    ).toHaveLength(expectedCount);
  });

  test.each([
    ['a sajdah', '7:206', /^7:206Sajdah/],
    ['a juz, its hizb and a page', '2:142', /^2:142Juz 2Hizb 3Page 22/],
    ['a quarter', '2:26', /^2:26¼ Hizb 1/],
  ])('mark %s', async (_, citation, expectedLabels) => {
    await launchReader(citation);
    expect(getVerseRow(citation)).toHaveTextContent(expectedLabels);
  });
});

test.each([
  ['3:1', '2:286', /Al-Baqarah.*Juz 3 · ¾ Hizb 5 · Page 49/],
  ['2:286', '3:2', /Ali 'Imran.*Juz 3 · ¾ Hizb 5 · Page 50/],
  ['3:92', '3:93', /Juz 4 · Hizb 7 · Page 62/],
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
  test('is credited after a surah, and not in its heading', async () => {
    await launchReader('108:1');
    expect(screen.getByTestId('surah-heading-108')).not.toHaveTextContent(
      /Itani/,
    );
    expect(screen.getByTestId('reader-list')).toHaveTextContent(
      /108:3[^:]*Translation by Talal Itani/,
    );
  });

  test('stays hidden after a restart', async () => {
    const {phone} = await launchReader('1:1');
    await pressElement(screen.getByLabelText('Hide translation'));
    await launchReader('1:1', phone);
    expect(getVerseRow('1:1')).not.toHaveTextContent(/In the name/);
  });

  test('changes in the open text', async () => {
    const {services} = await launchReader('1:1');
    await updateSettings(services, {translation: 'pickthall'});
    expect(await screen.findByText(/In the name of Allah/)).toBeOnTheScreen();
  });

  test("changes in the settings sheet's sample", async () => {
    const {services} = await launchReader('1:1');
    await pressElement(screen.getByLabelText('Reading settings'));
    await updateSettings(services, {translation: 'pickthall'});
    expect(await screen.findByTestId('reading-sample')).toHaveTextContent(
      /He is Allah, the One/,
    );
  });
});

test('the transliteration is shown once it is switched on', async () => {
  const {services} = await launchReader('112:1');
  expect(screen.queryByTestId('transliteration')).toBeNull();
  await updateSettings(services, {showTransliteration: true});
  expect(await screen.findByText(/^Qul huwallāhu aḥad/)).toBeOnTheScreen();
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

test('a surah row shows its number, names, verse count and origin', async () => {
  await launchQuranTab();
  expect(screen.getByTestId('surah-2')).toHaveTextContent(
    /^2Al-BaqarahThe Cow.*286 verses · Medinan/,
  );
});
