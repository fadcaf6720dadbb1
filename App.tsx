import {useEffect, type ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {TapGuard} from './src/components/TapGuard';
import {ServicesContext, useServices} from './src/contexts/ServicesContext';
import {ThemeProvider} from './src/contexts/ThemeContext';
import {useNoticeTimeout} from './src/hooks/useNoticeTimeout';
import {useSetting} from './src/hooks/useSetting';
import {useStore} from './src/hooks/useStore';
import {i18n} from './src/locales';
import {Navigation, type NavigationProps} from './src/navigation/Navigation';
import {FaultScreen} from './src/screens/Fault/FaultScreen';
import {RecoveryScreen} from './src/screens/Fault/RecoveryScreen';
import {runtimeOf} from './src/services/runtime';
import type {Device} from './src/types/device';

interface Props extends NavigationProps {
  device: Device;
}

function AppFault({error, resetErrorBoundary}: FallbackProps): ReactElement {
  const {device} = useServices();
  return (
    <FaultScreen
      device={device}
      fault="screen"
      error={error}
      onRetry={resetErrorBoundary}
    />
  );
}

function OpenApp({device, onReady}: Props): ReactElement {
  const databaseFault = useStore(useServices().storage.userDb.fault);
  const appearance = useSetting('appearance');
  useNoticeTimeout();
  useEffect(() => {
    device.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [device, appearance]);
  return (
    <ThemeProvider appearance={appearance} fontScale={device.useFontScale()}>
      <ErrorBoundary FallbackComponent={AppFault}>
        {databaseFault ? (
          <RecoveryScreen {...databaseFault} />
        ) : (
          <Navigation onReady={onReady} />
        )}
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({device, onReady}: Props): ReactElement {
  const runtime = runtimeOf(device);
  const state = useStore(runtime);
  const fontScale = device.useFontScale();
  useEffect(() => {
    runtime.start();
  }, [runtime]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <TapGuard>
            {state.status === 'ready' && (
              <ServicesContext value={state.services}>
                <OpenApp device={device} onReady={onReady} />
              </ServicesContext>
            )}
            {state.status === 'failed' && (
              <ThemeProvider appearance="system" fontScale={fontScale}>
                <FaultScreen
                  device={device}
                  fault={state.fault}
                  error={state.error}
                  onRetry={
                    state.fault === 'newerFormat' ? undefined : runtime.start
                  }
                />
              </ThemeProvider>
            )}
          </TapGuard>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
