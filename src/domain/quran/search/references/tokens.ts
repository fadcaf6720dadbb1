import {applyRules, foldText, type Rules} from '../fold';

/** The words of a reference, in the editions' languages. */
const KEYWORDS = {
  surah:
    'surah sura surat suratul surahs soorah soora sourate suresi chapter ch chap سورة سورت сура суры सूरह सूरा सूरत সূরা সুরা',
  verse:
    'verse verses verset versets v vv ayah aya ayat ayet ayeti ayetler ayahs آية الآية آيت آيات الآيات аят аяты आयत আয়াত',
  juz: 'juz juzz juzu juzuk juzuu cüz djouz jouz para parah sipara siparah جزء الجزء جز الجز پاره سیپاره سپاره джуз पारा পারা',
  hizb: 'hizb hizib hizip izu حزب الحزب хизб',
  page: 'page pg p halaman hal sayfa ukurasa shafi صفحة الصفحة страница стр पृष्ठ पेज পৃষ্ঠা',
  quarter: 'quarter quarters rub rubu quart ربع الربع أرباع',
  half: 'half nisf nisfu نصف النصف',
  range: 'to and until sampai hingga à إلى تا',
  /** Words that a reference can do without. */
  filler:
    'quran https www com koran coran kuran qs q s no number nomor ke st nd rd th sharif shareef القرآن رقم نمبر شریف مبارکه коран',
};

export type Keyword = keyof typeof KEYWORDS;

export type Token =
  {kind: 'number'; value: number} | {kind: Keyword | 'word'; text: string};

const KEYWORD_BY_WORD = new Map(
  (Object.keys(KEYWORDS) as Keyword[]).flatMap(keyword =>
    foldText(KEYWORDS[keyword])
      .split(' ')
      .map(word => [word, keyword] as const),
  ),
);

const BEFORE_FOLDING: Rules = [
  // Keeps the Turkish "Şura" from folding to the keyword "sura".
  [/ş/gi, 'sh'],
  [/(\d) ?[-–—−~] ?(?=\d)/g, '$1 to '],
  [/[٫٬\u2044#№_|]|\u0983(?= ?\d)/g, ' '],
  [/\d+/g, ' $& '],
];

/** `text` must have Latin digits. */
export function tokenize(text: string): Token[] {
  return foldText(applyRules(text, BEFORE_FOLDING))
    .split(' ')
    .map(word =>
      /^\d/.test(word)
        ? {kind: 'number', value: Number(word)}
        : {kind: KEYWORD_BY_WORD.get(word) ?? 'word', text: word},
    );
}

export const listNumbers = (tokens: Token[]): number[] =>
  tokens.flatMap(token => (token.kind === 'number' ? token.value : []));

export const hasKind = (tokens: Token[], kind: Token['kind']): boolean =>
  tokens.some(token => token.kind === kind);
