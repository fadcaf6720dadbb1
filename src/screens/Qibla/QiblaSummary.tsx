import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {formatDistance} from '../../components/location/formatDistance';
import {roundBearing} from '../../domain/qibla/angles';
import type {Qibla} from '../../domain/qibla/qibla';
import {space} from '../../theme';

export function QiblaSummary({bearing, distanceM}: Qibla): ReactElement {
  const {t} = useTranslation();
  const items = [
    {
      testID: 'qibla-bearing',
      value: t('qibla.degrees', {degrees: roundBearing(bearing)}),
      label: t('qibla.fromNorth'),
    },
    {
      testID: 'qibla-distance',
      value: formatDistance(distanceM),
      label: t('qibla.toKaaba'),
    },
  ];
  return (
    <Card tone="soft" style={styles.card}>
      {items.map(({testID, value, label}) => (
        <View key={testID} accessible style={styles.item}>
          <AppText
            testID={testID}
            variant="title"
            color="heading"
            align="center"
          >
            {value}
          </AppText>
          <AppText variant="small" color="muted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m},
  item: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
