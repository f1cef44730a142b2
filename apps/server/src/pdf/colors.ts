export const MUTED_COLOR = '#566276';
