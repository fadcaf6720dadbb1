import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import type {Timetable} from '../../domain/alarms/occurrences';
import {
  createReminderDraft,
  validateReminderDraft,
  type ReminderDraft,
  type ReminderErrors,
} from '../../domain/alarms/reminderDraft';
import {useClock} from '../../hooks/useClock';
import type {Recurrence, ReminderFields} from '../../types/alarms';
import type {StackRoutes} from '../../types/routes';

const DEFAULT_FIELDS: ReminderFields = {
  title: '',
  anchor: 'fajr',
  fixedTime: null,
  offsetMin: 0,
  repeat: 'daily',
  date: null,
  enabled: true,
};

const SUHOOR_FIELDS: ReminderFields = {
  ...DEFAULT_FIELDS,
  anchor: 'suhoor',
  offsetMin: -45,
  repeat: 'ramadan',
};

interface ReminderForm {
  isEditing: boolean;
  initialDraft: ReminderDraft;
  draft: ReminderDraft;
  recurrence?: Recurrence;
  /** The errors to display. Before a submit is rejected, only `titleTooLong`. */
  errors: ReminderErrors;
  wasRejected: boolean;
  isSubmitted: boolean;
  updateDraft(change: Partial<ReminderDraft>): void;
  submitForm(): Promise<void>;
}

export function useReminderForm(
  params: StackRoutes['ReminderForm'],
  timetable: Timetable,
): ReminderForm {
  const {t} = useTranslation();
  const {reminders, notices} = useServices();
  const today = useClock('today');
  const now = useClock('minute');
  const isPreset = params !== undefined && 'preset' in params;
  const existing =
    params && 'id' in params
      ? reminders.get()?.find(({id}) => id === params.id)
      : undefined;
  const [initialDraft] = useState(() => {
    const defaults = isPreset
      ? {...SUHOOR_FIELDS, title: t('alarms.form.suhoorTitle')}
      : DEFAULT_FIELDS;
    return createReminderDraft(existing ?? defaults, today);
  });
  const [draft, setDraft] = useState(initialDraft);
  const [wasRejected, setWasRejected] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {errors, recurrence, fields} = validateReminderDraft(
    draft,
    now,
    timetable,
  );
  const immediateErrors =
    errors.title === 'titleTooLong' ? {title: errors.title} : {};

  async function submitForm(): Promise<void> {
    if (!fields) {
      setWasRejected(true);
      return;
    }
    setIsSubmitted(true);
    const didSave = await (existing
      ? reminders.update(existing.id, fields)
      : reminders.add(fields));
    // A preset form returns to Today, which does not list reminders.
    if (didSave && isPreset) {
      notices.show({text: t('alarms.form.presetSaved')});
    }
  }

  return {
    isEditing: existing !== undefined,
    initialDraft,
    draft,
    recurrence,
    errors: wasRejected ? errors : immediateErrors,
    wasRejected,
    isSubmitted,
    updateDraft: change => setDraft(current => ({...current, ...change})),
    submitForm,
  };
}
