import type { TimingOperation } from '../../domain/recording/types';
import { markVideo, undoVideoMark } from '../../domain/recording/videoMarks';
import type { Study } from '../../domain/study/types';
import { importVideoFile } from '../../platform/videoFiles';
import { createId } from '../createId';
import type { AppThunk } from '../types';
import {
  removeUnusedVideos,
  updateMeasuredAt,
  updateStudy,
} from './studyThunks';

function updateMarks(
  studyId: string,
  update: (study: Study) => Study,
): AppThunk<boolean> {
  return (dispatch, _, { platform, flushState }) => {
    const isChanged = dispatch(
      updateStudy(studyId, study =>
        updateMeasuredAt(study, update(study), platform.clock),
      ),
    );
    flushState();
    return isChanged;
  };
}

/** Applies `operation` at the frame `frameMs` and saves at once. Returns false if it is refused. */
export function setVideoMark(
  studyId: string,
  operation: TimingOperation,
  frameMs: number,
): AppThunk<boolean> {
  return updateMarks(studyId, study =>
    markVideo(study, operation, { atMs: frameMs, createId }),
  );
}

/** Returns the timestamp of the removed mark. */
export function removeVideoMark(studyId: string): AppThunk<number> {
  return (dispatch, getState) => {
    dispatch(updateMarks(studyId, undoVideoMark));
    return getState().studies[studyId].videoProgress?.positionMs ?? 0;
  };
}

/** Makes the picked file the video of the study, whose marks are kept. */
export function attachVideo(
  studyId: string,
  temporaryPath: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    const videoUri = await importVideoFile(
      platform.files,
      temporaryPath,
      createId(),
    );
    const previousStudies = Object.values(getState().studies);
    dispatch(updateStudy(studyId, study => ({ ...study, videoUri })));
    await dispatch(removeUnusedVideos(previousStudies));
  };
}
