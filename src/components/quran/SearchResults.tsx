import {memo, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import type {Destination} from '../../domain/quran/search/query';
import {useSetting} from '../../hooks/useSetting';
import {space} from '../../theme';
import {AppText} from '../AppText';
import {EmptyState} from '../EmptyState';
import {DivisionRow} from './DivisionRow';
import {verseTestId} from './labels';
import {QuranList} from './QuranList';
import {SurahRow} from './SurahRow';
import {VerseCard} from './VerseCard';

function DestinationRow({to}: {to: Destination}): ReactElement {
  switch (to.kind) {
    case 'surah':
      return (
        <SurahRow testID={`result-surah-${to.surah.number}`} surah={to.surah} />
      );
    case 'verse':
      return (
        <VerseCard
          testID={verseTestId('result-verse', to.verse)}
          verse={to.verse}
        />
      );
    default:
      return <DivisionRow testID={`result-${to.kind}-${to.number}`} {...to} />;
  }
}

interface Props {
  query: string;
  openSurah?: number;
}

export const SearchResults = memo(function MemoSearchResults({
  query,
  openSurah,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {searchQuran} = useServices();
  const translation = useSetting('translation');
  const {destinations, problem, matches} = useMemo(
    () => searchQuran(query, translation, openSurah),
    [searchQuran, query, translation, openSurah],
  );
  const verses = matches?.verses ?? [];
  const header = (
    <>
      {destinations.map((to, index) => (
        <DestinationRow key={index} to={to} />
      ))}
      {matches && (
        <AppText
          testID="search-count"
          aria-live="polite"
          variant="smallStrong"
          color="muted"
          style={styles.count}
        >
          {t('quran.verseCount', {count: verses.length})}
        </AppText>
      )}
      {destinations.length + verses.length === 0 && (
        <EmptyState
          icon="text-search"
          title={
            problem
              ? t(`quran.search.problems.${problem.kind}`, {
                  name: '',
                  ...problem,
                })
              : t('quran.search.none')
          }
          hint={t('quran.search.noneHint', {
            translator: t(`quran.translations.${translation}.name`),
          })}
        />
      )}
    </>
  );
  return (
    <QuranList
      // A new search starts from the top.
      key={query}
      data={verses}
      ListHeaderComponent={header}
      renderItem={({item}) => (
        <VerseCard
          testID={verseTestId('result-verse', item)}
          verse={item}
          matches={matches}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  count: {marginHorizontal: space.m, marginTop: space.s},
});
