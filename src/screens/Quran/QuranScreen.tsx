import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DivisionRow} from '../../components/quran/DivisionRow';
import {QuranList} from '../../components/quran/QuranList';
import {QuranSearch} from '../../components/quran/QuranSearch';
import {SurahRow} from '../../components/quran/SurahRow';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {JUZ_STARTS, SURAHS} from '../../domain/quran/structure';
import {space} from '../../theme';
import {BookmarkRow} from './BookmarkRow';
import {BookmarksHeader} from './BookmarksHeader';
import {ReadingOverview} from './ReadingOverview';
import {usePrepareReader} from './usePrepareReader';
import {useSortedBookmarks} from './useSortedBookmarks';

const LISTS = ['surah', 'juz', 'bookmarks'] as const;
type List = (typeof LISTS)[number];

const NUMBERS = {
  surah: SURAHS.map(({number}) => number),
  juz: JUZ_STARTS.map((_, index) => index + 1),
};

const ROWS: Record<List, (info: {item: number}) => ReactElement> = {
  surah: ({item}) => (
    <SurahRow testID={`surah-${item}`} surah={SURAHS[item - 1]} />
  ),
  juz: ({item}) => (
    <DivisionRow testID={`juz-${item}`} kind="juz" number={item} />
  ),
  bookmarks: ({item}) => <BookmarkRow verse={item} />,
};

export function QuranScreen(): ReactElement {
  const {t} = useTranslation();
  const [list, setList] = useState<List>('surah');
  const bookmarks = useSortedBookmarks(list === 'bookmarks');
  usePrepareReader();
  return (
    <Screen title={t('common.tabs.Quran')} scroll={false}>
      <QuranSearch label={t('quran.search.label')}>
        <QuranList
          data={list === 'bookmarks' ? bookmarks : NUMBERS[list]}
          renderItem={ROWS[list]}
          ListHeaderComponent={
            <View style={styles.header}>
              <ReadingOverview />
              <Segments
                tabs
                label={t('quran.lists.label')}
                options={LISTS.map(value => ({
                  value,
                  label: t(`quran.lists.${value}`),
                }))}
                value={list}
                onChange={setList}
              />
              {list === 'bookmarks' && (
                <BookmarksHeader count={bookmarks?.length} />
              )}
            </View>
          }
        />
      </QuranSearch>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: space.m - space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
});
