import { useCallback, useMemo, useState } from 'react';
import type { WorkItem } from '../../../domain/line/elements';
import {
  analyzeLine,
  type LineAnalysis,
} from '../../../domain/line/lineAnalysis';
import type { Assignment, Line } from '../../../domain/line/types';
import {
  applyAssignment,
  areAssignmentsEqual,
  assignStep,
  EMPTY_ASSIGNMENT,
  listMoves,
  setStepLocked,
  type StepMove,
} from '../../../domain/rebalancing/assignment';
import {
  explainNoGain,
  type NoGainExplanation,
} from '../../../domain/rebalancing/explainNoGain';
import { findBestAssignment } from '../../../domain/rebalancing/findBestAssignment';
import type { DisplayOptions } from '../../../domain/settings';
import { getIsoTimestamp } from '../../../platform/clock';
import { usePlatform } from '../../../platform/PlatformContext';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import {
  useLeaveGuard,
  type LeaveGuard,
} from '../../../shared/navigation/useLeaveGuard';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useAppDispatch, useScreenSelector } from '../../../store/hooks';
import {
  getLineChecksum,
  getProposalAnalysis,
} from '../../../store/selectors/lineSelectors';
import { updateLine } from '../../../store/thunks/lineThunks';

export const CHART_VIEWS = ['now', 'proposal'] as const;
type ChartView = (typeof CHART_VIEWS)[number];

export type RebalancingDialogRequest =
  | { kind: 'delete' }
  | { kind: 'station'; stationId: string }
  | { kind: 'step'; item: WorkItem };

/** How the saved proposal relates to the line and to the assignment on screen. */
export type ProposalStatus =
  'none' | 'saved' | 'edited' | 'outdated' | 'otherMethod';

export interface RebalancingViewModel extends DialogState<RebalancingDialogRequest> {
  before: LineAnalysis;
  after: LineAnalysis;
  assignment: Assignment;
  moves: StepMove[];
  chartView: ChartView;
  noGain: NoGainExplanation | null;
  status: ProposalStatus;
  leaveGuard: LeaveGuard;
  setChartView(view: ChartView): void;
  showStation(stationId: string): void;
  findBest(): void;
  moveStep(item: WorkItem, stationId: string): void;
  lockStep(item: WorkItem, isLocked: boolean): void;
  saveProposal(): void;
  deleteProposal(): void;
  simulateProposal(): void;
}

export function useRebalancingViewModel(
  line: Line,
  before: LineAnalysis,
  options: DisplayOptions,
): RebalancingViewModel {
  const { clock } = usePlatform();
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const dialogState = useDialog<RebalancingDialogRequest>();
  const { openDialog, closeDialog } = dialogState;
  const isProposalCurrent = useScreenSelector(
    state => getProposalAnalysis(line, state.studies)?.isCurrent,
  );
  const [assignment, setAssignment] = useState<Assignment>(
    line.proposal ?? EMPTY_ASSIGNMENT,
  );
  const [chartView, setChartView] = useState<ChartView>('proposal');
  const [noGain, setNoGain] = useState<NoGainExplanation | null>(null);
  const isEdited = !areAssignmentsEqual(
    assignment,
    line.proposal ?? EMPTY_ASSIGNMENT,
  );

  const moves = useMemo(
    () => listMoves(before.elements, assignment),
    [before, assignment],
  );
  const after = useMemo(
    () =>
      analyzeLine(applyAssignment(before.elements, assignment), line.demand) ??
      before,
    [before, assignment, line.demand],
  );

  function getStatus(): ProposalStatus {
    if (isEdited) {
      return 'edited';
    }
    if (!line.proposal) {
      return 'none';
    }
    if (!isProposalCurrent) {
      return 'outdated';
    }
    return line.proposal.method === options.method ? 'saved' : 'otherMethod';
  }

  function changeAssignment(nextAssignment: Assignment): void {
    closeDialog();
    setAssignment(nextAssignment);
    setChartView('proposal');
    setNoGain(null);
  }

  return {
    ...dialogState,
    before,
    after,
    assignment,
    moves,
    chartView,
    noGain,
    status: getStatus(),
    leaveGuard: useLeaveGuard(isEdited),
    setChartView,
    showStation: useCallback(
      stationId => openDialog({ kind: 'station', stationId }),
      [openDialog],
    ),
    findBest: () => {
      const bestAssignment = findBestAssignment(before.elements, assignment);
      changeAssignment(bestAssignment);
      setNoGain(explainNoGain(before, bestAssignment));
    },
    moveStep: (item, stationId) =>
      changeAssignment(assignStep(assignment, item, stationId)),
    lockStep: (item, isLocked) =>
      changeAssignment(setStepLocked(assignment, item, isLocked)),
    saveProposal: () => {
      const proposal = {
        moves: Object.fromEntries(
          moves.map(move => [move.item.key, move.target.station.id]),
        ),
        lockedKeys: assignment.lockedKeys,
        method: options.method,
        savedAt: getIsoTimestamp(clock),
        lineChecksum: getLineChecksum(before.elements),
      };
      setAssignment(proposal);
      dispatch(updateLine(line.id, current => ({ ...current, proposal })));
    },
    deleteProposal: () => {
      changeAssignment(EMPTY_ASSIGNMENT);
      dispatch(
        updateLine(line.id, current => ({ ...current, proposal: undefined })),
      );
    },
    simulateProposal: () =>
      navigation.navigate('Simulation', {
        lineId: line.id,
        options,
        usesProposal: true,
      }),
  };
}
