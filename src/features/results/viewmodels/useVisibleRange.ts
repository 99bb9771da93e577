import { range } from 'd3-array';
import { useMemo, useState } from 'react';
import { clampNumber } from '../../../domain/arithmetic';

interface VisibleRangeOptions {
  itemCount: number;
  itemSize: number;
  viewportSize: number;
  /** The number of items rendered beyond each edge of the viewport. */
  overscanCount: number;
}

/** Virtualizes one axis of the cycles table. Returns the indexes to render and a setter for the scroll offset. */
export function useVisibleRange({
  itemCount,
  itemSize,
  viewportSize,
  overscanCount,
}: VisibleRangeOptions): [number[], (offset: number) => void] {
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const visibleCount = Math.ceil(viewportSize / itemSize);
  const firstIndex = clampNumber(scrolledIndex, 0, itemCount - visibleCount);
  const startIndex = Math.max(0, firstIndex - overscanCount);
  const endIndex = Math.min(
    itemCount,
    firstIndex + visibleCount + overscanCount,
  );
  return [
    useMemo(() => range(startIndex, endIndex), [startIndex, endIndex]),
    offset => setScrolledIndex(Math.floor(offset / itemSize)),
  ];
}
