import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Tappable} from '../../components/Tappable';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {addDays, isCivilDate} from '../../domain/calendar/dates';
import {formatDate} from '../../domain/calendar/format';
import {comingRamadan} from '../../domain/calendar/ramadan';
import {countPagesPerDay} from '../../domain/quran/reading/portion';
import {pageOf} from '../../domain/quran/structure';
import {useClock} from '../../hooks/useClock';
import {useHijriCalendar} from '../../hooks/useHijriCalendar';
import {space} from '../../theme';
import type {CivilDate} from '../../types/prayer';
import type {Khatm, KhatmPlan} from '../../types/reading';

const SUGGESTED_DAY_COUNT = 30;

interface OptionProps {
  title: string;
  detail?: string;
  isSelected: boolean;
  onPress(): void;
}

function Option({
  title,
  detail,
  isSelected,
  onPress,
}: OptionProps): ReactElement {
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      style={styles.option}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'muted'}
      />
      <View style={styles.text}>
        <AppText variant="strong" color="heading">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

/** Each choice takes effect at once. */
export function FinishDatePicker({khatm}: {khatm: Khatm}): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const {DateTimePicker} = services.device;
  const {dark} = useTheme();
  const today = useClock('today');
  const uses24Hour = useClock('uses24Hour');
  const ramadan = comingRamadan(today, useHijriCalendar());
  /** The open picker's value, which may be a past day. */
  const [pickedDate, setPickedDate] = useState<CivilDate>();
  const [isDateRefused, setIsDateRefused] = useState(false);
  const {plan} = khatm;
  const finishDate =
    plan?.kind === 'date' && plan.finishDate >= today
      ? plan.finishDate
      : undefined;

  const formatPace = (firstDate: CivilDate, lastDate: CivilDate): string =>
    t('quran.khatm.plan.pace', {
      date: formatDate(lastDate, 'medium'),
      count: countPagesPerDay(pageOf(khatm.verseId), firstDate, lastDate),
    });

  function selectPlan(selected: KhatmPlan | null): void {
    setPickedDate(undefined);
    setIsDateRefused(false);
    services.khatm.setPlan(selected);
  }

  function selectDate(date: string): void {
    const isValid = isCivilDate(date) && date >= today;
    setPickedDate(date);
    setIsDateRefused(!isValid);
    if (isValid) {
      services.khatm.setPlan({kind: 'date', finishDate: date});
    }
  }

  function openPicker(): void {
    setIsDateRefused(false);
    setPickedDate(finishDate ?? addDays(today, SUGGESTED_DAY_COUNT - 1));
  }

  return (
    <>
      <Card
        flush
        tone="soft"
        role="radiogroup"
        aria-label={t('quran.khatm.plan.finishDate')}
      >
        <Option
          title={t('quran.khatm.plan.none')}
          detail={t('quran.khatm.plan.noneHint')}
          isSelected={plan === null}
          onPress={() => selectPlan(null)}
        />
        <Option
          title={t('quran.khatm.plan.ramadan')}
          detail={formatPace(
            today > ramadan.first ? today : ramadan.first,
            ramadan.last,
          )}
          isSelected={
            plan?.kind === 'ramadan' && plan.hijriYear === ramadan.year
          }
          onPress={() => selectPlan({kind: 'ramadan', hijriYear: ramadan.year})}
        />
        <Option
          title={t('quran.khatm.plan.date')}
          detail={finishDate && formatPace(today, finishDate)}
          isSelected={finishDate !== undefined}
          onPress={openPicker}
        />
      </Card>
      {isDateRefused && (
        <AppText role="alert" variant="small" color="danger">
          {t('quran.khatm.plan.pastDate')}
        </AppText>
      )}
      {pickedDate !== undefined && (
        <DateTimePicker
          mode="date"
          label={t('quran.khatm.plan.finishDate')}
          value={pickedDate}
          uses24Hour={uses24Hour}
          isDark={dark}
          onChange={selectDate}
          onClose={() => setPickedDate(undefined)}
        />
      )}
      {/* An inline picker does not report the value that it opens with. */}
      {pickedDate !== undefined &&
        pickedDate !== finishDate &&
        !isDateRefused && (
          <Button
            kind="tonal"
            label={t('quran.khatm.plan.finishBy', {
              date: formatDate(pickedDate, 'medium'),
            })}
            onPress={() => selectPlan({kind: 'date', finishDate: pickedDate})}
          />
        )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  text: {flex: 1},
});
