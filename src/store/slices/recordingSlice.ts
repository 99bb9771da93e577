import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Recording, RecordingSession } from '../../domain/recording/types';
import type { Study } from '../../domain/study/types';
import { dataReplaced } from './sharedActions';

/** Both actions carry the study too, so that it and the recording always change together. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState: null as Recording | null,
  reducers: {
    recordingUpdated: (_, { payload }: PayloadAction<RecordingSession>) =>
      payload.recording,
    recordingClosed: (_recording, _action: PayloadAction<{ study: Study }>) =>
      null,
  },
  extraReducers: builder => builder.addCase(dataReplaced, () => null),
});

export const { recordingUpdated, recordingClosed } = recordingSlice.actions;
