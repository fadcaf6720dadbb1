import {citationOf, surahOf} from '../../domain/quran/structure';
import {i18n} from '../../locales';
import type {Verse} from '../../types/quran';
import type {Core} from '../core';
import {bundledText} from './bundledText';

export type SendVerse = (how: 'copy' | 'share', verse: Verse) => Promise<void>;

export function createSendVerse({device, settings, notices}: Core): SendVerse {
  return async (how, verse) => {
    const {showTranslation, translation} = settings.get();
    const citation = citationOf(verse.id);
    const source = i18n.t('quran.send.source', {
      surah: surahOf(verse.id).nameEn,
      citation,
    });
    const paragraphs = showTranslation
      ? [
          verse[translation],
          `${source}\n${i18n.t(`quran.translations.${translation}.credit`)}`,
        ]
      : [source];
    try {
      await device[how](
        [bundledText.standard()[verse.id - 1], ...paragraphs].join('\n\n'),
      );
      if (how === 'copy') {
        notices.show({text: i18n.t('quran.send.copied', {citation})});
      }
    } catch {
      notices.show({text: i18n.t(`quran.send.${how}Failed`)});
    }
  };
}
