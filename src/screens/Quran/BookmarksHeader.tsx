import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {useSetting} from '../../hooks/useSetting';
import {space} from '../../theme';

/** `count` is undefined while the bookmarks load. */
export function BookmarksHeader({
  count,
}: {
  count: number | undefined;
}): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const chosen = useSetting('bookmarkOrder');
  if (count === undefined) {
    return <Loading />;
  }
  if (count === 0) {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('quran.bookmarks.empty')}
        hint={t('quran.bookmarks.emptyHint')}
      />
    );
  }
  return (
    <View style={styles.bar}>
      <AppText variant="caption" color="muted">
        {t('quran.bookmarks.count', {count})}
      </AppText>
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
    </View>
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
