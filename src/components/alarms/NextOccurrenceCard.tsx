import type {ReactElement, ReactNode} from 'react';
import type {Timetable} from '../../domain/alarms/occurrences';
import type {Recurrence} from '../../types/alarms';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {useNextOccurrenceLabel} from './useNextOccurrenceLabel';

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
  const {text, color} = useNextOccurrenceLabel(recurrence, enabled, timetable);
  return (
    <Card tone="soft">
      <AppText
        testID="next-occurrence"
        aria-live="polite"
        variant="strong"
        color={color}
      >
        {text}
      </AppText>
      {children}
    </Card>
  );
}
