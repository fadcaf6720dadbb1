import {useEffect, type ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ServicesContext} from './src/contexts/ServicesContext';
import {ThemeProvider} from './src/contexts/ThemeContext';
import {useSetting} from './src/hooks/useSetting';
import {useStore} from './src/hooks/useStore';
import {i18n} from './src/locales';
import {Navigation, type NavigationProps} from './src/navigation/Navigation';
import {FaultScreen} from './src/screens/Fault/FaultScreen';
import {runtimeOf} from './src/services/runtime';
import type {Device} from './src/types/device';

interface Props extends NavigationProps {
  device: Device;
}

function AppFault({resetErrorBoundary}: FallbackProps): ReactElement {
  return <FaultScreen fault="screen" onRetry={resetErrorBoundary} />;
}

function OpenApp({device, onReady}: Props): ReactElement {
  return (
    <ThemeProvider
      appearance={useSetting('appearance')}
      fontScale={device.useFontScale()}
    >
      <ErrorBoundary FallbackComponent={AppFault}>
        <Navigation onReady={onReady} />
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
          {state.status === 'ready' && (
            <ServicesContext value={state.services}>
              <OpenApp device={device} onReady={onReady} />
            </ServicesContext>
          )}
          {state.status === 'failed' && (
            <ThemeProvider appearance="system" fontScale={fontScale}>
              <FaultScreen fault={state.fault} onRetry={runtime.start} />
            </ThemeProvider>
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
