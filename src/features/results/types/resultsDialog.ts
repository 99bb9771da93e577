import type { LocatedInterruption } from '../../../domain/study/interruptions';
import type {
  Cycle,
  Step,
  Study,
  TimeEntry,
} from '../../../domain/study/types';

/** The times of one step in one cycle. */
export interface CellSelection {
  cycle: Cycle;
  step: Step;
  times: TimeEntry[];
}

export type ResultsDialogRequest =
  | { kind: 'menu' | 'unit' | 'revisions' | 'reportDetails' | 'accuracy' }
  | { kind: 'delete'; study: Study }
  | { kind: 'cycle'; cycle: Cycle }
  | ({ kind: 'cell' } & CellSelection)
  | { kind: 'note'; interruption: LocatedInterruption };
