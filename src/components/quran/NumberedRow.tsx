import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {themedStyles} from '../../hooks/themedStyles';
import {space} from '../../theme';
import type {VerseId} from '../../types/quran';
import {AppText} from '../AppText';
import {ArabicText} from '../ArabicText';
import {Tappable} from '../Tappable';
import {Rosette} from './Rosette';
import {useOpenReader} from './useOpenReader';

interface Props {
  number: number;
  title: string;
  detail: string;
  arabic?: string;
  opens: VerseId;
  testID: string;
}

/** A surah, juz or page in a list. */
export function NumberedRow({
  number,
  title,
  detail,
  arabic,
  opens,
  testID,
}: Props): ReactElement {
  const openReader = useOpenReader();
  const styles = useStyles();
  return (
    <Tappable
      testID={testID}
      style={styles.row}
      onPress={() => openReader({verse: opens})}
    >
      <Rosette number={number} />
      <View style={styles.names}>
        <View style={styles.english}>
          <AppText variant="strong" color="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        </View>
        {arabic ? (
          <ArabicText size={22} color="primary">
            {arabic}
          </ArabicText>
        ) : null}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.m - space.xs,
      marginHorizontal: space.m,
      paddingVertical: space.s,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    names: largeText
      ? {flex: 1}
      : {flex: 1, flexDirection: 'row', alignItems: 'center'},
    english: {flexGrow: 1, flexShrink: 1},
  }),
);
