import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AlarmToggle} from '../../components/alarms/AlarmToggle';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {PRAYER_ICONS} from '../../components/times/prayerIcons';
import {TimeQualifiers} from '../../components/times/TimeQualifiers';
import {themedStyles} from '../../hooks/themedStyles';
import {useFormatTime} from '../../hooks/useClock';
import {radius, space} from '../../theme';
import type {DayTimes, Prayer} from '../../types/prayer';
import {AlarmSummary} from './AlarmSummary';

interface Props {
  prayer: Prayer;
  times: DayTimes;
  isNext: boolean;
}

export function PrayerRow({prayer, times, isNext}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const styles = useStyles();
  const color = isNext ? 'primary' : 'heading';
  return (
    <View
      testID={isNext ? 'next-prayer-row' : undefined}
      style={[styles.row, isNext && styles.nextRow]}
    >
      <Tappable
        testID={`prayer-${prayer}`}
        accessibilityHint={t('times.today.alarmSettingsHint')}
        style={styles.button}
        onPress={() => navigation.navigate('AlarmSettings', {prayer})}
      >
        <Icon name={PRAYER_ICONS[prayer]} />
        <View style={styles.content}>
          <View style={styles.nameAndTime}>
            <View>
              <AppText variant={isNext ? 'strong' : 'body'} color={color}>
                {t(`common.prayers.${prayer}`)}
              </AppText>
              <TimeQualifiers
                instant={times[prayer]}
                date={times.date}
                isEstimated={times.estimated.includes(prayer)}
                color="muted"
              />
            </View>
            <AppText testID={`time-${prayer}`} variant="strong" color={color}>
              {formatTime(times[prayer])}
            </AppText>
          </View>
          <AlarmSummary prayer={prayer} />
        </View>
      </Tappable>
      <AlarmToggle prayer={prayer} />
    </View>
  );
}

const useStyles = themedStyles(({colors, largeText}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s,
      paddingRight: space.s,
      borderRadius: radius.l,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    nextRow: {borderColor: colors.artwork, backgroundColor: colors.surface},
    button: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.s + space.xs,
      paddingHorizontal: space.s,
    },
    content: {flex: 1, paddingVertical: space.xs},
    nameAndTime: {
      flexDirection: largeText ? 'column' : 'row',
      flexWrap: largeText ? 'nowrap' : 'wrap',
      alignItems: largeText ? 'stretch' : 'center',
      justifyContent: 'space-between',
      columnGap: space.xs,
    },
  }),
);
