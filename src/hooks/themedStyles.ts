import {useTheme} from '../contexts/ThemeContext';
import type {Theme} from '../theme';

/** Makes a hook that gives a component's styles, built once for each theme. */
export function themedStyles<Styles>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? build(theme);
    built.set(theme, styles);
    return styles;
  };
}
