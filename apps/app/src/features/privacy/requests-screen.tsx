import { type DeletionRequest, listDeletionRequests } from '@sis/contract/privacy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useState } from 'react';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Badge } from '../../ui/badge.tsx';
import { DataTable } from '../../ui/data-table.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { RequestSheet } from './request-sheet.tsx';
import { usePrivacyTexts } from './texts.ts';

const STATE_TONES = { pending: 'warning', approved: 'success', rejected: 'neutral' } as const;

interface RequestTableProps {
  title: string;
  requests: DeletionRequest[];
  onSelect: (requestId: string) => void;
}

function RequestTable({ title, requests, onSelect }: RequestTableProps): ReactNode {
  const t = usePrivacyTexts();
  const roleTexts = useRoleTexts();
  const { formatDate } = useFormatters();
  const renderState = ({ state }: DeletionRequest): ReactNode => (
    <Badge tone={STATE_TONES[state]} label={t(state)} />
  );
  return (
    <DataTable
      title={title}
      items={requests}
      getKey={({ id }) => id}
      columns={[
        { title: t('name'), flex: 2, renderCell: ({ name }) => name },
        { title: t('role'), renderCell: ({ role }) => roleTexts(role) },
        { title: t('requestDate'), renderCell: ({ requestDate }) => formatDate(requestDate) },
        { title: t('state'), renderCell: renderState },
      ]}
      getPhoneRow={(request) => ({
        title: request.name,
        subtitle: joinParts(roleTexts(request.role), formatDate(request.requestDate)),
        trailing: renderState(request),
      })}
      onItemPress={({ id }) => onSelect(id)}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title={t('noRequests')}
          message={t('noRequestsHint')}
        />
      }
    />
  );
}

function RequestLists({ requests }: { requests: DeletionRequest[] }): ReactNode {
  const t = usePrivacyTexts();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedRequest = requests.find(({ id }) => id === selectedId);
  const decidedRequests = requests.filter(({ state }) => state !== 'pending').reverse();
  return (
    <>
      <RequestTable
        title={t('pendingRequests')}
        requests={requests.filter(({ state }) => state === 'pending')}
        onSelect={setSelectedId}
      />
      {decidedRequests.length > 0 && (
        <RequestTable
          title={t('decidedRequests')}
          requests={decidedRequests}
          onSelect={setSelectedId}
        />
      )}
      {selectedRequest && (
        <RequestSheet request={selectedRequest} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

export function RequestsSection(): ReactNode {
  const query = useQuery(listDeletionRequests, {});
  return (
    <QueryView query={query}>{({ requests }) => <RequestLists requests={requests} />}</QueryView>
  );
}

export function RequestsScreen(): ReactNode {
  const t = usePrivacyTexts();
  return (
    <Screen title={t('requests')}>
      <RequestsSection />
    </Screen>
  );
}
