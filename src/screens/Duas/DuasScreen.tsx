import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {MenuRow} from '../../components/MenuRow';
import {Screen} from '../../components/Screen';
import {SectionTitle} from '../../components/SectionTitle';
import {useServices} from '../../contexts/ServicesContext';
import {useCached} from '../../hooks/useCached';
import {useIsFirstFrame} from '../../hooks/useIsFirstFrame';
import type {ZikrCounter} from '../../services/duas/zikrCounters';
import {space} from '../../theme';
import {DUA_CATEGORIES} from '../../types/duas';
import {CategoryCard} from './CategoryCard';
import {ZikrRow} from './ZikrRow';

const FIRST_FRAME_ROW_COUNT = 2;

function ZikrList({counters}: {counters: ZikrCounter[]}): ReactElement {
  const rowCount = useIsFirstFrame() ? FIRST_FRAME_ROW_COUNT : counters.length;
  return (
    <Card flush>
      {counters.slice(0, rowCount).map((counter, index) => (
        <ZikrRow
          key={counter.zikr.id}
          counter={counter}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}

export function DuasScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {zikrCounters} = useServices();
  const counters = useCached(zikrCounters.get(), zikrCounters.load);
  return (
    <Screen title={t('common.tabs.Duas')}>
      <View style={styles.grid}>
        {DUA_CATEGORIES.map(category => (
          <CategoryCard key={category} category={category} />
        ))}
      </View>
      <Card flush>
        <MenuRow
          testID="duas-favourites"
          icon="heart-outline"
          title={t('duas.lists.favourites.title')}
          onPress={() =>
            navigation.navigate('DuaList', {category: 'favourites'})
          }
        />
        <MenuRow
          testID="duas-names"
          icon="octagram-outline"
          title={t('duas.names.title')}
          onPress={() => navigation.navigate('Names')}
        />
      </Card>
      <SectionTitle>{t('duas.zikr.title')}</SectionTitle>
      {counters && <ZikrList counters={counters} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.m - space.xs},
});
