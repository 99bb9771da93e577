import { useState } from 'react';
import { LIMITS } from '../../../domain/limits';
import type { LineAnalysis } from '../../../domain/line/lineAnalysis';
import type { ProcessStation } from '../../../domain/line/types';
import {
  buildLineModel,
  estimateSimulationSize,
} from '../../../domain/simulation/model';
import { simulateLine } from '../../../domain/simulation/simulateLine';
import type {
  Failure,
  SimRun,
  SimulationScenario,
} from '../../../domain/simulation/types';
import { getIsoTimestamp } from '../../../platform/clock';
import { usePlatform } from '../../../platform/PlatformContext';
import { runTask, type TaskOptions } from '../../../platform/scheduler';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useProgressJob } from '../../../shared/hooks/useProgressJob';
import { useLocalizer } from '../../../shared/i18n/LanguageContext';
import type { RouteParams } from '../../../shared/navigation/routes';
import {
  useLeaveGuard,
  type LeaveGuard,
} from '../../../shared/navigation/useLeaveGuard';
import { createId } from '../../../store/createId';
import {
  useAnalyzedLine,
  useAppDispatch,
  useScreenSelector,
  type AnalyzedLine,
} from '../../../store/hooks';
import {
  getLineChecksum,
  getProposalAnalysis,
  isSimRunCurrent,
  selectSimRuns,
} from '../../../store/selectors/lineSelectors';
import { selectStudies } from '../../../store/selectors/studySelectors';
import { simRunDeleted, simRunSaved } from '../../../store/slices/simRunsSlice';
import { useScenarioDraft, type ScenarioDraft } from './useScenarioDraft';

export type SimulationDialogRequest =
  | { kind: 'runs' }
  | { kind: 'deleteRun'; run: SimRun }
  | { kind: 'failure'; failureIndex: number };

export interface SimulationViewModel
  extends AnalyzedLine, DialogState<SimulationDialogRequest> {
  leaveGuard: LeaveGuard;
  isProposalOutdated: boolean;
  draft: ScenarioDraft;
  /** The process stations of the simulated line. */
  stations: ProcessStation[];
  hasProposal: boolean;
  usesProposal: boolean;
  runs: SimRun[];
  shownRun: SimRun | undefined;
  progress: number | null;
  runError: string | null;
  setUsesProposal(usesProposal: boolean): void;
  getStationName(stationId: string): string;
  findFailureError(failure: Failure): string | null;
  /** Replaces, appends or, with null, removes the failure at `failureIndex`. */
  setFailure(failureIndex: number, failure: Failure | null): void;
  isRunCurrent(run: SimRun): boolean;
  startRun(): void;
  cancelRun(): void;
  openRun(run: SimRun): void;
  deleteRun(run: SimRun): void;
}

export function useSimulationViewModel(
  params: RouteParams['Simulation'],
): SimulationViewModel {
  const {
    line,
    elements,
    analysis: lineAnalysis,
  } = useAnalyzedLine(params.lineId, params.options.method);
  const { t, describeLimit } = useLocalizer();
  const { clock } = usePlatform();
  const dispatch = useAppDispatch();
  const dialogState = useDialog<SimulationDialogRequest>();
  const { progress, startJob, cancelJob } = useProgressJob();
  const studies = useScreenSelector(selectStudies);
  const runs = useScreenSelector(state => selectSimRuns(state, line.id));
  const draft = useScenarioDraft(runs[0]);
  const [usesProposal, setUsesProposal] = useState(
    params.usesProposal ?? false,
  );
  const [shownRunId, setShownRunId] = useState(
    runs.find(run => run.usesProposal === usesProposal)?.id,
  );
  const [runError, setRunError] = useState<string | null>(null);

  const proposalAnalysis = usesProposal
    ? getProposalAnalysis(line, studies)
    : null;
  const analysis = proposalAnalysis?.after ?? lineAnalysis;
  const stations = analysis?.loads.map(load => load.station) ?? [];
  const hasUnsavedFailures =
    draft.failures.length > 0 &&
    runs.every(run => run.failures !== draft.failures);

  function findFailureError(failure: Failure): string | null {
    if (stations.every(station => station.id !== failure.stationId)) {
      return t('simulation.stationMissing');
    }
    return draft.periodH !== null && failure.startH >= draft.periodH
      ? t('simulation.startOutsidePeriod')
      : null;
  }

  async function simulateAndSave(
    simulatedLine: LineAnalysis,
    scenario: SimulationScenario,
    taskOptions: TaskOptions,
  ): Promise<void> {
    const run: SimRun = {
      ...scenario,
      id: createId(),
      lineId: line.id,
      createdAt: getIsoTimestamp(clock),
      method: proposalAnalysis?.proposal.method ?? params.options.method,
      usesProposal,
      lineChecksum: getLineChecksum(simulatedLine.elements),
      result: await runTask(simulateLine(simulatedLine, scenario), taskOptions),
    };
    dispatch(simRunSaved(run));
    setShownRunId(run.id);
  }

  function startRun(): void {
    const { periodH, failures } = draft;
    if (!analysis || periodH === null || failures.some(findFailureError)) {
      setRunError(t('simulation.fixInputs'));
    } else if (
      estimateSimulationSize(
        buildLineModel(analysis.elements, { periodH, failures }),
      ) > LIMITS.simulationSize
    ) {
      setRunError(describeLimit('simulationSize'));
    } else {
      setRunError(null);
      startJob(
        taskOptions =>
          simulateAndSave(analysis, { periodH, failures }, taskOptions),
        () => setRunError(t('simulation.runFailed')),
      );
    }
  }

  return {
    ...dialogState,
    line,
    elements,
    analysis,
    leaveGuard: useLeaveGuard(hasUnsavedFailures),
    isProposalOutdated: proposalAnalysis?.isCurrent === false,
    draft,
    stations,
    hasProposal: line.proposal !== undefined,
    usesProposal,
    runs,
    shownRun: runs.find(run => run.id === shownRunId),
    progress,
    runError,
    setUsesProposal,
    getStationName: stationId =>
      line.stations.find(({ id }) => id === stationId)?.name ??
      runs
        .flatMap(run => run.result.stations)
        .find(station => station.stationId === stationId)?.name ??
      t('line.station'),
    findFailureError,
    setFailure: (failureIndex, failure) => {
      setRunError(null);
      draft.changeFields({
        failures: [
          ...draft.failures.slice(0, failureIndex),
          ...(failure ? [failure] : []),
          ...draft.failures.slice(failureIndex + 1),
        ],
      });
    },
    isRunCurrent: run => isSimRunCurrent(run, line, studies),
    startRun,
    cancelRun: cancelJob,
    openRun: run => {
      dialogState.closeDialog();
      draft.loadScenario(run);
      setUsesProposal(run.usesProposal && line.proposal !== undefined);
      setShownRunId(run.id);
      setRunError(null);
    },
    deleteRun: run => {
      dialogState.closeDialog();
      dispatch(simRunDeleted(run.id));
    },
  };
}
