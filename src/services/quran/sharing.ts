import {removeMarkers} from '../../domain/quran/editions/footnotes';
import {
  getTextEdition,
  type TranslationId,
} from '../../domain/quran/editions/registry';
import {formatVerseRange} from '../../domain/quran/editions/verseRange';
import {citationOf, surahOf} from '../../domain/quran/structure';
import {i18n} from '../../locales';
import type {VerseId} from '../../types/quran';
import type {Core} from '../core';
import type {Editions} from './editions';

export type SendVerse = (
  action: 'copy' | 'share',
  verseId: VerseId,
) => Promise<void>;

async function readTranslation(
  editions: Editions,
  translationId: TranslationId,
  verseId: VerseId,
): Promise<{text: string; credit: string}> {
  const verse = await editions.readVerse(translationId, verseId);
  const {id, credit} = getTextEdition(translationId, verse);
  const text = removeMarkers(id, verse.text).trim();
  if (!verse.range) {
    return {text, credit};
  }
  const range = formatVerseRange(verse.range);
  return {text, credit: i18n.t('quran.send.commentaryCredit', {range, credit})};
}

export function createSendVerse(
  {device, settings, notices}: Core,
  editions: Editions,
): SendVerse {
  async function composeMessage(verseId: VerseId): Promise<string> {
    const {showTranslation, translation} = settings.get();
    const arabic = await editions.readVerse('standard', verseId);
    const source = i18n.t('quran.send.source', {
      surah: surahOf(verseId).nameEn,
      citation: citationOf(verseId),
    });
    if (!showTranslation) {
      return `${arabic.text}\n\n${source}`;
    }
    const {text, credit} = await readTranslation(
      editions,
      translation,
      verseId,
    );
    return `${arabic.text}\n\n${text}\n\n${source}\n${credit}`;
  }

  return async (action, verseId) => {
    try {
      await device[action](await composeMessage(verseId));
      if (action === 'copy') {
        const citation = citationOf(verseId);
        notices.show({text: i18n.t('quran.send.copied', {citation})});
      }
    } catch (error) {
      device.logError(`Sending a verse by "${action}"`, error);
      notices.show({text: i18n.t(`quran.send.${action}Failed`)});
    }
  };
}
