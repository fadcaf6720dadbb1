import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetting} from '../../hooks/useSetting';
import {Banner} from '../Banner';
import {MethodOfferBanner} from './MethodOfferBanner';
import {useLocationChangeOffer} from './useLocationChangeOffer';

/** Offers to update a stale location, then offers the new country's method. */
export function LocationChangeBanner(): ReactElement {
  const {t} = useTranslation();
  const offer = useLocationChangeOffer();
  const name = useSetting('placeName');
  if (!offer) {
    return <MethodOfferBanner />;
  }
  return (
    <Banner
      testID="location-change-offer"
      icon="map-marker-distance"
      tone="warning"
      text={t('location.change.text', {name, distanceKm: offer.distanceKm})}
      actions={offer.actions}
    />
  );
}
