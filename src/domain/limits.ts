export interface NumberRange {
  min: number;
  max: number;
}

/** Maximum lengths and counts. They keep every stored document under 2 MB. */
export const LIMITS = {
  nameLength: 80,
  stepNameLength: 120,
  noteLength: 200,
  stepCount: 200,
  cycleCount: 2_000,
  /** A skipped step counts as one time. */
  timeCount: 10_000,
  interruptionCount: 500,
  stationCount: 100,
  plannedStopCount: 20,
  failureCount: 100,
  /** Parts multiplied by elements, in one simulation. */
  simulationSize: 200_000_000,
  backupMegabytes: 200,
} as const;

export type LimitName = keyof typeof LIMITS;

/** Inclusive ranges of typed values, shared by the forms and the data schema. */
export const RANGES = {
  editedTimeMs: { min: 1, max: 86_400_000 },
  ratingPercent: { min: 10, max: 300 },
  frequencyCycles: { min: 1, max: 100_000 },
  partsPerCycle: { min: 1, max: 100_000 },
  allowancePercent: { min: 0, max: 100 },
  targetAccuracyPercent: { min: 0.1, max: 50 },
  processMs: { min: 100, max: 86_400_000 },
  parallel: { min: 1, max: 20 },
  capacity: { min: 0, max: 10_000 },
  places: { min: 1, max: 10_000 },
  transferMs: { min: 0, max: 86_400_000 },
  stopIntervalParts: { min: 1, max: 10_000_000 },
  stopIntervalMs: { min: 60_000, max: 31_536_000_000 },
  stopDurationMs: { min: 100, max: 86_400_000 },
  partsPerShift: { min: 1, max: 1_000_000 },
  availableMs: { min: 60_000, max: 86_400_000 },
  periodMs: { min: 360_000, max: 2_592_000_000 },
  failureStartMs: { min: 0, max: 2_592_000_000 },
  failureDurationMs: { min: 1_000, max: 2_592_000_000 },
} as const satisfies Record<string, NumberRange>;

export function isInRange(value: number, range: NumberRange): boolean {
  return value >= range.min && value <= range.max;
}
