import { createRevision } from '../../domain/study/revisions';
import type { Study } from '../../domain/study/types';
import { getIsoTimestamp } from '../../platform/clock';
import type { Clock } from '../../platform/types';
import { getVideoPath } from '../../platform/videoFiles';
import { createId } from '../createId';
import { selectRevisions, selectStudyById } from '../selectors/studySelectors';
import { studiesDeleted, studySaved } from '../slices/studiesSlice';
import type { AppThunk } from '../types';

/** Sets `measuredAt` of `next` if a recorder has changed the cycles of `previous`. */
export function updateMeasuredAt(
  previous: Study,
  next: Study,
  clock: Clock,
): Study {
  if (next.cycles === previous.cycles) {
    return next;
  }
  return {
    ...next,
    measuredAt: next.cycles.length > 0 ? getIsoTimestamp(clock) : null,
  };
}

/** Applies the domain function `update` to a study. Returns whether the study changed. */
export function updateStudy(
  studyId: string,
  update: (study: Study) => Study,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const study = selectStudyById(getState(), studyId);
    const nextStudy = study && update(study);
    if (!nextStudy || nextStudy === study) {
      return false;
    }
    dispatch(studySaved(nextStudy));
    return true;
  };
}

export function addRevision(studyId: string): AppThunk<Study> {
  return (dispatch, getState, { platform }) => {
    const revision = createRevision(
      selectRevisions(getState(), studyId),
      createId(),
      getIsoTimestamp(platform.clock),
    );
    dispatch(studySaved(revision));
    return revision;
  };
}

/** Once the current state is stored, removes each video of `previousStudies` that no study uses. */
export function removeUnusedVideos(
  previousStudies: Study[],
): AppThunk<Promise<void>> {
  return async (_, getState, { platform: { files }, flushState }) => {
    if (!(await flushState())) {
      return;
    }
    const usedUris = new Set(
      Object.values(getState().studies).map(study => study.videoUri),
    );
    const unusedUris = previousStudies.flatMap(({ videoUri }) =>
      videoUri && !usedUris.has(videoUri) ? [videoUri] : [],
    );
    await Promise.allSettled(
      unusedUris.map(videoUri =>
        files.removePath(getVideoPath(files, videoUri)),
      ),
    );
  };
}

export function deleteStudies(studyIds: string[]): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const previousStudies = Object.values(getState().studies);
    dispatch(studiesDeleted(studyIds));
    return dispatch(removeUnusedVideos(previousStudies));
  };
}
