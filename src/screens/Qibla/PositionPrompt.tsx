import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {LocationErrorBanner} from '../../components/location/LocationErrorBanner';
import type {Origin} from '../../types/location';

interface Props {
  origin: Origin;
  originName: string;
  onRequestFix(): void;
  onAcceptOrigin(): void;
}

/** Replaces the compass near the Kaaba, where a city's coordinates can give the opposite bearing. */
export function PositionPrompt({
  origin: {isLocating, error},
  originName,
  onRequestFix,
  onAcceptOrigin,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {error && (
        <LocationErrorBanner
          error={error}
          text={t(`location.origin.errors.${error}`)}
        />
      )}
      <EmptyState
        icon="map-marker-question-outline"
        title={t('qibla.nearKaaba.title')}
        hint={t('qibla.nearKaaba.hint')}
      >
        <Button
          icon="crosshairs-gps"
          label={t('location.origin.usePosition')}
          busy={isLocating}
          onPress={onRequestFix}
        />
        <Button
          kind="text"
          label={t('qibla.nearKaaba.useSaved', {name: originName})}
          onPress={onAcceptOrigin}
        />
      </EmptyState>
    </>
  );
}
