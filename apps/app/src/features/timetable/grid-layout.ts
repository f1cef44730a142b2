import type { Period, ResolvedLesson } from '@sis/contract/lessons';
import { TOUCH_TARGET } from '../../ui/theme.ts';

const MIN_VISIBLE_PERIOD_NUMBER = 6;

export interface GridMetrics {
  gap: number;
  dayColumnWidth: number;
  minCellWidth: number;
  headerHeight: number;
  rowHeight: number;
  /** The height of each of several lessons that share a cell. */
  parallelLessonHeight: number;
}

/** The day column stands outside the scrolling cells, so both take their heights from here. */
export function getGridMetrics(isWideLayout: boolean, fontScale: number): GridMetrics {
  const scaleSize = (phoneSize: number, wideSize: number): number =>
    (isWideLayout ? wideSize : phoneSize) * Math.max(1, fontScale);
  return {
    gap: isWideLayout ? 6 : 3,
    dayColumnWidth: scaleSize(32, 56),
    minCellWidth: scaleSize(45, 100),
    headerHeight: scaleSize(50, 44),
    rowHeight: scaleSize(76, 96),
    parallelLessonHeight: scaleSize(TOUCH_TARGET + 8, 52),
  };
}

export function getRowHeight(metrics: GridMetrics, parallelLessonCount: number): number {
  const stackHeight = parallelLessonCount * (metrics.parallelLessonHeight + metrics.gap);
  return Math.max(metrics.rowHeight, stackHeight - metrics.gap);
}

/** Fills the viewport. If the columns do not fit, it ends on half a cell, which invites a scroll. */
export function getCellWidth(
  { gap, minCellWidth }: GridMetrics,
  viewportWidth: number,
  columnCount: number,
): number {
  const fittingCount = (viewportWidth + gap) / (minCellWidth + gap);
  const visibleCount =
    columnCount <= fittingCount ? columnCount : Math.max(1, Math.round(fittingCount) - 0.5);
  return Math.max(minCellWidth, (viewportWidth + gap) / visibleCount - gap);
}

/** Drops an unused period 0 and the unused end of the afternoon. */
export function trimUnusedPeriods(periods: Period[], lessons: ResolvedLesson[]): Period[] {
  const usedNumbers = lessons.map(({ period }) => period.number);
  const firstNumber = Math.min(1, ...usedNumbers);
  const lastNumber = Math.max(MIN_VISIBLE_PERIOD_NUMBER, ...usedNumbers);
  return periods.filter(({ number }) => firstNumber <= number && number <= lastNumber);
}
