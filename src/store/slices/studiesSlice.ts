import {
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { indexById } from '../../domain/collections';
import { relinkRevisions } from '../../domain/study/revisions';
import type { Study } from '../../domain/study/types';
import { recordingClosed, recordingUpdated } from './recordingSlice';
import { dataReplaced } from './sharedActions';

const initialState: Record<string, Study> = {};

export const studiesSlice = createSlice({
  name: 'studies',
  initialState,
  reducers: {
    studySaved: (studies, { payload: study }: PayloadAction<Study>) => {
      studies[study.id] = study;
    },
    studiesDeleted: (
      studies,
      { payload: studyIds }: PayloadAction<string[]>,
    ) => {
      const keptStudies = Object.values(original(studies) ?? studies).filter(
        study => !studyIds.includes(study.id),
      );
      return indexById(relinkRevisions(keptStudies));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataReplaced, (_, { payload }) => payload.studies)
      .addMatcher(
        isAnyOf(recordingUpdated, recordingClosed),
        (studies, { payload: { study } }) => {
          studies[study.id] = study;
        },
      ),
});

export const { studySaved, studiesDeleted } = studiesSlice.actions;
