import type {TFunction} from 'i18next';
import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextProps} from 'react-native';
import {getEdition} from '../../../domain/quran/editions/registry';
import {countVerses} from '../../../domain/quran/search/matches';
import type {QueryProblem} from '../../../domain/quran/search/references/destinations';
import type {SearchResult} from '../../../domain/quran/search/searchQuran';
import {useSetting} from '../../../hooks/useSetting';
import {space} from '../../../theme';
import {AppText} from '../../AppText';
import {EmptyState} from '../../EmptyState';
import {Loading} from '../../Loading';
import {QuranList} from '../QuranList';
import {DestinationRow} from './DestinationRow';
import {listResultRows, type ResultRow} from './resultRows';
import {useSearchResult} from './useSearchResult';
import {VerseCard} from './VerseCard';

function Caption(props: TextProps): ReactElement {
  return (
    <AppText
      variant="smallStrong"
      color="muted"
      style={styles.caption}
      {...props}
    />
  );
}

function formatProblem(t: TFunction, problem: QueryProblem): string {
  switch (problem.kind) {
    case 'tooShort':
      return t('quran.search.problems.tooShort');
    case 'ayah':
      return t('quran.search.problems.ayah', problem);
    case 'mismatch':
      return t('quran.search.problems.mismatch', problem);
    default:
      return t(`quran.search.problems.${problem.kind}`, problem);
  }
}

/** The number of matching verses, or why there are none. */
function Summary({result}: {result: SearchResult}): ReactElement | null {
  const {t} = useTranslation();
  const {name, isCommentary} = getEdition(useSetting('translation'));
  const {destinations, groups, problem, missingSource} = result;
  const count = countVerses(groups);
  if (count === 0 && missingSource) {
    return <Loading label={t('quran.search.indexing')} />;
  }
  if (count === 0 && destinations.length > 0) {
    return null;
  }
  if (problem) {
    return (
      <EmptyState
        icon="text-search"
        title={formatProblem(t, problem)}
        hint={t(
          `quran.search.${problem.kind === 'mismatch' ? 'mismatchHint' : 'problemHint'}`,
        )}
      />
    );
  }
  return (
    <>
      <Caption testID="search-count" aria-live="polite">
        {t('quran.verseCount', {count})}
      </Caption>
      {count === 0 && (
        <EmptyState
          icon="text-search"
          title={t('quran.search.none')}
          hint={
            isCommentary
              ? t('quran.search.noneHint')
              : t('quran.search.noneInTranslationHint', {translator: name})
          }
        />
      )}
    </>
  );
}

interface Props {
  query: string;
  openSurah?: number;
}

const getRowKind = ({kind}: ResultRow): string => kind;

export const SearchResults = memo(function MemoSearchResults({
  query,
  openSurah,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {isCommentary = false} = getEdition(useSetting('translation'));
  const result = useSearchResult(query, openSurah);
  const rows = useMemo(
    () => listResultRows(result.groups, isCommentary),
    [result, isCommentary],
  );
  return (
    <QuranList
      // A new search starts from the top.
      key={query}
      data={rows}
      getItemType={getRowKind}
      ListHeaderComponent={
        <>
          {result.destinations.map((destination, index) => (
            <DestinationRow key={index} destination={destination} />
          ))}
          <Summary result={result} />
        </>
      }
      renderItem={({item}) =>
        item.kind === 'verse' ? (
          <VerseCard verseId={item.verseId} group={item.group} />
        ) : (
          <Caption role="heading">
            {t(`quran.search.sections.${item.section}`)}
          </Caption>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  caption: {marginHorizontal: space.m, marginTop: space.s},
});
