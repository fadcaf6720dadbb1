import type {Language} from '../../types/edition';

const LATIN = {direction: 'ltr', face: 'system'} as const;
const INDIC = {direction: 'ltr', face: 'systemIndic'} as const;
const NASKH = {direction: 'rtl', face: 'naskh'} as const;

// prettier-ignore
export const LANGUAGES = {
  arabic: {...NASKH, code: 'ar', englishName: 'Arabic', nativeName: 'العربية', folding: 'arabic'},
  bengali: {...INDIC, code: 'bn', englishName: 'Bengali', nativeName: 'বাংলা', folding: 'bengali'},
  english: {...LATIN, code: 'en', englishName: 'English', nativeName: 'English', folding: 'english'},
  french: {...LATIN, code: 'fr', englishName: 'French', nativeName: 'Français', folding: 'french'},
  hausa: {...LATIN, code: 'ha', englishName: 'Hausa', nativeName: 'Hausa', folding: 'hausa'},
  hindi: {...INDIC, code: 'hi', englishName: 'Hindi', nativeName: 'हिन्दी', folding: 'hindi'},
  indonesian: {...LATIN, code: 'id', englishName: 'Indonesian', nativeName: 'Bahasa Indonesia', folding: 'malay'},
  malay: {...LATIN, code: 'ms', englishName: 'Malay', nativeName: 'Bahasa Melayu', folding: 'malay'},
  persian: {...NASKH, code: 'fa', englishName: 'Persian', nativeName: 'فارسی', folding: 'persian'},
  romanizedArabic: {...LATIN, code: 'ar-Latn', englishName: 'Arabic', nativeName: 'ʿArabī', folding: 'transliteration'},
  russian: {direction: 'ltr', face: 'system', code: 'ru', englishName: 'Russian', nativeName: 'Русский', folding: 'russian'},
  swahili: {...LATIN, code: 'sw', englishName: 'Swahili', nativeName: 'Kiswahili', folding: 'swahili'},
  turkish: {...LATIN, code: 'tr', englishName: 'Turkish', nativeName: 'Türkçe', folding: 'turkish'},
  urdu: {direction: 'rtl', face: 'nastaliq', code: 'ur', englishName: 'Urdu', nativeName: 'اردو', folding: 'urdu'},
} satisfies Record<string, Language>;
