import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api, type StoreServices } from './api.ts';
import { draftsSlice } from './drafts.ts';
import { outboxSlice } from './outbox-slice.ts';
import { readsSlice } from './reads-slice.ts';

const reducer = combineSlices(api, draftsSlice, outboxSlice, readsSlice);

export type StoreState = ReturnType<typeof reducer>;

export type ProfileStore = Store<StoreState> & {
  dispatch: ThunkDispatch<StoreState, StoreServices, UnknownAction>;
};

export function createStore(services: StoreServices): ProfileStore {
  return configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).concat(api.middleware),
    devTools: false,
  });
}
