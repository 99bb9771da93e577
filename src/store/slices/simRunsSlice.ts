import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SimRun } from '../../domain/simulation/types';
import { lineDeleted } from './linesSlice';
import { dataReplaced } from './sharedActions';

const initialState: Record<string, SimRun> = {};

export const simRunsSlice = createSlice({
  name: 'simRuns',
  initialState,
  reducers: {
    simRunSaved: (runs, { payload: run }: PayloadAction<SimRun>) => {
      runs[run.id] = run;
    },
    simRunDeleted: (runs, { payload: runId }: PayloadAction<string>) => {
      delete runs[runId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dataReplaced, (_, { payload }) => payload.simRuns)
      .addCase(lineDeleted, (runs, { payload: lineId }) => {
        for (const run of Object.values(runs)) {
          if (run.lineId === lineId) {
            delete runs[run.id];
          }
        }
      }),
});

export const { simRunSaved, simRunDeleted } = simRunsSlice.actions;
