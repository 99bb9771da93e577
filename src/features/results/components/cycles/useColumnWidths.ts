import { max, sum } from 'd3-array';
import { useMemo } from 'react';
import { clampNumber } from '../../../../domain/arithmetic';
import type { TimeTable } from '../../../../domain/statistics/timeTable';
import type { TimeUnit } from '../../../../domain/time/units';
import {
  useContentWidth,
  useScreenMetrics,
} from '../../../../shared/hooks/useScreenMetrics';
import { useLocalizer } from '../../../../shared/i18n/LanguageContext';
import { CELL_PADDING } from './tableStyles';

const DIGIT_WIDTH = 8;
const LETTER_WIDTH = 7;
const LABEL_WIDTH = 66;
const EDIT_ICON_WIDTH = 22;
const MIN_HEADER_WIDTH = 72;
const MAX_HEADER_WIDTH = 120;
const BORDER_WIDTH = 2;

interface ColumnWidths {
  fixedWidth: number;
  /** The visible width of the step columns. */
  scrollWidth: number;
  columnWidth: number;
}

/** Estimates the widths from the longest time and the longest word, since rows are placed without measuring. */
export function useColumnWidths(
  { rows, columns }: TimeTable,
  unit: TimeUnit,
): ColumnWidths {
  const { formatTime } = useLocalizer();
  const { fontScale } = useScreenMetrics();
  const contentWidth = useContentWidth();
  return useMemo(() => {
    const longestCycleMs = max(rows, ({ cycle }) =>
      sum(cycle.times, time => time.durationMs),
    );
    const longestWordLength =
      max(
        columns.flatMap(({ step }) => step.name.split(' ')),
        word => word.length,
      ) ?? 0;
    const valueWidth = formatTime(longestCycleMs, unit).length * DIGIT_WIDTH;
    const headerWidth = clampNumber(
      longestWordLength * LETTER_WIDTH,
      MIN_HEADER_WIDTH,
      MAX_HEADER_WIDTH,
    );
    const fixedWidth =
      (LABEL_WIDTH + valueWidth) * fontScale + 2 * CELL_PADDING;
    const scrollWidth = contentWidth - fixedWidth - BORDER_WIDTH;
    const minColumnWidth =
      Math.max(headerWidth, valueWidth + EDIT_ICON_WIDTH) * fontScale +
      CELL_PADDING;
    return {
      fixedWidth,
      scrollWidth,
      columnWidth: Math.max(minColumnWidth, scrollWidth / columns.length),
    };
  }, [rows, columns, unit, formatTime, fontScale, contentWidth]);
}
