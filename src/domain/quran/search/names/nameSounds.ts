import {applyRules, type Rules} from '../fold';

/** Differences among English spellings. No name has "ll", which keeps "Allah" from "A'la". */
const ENGLISH_VARIANTS: Rules = [
  [/ /g, ''],
  [/q/g, 'k'],
  [/ee|y/g, 'i'],
  [/oo|ou|w/g, 'u'],
  [/([^l])\1+/g, '$1'],
  [/([aeoA])h$/, '$1'],
];

/** Consonants that Indonesian, Turkish, French and South Asian spellings write differently. */
const FOREIGN_VARIANTS: Rules = [
  [/s[hy]|s?ch|ts/g, 's'],
  [/d[hjz]|zh|[cz]/g, 'j'],
  [/kh/g, 'h'],
  [/gh/g, 'g'],
  [/v/g, 'w'],
];

export const simplifySpelling = (name: string): string =>
  applyRules(name, ENGLISH_VARIANTS);

/** Before a vowel, "th" is ث in English and ط in Indonesian. */
const AMBIGUOUS_TH = /th(?=[aeiout])/g;
/** French does not sound the e of "At-Tine", and Turkish sounds that of "Beyyine". */
const AMBIGUOUS_FINAL_E = /[aiu][nt]e$/;

/** How a romanised `name` can sound: "yaseen" and "ya sin" agree, as do "baqarah" and "bakara". */
export function listSounds(name: string): string[] {
  const spellings = name.includes('th')
    ? ['s', 't'].map(letter => name.replace(AMBIGUOUS_TH, letter))
    : [name];
  return spellings
    .flatMap(spelling =>
      AMBIGUOUS_FINAL_E.test(spelling)
        ? [spelling, spelling.slice(0, -1)]
        : spelling,
    )
    .map(spelling => simplifySpelling(applyRules(spelling, FOREIGN_VARIANTS)));
}

export const getConsonants = (sound: string): string =>
  sound.replace(/[aeiouA]/g, '');

/** Arabic has no e or o, so each can be typed for two of its vowels or for a diphthong. */
const VOWEL_READINGS: Record<string, string[] | undefined> = {
  e: ['a', 'i', 'ai'],
  o: ['u', 'a', 'au'],
  // The inherent vowel of `romanize`.
  A: ['a', ''],
};

function canReadAs(typedVowels: string, nameVowels: string): boolean {
  if (typedVowels === '') {
    return nameVowels === '';
  }
  return [typedVowels[0], ...(VOWEL_READINGS[typedVowels[0]] ?? [])].some(
    reading =>
      nameVowels.startsWith(reading) &&
      canReadAs(typedVowels.slice(1), nameVowels.slice(reading.length)),
  );
}

/** In how many syllables two sounds with the same consonants differ. */
export function countVowelDifferences(typed: string, name: string): number {
  const nameVowels = name.split(/[^aeiouA]/);
  return typed
    .split(/[^aeiouA]/)
    .filter((vowels, index) => !canReadAs(vowels, nameVowels[index])).length;
}
