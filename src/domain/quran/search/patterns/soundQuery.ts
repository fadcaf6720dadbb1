import {applyRules, foldText, type Rules} from '../fold';
import {getSounds, SOUND_SYNTAX} from './sounds';

/** Arabic typed in Latin letters, as consonants and the gaps around them. */
export interface SoundQuery {
  consonants: Consonant[];
  /**
   * One more than `consonants`. A gap holds vowels, spaces and the sounds that recitation can drop:
   * E for an untyped ة, N for a final n, and L for the l of an article. V is a case ending.
   */
  gaps: string[];
}

export interface Consonant {
  spelling: string;
  isDoubled: boolean;
}

const MARK_UNSTABLE_SOUNDS: Rules = [
  // In chat, these digits are the hamza and the ayn.
  [/[23]/g, ''],
  [/llah h(?=[aiu]\w? |[aiu]$)/g, 'llah'],
  [/ee/g, 'i'],
  [/oo|ou(?!\w?$)/g, 'u'],
  // An o can stand for a only after an emphatic consonant or in a diphthong.
  [/([^dhlqrstz]|^)o(?![uw])/g, '$1u'],
  [/(\w{3}a)(?= |$)/g, '$1E'],
  [/(\w\w[ae])t(?=[aiu]?n?(?: |$))/g, '$1T'],
  [/((?!ll)\w\w[ae])h(?= |$)/g, '$1H'],
  // The n of a particle such as "min" can merge, but is never dropped.
  [/((?:^| )(?:\w?[aeiou]|[aeiouvwy]+))n(?= |$)/g, '$1F'],
  [/([aeiou])n(?= |$)/g, '$1N'],
  [/((?:^| )[aeiu]|[aiu](?=l ))l(?= ?[tdrzsn])/g, '$1L'],
  // "as-shams" for "ash-shams".
  [/([sdt]) ?(\1[hyz])/g, '$2$2'],
  // A phrase is cited with the ending u, as in "rabbul alamin", whatever its case in the verse.
  [/(\w[^aeiou ])u(?=[lL] |llah|([tdrzsn][hyz]?) \2)/g, '$1V'],
  // The same without spaces, and in "dhu", whose only vowel is its ending.
  [/(\w{3}[^aeiou ])u(?=l[^aeioul ]|([tdrzsn])\2)/g, '$1V'],
  [/((?:^| )(?:d[hz]|z))u(?=[lL])/g, '$1V'],
];

const CONSONANT = /([cdgkpstz]h|d[jz]|sy|ts(?![hy])|[^aeiouvwyENLV ])( ?\1)*/g;

/** Returns undefined if `input` has no vowel, or a character that no romanisation uses. */
export function parseSoundQuery(input: string): SoundQuery | undefined {
  const folded = foldText(input.replace(/[şš]/gi, 'sh'));
  if (!/^[a-z235679 ]+$/.test(folded) || !/[aeiouy]/.test(folded)) {
    return undefined;
  }
  // `split` puts the two groups of `CONSONANT` after each gap.
  const parts = applyRules(folded, MARK_UNSTABLE_SOUNDS).split(CONSONANT);
  const query: SoundQuery = {consonants: [], gaps: [parts[0]]};
  for (let index = 1; index < parts.length; index += 3) {
    query.consonants.push({
      spelling: parts[index],
      isDoubled: Boolean(parts[index + 1]),
    });
    query.gaps.push(parts[index + 2]);
  }
  return query;
}

const UNKNOWN = '|';

function getSkeletonSound({spelling}: Consonant): string {
  const sounds = getSounds(spelling);
  return sounds.length > 1 && SOUND_SYNTAX.getSkeleton(sounds).length > 1
    ? UNKNOWN
    : sounds[0];
}

/** The skeletons that every match of `query` contains. */
export function listRequiredSkeletons({
  consonants,
  gaps,
}: SoundQuery): string[] {
  const sounds = consonants.map((consonant, index) => {
    const gap = /[EL]/.test(gaps[index]) ? UNKNOWN : gaps[index] && 'a';
    return gap + getSkeletonSound(consonant);
  });
  return SOUND_SYNTAX.getSkeleton(sounds.join('')).split(UNKNOWN);
}
