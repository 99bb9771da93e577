import { useMemo, useState } from 'react';
import {
  compareRevisions,
  type RevisionComparison,
} from '../../../domain/statistics/compareRevisions';
import type { Method } from '../../../domain/statistics/methods';
import type { Study } from '../../../domain/study/types';
import { useDialog, type DialogState } from '../../../shared/hooks/useDialog';
import { useScreenSelector } from '../../../store/hooks';
import {
  getStudyAnalysis,
  selectRevisions,
} from '../../../store/selectors/studySelectors';

export const COMPARISON_SIDES = ['before', 'after'] as const;
type ComparisonSide = (typeof COMPARISON_SIDES)[number];

interface RevisionComparisonViewModel extends DialogState<ComparisonSide> {
  revisions: Study[];
  selection: Record<ComparisonSide, Study>;
  comparison: RevisionComparison;
  selectRevision(side: ComparisonSide, revision: Study): void;
}

/** Starts with the revision `studyId` and the one before it, or with the first two. */
function getInitialSelection(
  revisions: Study[],
  studyId: string,
): Record<ComparisonSide, Study> {
  const afterIndex = Math.max(
    1,
    revisions.findIndex(({ id }) => id === studyId),
  );
  return {
    before: revisions[afterIndex - 1],
    after: revisions[afterIndex] ?? revisions[0],
  };
}

export function useRevisionComparisonViewModel(
  studyId: string,
  method: Method,
): RevisionComparisonViewModel {
  const dialogState = useDialog<ComparisonSide>();
  const revisions = useScreenSelector(state => selectRevisions(state, studyId));
  const [selection, setSelection] = useState(() =>
    getInitialSelection(revisions, studyId),
  );
  return {
    ...dialogState,
    revisions,
    selection,
    comparison: useMemo(
      () =>
        compareRevisions(
          getStudyAnalysis(selection.before, method),
          getStudyAnalysis(selection.after, method),
        ),
      [selection, method],
    ),
    selectRevision: (side, revision) => {
      dialogState.closeDialog();
      setSelection({ ...selection, [side]: revision });
    },
  };
}
