import {useTransition, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';

interface Props {
  savedLocationName: string;
  onRequestPosition(): Promise<void>;
  onConfirmSavedLocation(): void;
}

/** Replaces the compass near the Kaaba, where a city's coordinates can give the opposite bearing. */
export function PositionPrompt({
  savedLocationName,
  onRequestPosition,
  onConfirmSavedLocation,
}: Props): ReactElement {
  const {t} = useTranslation();
  const [isPending, startTransition] = useTransition();
  return (
    <EmptyState
      icon="map-marker-question-outline"
      title={t('qibla.nearKaaba.title')}
      hint={t('qibla.nearKaaba.hint')}
    >
      <Button
        icon="crosshairs-gps"
        label={t('qibla.usePosition')}
        busy={isPending}
        onPress={() => startTransition(onRequestPosition)}
      />
      <Button
        kind="text"
        label={t('qibla.nearKaaba.useSaved', {place: savedLocationName})}
        onPress={onConfirmSavedLocation}
      />
    </EmptyState>
  );
}
