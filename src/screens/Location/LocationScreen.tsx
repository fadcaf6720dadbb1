import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LocationPicker} from '../../components/location/LocationPicker';
import {Screen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';
import type {SavedLocation} from '../../types/location';
import type {ScreenProps} from '../../types/routes';
import {SavedLocationCard} from './SavedLocationCard';

export function LocationScreen({
  navigation,
}: ScreenProps<'Location'>): ReactElement {
  const {t} = useTranslation();
  const {savedLocation, notices} = useServices();

  function saveAndClose(location: SavedLocation): void {
    // A second tap during the closing transition must not pop the previous screen.
    if (navigation.isFocused()) {
      notices.show({text: t('place.saved', {name: location.placeName})});
      savedLocation.saveLocation(location);
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('place.title')}>
      <LocationPicker onSelect={saveAndClose}>
        <SavedLocationCard />
      </LocationPicker>
    </Screen>
  );
}
