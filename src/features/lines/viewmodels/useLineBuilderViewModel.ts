import { LIMITS } from '../../../domain/limits';
import { moveStation, saveStation } from '../../../domain/line/editLine';
import type { LineElement } from '../../../domain/line/elements';
import type { Station, StationKind } from '../../../domain/line/types';
import type { DisplayOptions } from '../../../domain/settings';
import type { Study } from '../../../domain/study/types';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { createId } from '../../../store/createId';
import {
  useAnalyzedLine,
  useAppDispatch,
  useScreenSelector,
  useSettings,
  type AnalyzedLine,
} from '../../../store/hooks';
import {
  findNewerRevision,
  selectStudies,
} from '../../../store/selectors/studySelectors';
import { deleteLine, updateLine } from '../../../store/thunks/lineThunks';

export type BuilderDialogRequest =
  | { kind: 'menu' | 'rename' | 'delete' | 'stationKind' | 'study' }
  | { kind: 'reorder'; stationId: string };

export interface LineBuilderViewModel
  extends AnalyzedLine, DialogState<BuilderDialogRequest> {
  options: DisplayOptions;
  canAddStation: boolean;
  getNewerRevision(element: LineElement): Study | undefined;
  addStation(kind: StationKind): void;
  addStudyStation(study: Study): void;
  assignStudy(station: Station, study: Study): void;
  editStation(station: Station): void;
  reorderStation(fromIndex: number, toIndex: number): void;
  renameLine(name: string): void;
  removeLine(deletesSampleStudies: boolean): void;
  showAnalysis(): void;
  showSimulation(): void;
  exportLine(): void;
}

export function useLineBuilderViewModel(lineId: string): LineBuilderViewModel {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const dialogState = useDialog<BuilderDialogRequest>();
  const { method, unit } = useSettings();
  const options = { method, unit };
  const analyzedLine = useAnalyzedLine(lineId, method);
  const studies = useScreenSelector(selectStudies);
  const { stations } = analyzedLine.line;

  function storeStation(station: Station): void {
    dispatch(updateLine(lineId, line => saveStation(line, station)));
  }

  return {
    ...analyzedLine,
    ...dialogState,
    options,
    canAddStation: stations.length < LIMITS.stationCount,
    getNewerRevision: ({ station }) =>
      station.kind === 'study' && station.studyId
        ? findNewerRevision(studies, station.studyId)
        : undefined,
    addStation: kind =>
      kind === 'study'
        ? dialogState.openDialog({ kind: 'study' })
        : navigation.navigate('StationEditor', { lineId, kind }),
    addStudyStation: study =>
      storeStation({
        id: createId(),
        order: stations.length,
        kind: 'study',
        name: study.name,
        studyId: study.id,
        parallel: 1,
        plannedStops: [],
      }),
    assignStudy: (station, study) =>
      station.kind === 'study' &&
      storeStation({ ...station, studyId: study.id }),
    editStation: ({ id, kind }) =>
      navigation.navigate('StationEditor', { lineId, kind, stationId: id }),
    reorderStation: (fromIndex, toIndex) =>
      dispatch(
        updateLine(lineId, line => moveStation(line, fromIndex, toIndex)),
      ),
    renameLine: name =>
      dispatch(updateLine(lineId, line => ({ ...line, name }))),
    removeLine: deletesSampleStudies => {
      navigation.goBack();
      dispatch(deleteLine(analyzedLine.line, deletesSampleStudies));
    },
    showAnalysis: () => navigation.navigate('LineAnalysis', { lineId }),
    showSimulation: () =>
      navigation.navigate('Simulation', { lineId, options }),
    exportLine: () =>
      navigation.navigate('Export', {
        subject: { kind: 'line', id: lineId },
        options,
      }),
  };
}
