import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, type ReactElement} from 'react';
import {useTheme} from '../contexts/ThemeContext';
import type {StackRoutes} from '../types/routes';
import {RootStack} from './RootStack';

export interface NavigationProps {
  onReady?(navigation: NavigationContainerRef<StackRoutes>): void;
}

export function Navigation({onReady}: NavigationProps): ReactElement {
  const navigation = useNavigationContainerRef<StackRoutes>();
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
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => onReady?.(navigation)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
