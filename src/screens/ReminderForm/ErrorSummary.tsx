import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import type {ReminderErrors} from '../../domain/alarms/reminderDraft';
import {MAX_REMINDER_OFFSET_MIN, MAX_TITLE_LENGTH} from '../../types/alarms';

const FIELDS = ['title', 'fixedTime', 'offset', 'date'] as const;
const LIMITS = {
  maxLength: MAX_TITLE_LENGTH,
  maxMinutes: MAX_REMINDER_OFFSET_MIN,
};

/** Repeats the errors beside Save, because their fields may be scrolled out of view. */
export function ErrorSummary({
  errors,
}: {
  errors: ReminderErrors;
}): ReactElement | null {
  const {t} = useTranslation();
  const reasons = FIELDS.flatMap(field => errors[field] ?? []).map(error =>
    t(`alarms.errors.${error}`, LIMITS),
  );
  if (reasons.length === 0) {
    return null;
  }
  return (
    <AppText
      capped
      testID="error-summary"
      aria-live="polite"
      variant="small"
      color="danger"
      align="center"
    >
      {t('alarms.form.errorSummary', {reasons: reasons.join(' ')})}
    </AppText>
  );
}
