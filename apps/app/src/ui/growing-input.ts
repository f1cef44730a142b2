import { Platform } from 'react-native';

// A phone's multiline input grows with its text by default; a browser's has to be told.
export const GROWING_INPUT_PROPS: object = Platform.OS === 'web' ? { rows: 1 } : {};
export const GROWING_INPUT_STYLE: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};
