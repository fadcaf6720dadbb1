import type {ReactElement, ReactNode} from 'react';
import type {Timetable} from '../../domain/alarms/occurrences';
import type {Recurrence} from '../../types/alarms';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {useNextOccurrenceText} from './useNextOccurrenceText';

interface Props {
  recurrence: Recurrence;
  enabled: boolean;
  timetable: Timetable;
  children?: ReactNode;
}

/** Previews the effect of a form's unsaved values. */
export function NextOccurrenceCard({
  recurrence,
  enabled,
  timetable,
  children,
}: Props): ReactElement {
  const text = useNextOccurrenceText(recurrence, enabled, timetable);
  return (
    <Card tone="soft">
      <AppText
        testID="next-occurrence"
        aria-live="polite"
        variant="strong"
        color="primary"
      >
        {text}
      </AppText>
      {children}
    </Card>
  );
}
