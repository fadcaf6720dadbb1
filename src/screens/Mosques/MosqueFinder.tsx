import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Loading} from '../../components/Loading';
import {formatOrigin} from '../../components/location/formatOrigin';
import {OriginBanner} from '../../components/location/OriginBanner';
import {OriginRow} from '../../components/location/OriginRow';
import type {Origin} from '../../types/location';
import {LocationPrompt} from './LocationPrompt';
import {MosqueList} from './MosqueList';
import {SearchFailure} from './SearchFailure';
import {useMosqueSearch} from './useMosqueSearch';
import {useSearchCenter} from './useSearchCenter';

interface Props {
  origin: Origin;
  needsFix: boolean;
  onRetry(): void;
  onRequestFix(): void;
}

export function MosqueFinder({
  origin,
  needsFix,
  onRetry,
  onRequestFix,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const center = useSearchCenter(origin, needsFix);
  const result = useMosqueSearch(center);
  const openPicker = (): void =>
    navigation.navigate('Location', {isMosqueSearch: true});

  if (result === 'offline') {
    return <SearchFailure failure={result} onRetry={onRetry} />;
  }
  const isDenied = origin.error === 'denied';
  if (isDenied || (!center && origin.source !== 'current')) {
    return <LocationPrompt isDenied={isDenied} onEnterLocation={openPicker} />;
  }
  return (
    <>
      <Card flush>
        <OriginRow origin={origin} onChangeLocation={openPicker} />
      </Card>
      {origin.source !== 'current' && (
        <OriginBanner origin={origin} onRequestFix={onRequestFix} />
      )}
      {result === undefined && <Loading label={t('mosques.searching')} />}
      {result === 'unavailable' && (
        <SearchFailure failure={result} onRetry={onRetry} />
      )}
      {center && Array.isArray(result) && (
        <MosqueList
          center={center}
          centerLabel={formatOrigin(origin)}
          mosques={result}
        />
      )}
    </>
  );
}
