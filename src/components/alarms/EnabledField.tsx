import type {ReactElement} from 'react';
import {Card} from '../Card';
import {MenuRow} from '../MenuRow';
import {Toggle} from '../Toggle';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function EnabledField(props: Props): ReactElement {
  return (
    <Card flush>
      <MenuRow
        icon={props.value ? 'bell-ring-outline' : 'bell-off-outline'}
        title={props.label}
        trailing={<Toggle testID="enabled-toggle" {...props} />}
      />
    </Card>
  );
}
