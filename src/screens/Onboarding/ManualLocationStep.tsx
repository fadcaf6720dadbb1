import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LocationPicker} from '../../components/location/LocationPicker';
import {Screen} from '../../components/Screen';
import type {StepProps} from './routes';

export function ManualLocationStep({
  navigation,
  route,
}: StepProps<'ManualLocationStep'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('onboarding.manualLocation.title')}>
      <LocationPicker
        initialError={route.params.error}
        onSelect={location => navigation.navigate('MethodStep', {location})}
      />
    </Screen>
  );
}
