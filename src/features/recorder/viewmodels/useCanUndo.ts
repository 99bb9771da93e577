import { useEffect, useState } from 'react';
import { toTimelineMs } from '../../../domain/recording/clockAnchor';
import { UNDO_TIMEOUT_MS } from '../../../domain/recording/commands';
import { isInterrupted } from '../../../domain/recording/timing';
import type { Recording, UndoPoint } from '../../../domain/recording/types';
import { usePlatform } from '../../../platform/PlatformContext';

export function useCanUndo(recording: Recording | null): boolean {
  const { clock } = usePlatform();
  const [expiredPoint, setExpiredPoint] = useState<UndoPoint | null>(null);

  useEffect(() => {
    if (!recording?.undoPoint) {
      return undefined;
    }
    const { undoPoint, anchor } = recording;
    const remainingMs =
      undoPoint.atMs +
      UNDO_TIMEOUT_MS -
      toTimelineMs(anchor, clock.readTime().monotonicMs);
    const timer = setTimeout(
      () => setExpiredPoint(undoPoint),
      Math.max(0, remainingMs),
    );
    return () => clearTimeout(timer);
  }, [recording, clock]);

  return (
    !!recording?.undoPoint &&
    recording.undoPoint !== expiredPoint &&
    !isInterrupted(recording.runningStep)
  );
}
