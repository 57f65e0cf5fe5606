import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Appearance = 'system' | 'light' | 'dark';

const initialState: { appearance: Appearance } = { appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setAppearance(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
    resetPreferences: () => initialState,
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
  },
});

export const { setAppearance, resetPreferences } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;
