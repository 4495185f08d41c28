import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const offlineSlice = createSlice({
  name: 'offline',
  initialState: false,
  reducers: { offlineChanged: (_, { payload }: PayloadAction<boolean>) => payload },
});

export const { offlineChanged } = offlineSlice.actions;
