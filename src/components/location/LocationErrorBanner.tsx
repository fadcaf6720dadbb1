import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import type {LocationError} from '../../types/location';
import {Banner} from '../Banner';

interface Props {
  error: LocationError;
  text: string;
}

export function LocationErrorBanner({error, text}: Props): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const openSettings = {
    label: t('location.openSettings'),
    onPress: () => device.openSettings(),
  };
  return (
    <Banner
      testID="location-error"
      icon="map-marker-off"
      tone="warning"
      text={text}
      actions={error === 'denied' ? [openSettings] : undefined}
    />
  );
}
