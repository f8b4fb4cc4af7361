import {
  createSlice,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

export interface SnackbarContent {
  message: string;
  /** Pressing the button dispatches `action`. */
  button?: { label: string; action: UnknownAction };
}

interface SnackbarState {
  content: SnackbarContent | null;
}

const initialState: SnackbarState = { content: null };

export const snackbarSlice = createSlice({
  name: 'snackbar',
  initialState,
  reducers: {
    snackbarShown: (_state, { payload }: PayloadAction<SnackbarContent>) => ({
      content: payload,
    }),
    snackbarDismissed: () => initialState,
  },
  selectors: { selectSnackbar: state => state.content },
});

export const { snackbarShown, snackbarDismissed } = snackbarSlice.actions;
export const { selectSnackbar } = snackbarSlice.selectors;
