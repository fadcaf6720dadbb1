import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Loading} from '../../components/Loading';
import {OriginRow} from '../../components/qibla/OriginRow';
import {MosqueResults} from './MosqueResults';
import {useSearchOrigin} from './useSearchOrigin';

/** Resolves the search origin. No request is sent until `MosqueResults` mounts. */
export function MosqueFinder(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status, origin, requestPosition, selectSavedLocation} =
    useSearchOrigin();
  const [retryCount, setRetryCount] = useState(0);

  if (status === 'locating') {
    return <Loading label={t('qibla.mosques.locating')} />;
  }
  if (status === 'denied') {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={t('qibla.mosques.denied.title')}
        hint={t('qibla.mosques.denied.hint')}
      >
        <Button
          label={t('qibla.mosques.denied.enter')}
          onPress={() => navigation.navigate('Location')}
        />
        <Button
          kind="text"
          label={t('qibla.mosques.denied.useSaved', {place: origin.name})}
          onPress={selectSavedLocation}
        />
      </EmptyState>
    );
  }
  const hasLocationError = status === 'off' || status === 'timeout';
  const errorPrefix = hasLocationError
    ? `${t(`qibla.locationError.${status}`)} `
    : '';
  return (
    <>
      <Card flush>
        <OriginRow origin={origin} />
      </Card>
      {status !== 'located' && (
        <Banner
          tone={hasLocationError ? 'warning' : 'soft'}
          icon="information-outline"
          text={errorPrefix + t('qibla.mosques.fromSaved')}
          actions={[{label: t('qibla.usePosition'), onPress: requestPosition}]}
        />
      )}
      <MosqueResults
        key={retryCount}
        origin={origin}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </>
  );
}
