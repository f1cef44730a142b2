import { listStudentHistory } from '@sis/contract/overview';
import type { Input } from '@sis/contract/route';
import FileClock from 'lucide-react-native/icons/file-clock';
import { type ReactNode, useState } from 'react';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Button } from '../../../ui/button.tsx';
import { ListCard } from '../../../ui/card.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Row } from '../../../ui/layout.tsx';
import { SelectPill } from '../../../ui/select.tsx';
import { HistoryRow } from './history-row.tsx';
import { useHistoryTexts } from './texts.ts';

const FILTERS = ['all', 'corrections'] as const;

/** Renders one page and, on request, the pages after it. */
function HistoryPages(input: Input<typeof listStudentHistory>): ReactNode {
  const t = useHistoryTexts();
  const query = useQuery(listStudentHistory, input);
  const [showsOlder, setShowsOlder] = useState(false);
  if (query.data?.entries.length === 0) {
    return <EmptyState icon={FileClock} title={t('noChanges')} message={t('noChangesHint')} />;
  }
  return (
    <QueryView query={query}>
      {({ entries, nextBeforeId }) => (
        <>
          <ListCard>
            {entries.map((entry) => (
              <HistoryRow key={entry.id} entry={entry} />
            ))}
          </ListCard>
          {nextBeforeId !== null &&
            (showsOlder ? (
              <HistoryPages {...input} beforeId={nextBeforeId} />
            ) : (
              <Button variant="soft" label={t('older')} onPress={() => setShowsOlder(true)} />
            ))}
        </>
      )}
    </QueryView>
  );
}

export function StudentHistory({ studentId }: { studentId: string }): ReactNode {
  const t = useHistoryTexts();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  return (
    <>
      <Row>
        <SelectPill
          label={t('filter')}
          options={FILTERS.map((value) => ({ value, label: t(value) }))}
          value={filter}
          onChange={(value) => setFilter(value)}
        />
      </Row>
      <HistoryPages
        key={filter}
        studentId={studentId}
        isCorrectionOnly={filter === 'corrections'}
      />
    </>
  );
}
