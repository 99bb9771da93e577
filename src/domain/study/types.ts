export const STUDY_MODES = [
  'timeStudy',
  'video',
  'simple',
  'stepTimer',
] as const;
export type StudyMode = (typeof STUDY_MODES)[number];

export const STEP_CATEGORIES = ['valueAdding', 'necessary', 'waste'] as const;
export type StepCategory = (typeof STEP_CATEGORIES)[number];

/** The reasons for which a recorder stores a time as deleted. */
export const TIME_FLAGS = ['unfinished', 'missed'] as const;
export type TimeFlag = (typeof TIME_FLAGS)[number];

export const ALLOWANCE_KINDS = ['delay', 'personal', 'rest'] as const;
export type AllowanceKind = (typeof ALLOWANCE_KINDS)[number];

/** The inputs of one step to the standard time. */
export interface StepAssessment {
  ratingPercent?: number;
  /** The step occurs once every `frequencyCycles` cycles. */
  frequencyCycles?: number;
  category?: StepCategory;
}

export interface Step extends StepAssessment {
  id: string;
  order: number;
  name: string;
}

export interface TimeEntry {
  id: string;
  /** Null for a lap of a simple study. */
  stepId: string | null;
  /** Unix time, or the video timestamp in a video study. */
  startMs: number;
  /** Net of interruptions. */
  durationMs: number;
  deleted: boolean;
  /** The measured duration, present once `durationMs` has been edited. */
  measuredMs?: number;
  flag?: TimeFlag;
  /** Video studies only: the timestamp of the end mark. */
  endMs?: number;
}

export interface Cycle {
  id: string;
  index: number;
  complete: boolean;
  deleted: boolean;
  times: TimeEntry[];
  skippedStepIds?: string[];
}

export interface Interruption {
  id: string;
  cycleId: string | null;
  startMs: number;
  durationMs: number;
  note: string;
}

/** The step that has started and not yet ended. */
export interface RunningStep {
  /** The cycle is added to the study with its first time, skip or interruption. */
  cycleId: string;
  stepId: string | null;
  startMs: number;
  /** True after a missed tap, when `startMs` is not the true start. */
  isStartMissed: boolean;
  interruptionStartMs: number | null;
}

/** The state in which the video marker resumes. */
export interface VideoProgress {
  positionMs: number;
  runningStep: RunningStep | null;
}

export interface Study {
  id: string;
  name: string;
  mode: StudyMode;
  station: string;
  createdAt: string;
  measuredAt: string | null;
  /** The oldest revision of this study, or null if this is the oldest. */
  parentStudyId: string | null;
  revision: number;
  /** Relative to the documents directory. */
  videoUri: string | null;
  steps: Step[];
  cycles: Cycle[];
  interruptions: Interruption[];
  videoProgress?: VideoProgress;
  /** Simple studies only, which have no step to hold it. */
  lapAssessment?: StepAssessment;
  partsPerCycle?: number;
  allowancePercents?: Partial<Record<AllowanceKind, number>>;
  targetAccuracyPercent?: number;
  observer?: string;
  notes?: string;
}
