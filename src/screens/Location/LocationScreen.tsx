import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {LocationPicker} from '../../components/location/LocationPicker';
import {Screen} from '../../components/Screen';
import {useServices} from '../../contexts/ServicesContext';
import type {SavedLocation} from '../../types/location';
import type {ScreenProps} from '../../types/routes';
import {SavedLocationCard} from './SavedLocationCard';

export function LocationScreen({
  navigation,
  route,
}: ScreenProps<'Location'>): ReactElement {
  const {t} = useTranslation();
  const {savedLocation, notices} = useServices();
  const isMosqueSearch = route.params?.isMosqueSearch;

  function selectLocation(location: SavedLocation): void {
    // A second tap during the closing transition must not pop the previous screen.
    if (!navigation.isFocused()) {
      return;
    }
    if (isMosqueSearch) {
      navigation.popTo('Mosques', {location});
    } else {
      notices.show({text: t('location.saved', {name: location.placeName})});
      savedLocation.saveLocation(location);
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t(isMosqueSearch ? 'mosques.picker.title' : 'location.title')}
    >
      <LocationPicker onSelect={selectLocation}>
        {isMosqueSearch ? (
          <Banner icon="mosque" text={t('mosques.picker.hint')} />
        ) : (
          <SavedLocationCard />
        )}
      </LocationPicker>
    </Screen>
  );
}
