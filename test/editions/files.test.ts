import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import editionVersions from '../../src/assets/quran/editionVersions.json';
import {
  getEditionPath,
  getNotesPath,
  isRepeatedCommentary,
  SAMPLE_VERSE_ID,
  SAMPLES_PATH,
} from '../../src/domain/quran/editions/files';
import {removeMarkers} from '../../src/domain/quran/editions/footnotes';
import {
  EDITION_IDS,
  getEdition,
  TRANSLATION_IDS,
} from '../../src/domain/quran/editions/registry';
import {
  citationOf,
  JUZ_STARTS,
  surahOf,
} from '../../src/domain/quran/structure';
import checksums from './checksums.json';
import {readAssetText, readBundledTexts, readBundledVerses} from './support';

const computeSha256 = (text: string) =>
  createHash('sha256').update(text).digest('hex');

describe.each(EDITION_IDS)('%s', editionId => {
  const verses = readBundledVerses(editionId);

  test('has 6,236 non-empty verses', () => {
    expect(verses.filter(({text}) => text.trim() === '')).toEqual([]);
    expect(verses).toHaveLength(6236);
  });

  test('matches its pinned checksum', () => {
    expect(computeSha256(readAssetText(getEditionPath(editionId)))).toBe(
      checksums.verses[editionId],
    );
  });

  test('has a version that changes with its checksum', () => {
    expect(editionVersions[editionId]).toBe(
      checksums.verses[editionId].slice(0, 8),
    );
  });

  test('has no markup, entity or replacement character', () => {
    const markup = /<\/?[a-z]|&\w+;|\\|\ufffd/;
    expect(verses.filter(({text}) => markup.test(text))).toEqual([]);
  });

  test('withholds the verses that the registry lists', () => {
    const citations = verses
      .filter(verse => verse.isWithheld)
      .map(verse => citationOf(verse.id));
    expect(citations).toEqual(getEdition(editionId).withheld ?? []);
  });
});

test.each(EDITION_IDS.filter(id => getEdition(id).footnotes))(
  'the footnotes of %s match their pinned checksum',
  editionId => {
    const fileTexts = JUZ_STARTS.map(verseId =>
      readAssetText(getNotesPath(editionId, verseId)),
    );
    expect(computeSha256(fileTexts.join(''))).toBe(
      checksums.footnotes[editionId],
    );
  },
);

test.each(['uthmani', 'plain', 'standard'] as const)(
  '%s equals its source package',
  editionId => {
    const source = readFileSync(getEdition(editionId).sourceFile, 'utf8');
    expect(readBundledTexts(editionId)).toEqual(JSON.parse(source));
  },
);

test('the translations cover thirteen languages', () => {
  const codes = TRANSLATION_IDS.map(id => getEdition(id).language.code);
  expect(new Set(codes).size).toBe(13);
});

test("each of the picker's samples is a verse of its translation", () => {
  const expected = TRANSLATION_IDS.map(id => [
    id,
    removeMarkers(id, readBundledTexts(id)[SAMPLE_VERSE_ID - 1]),
  ]);
  expect(JSON.parse(readAssetText(SAMPLES_PATH))).toEqual(
    Object.fromEntries(expected),
  );
});

describe("al-Muyassar's ranges", () => {
  const verses = readBundledVerses('muyassar');

  test('cover the 958 verses that repeat the previous one', () => {
    const repeats = verses.filter(
      ({text}, index) => text === verses[index - 1]?.text,
    );
    expect(repeats).toHaveLength(958);
    expect(repeats.filter(isRepeatedCommentary)).toEqual(repeats);
  });

  test('hide no verse whose letters differ from the displayed ones', () => {
    const extractLetters = ({text}) => text.replace(/\P{L}/gu, '');
    const differing = verses.filter(
      verse =>
        verse.range &&
        extractLetters(verse) !==
          extractLetters(verses[verse.range.firstVerseId - 1]),
    );
    expect(differing).toEqual([]);
  });

  test('stay within one surah', () => {
    const crossing = verses.filter(
      ({range}) =>
        range && surahOf(range.firstVerseId) !== surahOf(range.lastVerseId),
    );
    expect(crossing).toEqual([]);
  });
});
