import type {ReaderSettings} from '../../../types/readerSettings';
import {getEdition, type TranslationId} from '../editions/registry';
import type {SearchSource} from './searchIndexes';

/** A hidden translation is still searched. A hidden commentary would only crowd the Quran's matches. */
export function getSearchedTranslationId({
  translation,
  showTranslation,
}: ReaderSettings): TranslationId | null {
  return showTranslation || !getEdition(translation).isCommentary
    ? translation
    : null;
}

/** The sources that a query in the script of the chosen translation searches. */
export function listLikelySources(settings: ReaderSettings): SearchSource[] {
  const translationId = getSearchedTranslationId(settings);
  if (!translationId) {
    return ['quran'];
  }
  return getEdition(translationId).direction === 'rtl'
    ? ['quran', 'translation']
    : ['translation'];
}
