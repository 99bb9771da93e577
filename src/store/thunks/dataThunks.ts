import type { Line } from '../../domain/line/types';
import { createSample } from '../../domain/sample/createSample';
import type { SampleTexts } from '../../domain/sample/sampleStudies';
import { createId } from '../createId';
import { lineSaved } from '../slices/linesSlice';
import { dataReplaced } from '../slices/sharedActions';
import { studySaved } from '../slices/studiesSlice';
import type { AppThunk, UserData } from '../types';
import { removeUnusedVideos } from './studyThunks';

/** Writes all pending changes now, and resolves to whether they are stored. */
export function saveState(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { flushState }) => flushState();
}

/** Replaces all data, or none if it cannot be stored. Resolves to whether it was replaced. */
export function replaceData(data: UserData): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { flushState }) => {
    const previousData: UserData = getState();
    dispatch(dataReplaced(data));
    if (!(await flushState())) {
      dispatch(dataReplaced(previousData));
      await flushState();
      return false;
    }
    await dispatch(removeUnusedVideos(Object.values(previousData.studies)));
    return true;
  };
}

export function addSampleLine(texts: SampleTexts): AppThunk<Line> {
  return (dispatch, _, { platform }) => {
    const { line, studies } = createSample(
      texts,
      platform.clock.readTime().wallMs,
      createId,
    );
    studies.forEach(study => dispatch(studySaved(study)));
    dispatch(lineSaved(line));
    return line;
  };
}
