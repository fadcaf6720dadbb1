import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BookmarksUnavailable} from '../../components/bookmarks/BookmarksUnavailable';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {SearchBox} from '../../components/SearchBox';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {useLoadStatus} from '../../hooks/useLoadStatus';
import {useSetting} from '../../hooks/useSetting';
import {useStorePart} from '../../hooks/useStore';
import {space} from '../../theme';

function OrderChoice(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const chosen = useSetting('bookmarkOrder');
  return (
    <View
      role="radiogroup"
      aria-label={t('quran.bookmarks.order.label')}
      style={styles.orders}
    >
      {(['quran', 'newest'] as const).map(order => (
        <Tappable
          key={order}
          role="radio"
          aria-checked={order === chosen}
          style={styles.order}
          onPress={() => settings.update({bookmarkOrder: order})}
        >
          <AppText
            variant={order === chosen ? 'captionStrong' : 'caption'}
            color={order === chosen ? 'primary' : 'muted'}
          >
            {t(`quran.bookmarks.order.${order}`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

interface Props {
  matchCount: number;
  filter: string;
  onFilterChange(filter: string): void;
  onFilterFocus(): void;
}

/** The bookmark list's controls, or its loading, empty or unavailable state. */
export function BookmarksHeader({
  matchCount,
  filter,
  onFilterChange,
  onFilterFocus,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {bookmarks} = useServices();
  const {status, retry} = useLoadStatus(bookmarks);
  const isEmpty = useStorePart(bookmarks, items => items?.size === 0);
  if (status === 'loading') {
    return <Loading />;
  }
  if (status === 'unavailable') {
    return <BookmarksUnavailable onRetry={retry} />;
  }
  if (isEmpty) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('quran.bookmarks.empty')}
        hint={t('quran.bookmarks.emptyHint')}
      />
    );
  }
  return (
    <>
      <SearchBox
        testID="bookmark-filter"
        label={t('quran.bookmarks.filter')}
        value={filter}
        onChangeText={onFilterChange}
        onFocus={onFilterFocus}
      />
      {matchCount === 0 ? (
        <EmptyState
          icon="text-search"
          title={t('quran.bookmarks.noMatch')}
          hint={t('quran.bookmarks.noMatchHint')}
        />
      ) : (
        <View style={styles.bar}>
          <AppText aria-live="polite" variant="caption" color="muted">
            {t('quran.bookmarks.count', {count: matchCount})}
          </AppText>
          <OrderChoice />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.s,
  },
  orders: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: space.m,
  },
  order: {justifyContent: 'center'},
});
