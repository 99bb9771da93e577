import { useCallback, useState } from 'react';
import type { Line } from '../../../domain/line/types';
import type { DisplayOptions } from '../../../domain/settings';
import type { Accuracy } from '../../../domain/statistics/accuracy';
import type { StudyAnalysis } from '../../../domain/statistics/studyAnalysis';
import type { Study } from '../../../domain/study/types';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { getMeasuringRoute } from '../../../shared/navigation/routes';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import {
  useAppDispatch,
  useDisplayOptions,
  useScreenSelector,
  useStudy,
} from '../../../store/hooks';
import { selectLines } from '../../../store/selectors/lineSelectors';
import {
  getStudyAccuracy,
  getStudyAnalysis,
  selectRevisions,
} from '../../../store/selectors/studySelectors';
import {
  addRevision,
  deleteStudies,
  updateStudy,
} from '../../../store/thunks/studyThunks';
import type { ResultsDialogRequest } from '../types/resultsDialog';

export const RESULT_TABS = ['steps', 'cycles', 'interruptions'] as const;
export type ResultTab = (typeof RESULT_TABS)[number];

export interface StudyResultsViewModel extends DialogState<ResultsDialogRequest> {
  study: Study;
  analysis: StudyAnalysis;
  accuracy: Accuracy | null;
  revisions: Study[];
  lines: Line[];
  options: DisplayOptions;
  tab: ResultTab;
  setOptions(options: DisplayOptions): void;
  setTab(tab: ResultTab): void;
  changeStudy(update: (study: Study) => Study): void;
  measureStudy(): void;
  editStudy(): void;
  showFrame(timeId: string): void;
  showStandardTime(): void;
  compareRevisions(): void;
  exportStudy(): void;
  createRevision(): void;
  openRevision(studyId: string): void;
  deleteRevisions(studyIds: string[]): void;
}

export function useStudyResultsViewModel(
  studyId: string,
): StudyResultsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const dialogState = useDialog<ResultsDialogRequest>();
  const study = useStudy(studyId);
  const revisions = useScreenSelector(state => selectRevisions(state, studyId));
  const [options, setOptions] = useDisplayOptions();
  const [tab, setTab] = useState<ResultTab>('steps');

  function openRevision(revisionId: string): void {
    dialogState.closeDialog();
    navigation.setParams({ studyId: revisionId });
  }

  return {
    ...dialogState,
    study,
    analysis: getStudyAnalysis(study, options.method),
    accuracy: getStudyAccuracy(study),
    revisions,
    lines: useScreenSelector(selectLines),
    options,
    tab,
    setOptions,
    setTab,
    changeStudy: useCallback(
      update => dispatch(updateStudy(studyId, update)),
      [dispatch, studyId],
    ),
    measureStudy: () =>
      navigation.navigate(getMeasuringRoute(study), { studyId }),
    editStudy: () => navigation.navigate('StudyEditor', { studyId }),
    showFrame: timeId =>
      navigation.navigate('BoundaryEditor', { studyId, timeId }),
    showStandardTime: () =>
      navigation.navigate('StandardTime', { studyId, options }),
    compareRevisions: () =>
      navigation.navigate('RevisionComparison', { studyId, options }),
    exportStudy: () =>
      navigation.navigate('Export', {
        subject: { kind: 'study', id: studyId },
        options,
      }),
    createRevision: () => openRevision(dispatch(addRevision(studyId)).id),
    openRevision,
    deleteRevisions: deletedIds => {
      const remainingRevision = revisions
        .filter(({ id }) => !deletedIds.includes(id))
        .at(-1);
      if (remainingRevision) {
        openRevision(
          deletedIds.includes(studyId) ? remainingRevision.id : studyId,
        );
      } else {
        navigation.goBack();
      }
      dispatch(deleteStudies(deletedIds));
    },
  };
}
