import type { Task } from '../domain/task';

/** The time after which long work lets the screen draw and take touches. It is under one frame, since Android fires timers once a frame. */
const TIME_SLICE_MS = 12;

export interface TaskOptions {
  onProgress?(progress: number): void;
  signal?: AbortSignal;
}

/** Passes `progress` on, and throws if the work was aborted. */
export function reportProgress(
  { onProgress, signal }: TaskOptions,
  progress: number,
): void {
  if (signal?.aborted) {
    throw new Error('The task was aborted by its signal.');
  }
  onProgress?.(progress);
}

interface TimeSlicer {
  isSliceOver(): boolean;
  /** Yields to the event loop and reports `progress`. */
  startNextSlice(progress: number): Promise<void>;
}

export function createTimeSlicer(options: TaskOptions = {}): TimeSlicer {
  let sliceStartMs = Date.now();
  return {
    isSliceOver: () => Math.abs(Date.now() - sliceStartMs) >= TIME_SLICE_MS,
    startNextSlice: async progress => {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      reportProgress(options, progress);
      sliceStartMs = Date.now();
    },
  };
}

/** Runs `task` to its end in time slices. */
export async function runTask<Result>(
  task: Task<Result>,
  options?: TaskOptions,
): Promise<Result> {
  const slicer = createTimeSlicer(options);
  await slicer.startNextSlice(0);
  let iteration = task.next();
  while (!iteration.done) {
    if (slicer.isSliceOver()) {
      await slicer.startNextSlice(iteration.value);
    }
    iteration = task.next();
  }
  return iteration.value;
}

/** Returns options that report their progress as the part of `options` from `from` to `to`. */
export function scaleProgress(
  options: TaskOptions,
  from: number,
  to: number,
): TaskOptions {
  return {
    ...options,
    onProgress: progress => options.onProgress?.(from + progress * (to - from)),
  };
}
