import { useFormatters } from '../../i18n/format.ts';
import { useOverviewTexts } from './texts.ts';

export const NO_VALUE = '—';

interface FigureFormatters {
  /** Formats a fraction as a percentage, and null as a dash. Only 1 is shown as 100%. */
  formatShare: (share: number | null, decimalCount?: number) => string;
  formatHours: (hours: number) => string;
  formatAverage: (hundredths: number | null) => string;
}

export function useFigureFormatters(): FigureFormatters {
  const t = useOverviewTexts();
  const { formatNumber, formatAverage } = useFormatters();
  return {
    formatAverage,
    formatHours: (hours) => t('hours', { value: formatNumber(hours) }),
    formatShare(share, decimalCount = 0) {
      if (share === null) {
        return NO_VALUE;
      }
      const stepCount = 100 * 10 ** decimalCount;
      const steps = share < 1 ? Math.min(Math.round(share * stepCount), stepCount - 1) : stepCount;
      return t('percent', { value: formatNumber((100 * steps) / stepCount) });
    },
  };
}
