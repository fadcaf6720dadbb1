import {createHash} from 'node:crypto';
import phrases from '../../src/assets/duas/zikr.json';
import {citationOf, referenceOf} from '../../src/domain/quran/structure';
import {duasPack, namesPack} from '../../src/services/duas/contentPacks';
import releasedIds from './releasedIds.json';

const duas = duasPack.rows();
const names = namesPack.rows();
const quranicDuas = duas.filter(dua => dua.source.startsWith('Quran'));
const hadithDuas = duas.filter(dua => !quranicDuas.includes(dua));

test.each([
  ['ramadan', 12],
  ['suhoorIftar', 10],
  ['daily', 23],
  ['afterPrayer', 14],
])('category %s has %i duas', (category, expectedCount) => {
  expect(duas.filter(dua => dua.category === category)).toHaveLength(
    expectedCount,
  );
});

test('After prayer has Ayat al-Kursi, then the last three surahs', () => {
  const citations = quranicDuas
    .filter(dua => dua.category === 'afterPrayer')
    .map(dua => citationOf(dua.first_verse));
  expect(citations).toEqual(['2:255', '112:1', '113:1', '114:1']);
});

test('every dua has a title and a transliteration', () => {
  expect(duas.filter(dua => !dua.title || !dua.translit)).toEqual([]);
});

test('every hadith dua has Arabic text and a translation', () => {
  expect(hadithDuas.filter(dua => !dua.ar || !dua.en)).toEqual([]);
});

test('every source cites a verse or a numbered hadith', () => {
  const citationPattern =
    /^(Quran \d+:\d+(–\d+)?|(Bukhari|Muslim|Abu Dawud|Tirmidhi|Nasa’i|Ibn Majah) \d+)$/;
  const citations = [...duas, ...phrases].flatMap(({source}) =>
    source.split('; '),
  );
  expect(citations.filter(text => !citationPattern.test(text))).toEqual([]);
});

test.each(quranicDuas)('$dua_id points to the verses that it cites', dua => {
  const firstCitation = citationOf(dua.first_verse);
  const range =
    dua.first_verse === dua.last_verse
      ? firstCitation
      : `${firstCitation}–${referenceOf(dua.last_verse).ayah}`;
  expect(dua.source.split('; ')[0]).toBe(`Quran ${range}`);
});

test.each(['ar', 'translit', 'meaning', 'explanation'])(
  'the Names have 99 distinct values of %s',
  field => {
    const values = names.map(name => name[field]).filter(Boolean);
    expect(values).toHaveLength(99);
    expect(new Set(values).size).toBe(99);
  },
);

describe.each([
  ['duas', duas.map(dua => dua.dua_id)],
  ['zikr', phrases.map(phrase => phrase.id)],
])('%s ids', (kind, ids) => {
  test('are unique', () => {
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('include every id that a release may have stored', () => {
    expect(ids).toEqual(expect.arrayContaining(releasedIds[kind]));
  });
});

test.each([duasPack, namesPack])(
  'the version of the $table pack is the hash of its rows',
  pack => {
    const hash = createHash('sha256').update(JSON.stringify(pack.rows()));
    expect(pack.version).toBe(hash.digest('hex').slice(0, 8));
  },
);
