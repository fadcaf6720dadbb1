import {getEdition} from '../../domain/quran/editions/registry';
import {listLikelySources} from '../../domain/quran/search/scope';
import {
  buildQuranIndex,
  buildTranslationIndex,
  buildTransliterationIndex,
  type SearchIndexes,
  type SearchSource,
} from '../../domain/quran/search/searchIndexes';
import type {Store} from '../../types/store';
import type {Core} from '../core';
import {createStore} from '../store';
import type {Editions} from './editions';
import {runInSlices} from './searchSlices';

export interface QuranSearch {
  /** The indexes that are built. A change of translation discards them all, since other ones are then needed. */
  indexes: Store<Partial<SearchIndexes>>;
  /** Builds the index of `source` once. Resolves without it if the translation changes meanwhile. */
  loadIndex(source: SearchSource): Promise<void>;
  /** Builds what a first query will probably need. Never rejects: that query meets any failure again. */
  preloadIndexes(): Promise<void>;
}

interface Build {
  completion: Promise<void>;
  controller: AbortController;
}

export function openQuranSearch(
  {settings, onClose}: Core,
  editions: Editions,
): QuranSearch {
  const indexes = createStore<Partial<SearchIndexes>>({});
  const builds = new Map<SearchSource, Build>();
  let translationId = settings.get().translation;

  async function createBuilder(
    source: SearchSource,
  ): Promise<Iterator<void, SearchIndexes[SearchSource]>> {
    switch (source) {
      case 'quran':
        return buildQuranIndex(await editions.readSearchTexts('plain'));
      case 'transliteration':
        return buildTransliterationIndex(
          await editions.readSearchTexts(source),
        );
      case 'translation': {
        const {id, folding} = getEdition(translationId);
        return buildTranslationIndex(
          await editions.readSearchTexts(id),
          folding,
        );
      }
    }
  }

  async function buildIndex(
    source: SearchSource,
    signal: AbortSignal,
  ): Promise<void> {
    try {
      const index = await runInSlices(await createBuilder(source), signal);
      if (!signal.aborted) {
        indexes.set({...indexes.get(), [source]: index});
      }
    } catch (error) {
      if (!signal.aborted) {
        builds.delete(source);
        throw error;
      }
    }
  }

  function discardIndexes(): void {
    builds.forEach(({controller}) => controller.abort());
    builds.clear();
    indexes.set({});
  }

  onClose(
    settings.subscribe(() => {
      if (settings.get().translation !== translationId) {
        translationId = settings.get().translation;
        discardIndexes();
      }
    }),
  );
  onClose(() => builds.forEach(({controller}) => controller.abort()));

  function loadIndex(source: SearchSource): Promise<void> {
    let build = builds.get(source);
    if (!build) {
      const controller = new AbortController();
      build = {controller, completion: buildIndex(source, controller.signal)};
      builds.set(source, build);
    }
    return build.completion;
  }

  async function preloadIndexes(): Promise<void> {
    for (const source of listLikelySources(settings.get())) {
      await Promise.allSettled([loadIndex(source)]);
    }
  }

  return {indexes, loadIndex, preloadIndexes};
}
