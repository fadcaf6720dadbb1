import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../components/Button';
import {NoticeBar} from '../components/NoticeBar';
import {useServices} from '../contexts/ServicesContext';
import {useIsTab} from '../hooks/useIsTab';
import {useSetting} from '../hooks/useSetting';
import {i18n} from '../locales';
import {FaultScreen} from '../screens/Fault/FaultScreen';

function ScreenFault({error, resetErrorBoundary}: FallbackProps): ReactElement {
  const {device} = useServices();
  const navigation = useNavigation();
  const canGoBack = !useIsTab() && navigation.canGoBack();
  return (
    <FaultScreen
      device={device}
      fault="screen"
      error={error}
      onRetry={resetErrorBoundary}
    >
      {canGoBack && (
        <Button
          kind="text"
          label={i18n.t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
    </FaultScreen>
  );
}

/**
 * The notice takes its height from the screen, so that it covers no button.
 * Over the reader it floats, since a change of height would resize the printed page.
 */
function ScreenNotice({isReader}: {isReader: boolean}): ReactElement | null {
  const {bottom} = useSafeAreaInsets();
  const inset = useIsTab() ? 0 : bottom;
  const isPageView = useSetting('readerView') === 'pages';
  if (!useIsFocused()) {
    return null;
  }
  // Each screen already ends with padding for the inset, which the bar moves into.
  return (
    <NoticeBar
      isOverPrintedPage={isReader && isPageView}
      style={[{bottom: inset}, isReader && styles.floating]}
    />
  );
}

/** Adds the notice, and keeps a fault within its own screen so that the rest of the app stays usable. */
export function renderScreenLayout({
  route,
  children,
}: {
  route: {name: string};
  children: ReactElement;
}): ReactElement {
  return (
    <>
      <ErrorBoundary FallbackComponent={ScreenFault}>{children}</ErrorBoundary>
      {route.name !== 'Tabs' && (
        <ScreenNotice isReader={route.name === 'Reader'} />
      )}
    </>
  );
}

const styles = StyleSheet.create({floating: {position: 'absolute'}});
