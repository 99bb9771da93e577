import { useReducer } from 'react';
import { toTimelineMs } from '../../../domain/recording/clockAnchor';
import type { Recording } from '../../../domain/recording/types';
import { usePlatform } from '../../../platform/PlatformContext';
import { useInterval } from '../../../shared/hooks/useInterval';

/** Not a multiple of 10 ms, so that the last digit changes visibly. */
const REDRAW_INTERVAL_MS = 47;

/** Returns the current time of `recording`, and redraws the calling component while a step runs. */
export function useTimelineMs(recording: Recording | null): number {
  const { clock } = usePlatform();
  const [, redraw] = useReducer((redrawCount: number) => redrawCount + 1, 0);
  useInterval(redraw, REDRAW_INTERVAL_MS, !!recording?.runningStep);

  return recording
    ? toTimelineMs(recording.anchor, clock.readTime().monotonicMs)
    : 0;
}
