import {useState, type ReactElement, type ReactNode} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import {convertCityToLocation} from '../../domain/location/resolveLocation';
import type {LocationError, SavedLocation} from '../../types/location';
import {AppText} from '../AppText';
import {SearchBox} from '../SearchBox';
import {Segments} from '../Segments';
import {CityResults} from './CityResults';
import {CoordinateForm} from './CoordinateForm';
import {DetectLocationButton} from './DetectLocationButton';
import {LocationErrorBanner} from './LocationErrorBanner';

interface Props {
  /** The failure of a detection that ran before the picker opened. */
  initialError?: LocationError;
  onSelect(location: SavedLocation): void;
  /** Rendered below the search box while it is empty. */
  children?: ReactNode;
}

const ENTRY_MODES = ['city', 'coordinates'] as const;

/** Selects a location by city search, coordinates or GPS. It does not save the selection. */
export function LocationPicker({
  initialError,
  onSelect,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {geocoder} = useServices();
  const {showBoundary} = useErrorBoundary();
  const [entryMode, setEntryMode] =
    useState<(typeof ENTRY_MODES)[number]>('city');
  const [query, setQuery] = useState('');
  const [coordinateFields, setCoordinateFields] = useState({lat: '', lng: ''});
  const [error, setError] = useState(initialError);

  function selectLocation(location: SavedLocation): void {
    Keyboard.dismiss();
    setError(undefined);
    onSelect(location);
  }

  const emptySearch = (
    <>
      <AppText variant="small" color="muted">
        {t('location.search.hint')}
      </AppText>
      {error && (
        <LocationErrorBanner
          error={error}
          text={t(`location.errors.${error}`)}
        />
      )}
      <DetectLocationButton
        kind="tonal"
        onDetect={selectLocation}
        onError={setError}
      />
      {children}
    </>
  );

  return (
    <>
      <Segments
        tabs
        label={t('location.entryMode.label')}
        options={ENTRY_MODES.map(value => ({
          value,
          label: t(`location.entryMode.${value}`),
        }))}
        value={entryMode}
        onChange={setEntryMode}
      />
      {entryMode === 'city' ? (
        <>
          <SearchBox
            testID="city-search"
            label={t('location.search.label')}
            value={query}
            onChangeText={setQuery}
          />
          {query.trim() === '' ? (
            emptySearch
          ) : (
            <CityResults
              query={query}
              onSelect={city => selectLocation(convertCityToLocation(city))}
            />
          )}
        </>
      ) : (
        <CoordinateForm
          fields={coordinateFields}
          onChange={setCoordinateFields}
          onSubmit={coordinates =>
            geocoder
              .resolveLocation(coordinates, 'manual')
              .then(selectLocation, showBoundary)
          }
        />
      )}
    </>
  );
}
