import { createAction } from '@reduxjs/toolkit';
import type { UserData } from '../types';

export const dataReplaced = createAction<UserData>('data/replaced');
