import {RANK} from '../../../domain/quran/search/matches';
import type {MatchGroup} from '../../../domain/quran/search/verses';
import type {VerseId} from '../../../types/quran';

type Section = 'similar' | 'apart' | 'sounds' | 'commentary';

export type ResultRow =
  | {kind: 'heading'; section: Section}
  | {kind: 'verse'; verseId: VerseId; group: MatchGroup};

/** Exact matches need no explanation, so they have no section. */
function getSection(
  {source, rank}: MatchGroup,
  isCommentary: boolean,
): Section | null {
  if (source === 'transliteration') {
    return 'sounds';
  }
  if (source === 'translation' && isCommentary) {
    return 'commentary';
  }
  if (rank === RANK.exact) {
    return null;
  }
  return rank === RANK.apart ? 'apart' : 'similar';
}

/** The verses of `groups`, with a heading wherever the kind of match changes. */
export function listResultRows(
  groups: MatchGroup[],
  isCommentary: boolean,
): ResultRow[] {
  const sections = groups.map(group => getSection(group, isCommentary));
  return groups.flatMap((group, index): ResultRow[] => {
    const section = sections[index];
    const verseRows = group.verseIds.map((verseId): ResultRow => ({
      kind: 'verse',
      verseId,
      group,
    }));
    return section && index > 0 && section !== sections[index - 1]
      ? [{kind: 'heading', section}, ...verseRows]
      : verseRows;
  });
}
