import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useSetting} from '../../hooks/useSetting';
import {useStore} from '../../hooks/useStore';
import {Banner} from '../Banner';
import {MethodOfferBanner} from './MethodOfferBanner';

/**
 * Offers to update a stale location, then offers the new country's method.
 * The check runs in this component so that background tasks never read the location.
 */
export function LocationChangeBanner(): ReactElement {
  const {t} = useTranslation();
  const {savedLocation, device} = useServices();
  const change = useStore(savedLocation.pendingChange);
  const locationName = useSetting('placeName');

  useEffect(() => {
    savedLocation.checkForChange();
    return device.lifecycle.onForeground(savedLocation.checkForChange);
  }, [savedLocation, device]);

  if (!change) {
    return <MethodOfferBanner />;
  }
  return (
    <Banner
      testID="location-change-offer"
      icon="map-marker-distance"
      tone="warning"
      text={t('place.change.text', {
        name: locationName,
        distanceKm: Math.ceil(change.distanceM / 1000),
      })}
      actions={[
        {
          label: t('place.change.dismiss'),
          onPress: savedLocation.dismissChange,
        },
        {label: t('place.change.accept'), onPress: savedLocation.acceptChange},
      ]}
    />
  );
}
