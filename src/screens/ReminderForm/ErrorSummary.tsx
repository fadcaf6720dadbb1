import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import type {ReminderErrors} from '../../domain/alarms/reminderDraft';

const FIELDS = ['title', 'fixedTime', 'offset', 'date'] as const;

/** Names the invalid fields, which may be scrolled out of view. */
export function ErrorSummary({
  errors,
}: {
  errors: ReminderErrors;
}): ReactElement | null {
  const {t} = useTranslation();
  const labels = FIELDS.filter(field => errors[field]).map(field =>
    t(`alarms.form.labels.${field}`),
  );
  if (labels.length === 0) {
    return null;
  }
  return (
    <AppText
      capped
      aria-live="polite"
      variant="small"
      color="danger"
      align="center"
    >
      {t('alarms.form.errorSummary', {fields: labels.join(', ')})}
    </AppText>
  );
}
