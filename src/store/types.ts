import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Database } from '../library/database';
import type { Services } from '../services/types';
import type { RecordStore } from './recordStore';
import type { rootReducer } from './rootReducer';

/** The `extra` argument of thunks, listeners and query functions. */
export interface StoreServices extends Services {
  database: Database;
  draftRecords: RecordStore;
  settingsRecords: RecordStore;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  StoreServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreServices,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreServices
>;
