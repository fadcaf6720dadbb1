import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AlarmBanner} from '../../components/alarms/AlarmBanner';
import {EnabledField} from '../../components/alarms/EnabledField';
import {MuteNote} from '../../components/alarms/MuteNote';
import {NextOccurrenceCard} from '../../components/alarms/NextOccurrenceCard';
import {UnsavedChangesGuard} from '../../components/alarms/UnsavedChangesGuard';
import {Button} from '../../components/Button';
import {Field} from '../../components/Field';
import {Screen} from '../../components/Screen';
import {useTimetable} from '../../hooks/useTimetable';
import {MAX_TITLE_LENGTH} from '../../types/alarms';
import type {ScreenProps} from '../../types/routes';
import {ErrorSummary} from './ErrorSummary';
import {RamadanRange} from './RamadanRange';
import {RecurrenceFields} from './RecurrenceFields';
import {useReminderForm} from './useReminderForm';

export function ReminderFormScreen({
  route,
}: ScreenProps<'ReminderForm'>): ReactElement {
  const {t} = useTranslation();
  const timetable = useTimetable();
  const form = useReminderForm(route.params, timetable);
  const {draft, errors, recurrence, updateDraft} = form;
  return (
    <Screen
      title={t(
        form.isEditing ? 'alarms.form.editTitle' : 'alarms.form.newTitle',
      )}
      footer={
        <>
          {form.wasRejected && <ErrorSummary errors={errors} />}
          <Button
            label={t('common.save')}
            disabled={form.isSubmitted}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <AlarmBanner />
      <Field
        testID="reminder-title"
        label={t('alarms.form.labels.title')}
        placeholder={t('alarms.form.titlePlaceholder')}
        enterKeyHint="done"
        value={draft.title}
        error={
          errors.title &&
          t(`alarms.errors.${errors.title}`, {maxLength: MAX_TITLE_LENGTH})
        }
        onChangeText={title => updateDraft({title})}
      />
      <RecurrenceFields draft={draft} errors={errors} onChange={updateDraft} />
      {recurrence && (
        <NextOccurrenceCard
          recurrence={recurrence}
          enabled={draft.enabled}
          channel="beep"
          timetable={timetable}
        >
          <RamadanRange recurrence={recurrence} timetable={timetable} />
        </NextOccurrenceCard>
      )}
      <EnabledField
        label={t('alarms.form.labels.enabled')}
        value={draft.enabled}
        onChange={enabled => updateDraft({enabled})}
      />
      <MuteNote channel="beep" />
      <UnsavedChangesGuard
        initialDraft={form.initialDraft}
        draft={draft}
        isSubmitted={form.isSubmitted}
      />
    </Screen>
  );
}
