import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';

const FAILURE_ICONS = {
  offline: 'wifi-off',
  unavailable: 'cloud-alert-outline',
} as const;

interface Props {
  failure: keyof typeof FAILURE_ICONS;
  onRetry(): void;
}

export function SearchFailure({failure, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      title={t(`mosques.${failure}.title`)}
      hint={t(`mosques.${failure}.hint`)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
