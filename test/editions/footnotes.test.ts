import {getNotesPath} from '../../src/domain/quran/editions/files';
import {
  hasNotes,
  removeMarkers,
  splitAtMarkers,
  splitFootnotes,
} from '../../src/domain/quran/editions/footnotes';
import {parseNoteMarkup} from '../../src/domain/quran/editions/noteMarkup';
import {
  EDITION_IDS,
  getEdition,
} from '../../src/domain/quran/editions/registry';
import {citationOf, JUZ_STARTS} from '../../src/domain/quran/structure';
import {readAssetText, readBundledVerses} from './support';

/** The verses in which the translator writes a number in digits. */
const CITATIONS_WITH_NUMBERS = {zakaria: ['2:1', '2:2'], omari: ['27:48']};

const keepLetters = (text: string) => text.replace(/[^\p{L}\p{M}]/gu, '');

describe.each(EDITION_IDS.filter(id => getEdition(id).footnotes))('%s', id => {
  const verses = readBundledVerses(id);
  const notesByVerseId = Object.assign(
    {},
    ...JUZ_STARTS.map(verseId =>
      JSON.parse(readAssetText(getNotesPath(id, verseId))),
    ),
  );

  test('has no marker left after removal', () => {
    const citations = verses
      .filter(({text}) => /\p{Nd}|\[\]/u.test(removeMarkers(id, text)))
      .map(verse => citationOf(verse.id));
    expect(citations).toEqual(CITATIONS_WITH_NUMBERS[id] ?? []);
  });

  test('loses no letter with its markers', () => {
    const altered = verses.filter(
      ({text}) => keepLetters(removeMarkers(id, text)) !== keepLetters(text),
    );
    expect(altered).toEqual([]);
  });

  test('is displayed verbatim when split at its markers', () => {
    const altered = verses.filter(verse => {
      const {segments, trailingText} = splitAtMarkers(id, verse);
      const parts = segments.flatMap(({leadingText, markedWord, marker}) => [
        leadingText,
        markedWord,
        marker,
      ]);
      const suffix = verse.hasUnmarkedNotes ? ' [*]' : '';
      const displayedText = [...parts, trailingText]
        .join('')
        .replaceAll('\u00a0', ' ')
        .replaceAll('\u2060', '');
      return displayedText !== verse.text + suffix;
    });
    expect(altered).toEqual([]);
  });

  test('offers the notes of every displayed verse that has some', () => {
    const unreachable = verses.filter(
      verse =>
        notesByVerseId[verse.id] && !verse.isWithheld && !hasNotes(id, verse),
    );
    expect(unreachable).toEqual([]);
  });
});

test.each([
  [
    'after punctuation',
    'saheeh',
    'Allāh,[2] the Merciful.[3]',
    'Allāh, the Merciful.',
  ],
  [
    'beside a gloss',
    'saheeh',
    '[All] praise[4] is [due]',
    '[All] praise is [due]',
  ],
  ['between spaces', 'zakaria', 'রহীম [১] নামে [২]।', 'রহীম নামে।'],
  [
    'with no space after it',
    'kemenag',
    'hari Sabtu468)hanya',
    'hari Sabtu hanya',
  ],
  ['after a closing parenthesis', 'kemenag', '(Kitab)12) itu', '(Kitab) itu'],
  ['before a quotation', 'gumi', 'muka, [1]"Ku', 'muka, "Ku'],
  ['inside a word', 'gumi', 'kasancẽw[1]a ga', 'kasancẽwa ga'],
] as const)(
  'removing a marker %s keeps the spacing',
  (_, id, text, expected) => {
    expect(removeMarkers(id, text)).toBe(expected);
  },
);

test.each([
  ['punctuation', 'Most Great.[1]', 'Great.\u2060'],
  ['a space', 'Most Great [1]', 'Great\u00a0'],
])('a marker after %s cannot wrap away from its word', (_, text, expected) => {
  const {segments} = splitAtMarkers('saheeh', {id: 1, text});
  expect(segments[0].markedWord).toBe(expected);
});

describe('splitFootnotes', () => {
  test('keeps the further lines of a footnote with it', () => {
    expect(
      splitFootnotes('saheeh', 'a[7] b[8]', '[7] One.\nMore.\n[8] Two.'),
    ).toEqual(['[7] One.\nMore.', '[8] Two.']);
  });

  test('does not split at a cited surah number', () => {
    expect(
      splitFootnotes('kemenag', 'a17) b18)', '*17) Ṭāhā (20): 120. 18) Zalim.'),
    ).toEqual(['*17) Ṭāhā (20): 120.', '18) Zalim.']);
  });

  test("skips the numbered list of a surah's introduction", () => {
    expect(
      splitFootnotes('zakaria', 'a [১]', '[১] Intro.\n[২] Intro.\n[১] Note.'),
    ).toEqual(['[১] Note.']);
  });

  test.each([
    ['a marker has no footnote', 'a [২] b [৩]'],
    ['two markers have one label', 'a [২] b [২]'],
    ['there is no marker', 'a'],
  ])('pairs nothing when %s', (_, text) => {
    expect(
      splitFootnotes('zakaria', text, '[১] One.\n[২] Two.'),
    ).toBeUndefined();
  });
});

test('bold markup continues across the paragraphs of a note', () => {
  expect(parseNoteMarkup('<b> Title\n\nSubtitle</b> text\n ')).toEqual([
    [{text: 'Title', isBold: true}],
    [
      {text: 'Subtitle', isBold: true},
      {text: ' text', isBold: false},
    ],
  ]);
});
