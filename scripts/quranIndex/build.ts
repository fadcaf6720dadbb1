/** Writes the Quran's surahs and divisions from quran-meta. */
import {writeFileSync} from 'node:fs';
import type {Surah} from '../../src/types/quran';
import {ARABIC_NAME_CORRECTIONS, SURAH_NAMES} from './surahNames';

const OUTPUT_PATH = 'src/assets/quran/index.json';

async function buildIndex(): Promise<void> {
  const hafs = await import('quran-meta/hafs');

  const surahs = Array.from(
    {length: hafs.meta.numSurahs},
    (_, index): Surah => {
      const number = (index + 1) as Parameters<typeof hafs.getSurahMeta>[0];
      const {name, ayahCount, isMeccan, firstAyahId} =
        hafs.getSurahMeta(number);
      const [nameEn, meaning] = SURAH_NAMES[number];
      return {
        number,
        nameAr: ARABIC_NAME_CORRECTIONS[number] ?? name,
        nameEn,
        meaning,
        ayahCount,
        meccan: isMeccan,
        firstVerse: firstAyahId,
      };
    },
  );

  // quran-meta starts quarter 106 at 15:50, but the text prints its sign at 15:49.
  const quarterStarts = hafs.HizbQuarterList.slice(1, -1);
  quarterStarts[106 - 1] = hafs.findAyahIdBySurah(15, 49);

  const index = {
    surahs,
    juzStarts: hafs.JuzList.slice(1, -1),
    quarterStarts,
    pageStarts: hafs.PageList.slice(1, -1),
    sajdahs: hafs.SajdaList,
  };
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(index, null, 1)}\n`);
}

buildIndex();
