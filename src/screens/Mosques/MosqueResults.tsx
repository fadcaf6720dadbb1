import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {useServices} from '../../contexts/ServicesContext';
import {useLoaded} from '../../hooks/useLoaded';
import type {Origin} from '../../hooks/useOrigin';
import {MosqueList} from './MosqueList';

interface Props {
  origin: Origin;
  onRetry(): void;
}

const ERROR_ICONS = {
  offline: 'wifi-off',
  unavailable: 'cloud-alert-outline',
} as const;

/** Searches around `origin` on mount and renders the result. */
export function MosqueResults({origin, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const {findNearby} = useServices().mosques;
  const result = useLoaded(
    useCallback(() => findNearby(origin), [findNearby, origin]),
  );
  if (!result) {
    return <Loading label={t('qibla.mosques.searching')} />;
  }
  if (typeof result === 'string') {
    return (
      <EmptyState
        icon={ERROR_ICONS[result]}
        title={t(`qibla.mosques.${result}.title`)}
        hint={t(`qibla.mosques.${result}.hint`)}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  return <MosqueList origin={origin} mosques={result} />;
}
