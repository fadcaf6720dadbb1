import type {TFunction} from 'i18next';
import {citationOf, juzOf, pageOf, surahOf} from '../../domain/quran/structure';
import type {Surah, VerseId} from '../../types/quran';

/** As "Al-Baqara 2:255". */
export const verseTitle = (verse: VerseId): string =>
  `${surahOf(verse).nameEn} ${citationOf(verse)}`;

/** As "Juz 3 · Page 42". */
export const juzAndPage = (t: TFunction, verse: VerseId): string =>
  `${t('quran.juz', {number: juzOf(verse)})} · ${t('quran.page', {number: pageOf(verse)})}`;

/** As "286 verses · Medinan". */
export const surahFacts = (t: TFunction, {ayahCount, meccan}: Surah): string =>
  `${t('quran.verseCount', {count: ayahCount})} · ${t(meccan ? 'quran.meccan' : 'quran.medinan')}`;

/** As "verse-2-255". */
export const verseTestId = (prefix: string, verse: VerseId): string =>
  `${prefix}-${citationOf(verse).replace(':', '-')}`;
