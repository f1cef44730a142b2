import { createContext, use } from 'react';
import { Platform, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** primary: excused. success: present. warning: late, substitute. danger: absent, cancelled. accent: room change. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger' | 'accent';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: {
    text: string;
    mutedText: string;
    page: string;
    card: string;
    border: string;
    controlBorder: string;
    /** Behind segments, progress bars and loading placeholders. */
    track: string;
    selectedSegment: string;
    /** An unselected button or a grid cell on a card. */
    cell: string;
    /** Text on a surface filled with a tone's foreground. */
    onSolid: string;
    backdrop: string;
  };
  tones: Record<Tone, { foreground: string; background: string }>;
}

const lightTheme: Theme = {
  scheme: 'light',
  colors: {
    text: '#16202E',
    mutedText: '#566276',
    page: '#F4F6FA',
    card: '#FFFFFF',
    border: '#E2E6EE',
    controlBorder: '#848FA1',
    track: '#E7EBF2',
    selectedSegment: '#FFFFFF',
    cell: '#F4F6FA',
    onSolid: '#FFFFFF',
    backdrop: '#16202E80',
  },
  tones: {
    neutral: { foreground: '#3B475A', background: '#EEF1F6' },
    primary: { foreground: '#2450C5', background: '#E4ECFD' },
    success: { foreground: '#146C3A', background: '#DFF5E7' },
    warning: { foreground: '#8A5200', background: '#FFF1D6' },
    danger: { foreground: '#B3261E', background: '#FDE8E7' },
    accent: { foreground: '#6334B8', background: '#EFE7FC' },
  },
};

const darkTheme: Theme = {
  scheme: 'dark',
  colors: {
    text: '#E9EDF4',
    mutedText: '#A2AEC1',
    page: '#0F141C',
    card: '#19212D',
    border: '#2A3444',
    controlBorder: '#6B788D',
    track: '#242E3D',
    selectedSegment: '#44526A',
    cell: '#242E3D',
    onSolid: '#0F141C',
    backdrop: '#000000A6',
  },
  tones: {
    neutral: { foreground: '#C9D2E0', background: '#263040' },
    primary: { foreground: '#98B4FF', background: '#1E2F5A' },
    success: { foreground: '#7DDBA0', background: '#153725' },
    warning: { foreground: '#F4C36B', background: '#402F10' },
    danger: { foreground: '#FFA39C', background: '#471E1C' },
    accent: { foreground: '#CBB0FA', background: '#322354' },
  },
};

export const RADIUS = { small: 8, control: 12, card: 14, pill: 999 };
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

/** Undefined on phones, which selects the system font. */
export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui, sans-serif',
});

export const THEMES = { light: lightTheme, dark: darkTheme };

export const ThemeContext = createContext(lightTheme);
export const WideLayoutContext = createContext(false);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** True where the app shows a sidebar, tables, and a list beside its detail. */
export function useIsWideLayout(): boolean {
  return use(WideLayoutContext);
}

/** Builds a style sheet for each theme and returns the hook that selects the current one. */
export function defineStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(lightTheme)),
    dark: StyleSheet.create(buildStyles(darkTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
