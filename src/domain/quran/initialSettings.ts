import type {ReaderSettings} from '../../types/readerSettings';
import {
  FALLBACK_TRANSLATION_ID,
  getEdition,
  TRANSLATION_IDS,
  type TranslationId,
} from './editions/registry';

const INDOPAK_LANGUAGE_CODES = ['ur', 'hi', 'bn'];

function findTranslationId(languageCode: string): TranslationId | undefined {
  return TRANSLATION_IDS.find(
    id => getEdition(id).language.code === languageCode,
  );
}

/** A new user's reader settings. `languageCodes` are the phone's, most preferred first. */
export function getInitialReaderSettings(
  languageCodes: readonly string[],
): Partial<ReaderSettings> {
  const [primaryId, ...secondaryIds] = languageCodes.map(findTranslationId);
  // Arabic as a secondary language often means only a keyboard, so it never hides the translation.
  const translation =
    primaryId ??
    secondaryIds.find(id => id && !getEdition(id).isCommentary) ??
    FALLBACK_TRANSLATION_ID;
  return {
    translation,
    showTranslation: !getEdition(translation).isCommentary,
    script: INDOPAK_LANGUAGE_CODES.includes(languageCodes[0])
      ? 'indopak'
      : 'uthmani',
  };
}
