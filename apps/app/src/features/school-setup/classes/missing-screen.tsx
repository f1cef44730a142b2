import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { type Query, useIsFetching } from '../../../sync/use-query.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { LoadingState } from '../../../ui/loading-state.tsx';

/** Stands for the screen of a class or group that `query` has not delivered. */
export function MissingScreen({
  title,
  query,
}: {
  title: string;
  query: Query<unknown>;
}): ReactNode {
  const isFetching = useIsFetching(query);
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() =>
          isFetching ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={getErrorMessage({ code: 'not_found' })}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
