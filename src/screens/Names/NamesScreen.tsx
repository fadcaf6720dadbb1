import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Loading} from '../../components/Loading';
import {Screen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';
import {useCached} from '../../hooks/useCached';
import {column, space} from '../../theme';
import type {DivineName} from '../../types/duas';
import {NameSheet} from './NameSheet';
import {NameTile} from './NameTile';

/** Fits "Al-Mutakabbir" on one line at font scale 1. */
const MIN_COLUMN_WIDTH = 118;

export function NamesScreen(): ReactElement {
  const {t} = useTranslation();
  const {divineNames, device} = useServices();
  const names = useCached(divineNames.get(), divineNames.load);
  const [selectedName, setSelectedName] = useState<DivineName>();
  const width = Math.min(useWindowDimensions().width, column.maxWidth);
  const minColumnWidth = MIN_COLUMN_WIDTH * device.useFontScale();
  const columnCount = Math.max(1, Math.floor(width / minColumnWidth));
  return (
    <Screen title={t('duas.names.title')} scroll={false}>
      {names ? (
        <FlatList
          // FlatList cannot change `numColumns` while mounted.
          key={columnCount}
          initialNumToRender={5}
          data={names}
          numColumns={columnCount}
          contentContainerStyle={styles.grid}
          renderItem={({item}) => (
            <View style={{width: `${100 / columnCount}%`}}>
              <NameTile name={item} onSelect={setSelectedName} />
            </View>
          )}
          ListFooterComponent={
            <AppText
              variant="caption"
              color="muted"
              align="center"
              style={styles.source}
            >
              {t('duas.names.source')}
            </AppText>
          }
        />
      ) : (
        <Loading />
      )}
      {selectedName && (
        <NameSheet
          name={selectedName}
          onClose={() => setSelectedName(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {paddingHorizontal: space.m - space.xs},
  source: {padding: space.l},
});
