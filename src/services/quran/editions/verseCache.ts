import editionVersions from '../../../assets/quran/editionVersions.json';
import {
  getEditionPath,
  parseVerseEntry,
  splitEditionFile,
} from '../../../domain/quran/editions/files';
import type {EditionId} from '../../../domain/quran/editions/registry';
import {FIRST_VERSE, LAST_VERSE} from '../../../domain/quran/structure';
import {VerseBlock} from '../../../model/VerseBlock';
import type {EditionVerse, VerseEntry} from '../../../types/edition';
import type {VerseId} from '../../../types/quran';
import {createContentReader, type ContentCore} from '../../db/contentReader';
import type {ContentPack} from '../../db/seed';
import {once} from '../../once';

/** A change needs a new version of `contentSchema`. */
export const VERSES_PER_BLOCK = 64;
const BLOCK_COUNT = Math.ceil(LAST_VERSE / VERSES_PER_BLOCK);

type BlockRow = Pick<VerseBlock, 'entries'>;

/** The verses of one edition that have been read, which it loads a block at a time. */
export interface VerseCache {
  get(verseId: VerseId): EditionVerse | undefined;
  load(firstVerseId: VerseId, lastVerseId: VerseId): Promise<void>;
  close(): void;
}

function getBlockIndex(verseId: VerseId): number {
  const clampedId = Math.min(Math.max(verseId, FIRST_VERSE), LAST_VERSE);
  return Math.floor((clampedId - FIRST_VERSE) / VERSES_PER_BLOCK);
}

function definePack({device}: ContentCore, editionId: EditionId): ContentPack {
  return {
    table: VerseBlock.table,
    name: editionId,
    version: editionVersions[editionId],
    async rows(): Promise<BlockRow[]> {
      const fileText = await device.readAsset(getEditionPath(editionId));
      return splitEditionFile(fileText, VERSES_PER_BLOCK).map(entries => ({
        entries,
      }));
    },
  };
}

export function openVerseCache(
  core: ContentCore,
  editionId: EditionId,
): VerseCache {
  const reader = createContentReader<BlockRow>(
    core,
    definePack(core, editionId),
  );
  const verses = new Map<VerseId, EditionVerse>();

  async function loadBlock(blockIndex: number): Promise<void> {
    const [row] = await reader.readRows([blockIndex]);
    const entries: VerseEntry[] = JSON.parse(row.entries);
    entries.forEach((entry, offset) => {
      const verseId = FIRST_VERSE + blockIndex * VERSES_PER_BLOCK + offset;
      verses.set(verseId, parseVerseEntry(verseId, entry));
    });
  }

  const blockLoaders = Array.from({length: BLOCK_COUNT}, (_, blockIndex) =>
    once(() => loadBlock(blockIndex)),
  );

  return {
    get: verseId => verses.get(verseId),
    async load(firstVerseId, lastVerseId) {
      const loaders = blockLoaders.slice(
        getBlockIndex(firstVerseId),
        getBlockIndex(lastVerseId) + 1,
      );
      await Promise.all(loaders.map(loadOnce => loadOnce()));
    },
    close: reader.close,
  };
}
