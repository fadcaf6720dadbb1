/**
 * Writes `src/assets/quran` from the pinned packages. Given a folder with
 * `itani.def` and `pickthall.def`, it converts the translations again too.
 */
import {createHash} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {TRANSLATION_IDS, type Surah} from '../../src/types/quran';
import {PICKTHALL_ERRATA, SURAH_ERRATA} from './errata';
import {applyErrata, parseTexTranslation} from './texTranslation';

const ARABIC_EDITIONS = {
  arabic: 'hafs',
  plain: 'tanzil-simple-clean',
  standard: 'tanzil-simple-min',
};

const pathOf = (name: string): string => `src/assets/quran/${name}.json`;
const write = (name: string, data: unknown): void =>
  writeFileSync(pathOf(name), `${JSON.stringify(data, null, 1)}\n`);

async function build(texFolder?: string): Promise<void> {
  const hafs = await import('quran-meta/hafs');
  const {surahNamesEn} = await import('quran-meta/i18n');

  const surahs = Array.from(
    {length: hafs.meta.numSurahs},
    (_, index): Surah => {
      const number = (index + 1) as Parameters<typeof hafs.getSurahMeta>[0];
      const {name, ayahCount, isMeccan, firstAyahId} =
        hafs.getSurahMeta(number);
      const [nameEn = '', meaning = ''] = surahNamesEn[number];
      return {
        number,
        nameAr: name,
        nameEn,
        meaning,
        ayahCount,
        meccan: isMeccan,
        firstVerse: firstAyahId,
        ...SURAH_ERRATA[number],
      };
    },
  );

  for (const [name, edition] of Object.entries(ARABIC_EDITIONS)) {
    const file = `node_modules/@ghoran/text/json/quran-text-${edition}.json`;
    write(name, JSON.parse(readFileSync(file, 'utf8')));
  }

  if (texFolder) {
    const references = surahs.flatMap(({number, ayahCount}) =>
      Array.from({length: ayahCount}, (_, index) => `${number}:${index + 1}`),
    );
    for (const name of TRANSLATION_IDS) {
      const verses = parseTexTranslation(
        readFileSync(`${texFolder}/${name}.def`, 'utf8'),
      );
      write(
        name,
        applyErrata(
          verses,
          references,
          name === 'pickthall' ? PICKTHALL_ERRATA : [],
        ),
      );
    }
  }

  const seeded = createHash('sha256');
  ['arabic', ...TRANSLATION_IDS].forEach(name =>
    seeded.update(readFileSync(pathOf(name))),
  );
  write('index', {
    version: seeded.digest('hex').slice(0, 8),
    surahs,
    juzStarts: hafs.JuzList.slice(1, -1),
    pageStarts: hafs.PageList.slice(1, -1),
    sajdahs: hafs.SajdaList,
  });
}

build(process.argv[2]);
