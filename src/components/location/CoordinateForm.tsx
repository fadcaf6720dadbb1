import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {findEnclosingCity} from '../../domain/cities/nearestCity';
import {formatCoordinates} from '../../domain/location/formatCoordinates';
import {
  MAX_COORDINATE_LENGTH,
  parseCoordinates,
  type Axis,
} from '../../domain/location/parseCoordinates';
import {useLoaded} from '../../hooks/useLoaded';
import type {Coordinates} from '../../types/location';
import {AppText} from '../AppText';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {Field} from '../Field';

interface Props {
  fields: Record<Axis, string>;
  onChange(fields: Record<Axis, string>): void;
  onSubmit(coordinates: Coordinates): void;
}

/** Names the nearby city, which exposes swapped axes or a missing sign before submission. */
function CoordinatePreview(coordinates: Coordinates): ReactElement | null {
  const {t} = useTranslation();
  const table = useLoaded(useServices().geocoder.loadTable);
  if (!table) {
    return null;
  }
  const city = findEnclosingCity(table, coordinates);
  const formatted = formatCoordinates(coordinates);
  return city ? (
    <Banner
      icon="map-marker-check"
      text={t('location.coordinates.nearCity', {
        coordinates: formatted,
        name: city.name,
        countryName: city.countryName,
      })}
    />
  ) : (
    <Banner
      icon="map-marker-question"
      tone="warning"
      text={t('location.coordinates.noNearbyCity', {coordinates: formatted})}
    />
  );
}

export function CoordinateForm({
  fields,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const {coordinates, errors} = useMemo(
    () => parseCoordinates(fields),
    [fields],
  );

  function submitForm(): void {
    setWasSubmitted(true);
    if (coordinates) {
      onSubmit(coordinates);
    }
  }

  function getErrorMessage(axis: Axis): string | undefined {
    const error = errors?.[axis];
    if (!wasSubmitted || !error) {
      return undefined;
    }
    return t(`location.coordinates.errors.${error}`, {
      ...t(`location.coordinates.${axis}`, {returnObjects: true}),
      max: MAX_COORDINATE_LENGTH,
    });
  }

  return (
    <>
      {(['lat', 'lng'] as const).map(axis => (
        <Field
          key={axis}
          label={t(`location.coordinates.${axis}.label`)}
          value={fields[axis]}
          error={getErrorMessage(axis)}
          // The numeric keypads lack the minus sign on iOS and hemisphere letters everywhere.
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          onChangeText={text => onChange({...fields, [axis]: text})}
          onSubmitEditing={axis === 'lng' ? submitForm : undefined}
        />
      ))}
      {coordinates ? (
        <CoordinatePreview {...coordinates} />
      ) : (
        <AppText variant="small" color="muted">
          {t('location.coordinates.hint')}
        </AppText>
      )}
      <Button label={t('location.coordinates.submit')} onPress={submitForm} />
    </>
  );
}
