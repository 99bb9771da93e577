import { useCallback } from 'react';
import type { Demand, Station } from '../../../domain/line/types';
import type { DisplayOptions } from '../../../domain/settings';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import {
  useAnalyzedLine,
  useAppDispatch,
  useDisplayOptions,
  type AnalyzedLine,
} from '../../../store/hooks';
import { updateLine } from '../../../store/thunks/lineThunks';

type AnalysisDialogRequest =
  { kind: 'unit' | 'demand' } | { kind: 'station'; stationId: string };

interface LineAnalysisViewModel
  extends AnalyzedLine, DialogState<AnalysisDialogRequest> {
  options: DisplayOptions;
  setOptions(options: DisplayOptions): void;
  showStation(stationId: string): void;
  editStation(station: Station): void;
  saveDemand(demand: Demand | undefined): void;
  showSimulation(): void;
  showRebalancing(): void;
  exportLine(): void;
}

export function useLineAnalysisViewModel(
  lineId: string,
): LineAnalysisViewModel {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const dialogState = useDialog<AnalysisDialogRequest>();
  const { openDialog } = dialogState;
  const [options, setOptions] = useDisplayOptions();
  return {
    ...useAnalyzedLine(lineId, options.method),
    ...dialogState,
    options,
    setOptions,
    showStation: useCallback(
      stationId => openDialog({ kind: 'station', stationId }),
      [openDialog],
    ),
    editStation: ({ id, kind }) =>
      navigation.navigate('StationEditor', { lineId, kind, stationId: id }),
    saveDemand: demand => {
      dialogState.closeDialog();
      dispatch(updateLine(lineId, line => ({ ...line, demand })));
    },
    showSimulation: () =>
      navigation.navigate('Simulation', { lineId, options }),
    showRebalancing: () =>
      navigation.navigate('Rebalancing', { lineId, options }),
    exportLine: () =>
      navigation.navigate('Export', {
        subject: { kind: 'line', id: lineId },
        options,
      }),
  };
}
