import {createContext, useMemo, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme, useWindowDimensions} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createTheme, type Theme} from '../theme';
import {paperTheme} from '../theme/paper';
import type {Settings} from '../types/settings';
import {useRequired} from './required';

const ThemeContext = createContext<Theme | null>(null);

interface Props {
  appearance: Settings['appearance'];
  fontScale: number;
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  fontScale,
  children,
}: Props): ReactElement {
  const system = useColorScheme();
  const rendererScale = useWindowDimensions().fontScale;
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const theme = useMemo(
    () => createTheme(dark, fontScale, rendererScale),
    [dark, fontScale, rendererScale],
  );
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paper}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequired(ThemeContext);
}
