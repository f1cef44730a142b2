import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../i18n/common-texts.ts';
import { getErrorMessage } from '../i18n/error-texts.ts';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { LoadingState } from '../ui/loading-state.tsx';
import { type Query, useIsFetching } from './use-query.ts';

interface QueryViewProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

function RetryButton({ query }: { query: Query<unknown> }): ReactNode {
  const t = useCommonTexts();
  const isFetching = useIsFetching(query);
  return <Button variant="soft" label={t('retry')} isBusy={isFetching} onPress={query.refetch} />;
}

/** Renders a query's data, or its loading, failed or offline state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const t = useCommonTexts();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return <LoadingState />;
  }
  const isOffline = query.error.status === 0;
  return (
    <EmptyState
      icon={isOffline ? CloudOff : CircleAlert}
      tone={isOffline ? 'neutral' : 'danger'}
      title={t('loadFailed')}
      message={getErrorMessage(query.error)}
      action={<RetryButton query={query} />}
    />
  );
}
