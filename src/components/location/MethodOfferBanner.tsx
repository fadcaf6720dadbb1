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
  const isPrevious = useStore(methodSelection.isPreviousMethodOffered);
  const currentMethod = useSetting('method');
  const locationName = useSetting('placeName');
  // A restore can change the method without answering the offer.
  if (!offeredMethod || offeredMethod === currentMethod) {
    return null;
  }
  return (
    <Banner
      testID="method-offer"
      icon="weather-sunset"
      text={t(`location.method.${isPrevious ? 'offerPrevious' : 'offer'}`, {
        name: locationName,
        current: t(`times.methods.${currentMethod}`),
        offered: t(`times.methods.${offeredMethod}`),
      })}
      actions={[
        {
          label: t('location.method.decline'),
          onPress: () => methodSelection.selectMethod(currentMethod),
        },
        {
          label: t('location.method.accept'),
          onPress: () => methodSelection.selectMethod(offeredMethod),
        },
      ]}
    />
  );
}
