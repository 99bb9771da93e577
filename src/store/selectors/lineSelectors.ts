import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { descending } from 'd3-array';
import { resolveStation, type LineElement } from '../../domain/line/elements';
import { analyzeLine, type LineAnalysis } from '../../domain/line/lineAnalysis';
import { calculateLineChecksum } from '../../domain/line/lineChecksum';
import type { Line, Proposal } from '../../domain/line/types';
import {
  applyAssignment,
  listMoves,
  type StepMove,
} from '../../domain/rebalancing/assignment';
import type { SimRun } from '../../domain/simulation/types';
import type { Method } from '../../domain/statistics/methods';
import type { RootState, UserData } from '../types';
import { getStudyAnalysis } from './studySelectors';

type Studies = UserData['studies'];

export interface ProposalAnalysis {
  proposal: Proposal;
  before: LineAnalysis;
  after: LineAnalysis;
  moves: StepMove[];
  /** False if the line or one of its studies has changed since the proposal was saved. */
  isCurrent: boolean;
}

function sortNewestFirst<Item extends { createdAt: string }>(
  items: Item[],
): Item[] {
  return items.sort((first, second) =>
    descending(first.createdAt, second.createdAt),
  );
}

export function selectLineById(
  state: RootState,
  lineId: string,
): Line | undefined {
  return state.lines[lineId];
}

export const selectLines = createSelector(
  [(state: RootState) => state.lines],
  lines => sortNewestFirst(Object.values(lines)),
);

export const selectSimRuns = createSelector(
  [(state: UserData) => state.simRuns, (_: UserData, lineId: string) => lineId],
  (runs, lineId) =>
    sortNewestFirst(Object.values(runs).filter(run => run.lineId === lineId)),
);

export const getLineElements = weakMapMemoize(
  (line: Line, studies: Studies, method: Method): LineElement[] =>
    line.stations.map(station =>
      resolveStation(
        station,
        studyId =>
          studies[studyId] && getStudyAnalysis(studies[studyId], method),
      ),
    ),
);

export const getLineAnalysis = weakMapMemoize(
  (line: Line, studies: Studies, method: Method): LineAnalysis | null =>
    analyzeLine(getLineElements(line, studies, method), line.demand),
);

export const getLineChecksum = weakMapMemoize(calculateLineChecksum);

/** Analyzes the saved proposal by the method that it was made with. */
export const getProposalAnalysis = weakMapMemoize(
  (line: Line, studies: Studies): ProposalAnalysis | null => {
    const { proposal } = line;
    const before = proposal && getLineAnalysis(line, studies, proposal.method);
    const after =
      before &&
      analyzeLine(applyAssignment(before.elements, proposal), line.demand);
    if (!after) {
      return null;
    }
    return {
      proposal,
      before,
      after,
      moves: listMoves(before.elements, proposal),
      isCurrent: getLineChecksum(before.elements) === proposal.lineChecksum,
    };
  },
);

/** Returns whether the line that `run` simulated still has the same stations and times. */
export function isSimRunCurrent(
  run: SimRun,
  line: Line,
  studies: Studies,
): boolean {
  const analysis = run.usesProposal
    ? getProposalAnalysis(line, studies)?.after
    : getLineAnalysis(line, studies, run.method);
  return !!analysis && getLineChecksum(analysis.elements) === run.lineChecksum;
}
