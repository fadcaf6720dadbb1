import {foldLatinLetters} from '../fold';
import type {Folding} from './folding';

/** The infinitive's ku-, or a subject and a tense, with any relative. */
const VERB_PREFIXES =
  /^(?:ku|(?:ni|u|a|tu|m|wa)(?:na|li|me|ta|ki|ka)(?:o|ye|po|yo)?)(?=.{4})/;

/** "Swala" and "swaumu" are also written without the w. */
const EMPHATIC_S = /^sw(?=ala|aumu)/;

export const swahili: Folding = {
  foldLetters: foldLatinLetters,
  getSimilarKeys: word => [
    word.replace(VERB_PREFIXES, '').replace(EMPHATIC_S, 's'),
  ],
  minInfixLength: 4,
  hasVariableSpacing: true,
};
