import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { descending } from 'd3-array';
import type { RecordingSession } from '../../domain/recording/types';
import { calculateStudyAccuracy } from '../../domain/statistics/cycleTotals';
import type { Method } from '../../domain/statistics/methods';
import {
  analyzeStudy,
  type StudyAnalysis,
} from '../../domain/statistics/studyAnalysis';
import { buildTimeTable } from '../../domain/statistics/timeTable';
import {
  findLatestMeasuredRevision,
  getLatestRevision,
  getRootStudyId,
  groupRevisions,
} from '../../domain/study/revisions';
import type { Study } from '../../domain/study/types';
import { toSearchKey } from '../../domain/text/normalizeText';
import type { RootState } from '../types';

type StudiesState = Pick<RootState, 'studies'>;

const NO_REVISIONS: Study[] = [];

// Documents are immutable, so each figure is calculated once for all screens and exports.
const getTimeTable = weakMapMemoize(buildTimeTable);

export const getStudyAccuracy = weakMapMemoize(calculateStudyAccuracy);

export const getStudyAnalysis = weakMapMemoize(
  (study: Study, method: Method): StudyAnalysis =>
    analyzeStudy(study, getTimeTable(study), method),
);

export function selectStudies(state: StudiesState): Record<string, Study> {
  return state.studies;
}

export function selectStudyById(
  state: StudiesState,
  studyId: string,
): Study | undefined {
  return state.studies[studyId];
}

const selectRevisionsByRootId = createSelector([selectStudies], studies =>
  groupRevisions(Object.values(studies)),
);

/** Returns all revisions of the study `studyId`, oldest first. */
export function selectRevisions(state: StudiesState, studyId: string): Study[] {
  const study = selectStudyById(state, studyId);
  return (
    (study && selectRevisionsByRootId(state).get(getRootStudyId(study))) ??
    NO_REVISIONS
  );
}

function getActivityTimestamp(revisions: Study[]): string {
  const study = getLatestRevision(revisions);
  return study.measuredAt ?? study.createdAt;
}

/** Returns the revisions of each study, the most recently used study first. */
export const selectRevisionGroups = createSelector(
  [selectRevisionsByRootId],
  revisionsByRootId =>
    [...revisionsByRootId.values()].sort((first, second) =>
      descending(getActivityTimestamp(first), getActivityTimestamp(second)),
    ),
);

export function selectRecordingSession({
  recording,
  studies,
}: RootState): RecordingSession | null {
  return recording && { recording, study: studies[recording.studyId] };
}

const getSearchKey = weakMapMemoize((study: Study): string =>
  toSearchKey(`${study.name} ${study.station}`),
);

/** Keeps the studies whose name or station contains every word of `query`. */
export function searchRevisionGroups(
  groups: Study[][],
  query: string,
): Study[][] {
  const words = toSearchKey(query)
    .split(' ')
    .filter(word => word !== '');
  return groups.filter(revisions =>
    words.every(word =>
      getSearchKey(getLatestRevision(revisions)).includes(word),
    ),
  );
}

/** Returns the latest revision with a complete cycle, if it is newer than the revision `studyId`. */
export function findNewerRevision(
  studies: Record<string, Study>,
  studyId: string,
): Study | undefined {
  const latestRevision = findLatestMeasuredRevision(
    selectRevisions({ studies }, studyId),
  );
  return latestRevision && latestRevision.revision > studies[studyId].revision
    ? latestRevision
    : undefined;
}
