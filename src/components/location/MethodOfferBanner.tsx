import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../contexts/ServicesContext';
import {useSetting} from '../../hooks/useSetting';
import {useStore} from '../../hooks/useStore';
import {Banner} from '../Banner';

export function MethodOfferBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {methodSelection} = useServices();
  const offeredMethod = useStore(methodSelection.offeredMethod);
  const currentMethod = useSetting('method');
  const locationName = useSetting('placeName');
  if (!offeredMethod) {
    return null;
  }
  return (
    <Banner
      testID="method-offer"
      icon="weather-sunset"
      text={t('place.method.offer', {
        name: locationName,
        current: t(`times.methods.${currentMethod}`),
        offered: t(`times.methods.${offeredMethod}`),
      })}
      actions={[
        {
          label: t('place.method.decline'),
          onPress: () => methodSelection.selectMethod(currentMethod),
        },
        {
          label: t('place.method.accept'),
          onPress: () => methodSelection.selectMethod(offeredMethod),
        },
      ]}
    />
  );
}
