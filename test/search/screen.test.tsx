import {act, fireEvent, screen, within} from '@testing-library/react-native';
import type {SearchSource} from '../../src/domain/quran/search/searchIndexes';
import type {Settings} from '../../src/types/settings';
import {parseCitation} from '../quran/support/citations';
import {createPhone, IN_LONDON} from '../support/phone';

async function launchAtSearch(settings: Partial<Settings> = {}) {
  const copy = jest.fn();
  const phone = createPhone({settings: {...IN_LONDON, ...settings}});
  const {services, navigate} = await phone.launch(() => ({copy}));
  const {loadIndex} = services.quranSearch;
  const requestedSources: SearchSource[] = [];
  services.quranSearch.loadIndex = async source => {
    requestedSources.push(source);
  };
  await navigate('Tabs', {screen: 'Quran'});

  /** A finished build can lead to another request, which the loop then reaches. */
  async function buildRequestedIndexes() {
    for (const source of requestedSources) {
      await act(() => loadIndex(source));
    }
  }

  async function enterQuery(query: string) {
    await act(async () =>
      fireEvent.changeText(screen.getByTestId('quran-search'), query),
    );
    await buildRequestedIndexes();
  }

  return {services, copy, enterQuery, buildRequestedIndexes};
}

const findHighlight = (testId: string) =>
  within(screen.getByTestId(testId)).findByTestId('search-match');

test('a word shows its count and highlight', async () => {
  const {enterQuery} = await launchAtSearch();
  await enterQuery('slumber');
  expect(await findHighlight('result-verse-2-255')).toHaveTextContent(
    'slumber',
  );
  expect(screen.getByTestId('search-count')).toHaveTextContent(/^\d verses?$/);
});

test('progress is shown in place of "Nothing found" while an index is built', async () => {
  const {buildRequestedIndexes} = await launchAtSearch();
  fireEvent.changeText(screen.getByTestId('quran-search'), 'slumber');
  expect(screen.getByText('Searching…')).toBeOnTheScreen();
  await buildRequestedIndexes();
  expect(screen.queryByText('Searching…')).toBeNull();
});

test('a surah without matching verses has no count', async () => {
  const {enterQuery} = await launchAtSearch();
  await enterQuery('Al-Insyirah');
  await screen.findByTestId('result-surah-94');
  expect(screen.queryByTestId('search-count')).toBeNull();
});

test('a quarter is named as the print names it', async () => {
  const {enterQuery} = await launchAtSearch();
  await enterQuery('hizb 5 1/2');
  expect(screen.getByTestId('result-quarter-19')).toHaveTextContent(/½ Hizb 5/);
});

test.each([
  ['2:287', 'Al-Baqarah has 286 verses.'],
  ['nisa 2:255', 'The name and number disagree: An-Nisa is surah 4, not 2.'],
])('%j shows %j', async (query, expectedMessage) => {
  const {enterQuery} = await launchAtSearch();
  await enterQuery(query);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['itani', '2:255'],
  ['basmeih', '2:282'],
  ['muyassar', '26:11'],
] as const)(
  'the text copied with %s for %s finds that verse',
  async (translation, citation) => {
    const {services, copy, enterQuery} = await launchAtSearch({translation});
    await act(() => services.sendVerse('copy', parseCitation(citation)));
    await enterQuery(copy.mock.lastCall[0]);
    expect(
      screen.getByTestId(`result-verse-${citation.replace(':', '-')}`),
    ).toBeOnTheScreen();
  },
);

test('a match after a footnote marker is highlighted in a hidden translation', async () => {
  const {enterQuery} = await launchAtSearch({
    translation: 'kemenag',
    showTranslation: false,
  });
  await enterQuery('membayar fidyah');
  expect(await findHighlight('result-verse-2-184')).toHaveTextContent(
    'membayar fidyah',
  );
});

test('a match is highlighted in the IndoPak script', async () => {
  const {enterQuery} = await launchAtSearch({script: 'indopak'});
  await enterQuery('الهدهد');
  expect(await findHighlight('result-verse-27-20')).toHaveTextContent(
    /^الْهُدْهُدَ/,
  );
});

test('changing the translation searches the new one', async () => {
  const {services, enterQuery, buildRequestedIndexes} = await launchAtSearch();
  await enterQuery('дремота');
  await act(async () => services.settings.update({translation: 'kuliev'}));
  await buildRequestedIndexes();
  expect(await findHighlight('result-verse-2-255')).toHaveTextContent(
    'дремота',
  );
});

test('a hidden commentary is not searched', async () => {
  const {enterQuery} = await launchAtSearch({
    translation: 'muyassar',
    showTranslation: false,
  });
  await enterQuery('قبور');
  await findHighlight('result-verse-22-7');
  expect(screen.getByTestId('search-count')).toHaveTextContent('5 verses');
});

test('a heading separates the words apart from the phrase', async () => {
  const {enterQuery} = await launchAtSearch();
  await enterQuery('Abraham Ishmael');
  expect(
    await screen.findByRole('heading', {name: 'With all the words'}),
  ).toBeOnTheScreen();
});

test('Arabic in Latin letters is highlighted in the Arabic and the transliteration', async () => {
  const {enterQuery} = await launchAtSearch();
  await enterQuery('lirabbika wanhar');
  const [arabic, transliteration] =
    await screen.findAllByTestId('search-match');
  expect(arabic).toHaveTextContent('لِرَبِّكَ وَٱنۡحَرۡ');
  expect(transliteration).toHaveTextContent('lirabbika wanḥar');
});
