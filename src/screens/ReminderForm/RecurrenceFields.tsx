import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OffsetField} from '../../components/alarms/OffsetField';
import {Choice} from '../../components/Choice';
import {
  setReminderAnchor,
  type ReminderDraft,
  type ReminderErrors,
} from '../../domain/alarms/reminderDraft';
import {formatDate, formatTimeOfDay} from '../../domain/calendar/format';
import {useClock} from '../../hooks/useClock';
import {MAX_REMINDER_OFFSET_MIN, REPEATS} from '../../types/alarms';
import {AnchorField} from './AnchorField';
import {DateTimeField} from './DateTimeField';

const DEFAULT_FIXED_TIME = '12:00';

interface Props {
  draft: ReminderDraft;
  errors: ReminderErrors;
  onChange(change: Partial<ReminderDraft>): void;
}

export function RecurrenceFields({
  draft,
  errors,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const uses24Hour = useClock('uses24Hour');
  return (
    <>
      <AnchorField
        value={draft.anchor}
        onChange={anchor => onChange(setReminderAnchor(draft, anchor))}
      />
      {draft.anchor === 'fixed' && (
        <DateTimeField
          mode="time"
          label={t('alarms.form.labels.fixedTime')}
          value={draft.fixedTime ?? DEFAULT_FIXED_TIME}
          text={
            draft.fixedTime
              ? formatTimeOfDay(draft.fixedTime, uses24Hour)
              : t('alarms.form.timePlaceholder')
          }
          error={errors.fixedTime && t(`alarms.errors.${errors.fixedTime}`)}
          onChange={fixedTime => onChange({fixedTime})}
        />
      )}
      <OffsetField
        value={draft.offset}
        maxMinutes={MAX_REMINDER_OFFSET_MIN}
        onChange={offset => onChange({offset})}
      />
      <Choice
        label={t('alarms.form.labels.repeat')}
        options={REPEATS.map(value => ({
          value,
          label: t(`alarms.repeats.${value}`),
        }))}
        value={draft.repeat}
        onChange={repeat => onChange({repeat})}
      />
      {draft.repeat === 'once' && (
        <DateTimeField
          mode="date"
          label={t('alarms.form.labels.date')}
          value={draft.date}
          text={formatDate(draft.date, 'full')}
          error={errors.date && t(`alarms.errors.${errors.date}`)}
          onChange={date => onChange({date})}
        />
      )}
    </>
  );
}
