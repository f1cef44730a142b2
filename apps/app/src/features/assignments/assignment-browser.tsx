import { type ReactNode, useEffect } from 'react';
import { useNavigator } from '../../shell/navigation.ts';
import { useIsFetching } from '../../sync/use-query.ts';
import { ListDetail } from '../../ui/list-detail.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { AssignmentPages, type ListSource, usePage } from './assignment-pages.tsx';

interface AssignmentBrowserProps {
  source: ListSource;
  filters: ReactNode;
  emptyState: ReactNode;
  selectedId: string | undefined;
  onSelect: (assignmentId: string) => void;
  renderDetail: (assignmentId: string) => ReactNode;
}

/** A list of assignments. The wide layout shows the selected one beside it, and scrolls by itself. */
export function AssignmentBrowser({
  source,
  filters,
  emptyState,
  selectedId,
  onSelect,
  renderDetail,
}: AssignmentBrowserProps): ReactNode {
  const isWideLayout = useIsWideLayout();
  const { navigate } = useNavigator();
  const firstPage = usePage(source);
  const isFetching = useIsFetching(firstPage);
  const defaultId =
    isWideLayout && !selectedId && !isFetching && firstPage.data?.assignments[0]?.id;

  // Stores the default selection, so that the detail stays open when its row leaves the list.
  useEffect(() => {
    if (defaultId) {
      onSelect(defaultId);
    }
  }, [defaultId, onSelect]);

  const list =
    firstPage.data?.assignments.length === 0 ? (
      emptyState
    ) : (
      <AssignmentPages
        key={JSON.stringify(source.input)}
        source={source}
        selectedId={isWideLayout ? selectedId : undefined}
        onOpen={
          isWideLayout ? onSelect : (assignmentId) => navigate('Assignment', { assignmentId })
        }
      />
    );

  return (
    <ListDetail
      filters={filters}
      list={list}
      selectedId={selectedId}
      detail={selectedId ? renderDetail(selectedId) : null}
    />
  );
}
