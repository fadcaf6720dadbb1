import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useServices} from '../../contexts/ServicesContext';
import {PermissionRationale} from './PermissionRationale';
import type {StepProps} from './routes';
import {StepScreen} from './StepScreen';

export function NotificationsStep({
  route,
}: StepProps<'NotificationsStep'>): ReactElement {
  const {t} = useTranslation();
  const {settings, requestNotificationPermission} = useServices();
  const [isRequesting, setIsRequesting] = useState(false);

  function completeOnboarding(): void {
    settings.update({...route.params.selections, onboarded: true});
  }

  async function requestPermissionAndComplete(): Promise<void> {
    setIsRequesting(true);
    await requestNotificationPermission();
    completeOnboarding();
  }

  const footer = (
    <>
      <Button
        label={t('onboarding.notifications.allow')}
        busy={isRequesting}
        onPress={requestPermissionAndComplete}
      />
      <Button
        kind="text"
        label={t('onboarding.notifications.skip')}
        onPress={completeOnboarding}
      />
    </>
  );
  return (
    <StepScreen stepNumber={3} footer={footer}>
      <PermissionRationale
        icon="bell-ring"
        title={t('onboarding.notifications.title')}
        text={t('onboarding.notifications.text')}
      />
    </StepScreen>
  );
}
