import type {Folding} from './folding';

/** The case endings of nouns and adjectives, and the commonest endings of verbs. */
const ENDING =
  /^(.{3,}?)(?:[иь]?(?:[ая](?:ми?|х)?|[еиюй]|е[мйв])|[оыуь]|о[мйвею]|[ое](?:го|му)|[ыи](?:[ейх]|ми?)|ая|яя|ую|юю|ее|[аеия](?:ть|л[аи]?|йте)(?:с[яь])?|[ае][ею]т(?:ся)?)$/;

/** Stems that are too short for `ENDING`, or that lose a vowel when declined. */
const IRREGULAR_STEMS: [RegExp, string][] = [
  [/^ра(?:[йяюе]|ем)$/, 'рай'],
  [/^ад(?:[ауе]|ом)$/, 'ад'],
  [/^дн(?:[яюеи]|е[мй]|я(?:ми?|х))$/, 'ден'],
  [/^огонь$/, 'огн'],
  [/^мать$/, 'матер'],
  [/^отец$/, 'отц'],
];

export const russian: Folding = {
  foldLetters: text =>
    text
      .toLowerCase()
      .replace(/ё/g, 'е')
      .replace(/\u0301/g, ''),
  getSimilarKeys: word => [
    word,
    IRREGULAR_STEMS.find(([forms]) => forms.test(word))?.[1] ??
      word.replace(ENDING, '$1'),
  ],
};
