import type { StepAssessment, StudyMode } from '../study/types';

const SAMPLE_STEPS = {
  fetchHousing: { meanMs: 5_700, category: 'waste' },
  pressFrontBearing: { meanMs: 10_900, category: 'valueAdding' },
  pressRearBearing: { meanMs: 8_700, category: 'valueAdding' },
  checkSeat: { meanMs: 6_500, category: 'necessary' },
  insertShaft: { meanMs: 7_700, category: 'necessary' },
  slideGears: { meanMs: 12_300, category: 'valueAdding', ratingPercent: 105 },
  searchShims: { meanMs: 5_200, category: 'waste' },
  fitCirclips: { meanMs: 11_600, category: 'valueAdding' },
  checkBacklash: { meanMs: 9_300, category: 'necessary', ratingPercent: 95 },
  applyGrease: { meanMs: 6_800, category: 'valueAdding' },
  applySealant: { meanMs: 6_900, category: 'necessary' },
  fitCover: { meanMs: 7_600, category: 'valueAdding' },
  tightenBolts: { meanMs: 15_100, category: 'valueAdding' },
  attachLabel: { meanMs: 8_400, category: 'necessary' },
  packGearbox: { meanMs: 13_500, category: 'valueAdding' },
  changePallet: { meanMs: 27_000, category: 'waste' },
} as const satisfies Record<string, StepAssessment & { meanMs: number }>;

export type SampleStepKey = keyof typeof SAMPLE_STEPS;
export type SampleStudyKey =
  'pressBearings' | 'fitGearSet' | 'closeHousing' | 'pack';
type NoteKey = 'binEmpty' | 'supervisorQuestion' | 'toolBattery';
type LineKey =
  | 'line'
  | 'buffer'
  | 'conveyor'
  | 'leakTest'
  | 'cartridgeChange'
  | 'calibration'
  | 'observer'
  | 'studySuffix';

/** The names of the sample in the user's language. */
export type SampleTexts = Record<
  SampleStepKey | SampleStudyKey | NoteKey | LineKey,
  string
>;

interface CellPosition {
  cycleIndex: number;
  stepKey: SampleStepKey;
}

export interface SampleStudy {
  key: SampleStudyKey;
  station: string;
  mode: StudyMode;
  revision: number;
  ageHours: number;
  cycleCount: number;
  stepKeys: SampleStepKey[];
  /** The largest relative deviation of a time from its mean. */
  variation: number;
  /** Multiplies every mean. */
  timeFactor?: number;
  /** A step that occurs in every `cycleInterval`th cycle only. */
  periodicStep?: { stepKey: SampleStepKey; cycleInterval: number };
  outlier?: CellPosition & { durationMs: number };
  interruptions: (CellPosition & { durationMs: number; noteKey: NoteKey })[];
}

export function getSampleStep(
  stepKey: SampleStepKey,
): StepAssessment & { meanMs: number } {
  return SAMPLE_STEPS[stepKey];
}

export const SAMPLE_STUDIES: SampleStudy[] = [
  {
    key: 'pressBearings',
    station: 'OP 10',
    mode: 'timeStudy',
    revision: 1,
    ageHours: 2,
    cycleCount: 6,
    variation: 0.16,
    stepKeys: [
      'fetchHousing',
      'pressFrontBearing',
      'pressRearBearing',
      'checkSeat',
    ],
    interruptions: [],
  },
  {
    key: 'fitGearSet',
    station: 'OP 20',
    mode: 'timeStudy',
    revision: 1,
    ageHours: 500,
    cycleCount: 10,
    variation: 0.1,
    timeFactor: 1.06,
    stepKeys: [
      'insertShaft',
      'slideGears',
      'searchShims',
      'fitCirclips',
      'checkBacklash',
      'applyGrease',
    ],
    interruptions: [],
  },
  {
    key: 'fitGearSet',
    station: 'OP 20',
    mode: 'timeStudy',
    revision: 2,
    ageHours: 1,
    cycleCount: 12,
    variation: 0.08,
    stepKeys: [
      'insertShaft',
      'slideGears',
      'fitCirclips',
      'checkBacklash',
      'applyGrease',
    ],
    outlier: { cycleIndex: 2, stepKey: 'slideGears', durationMs: 20_800 },
    interruptions: [
      {
        cycleIndex: 4,
        stepKey: 'fitCirclips',
        durationMs: 41_300,
        noteKey: 'binEmpty',
      },
      {
        cycleIndex: 8,
        stepKey: 'checkBacklash',
        durationMs: 18_650,
        noteKey: 'supervisorQuestion',
      },
    ],
  },
  {
    key: 'closeHousing',
    station: 'OP 30',
    mode: 'timeStudy',
    revision: 1,
    ageHours: 25,
    cycleCount: 15,
    variation: 0.09,
    stepKeys: ['applySealant', 'fitCover', 'tightenBolts'],
    interruptions: [
      {
        cycleIndex: 9,
        stepKey: 'tightenBolts',
        durationMs: 33_900,
        noteKey: 'toolBattery',
      },
    ],
  },
  {
    key: 'pack',
    station: 'OP 50',
    mode: 'stepTimer',
    revision: 1,
    ageHours: 50,
    cycleCount: 18,
    variation: 0.1,
    stepKeys: ['attachLabel', 'packGearbox', 'changePallet'],
    periodicStep: { stepKey: 'changePallet', cycleInterval: 6 },
    interruptions: [],
  },
];
