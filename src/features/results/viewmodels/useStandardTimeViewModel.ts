import type { Method } from '../../../domain/statistics/methods';
import type { StudyAnalysis } from '../../../domain/statistics/studyAnalysis';
import { assessStep } from '../../../domain/study/study';
import type { Step, StepAssessment, Study } from '../../../domain/study/types';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useAppDispatch, useStudy } from '../../../store/hooks';
import { getStudyAnalysis } from '../../../store/selectors/studySelectors';
import { updateStudy } from '../../../store/thunks/studyThunks';

export type AllowanceFields = Pick<
  Study,
  'partsPerCycle' | 'allowancePercents'
>;
type StandardTimeDialogRequest =
  { kind: 'allowances' } | { kind: 'step'; step: Step };

interface StandardTimeViewModel extends DialogState<StandardTimeDialogRequest> {
  analysis: StudyAnalysis;
  saveAllowances(fields: AllowanceFields): void;
  saveAssessment(stepId: string, assessment: StepAssessment): void;
}

export function useStandardTimeViewModel(
  studyId: string,
  method: Method,
): StandardTimeViewModel {
  const dispatch = useAppDispatch();
  return {
    ...useDialog<StandardTimeDialogRequest>(),
    analysis: getStudyAnalysis(useStudy(studyId), method),
    saveAllowances: fields =>
      dispatch(updateStudy(studyId, study => ({ ...study, ...fields }))),
    saveAssessment: (stepId, assessment) =>
      dispatch(
        updateStudy(studyId, study => assessStep(study, stepId, assessment)),
      ),
  };
}
