import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {
  useLocationDetection,
  type DetectionCallbacks,
} from './useLocationDetection';

interface Props extends DetectionCallbacks {
  kind: 'primary' | 'tonal';
}

export function DetectLocationButton({
  kind,
  ...callbacks
}: Props): ReactElement {
  const {t} = useTranslation();
  const {isDetecting, startDetection} = useLocationDetection(callbacks);
  return (
    <Button
      kind={kind}
      icon="crosshairs-gps"
      label={t(isDetecting ? 'location.detecting' : 'location.detect')}
      busy={isDetecting}
      onPress={startDetection}
    />
  );
}
