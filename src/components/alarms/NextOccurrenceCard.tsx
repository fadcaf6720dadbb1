import type {ReactElement, ReactNode} from 'react';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {
  useNextOccurrenceLabel,
  type NextOccurrenceInput,
} from './useNextOccurrenceLabel';

interface Props extends NextOccurrenceInput {
  children?: ReactNode;
}

/** Previews the effect of a form's unsaved values. */
export function NextOccurrenceCard({children, ...input}: Props): ReactElement {
  const {text, color} = useNextOccurrenceLabel(input);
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
