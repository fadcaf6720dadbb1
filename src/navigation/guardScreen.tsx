import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useIsTab} from '../hooks/useIsTab';
import {FaultScreen} from '../screens/Fault/FaultScreen';

function ScreenFault({resetErrorBoundary}: FallbackProps): ReactElement {
  const navigation = useNavigation();
  const pushed = !useIsTab() && navigation.canGoBack();
  return (
    <FaultScreen
      fault="screen"
      onRetry={resetErrorBoundary}
      onBack={pushed ? navigation.goBack : undefined}
    />
  );
}

/** Keeps a fault within its own screen, so that the rest of the app stays usable. */
export function guardScreen({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenFault}>{children}</ErrorBoundary>
  );
}
