import {
  EDITION_DEFINITIONS,
  EDITION_IDS,
  FALLBACK_TRANSLATION_ID,
  TRANSLATION_IDS,
  type EditionId,
  type TranslationId,
} from '../../../assets/quran/editions';
import type {
  EditionDefinition,
  EditionVerse,
  Language,
  License,
} from '../../../types/edition';
import type {ReaderSettings} from '../../../types/readerSettings';

export {
  EDITION_IDS,
  FALLBACK_TRANSLATION_ID,
  SCRIPT_IDS,
  TRANSLATION_IDS,
  type EditionId,
  type ScriptId,
  type TranslationId,
} from '../../../assets/quran/editions';

/** One text of all verses: a script, a translation or the transliteration. */
export type Edition = {id: EditionId} & EditionDefinition &
  Pick<Language, 'direction' | 'face' | 'folding'>;

export function getEdition(id: EditionId): Edition {
  const definition: EditionDefinition = EDITION_DEFINITIONS[id];
  const {direction, face, folding} = definition.language;
  return {id, direction, face, folding, ...definition};
}

/** The edition that the text of `verse` comes from: `editionId`, unless the verse is withheld. */
export function getTextEdition(
  editionId: EditionId,
  verse: EditionVerse,
): Edition {
  return getEdition(verse.isWithheld ? FALLBACK_TRANSLATION_ID : editionId);
}

export function isTranslationId(id: EditionId): id is TranslationId {
  return TRANSLATION_IDS.some(translationId => translationId === id);
}

/** The editions that the reader shows under `settings`, the Arabic first. */
export function listShownEditionIds(settings: ReaderSettings): EditionId[] {
  if (settings.readerView === 'pages') {
    return ['uthmani'];
  }
  const editionIds: EditionId[] = [settings.script];
  if (settings.readerView === 'verses' && settings.showTransliteration) {
    editionIds.push('transliteration');
  }
  if (settings.readerView === 'verses' && settings.showTranslation) {
    editionIds.push(settings.translation);
  }
  return editionIds;
}

export interface EditionCredit extends License {
  /** The attribution of each edition under these terms. */
  credits: string[];
}

export function listEditionCredits(): EditionCredit[] {
  const editions = EDITION_IDS.map(getEdition);
  const licenses = new Set(editions.map(edition => edition.license));
  return [...licenses].map(license => ({
    ...license,
    credits: editions
      .filter(edition => edition.license === license)
      .map(edition => edition.credit),
  }));
}
