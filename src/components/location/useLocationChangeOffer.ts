import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useFixRefresh} from '../../hooks/useFixRefresh';
import {useStore} from '../../hooks/useStore';

interface LocationChangeOffer {
  distanceKm: number;
  actions: {label: string; onPress(): void}[];
}

/** Checks the device's location, and returns the offer to update a saved location that is far from it. */
export function useLocationChangeOffer(): LocationChangeOffer | null {
  const {t} = useTranslation();
  const {pendingChange, dismissChange, acceptChange} =
    useServices().savedLocation;
  const change = useStore(pendingChange);
  useFixRefresh();
  return (
    change && {
      distanceKm: Math.ceil(change.distanceM / 1000),
      actions: [
        {label: t('location.change.dismiss'), onPress: dismissChange},
        {label: t('location.change.accept'), onPress: acceptChange},
      ],
    }
  );
}
