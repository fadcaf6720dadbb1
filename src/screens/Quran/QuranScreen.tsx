import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {DivisionRow} from '../../components/quran/DivisionRow';
import {QuranList} from '../../components/quran/QuranList';
import {
  QuranSearch,
  type QuranSearchHandle,
} from '../../components/quran/QuranSearch';
import {SurahRow} from '../../components/quran/SurahRow';
import {Screen} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {JUZ_STARTS, SURAHS} from '../../domain/quran/structure';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import {space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {BookmarkRow} from './BookmarkRow';
import {BookmarksHeader} from './BookmarksHeader';
import {NoteSheet} from './NoteSheet';
import {ReadingOverview} from './ReadingOverview';
import {useListedBookmarks} from './useListedBookmarks';
import {usePrepareReader} from './usePrepareReader';

const LISTS = ['surah', 'juz', 'bookmarks'] as const;
type List = (typeof LISTS)[number];

const FIRST_FRAME_ROW_COUNT = 2;

/** An item names its own list, so that one `renderItem` serves old and new data during a switch. */
interface Item {
  list: List;
  /** The surah's or juz's number, or the bookmarked verse's id. */
  id: number;
}

const createItems = (list: List, ids: number[]): Item[] =>
  ids.map(id => ({list, id}));

const STATIC_ITEMS = {
  surah: createItems(
    'surah',
    SURAHS.map(({number}) => number),
  ),
  juz: createItems(
    'juz',
    JUZ_STARTS.map((_, index) => index + 1),
  ),
};

const getItemType = ({list}: Item): List => list;

export function QuranScreen(): ReactElement {
  const {t} = useTranslation();
  const [list, setList] = useState<List>('surah');
  const [filter, setFilter] = useState('');
  const [noteVerseId, setNoteVerseId] = useState<VerseId>();
  const bookmarks = useListedBookmarks(list === 'bookmarks', filter);
  const searchRef = useRef<QuranSearchHandle>(null);
  const listRef = useRef<FlashListRef<Item>>(null);
  const switchOffset = useRef(0);
  const isFirstFrame = useIsFirstFrame();
  usePrepareReader();
  useScrollToTop(
    useRef({
      scrollToTop() {
        Keyboard.dismiss();
        searchRef.current?.clear();
        setFilter('');
        listRef.current?.scrollToOffset({offset: 0});
      },
    }),
  );

  const items = useMemo(
    () =>
      list === 'bookmarks' ? createItems(list, bookmarks) : STATIC_ITEMS[list],
    [list, bookmarks],
  );

  const renderItem = useCallback(({item}: {item: Item}) => {
    const {id} = item;
    switch (item.list) {
      case 'surah':
        return <SurahRow testID={`surah-${id}`} surah={SURAHS[id - 1]} />;
      case 'juz':
        return <DivisionRow testID={`juz-${id}`} kind="juz" number={id} />;
      case 'bookmarks':
        return <BookmarkRow verseId={id} onEditNote={setNoteVerseId} />;
    }
  }, []);

  // Otherwise the cards above the filter and the keyboard below it leave no room for its results.
  const scrollToSwitch = (): void =>
    listRef.current?.scrollToOffset({
      offset: switchOffset.current,
      animated: true,
    });

  const header = (
    <View style={styles.header}>
      <ReadingOverview />
      <View
        style={styles.controls}
        onLayout={({nativeEvent}) => {
          switchOffset.current = nativeEvent.layout.y;
        }}
      >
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
          <BookmarksHeader
            matchCount={bookmarks.length}
            filter={filter}
            onFilterChange={setFilter}
            onFilterFocus={scrollToSwitch}
          />
        )}
      </View>
    </View>
  );

  return (
    <Screen title={t('common.tabs.Quran')} scroll={false}>
      <QuranSearch ref={searchRef} label={t('quran.search.label')}>
        {isFirstFrame ? (
          // Loading and measuring a FlashList would delay the first frame.
          <>
            {header}
            {SURAHS.slice(0, FIRST_FRAME_ROW_COUNT).map(surah => (
              <SurahRow
                key={surah.number}
                testID={`surah-${surah.number}`}
                surah={surah}
              />
            ))}
          </>
        ) : (
          <QuranList
            ref={listRef}
            data={items}
            getItemType={getItemType}
            renderItem={renderItem}
            ListHeaderComponent={header}
            // Only a drag may dismiss the keyboard, since focusing the bookmark filter scrolls the list.
            keyboardDismissMode="none"
            onScrollBeginDrag={() => Keyboard.dismiss()}
          />
        )}
      </QuranSearch>
      {noteVerseId !== undefined && (
        <NoteSheet
          verseId={noteVerseId}
          onClose={() => setNoteVerseId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: space.s, paddingVertical: space.xs},
  controls: {gap: space.s, paddingHorizontal: space.m},
});
