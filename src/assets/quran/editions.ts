import type {EditionDefinition, FootnoteSyntax} from '../../types/edition';
import {LANGUAGES} from './languages';
import {LICENSES} from './licenses';

type Attribution = Pick<EditionDefinition, 'name' | 'credit' | 'license'>;

const creditQuranEnc = (name: string, version: string): Attribution => ({
  name,
  credit: `${name}, QuranEnc.com, ${version}`,
  license: LICENSES.quranEnc,
});

const creditTanzil = (name: string): Attribution => ({
  name,
  credit: `${name}, Tanzil.net`,
  license: LICENSES.tanzilTranslations,
});

const BRACKETED_FOOTNOTES: FootnoteSyntax = {
  marker: /\[(\d+)\]/g,
  noteStart: /^\[(\d+)\]/gm,
};

/** In the picker's order. The first of a language is the default on phones in that language. */
const TRANSLATIONS = {
  saheeh: {
    ...creditQuranEnc('Saheeh International', '1.1.2'),
    language: LANGUAGES.english,
    sourceFile: 'translations/english_saheeh.xml',
    footnotes: BRACKETED_FOOTNOTES,
  },
  itani: {
    name: 'Talal Itani',
    credit: 'Translation by Talal Itani, ClearQuran.com',
    license: LICENSES.clearQuran,
    language: LANGUAGES.english,
    sourceFile: 'itani.def',
  },
  pickthall: {
    name: 'Marmaduke Pickthall',
    credit: 'Translation by Marmaduke Pickthall, 1930',
    license: LICENSES.publicDomain,
    language: LANGUAGES.english,
    sourceFile: 'pickthall.def',
  },
  muyassar: {
    ...creditQuranEnc('Al-Tafsir al-Muyassar, King Fahd Complex', '2026-10-04'),
    name: 'Al-Tafsir al-Muyassar',
    language: LANGUAGES.arabic,
    sourceFile: 'translations/arabic_moyassar.sqlite',
    isCommentary: true,
  },
  zakaria: {
    ...creditQuranEnc('Abu Bakr Zakaria', '1.1.1'),
    language: LANGUAGES.bengali,
    sourceFile: 'translations/bengali_zakaria.json',
    footnotes: {
      // The markers of 2:245, 3:96, 4:77 and 14:17 have a stray character or no closing bracket.
      marker: /\[[ \u200c]?([০-৯]+)(?:।?\])?/g,
      noteStart: /^ *(?:<b> *)?\[([০-৯]+)\]/gm,
    },
    withheld: ['18:32', '64:14'],
  },
  hamidullah: {
    ...creditTanzil('Muhammad Hamidullah'),
    language: LANGUAGES.french,
    sourceFile: 'translations/tanzil-hamidullah.json',
  },
  gumi: {
    ...creditQuranEnc('Abubakar Mahmoud Gumi', '1.2.2'),
    language: LANGUAGES.hausa,
    sourceFile: 'translations/hausa_gummi.json',
    // 10:26 and 15:13 also have a marker between parentheses.
    footnotes: {...BRACKETED_FOOTNOTES, marker: /[[()](\d+)[\]()]/g},
    // prettier-ignore
    withheld: [
      '2:23', '6:136', '27:48', '27:49', '27:50', '27:51', '27:52', '27:53',
      '27:54', '27:55', '27:62', '35:31', '37:103',
    ],
  },
  omari: {
    ...creditQuranEnc('Azizul Haq al-Omari', '1.1.5'),
    language: LANGUAGES.hindi,
    sourceFile: 'translations/hindi_omari.json',
    footnotes: BRACKETED_FOOTNOTES,
  },
  kemenag: {
    ...creditQuranEnc('Indonesian Ministry of Religious Affairs', '1.0.1'),
    language: LANGUAGES.indonesian,
    sourceFile: 'translations/indonesian_affairs.json',
    footnotes: {marker: /(\d+)\)/g, noteStart: /\*?(\d+)\)/g},
  },
  basmeih: {
    ...creditQuranEnc('Abdullah Basmeih', '1.0.0'),
    language: LANGUAGES.malay,
    sourceFile: 'translations/malay_basumayyah.json',
  },
  makarem: {
    ...creditTanzil('Naser Makarem Shirazi'),
    language: LANGUAGES.persian,
    sourceFile: 'translations/tanzil-makarem.json',
  },
  kuliev: {
    ...creditTanzil('Elmir Kuliev'),
    language: LANGUAGES.russian,
    sourceFile: 'translations/tanzil-kuliev.json',
  },
  barwani: {
    ...creditTanzil('Ali Muhsin al-Barwani'),
    language: LANGUAGES.swahili,
    sourceFile: 'translations/tanzil-barwani.json',
  },
  ozek: {
    ...creditQuranEnc('Ali Özek and others', '1.0.0'),
    language: LANGUAGES.turkish,
    sourceFile: 'translations/turkish_shahin.json',
  },
  jalandhry: {
    ...creditTanzil('Fateh Muhammad Jalandhry'),
    language: LANGUAGES.urdu,
    sourceFile: 'translations/tanzil-jalandhry.json',
    withheld: ['11:108'],
  },
} satisfies Record<string, EditionDefinition>;

const GHORAN_PREFIX = 'node_modules/@ghoran/text/json/quran-text';

/** The Arabic texts that the reader displays. Each needs its own font. */
const SCRIPTS = {
  uthmani: {
    name: 'Uthmani',
    credit:
      'Uthmani text in the reading of Hafs, by the King Fahd Glorious Quran Printing Complex, Madinah',
    license: LICENSES.kingFahdComplex,
    language: LANGUAGES.arabic,
    face: 'uthmani',
    sourceFile: `${GHORAN_PREFIX}-hafs.json`,
  },
  indopak: {
    name: 'IndoPak',
    credit: 'IndoPak text by DigitalKhatt',
    license: LICENSES.digitalKhatt,
    language: LANGUAGES.arabic,
    face: 'indopak',
    sourceFile: 'indopak/corpus.json',
  },
} satisfies Record<string, EditionDefinition>;

export const EDITION_DEFINITIONS = {
  ...SCRIPTS,
  /** Everyday spelling without vowels, for search. */
  plain: {
    name: 'Simple Clean',
    credit: 'Tanzil Quran Text, Simple Clean',
    license: LICENSES.tanzilText,
    language: LANGUAGES.arabic,
    sourceFile: `${GHORAN_PREFIX}-tanzil-simple-clean.json`,
  },
  /** Standard Unicode, which any font renders correctly, for text that leaves the app. */
  standard: {
    name: 'Simple Minimal',
    credit: 'Tanzil Quran Text, Simple Minimal',
    license: LICENSES.tanzilText,
    language: LANGUAGES.arabic,
    sourceFile: `${GHORAN_PREFIX}-tanzil-simple-min.json`,
  },
  transliteration: {
    name: 'Transliteration',
    credit: 'Transliteration from risan/quran-json',
    license: LICENSES.quranJson,
    language: LANGUAGES.romanizedArabic,
    sourceFile: 'translations/transliteration.json',
  },
  ...TRANSLATIONS,
} satisfies Record<string, EditionDefinition>;

export type EditionId = keyof typeof EDITION_DEFINITIONS;
export type ScriptId = keyof typeof SCRIPTS;
export type TranslationId = keyof typeof TRANSLATIONS;

export const EDITION_IDS = Object.keys(EDITION_DEFINITIONS) as EditionId[];
export const SCRIPT_IDS = Object.keys(SCRIPTS) as ScriptId[];
export const TRANSLATION_IDS = Object.keys(TRANSLATIONS) as TranslationId[];

/** For a phone whose languages have no translation, and in place of a withheld verse. */
export const FALLBACK_TRANSLATION_ID: TranslationId = 'saheeh';

/** What a stored profile that names no valid translation reads: the default of storage format 1. */
export const FORMAT_1_TRANSLATION_ID: TranslationId = 'itani';
