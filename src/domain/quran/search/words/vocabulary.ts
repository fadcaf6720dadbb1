import type {Folding} from '../foldings/folding';
import type {IndexBuilder} from '../matches';

/** The distinct folded words of an edition, each with a numeric id. */
export interface Vocabulary {
  folding: Folding;
  termIds: Map<string, number>;
  /** Each term and alias, under its first `BUCKET_KEY_LENGTH` letters. */
  buckets: Map<string, Bucket>;
  bucketKeysByInitial: Map<string, string[]>;
  /** Omits a term's own spelling, which `termIds` holds. */
  termIdsBySimilarKey: Map<string, number[]>;
  /** Every term between newlines, if `folding` matches inside words. */
  joinedTerms: string;
}

export interface Bucket {
  spellings: string[];
  termIds: number[];
}

export const BUCKET_KEY_LENGTH = 3;

const TERMS_PER_STEP = 32;

function addSpelling(
  {buckets, bucketKeysByInitial}: Vocabulary,
  spelling: string,
  termId: number,
): void {
  const key = spelling.slice(0, BUCKET_KEY_LENGTH);
  const bucket = buckets.get(key);
  if (bucket) {
    bucket.spellings.push(spelling);
    bucket.termIds.push(termId);
  } else {
    buckets.set(key, {spellings: [spelling], termIds: [termId]});
    bucketKeysByInitial.set(
      key[0],
      (bucketKeysByInitial.get(key[0]) ?? []).concat(key),
    );
  }
}

function addSimilarKey(
  {termIdsBySimilarKey}: Vocabulary,
  key: string,
  termId: number,
): void {
  const termIds = termIdsBySimilarKey.get(key);
  if (!termIds) {
    termIdsBySimilarKey.set(key, [termId]);
  } else if (termIds.at(-1) !== termId) {
    termIds.push(termId);
  }
}

export function* buildVocabulary(
  termIds: Map<string, number>,
  folding: Folding,
): IndexBuilder<Vocabulary> {
  const vocabulary: Vocabulary = {
    folding,
    termIds,
    buckets: new Map(),
    bucketKeysByInitial: new Map(),
    termIdsBySimilarKey: new Map(),
    joinedTerms: folding.minInfixLength
      ? `\n${Array.from(termIds.keys()).join('\n')}\n`
      : '',
  };
  for (const [term, termId] of termIds) {
    addSpelling(vocabulary, term, termId);
    for (const alias of folding.getAliases?.(term) ?? []) {
      if (alias !== term) {
        addSpelling(vocabulary, alias, termId);
      }
    }
    for (const key of folding.getSimilarKeys(term)) {
      if (key !== term) {
        addSimilarKey(vocabulary, key, termId);
      }
    }
    if (termId % TERMS_PER_STEP === 0) {
      yield;
    }
  }
  return vocabulary;
}
