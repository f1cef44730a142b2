import type { ReactNode } from 'react';
import { QueryView } from '../sync/query-view.tsx';
import type { Query } from '../sync/use-query.ts';
import { Screen } from './screen.tsx';

interface PendingScreenProps {
  title: string;
  query: Query<unknown>;
}

/** Shows the loading, failed or offline state of a screen that needs the data of `query`. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactNode {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
