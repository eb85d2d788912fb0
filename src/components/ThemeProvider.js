import {createContext, useContext, useMemo} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {darkColors, lightColors} from '../assets/theme';

const LARGE_FONT_SCALE = 1.35;

const ThemeContext = createContext(null);

/** Follows the system color scheme and text size with one subscription for the whole tree. */
export function ThemeProvider({children}) {
  const isDark = useColorScheme() === 'dark';
  const isLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const theme = useMemo(
    () => ({colors: isDark ? darkColors : lightColors, isDark, isLargeText}),
    [isDark, isLargeText],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Returns `{colors, isDark, isLargeText}`. With `isLargeText`, side-by-side content stacks. */
export function useTheme() {
  return useContext(ThemeContext);
}
