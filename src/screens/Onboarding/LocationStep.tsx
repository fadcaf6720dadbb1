import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DetectLocationButton} from '../../components/location/DetectLocationButton';
import {PermissionRationale} from './PermissionRationale';
import type {StepProps} from './routes';
import {StepScreen} from './StepScreen';

export function LocationStep({
  navigation,
}: StepProps<'LocationStep'>): ReactElement {
  const {t} = useTranslation();
  const footer = (
    <>
      <DetectLocationButton
        kind="primary"
        onDetect={location => navigation.navigate('MethodStep', {location})}
        onError={error => navigation.navigate('ManualLocationStep', {error})}
      />
      <Button
        kind="text"
        label={t('onboarding.location.manual')}
        onPress={() => navigation.navigate('ManualLocationStep', {})}
      />
    </>
  );
  return (
    <StepScreen stepNumber={1} footer={footer}>
      <PermissionRationale
        icon="map-marker-radius"
        title={t('onboarding.location.title')}
        text={t('onboarding.location.text')}
      />
    </StepScreen>
  );
}
