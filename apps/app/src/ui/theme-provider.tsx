import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeContext, THEMES, WideLayoutContext } from './theme.ts';

const WIDE_LAYOUT_MIN_WIDTH = 900;

/** Subscribes to the colour scheme and the window's size once, on behalf of every component. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const isWideLayout = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  return (
    <ThemeContext value={theme}>
      <WideLayoutContext value={isWideLayout}>{children}</WideLayoutContext>
    </ThemeContext>
  );
}
