import type {ReactElement} from 'react';
import {AppText} from './AppText';

export function SectionTitle({children}: {children: string}): ReactElement {
  return (
    <AppText role="heading" variant="strong" color="primary">
      {children}
    </AppText>
  );
}
