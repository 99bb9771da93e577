import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { detachStudies, usesAnyStudy } from '../../domain/line/editLine';
import type { Line } from '../../domain/line/types';
import { dataReplaced } from './sharedActions';
import { studiesDeleted } from './studiesSlice';

const initialState: Record<string, Line> = {};

export const linesSlice = createSlice({
  name: 'lines',
  initialState,
  reducers: {
    lineSaved: (lines, { payload: line }: PayloadAction<Line>) => {
      lines[line.id] = line;
    },
    lineDeleted: (lines, { payload: lineId }: PayloadAction<string>) => {
      delete lines[lineId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataReplaced, (_, { payload }) => payload.lines)
      .addCase(studiesDeleted, (lines, { payload: studyIds }) => {
        for (const line of Object.values(lines)) {
          if (usesAnyStudy(line, studyIds)) {
            lines[line.id] = detachStudies(line, studyIds);
          }
        }
      }),
});

export const { lineSaved, lineDeleted } = linesSlice.actions;
