import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StorageStatus } from '../types';

const initialState: StorageStatus = {
  hasWriteFailed: false,
  unreadableRowCount: 0,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    writeFinished: (
      status,
      { payload }: PayloadAction<{ isStored: boolean }>,
    ) => {
      status.hasWriteFailed = !payload.isStored;
    },
    unreadableRowsFound: (
      status,
      { payload: rowCount }: PayloadAction<number>,
    ) => {
      status.unreadableRowCount = rowCount;
    },
    unreadableRowsDismissed: status => {
      status.unreadableRowCount = 0;
    },
  },
});

export const { writeFinished, unreadableRowsFound, unreadableRowsDismissed } =
  storageStatusSlice.actions;
