import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { usePreference } from '../preferences/usePreference';
import { APPEARANCE_PREFERENCE } from './appearance';
import { THEMES, type Theme } from './tokens';

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const [appearance] = usePreference(APPEARANCE_PREFERENCE);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
