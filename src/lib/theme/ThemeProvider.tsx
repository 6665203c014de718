import { createContext, type ReactElement, type ReactNode } from 'react';

import { type ColorScheme, type Theme, themes } from './themes';

export const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}
