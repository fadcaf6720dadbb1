import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../contexts/ServicesContext';
import {useCached} from '../../hooks/useCached';
import {useStore} from '../../hooks/useStore';
import {space} from '../../theme';
import {DUA_CATEGORIES} from '../../types/duas';
import type {ScreenProps} from '../../types/routes';
import {DuaCard} from './DuaCard';

/** Lists the duas of `route.params.category`, which is a category id or "favourites". */
export function DuaListScreen({route}: ScreenProps<'DuaList'>): ReactElement {
  const {t} = useTranslation();
  const {duas, favouriteDuas} = useServices();
  const allDuas = useCached(duas.get(), duas.load);
  const favouriteIds = useCached(useStore(favouriteDuas), favouriteDuas.load);
  const category = DUA_CATEGORIES.find(id => id === route.params.category);
  const title = t(`duas.lists.${category ?? 'favourites'}.title`);
  if (!allDuas || !favouriteIds) {
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );
  }

  const listedDuas = allDuas.filter(dua =>
    category ? dua.category === category : favouriteIds.has(dua.id),
  );
  return listedDuas.length === 0 ? (
    <Screen title={title}>
      <EmptyState
        icon="heart-outline"
        title={t('duas.favourites.empty')}
        hint={t('duas.favourites.emptyHint')}
      />
    </Screen>
  ) : (
    <Screen title={title} scroll={false}>
      <FlatList
        initialNumToRender={2}
        data={listedDuas}
        keyExtractor={dua => dua.id}
        contentContainerStyle={styles.list}
        renderItem={({item, index}) => (
          <View style={styles.item}>
            {item.heading !== listedDuas[index - 1]?.heading && (
              <SectionTitle>{item.heading}</SectionTitle>
            )}
            <DuaCard dua={item} isFavourite={favouriteIds.has(item.id)} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: space.m},
  item: {
    gap: space.m - space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
