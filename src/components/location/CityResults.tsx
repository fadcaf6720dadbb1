import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeCity} from '../../domain/cities/describeCity';
import {MAX_CITY_QUERY_LENGTH} from '../../domain/cities/cityQuery';
import type {City} from '../../types/location';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {MenuRow} from '../MenuRow';
import {useCitySearch} from './useCitySearch';

interface Props {
  query: string;
  onSelect(city: City): void;
}

export function CityResults({query, onSelect}: Props): ReactElement {
  const {t} = useTranslation();
  const {status, cities} = useCitySearch(query);
  return (
    <>
      {status !== 'matches' && (
        <AppText aria-live="polite" variant="small" color="muted">
          {t(`location.search.${status}`, {max: MAX_CITY_QUERY_LENGTH})}
        </AppText>
      )}
      {cities.length > 0 && (
        <Card flush>
          {/* Index keys let each keystroke update the native rows instead of recreating them. */}
          {cities.map((city, index) => (
            <MenuRow
              key={index}
              testID="city-result"
              title={city.name}
              detail={describeCity(city, cities)}
              onPress={() => onSelect(city)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
