import {useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import type {Timetable} from '../../domain/alarms/timetable';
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
  const {reminders} = useServices();
  const today = useClock('today');
  const now = useClock('minute');
  const existing = reminders.get()?.find(({id}) => id === params?.id);
  const [initialDraft] = useState(() =>
    createReminderDraft(existing ?? DEFAULT_FIELDS, today),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [wasRejected, setWasRejected] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {errors, recurrence, fields} = validateReminderDraft(
    draft,
    now,
    timetable,
    existing,
  );
  const immediateErrors =
    errors.title === 'titleTooLong' ? {title: errors.title} : {};

  async function submitForm(): Promise<void> {
    if (!fields) {
      setWasRejected(true);
      return;
    }
    setIsSubmitted(true);
    await (existing
      ? reminders.update(existing.id, fields)
      : reminders.add(fields));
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
