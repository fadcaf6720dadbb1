import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Choice} from '../../components/Choice';
import {DeepCard} from '../../components/times/DeepCard';
import {Footnote} from '../../components/times/Footnote';
import {RamadanLengthQuestion} from '../../components/times/RamadanLengthQuestion';
import {StartDelayBanner} from '../../components/times/StartDelayBanner';
import {useServices} from '../../contexts/ServicesContext';
import {addDays} from '../../domain/calendar/dates';
import {formatDate} from '../../domain/calendar/format';
import type {LengthStatus} from '../../domain/times/calendarDays';
import {useSetting} from '../../hooks/useSetting';
import {space} from '../../theme';
import {MONTH_LENGTHS} from '../../types/hijriCalendar';
import type {Ramadan} from '../../types/prayer';

function LengthChoice({ramadan}: {ramadan: Ramadan}): ReactElement {
  const {t} = useTranslation();
  const {hijriCalendar} = useServices();
  return (
    <Card testID="ramadan-length">
      <Choice
        label={t('times.length.label')}
        options={MONTH_LENGTHS.map(value => ({
          value,
          label: t('times.calendar.dayCount', {count: value}),
        }))}
        value={ramadan.days === 30 ? 30 : 29}
        onChange={dayCount => hijriCalendar.setDayCount(ramadan.year, dayCount)}
      />
      <AppText aria-live="polite" variant="small" color="muted">
        {t('times.length.eidDate', {
          date: formatDate(addDays(ramadan.last, 1), 'long'),
        })}
      </AppText>
    </Card>
  );
}

interface Props {
  ramadan: Ramadan;
  lengthStatus: LengthStatus;
  hasEstimates: boolean;
}

export function CalendarFooter({
  ramadan,
  lengthStatus,
  hasEstimates,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const suhoorMarginMin = useSetting('suhoorMarginMin');
  return (
    <View style={styles.footer}>
      {lengthStatus === 'open' && (
        <DeepCard>
          <RamadanLengthQuestion ramadan={ramadan} />
        </DeepCard>
      )}
      {lengthStatus === 'settled' && <LengthChoice ramadan={ramadan} />}
      <StartDelayBanner ramadan={ramadan} />
      <View>
        <Footnote
          icon="clock-outline"
          text={t('times.calendar.marginNote', {count: suhoorMarginMin})}
        />
        {hasEstimates && (
          <Footnote
            icon="information-outline"
            text={t('times.estimatedNote')}
          />
        )}
        <Footnote
          icon="moon-waning-crescent"
          text={t('times.calendar.datesNote')}
        />
        <Button
          kind="text"
          label={t('times.calendar.openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({footer: {gap: space.s, paddingTop: space.s}});
