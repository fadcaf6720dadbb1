import type {Vocabulary} from './vocabulary';

/** A shorter word is more likely unfinished, or a name such as "Isa", than two words. */
const MIN_JOINED_LENGTH = 4;

function listSplits({termIds}: Vocabulary, word: string): string[][] {
  const splits: string[][] = [];
  for (let length = word.length - 1; length > 0; length -= 1) {
    const head = word.slice(0, length);
    if (termIds.has(head) && termIds.has(word.slice(length))) {
      splits.push([head, word.slice(length)]);
    }
  }
  return splits;
}

/** The ways to add or remove one space in `words` that give words of the edition. */
export function listOtherSpacings(
  vocabulary: Vocabulary,
  words: string[],
): string[][] {
  const {termIds, folding} = vocabulary;
  const spacings: string[][] = [];
  words.forEach((word, index) => {
    const addSpacing = (replacement: string[], replacedCount: number): void => {
      const after = words.slice(index + replacedCount);
      spacings.push(words.slice(0, index).concat(replacement, after));
    };
    if (index + 1 < words.length && termIds.has(word + words[index + 1])) {
      addSpacing([word + words[index + 1]], 2);
    }
    const isUnknown = word.length >= MIN_JOINED_LENGTH && !termIds.has(word);
    if (folding.hasVariableSpacing || isUnknown) {
      listSplits(vocabulary, word).forEach(split => addSpacing(split, 1));
    }
  });
  return spacings;
}
