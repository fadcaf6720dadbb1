import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {NoticeBar} from '../components/NoticeBar';
import {useTheme} from '../contexts/ThemeContext';
import {useStore} from '../hooks/useStore';
import {createStore} from '../services/store';
import type {StackRoutes} from '../types/routes';
import type {Store} from '../types/store';
import {RootStack} from './RootStack';
import {TAB_BAR_HEIGHT} from './TabBar';

export interface NavigationProps {
  onReady?(navigation: NavigationContainerRef<StackRoutes>): void;
}

function Notices({tabsShown}: {tabsShown: Store<boolean>}): ReactElement {
  return <NoticeBar lift={useStore(tabsShown) ? TAB_BAR_HEIGHT : 0} />;
}

export function Navigation({onReady}: NavigationProps): ReactElement {
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [tabsShown] = useState(() => createStore(true));
  const {dark, colors} = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.danger,
      },
    }),
    [dark, colors],
  );
  return (
    <>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        documentTitle={{enabled: false}}
        onReady={() => onReady?.(navigation)}
        onStateChange={state =>
          tabsShown.set(state?.routes.at(-1)?.name === 'Tabs')
        }
      >
        <RootStack />
      </NavigationContainer>
      <Notices tabsShown={tabsShown} />
    </>
  );
}
