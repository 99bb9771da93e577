import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createDefaultSettings, type Settings } from '../../domain/settings';
import { dataReplaced } from './sharedActions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings('en'),
  reducers: {
    settingsChanged: (
      settings,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...settings, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(dataReplaced, (_, { payload }) => payload.settings),
});

export const { settingsChanged } = settingsSlice.actions;
