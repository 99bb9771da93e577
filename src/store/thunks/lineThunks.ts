import { getStudyIds } from '../../domain/line/editLine';
import type { Line } from '../../domain/line/types';
import { getIsoTimestamp } from '../../platform/clock';
import { createId } from '../createId';
import { selectLineById } from '../selectors/lineSelectors';
import { lineDeleted, lineSaved } from '../slices/linesSlice';
import type { AppThunk } from '../types';
import { deleteStudies } from './studyThunks';

export function addLine(name: string): AppThunk<Line> {
  return (dispatch, _, { platform }) => {
    const line = {
      id: createId(),
      name,
      createdAt: getIsoTimestamp(platform.clock),
      stations: [],
    };
    dispatch(lineSaved(line));
    return line;
  };
}

/** Applies the domain function `update` to a line. */
export function updateLine(
  lineId: string,
  update: (line: Line) => Line,
): AppThunk {
  return (dispatch, getState) => {
    const line = selectLineById(getState(), lineId);
    if (line) {
      dispatch(lineSaved(update(line)));
    }
  };
}

/** A sample study that another line uses is never deleted with its line. */
export function deleteLine(
  line: Line,
  deletesSampleStudies: boolean,
): AppThunk {
  return (dispatch, getState) => {
    dispatch(lineDeleted(line.id));
    if (deletesSampleStudies && line.sampleStudyIds) {
      const usedIds = new Set(
        Object.values(getState().lines).flatMap(getStudyIds),
      );
      dispatch(
        deleteStudies(
          line.sampleStudyIds.filter(studyId => !usedIds.has(studyId)),
        ),
      );
    }
  };
}
