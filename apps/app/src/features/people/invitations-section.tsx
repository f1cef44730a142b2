import { INVITATION_LIFETIME_DAYS } from '@sis/contract/accounts';
import {
  INVITATION_STATES,
  type InvitationState,
  type ListedPerson,
  type PeopleFilter,
  type PeoplePage,
  UNINVITED_STATES,
} from '@sis/contract/people';
import { invitePeople } from '@sis/contract/people-invitations';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useMutation } from '../../sync/use-mutation.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { Text } from '../../ui/text.tsx';
import { showToast } from '../../ui/toast.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { InvitationButtons } from './invitation-buttons.tsx';
import { useInvitationTexts } from './invitation-texts.ts';
import { FilterPill, PeopleFilters, usePeopleFilter } from './people-filters.tsx';
import { PeopleTable } from './people-table.tsx';
import { useDeliveryPolling } from './use-delivery-polling.ts';
import { usePeoplePage } from './use-people-page.ts';

const TILE_PAIR_STYLE = { flexGrow: 1, flexBasis: 300 };

function countPeople(page: PeoplePage | undefined, states: readonly InvitationState[]): number {
  return (page?.invitationCounts ?? [])
    .filter(({ state }) => states.includes(state))
    .reduce((sum, { count }) => sum + count, 0);
}

function InvitationSummary({ page }: { page: PeoplePage }): ReactNode {
  const t = useInvitationTexts();
  const [, setParams] = useScreenParams<'Admin'>();
  const queuedCount = countPeople(page, ['queued']);
  const pendingCount = countPeople(page, ['queued', 'sent']);
  const failedCount = countPeople(page, ['mailFailed', 'expired']);
  const progressLabel = t('sendingProgress', { remaining: queuedCount });
  return (
    <>
      <Row wrap gap={12} align="stretch">
        <Row gap={12} align="stretch" style={TILE_PAIR_STYLE}>
          <StatTile
            label={t('accepted')}
            value={t('share', {
              part: countPeople(page, ['accepted']),
              total: countPeople(page, INVITATION_STATES),
            })}
          />
          <StatTile label={t('awaiting')} value={pendingCount} />
        </Row>
        <Row gap={12} align="stretch" style={TILE_PAIR_STYLE}>
          <StatTile label={t('none')} value={countPeople(page, ['none'])} />
          <StatTile
            label={t('failedOrExpired')}
            value={failedCount}
            color={failedCount > 0 ? 'danger' : undefined}
          />
        </Row>
      </Row>
      {queuedCount > 0 && (
        <Card>
          <Text>{progressLabel}</Text>
          <ProgressBar label={progressLabel} fraction={1 - queuedCount / pendingCount} />
        </Card>
      )}
      {countPeople(page, ['mailFailed']) > 0 && (
        <Banner
          tone="danger"
          message={t('mailFailedHint')}
          action={
            <Button
              variant="card"
              tone="danger"
              label={t('show')}
              onPress={() => setParams({ invitationState: 'mailFailed' })}
            />
          }
        />
      )}
    </>
  );
}

interface InviteAllButtonProps {
  filter: PeopleFilter;
  page: PeoplePage | undefined;
  disabled: boolean;
}

function InviteAllButton({ filter, page, disabled }: InviteAllButtonProps): ReactNode {
  const t = useInvitationTexts();
  const runConfirmedAction = useConfirmedAction();
  const { mutate, isPending } = useMutation(invitePeople);
  const states = filter.invitationState ? [filter.invitationState] : UNINVITED_STATES;
  const count = countPeople(
    page,
    states.filter((state) => state !== 'accepted' && state !== 'noEmail'),
  );

  function confirmInvitations(): Promise<void> {
    return runConfirmedAction({
      label: t('send'),
      title: t('inviteAllTitle', { count }),
      message: t('inviteAllMessage', { days: INVITATION_LIFETIME_DAYS }),
      async run() {
        const { invitedCount } = await mutate(filter);
        showToast(t('invited', { count: invitedCount }));
      },
    });
  }

  return (
    <Button
      icon={Send}
      label={t(states.includes('none') ? 'inviteAll' : 'resendAll', { total: count })}
      disabled={disabled || count === 0}
      isBusy={isPending}
      onPress={confirmInvitations}
    />
  );
}

function RowActions({ person }: { person: ListedPerson }): ReactNode {
  const common = useCommonTexts();
  const { navigate } = useNavigator();
  if (person.invitationState === 'noEmail') {
    return (
      <Button
        variant="plain"
        label={common('edit')}
        style={{ marginVertical: -6, marginLeft: -16 }}
        onPress={() => navigate('Person', { userId: person.id })}
      />
    );
  }
  return <InvitationButtons person={person} isCompact />;
}

export function InvitationsSection(): ReactNode {
  const t = useInvitationTexts();
  const [params] = useScreenParams<'Admin'>();
  const [peopleFilter, setQuery] = usePeopleFilter();
  const filter = {
    ...peopleFilter,
    invitationState: INVITATION_STATES.find((state) => state === params.invitationState),
  };
  const { query, isStale, setPageIndex } = usePeoplePage(filter);
  useDeliveryPolling(countPeople(query.data, ['queued']) > 0, query.refetch);

  return (
    <>
      {query.data && <InvitationSummary page={query.data} />}
      <PeopleFilters
        query={filter.query}
        onQueryChange={setQuery}
        action={<InviteAllButton filter={filter} page={query.data} disabled={isStale} />}
      >
        <FilterPill
          paramName="invitationState"
          label={t('state')}
          anyLabel={t('allStates')}
          options={INVITATION_STATES.map((state) => ({ value: state, label: t(state) }))}
        />
      </PeopleFilters>
      <QueryView query={query}>
        {(page) => (
          <PeopleTable
            page={page}
            onPageChange={setPageIndex}
            actionColumn={{
              title: t('actions'),
              flex: 2.1,
              renderCell: (person) => <RowActions person={person} />,
            }}
          />
        )}
      </QueryView>
    </>
  );
}
