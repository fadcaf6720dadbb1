import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useServices} from '../../contexts/ServicesContext';
import {useSavedLocation} from '../../hooks/useSavedLocation';
import type {ScreenProps} from '../../types/routes';

interface Props {
  /** False while the location is being found. */
  isDenied: boolean;
  onEnterLocation(): void;
}

/** Offers the saved location and manual entry while there is no fix to search around. */
export function LocationPrompt({
  isDenied,
  onEnterLocation,
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Mosques'>['navigation']>();
  const {device} = useServices();
  const savedLocation = useSavedLocation();
  const status = isDenied ? 'denied' : 'locating';
  return (
    <EmptyState
      icon={isDenied ? 'map-marker-off-outline' : 'crosshairs-gps'}
      title={t(`mosques.${status}.title`)}
      hint={t(`mosques.${status}.hint`)}
    >
      {isDenied && (
        <Button label={t('mosques.enterLocation')} onPress={onEnterLocation} />
      )}
      <Button
        kind="tonal"
        label={t('mosques.useSaved', {name: savedLocation.placeName})}
        onPress={() =>
          navigation.setParams({
            location: {...savedLocation, locationSource: 'manual'},
          })
        }
      />
      {isDenied && (
        <Button
          kind="text"
          label={t('location.openSettings')}
          onPress={() => device.openSettings()}
        />
      )}
    </EmptyState>
  );
}
