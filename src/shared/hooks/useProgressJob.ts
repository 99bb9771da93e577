import { useEffect, useRef, useState } from 'react';
import type { TaskOptions } from '../../platform/scheduler';

/** Progress is rounded to this many steps, to limit how often the screen renders. */
const PROGRESS_STEP_COUNT = 100;

interface ProgressJob {
  /** From 0 to 1, or null if no job runs. */
  progress: number | null;
  /** Does nothing while a job runs. `onError` is not called for a cancelled job. */
  startJob(
    job: (options: TaskOptions) => Promise<void>,
    onError: (error: unknown) => void,
  ): Promise<void>;
  cancelJob(): void;
}

/** Runs one long job at a time, and cancels it when the screen closes. */
export function useProgressJob(): ProgressJob {
  const [progress, setProgress] = useState<number | null>(null);
  const runningJob = useRef<AbortController | null>(null);

  useEffect(() => () => runningJob.current?.abort(), []);

  return {
    progress,
    startJob: async (job, onError) => {
      if (runningJob.current) {
        return;
      }
      runningJob.current = new AbortController();
      const { signal } = runningJob.current;
      setProgress(0);
      try {
        await job({
          signal,
          onProgress: value =>
            setProgress(
              Math.floor(value * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
            ),
        });
      } catch (error) {
        if (!signal.aborted) {
          onError(error);
        }
      } finally {
        runningJob.current = null;
        setProgress(null);
      }
    },
    cancelJob: () => runningJob.current?.abort(),
  };
}
