import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeContext, THEMES, WideLayoutContext } from './theme.ts';

const WIDE_LAYOUT_MIN_WIDTH = 900;

function WideLayoutProvider({ children }: { children: ReactNode }): ReactNode {
  const isWideLayout = useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
  return <WideLayoutContext value={isWideLayout}>{children}</WideLayoutContext>;
}

/** Subscribes to the colour scheme and the window's size once, on behalf of every component. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  // A resize must not render this component: in Chromium, that can swallow a change of scheme.
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return (
    <ThemeContext value={theme}>
      <WideLayoutProvider>{children}</WideLayoutProvider>
    </ThemeContext>
  );
}
