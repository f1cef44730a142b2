import { configureStore, type Store } from '@reduxjs/toolkit';
import { type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';
import { useSession } from '../session/session-context.ts';
import { api, type StoreServices } from './api.ts';
import { draftsSlice } from './use-draft.ts';
import { outboxSlice } from './use-queued-command.ts';

function createStore(services: StoreServices): Store {
  return configureStore({
    reducer: {
      [api.reducerPath]: api.reducer,
      drafts: draftsSlice.reducer,
      outbox: outboxSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).concat(api.middleware),
    devTools: false,
  });
}

interface StoreProviderProps {
  profileId: string;
  children: ReactNode;
}

/** Gives one profile a store of its own. Key it by `profileId`. */
export function StoreProvider({ profileId, children }: StoreProviderProps): ReactNode {
  const session = useSession();
  const [store] = useState(() =>
    createStore({
      sendRequest: (request, headers) => session.sendAsProfile(profileId, request, headers),
    }),
  );
  return <Provider store={store}>{children}</Provider>;
}
