import {getEdition, TRANSLATION_IDS, type TranslationId} from './registry';

const getLanguageCode = (id: TranslationId): string =>
  getEdition(id).language.code;

/** All translations: first those in the language of `chosenId`, then in `languageCodes`, then the rest. */
export function sortTranslations(
  chosenId: TranslationId,
  languageCodes: readonly string[],
): TranslationId[] {
  const preferredIds = [getLanguageCode(chosenId), ...languageCodes].flatMap(
    code => TRANSLATION_IDS.filter(id => getLanguageCode(id) === code),
  );
  return [...new Set([...preferredIds, ...TRANSLATION_IDS])];
}
