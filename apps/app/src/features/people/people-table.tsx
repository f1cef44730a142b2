import { type ListedPerson, PEOPLE_PAGE_SIZE, type PeoplePage } from '@sis/contract/people';
import { formatRosterName } from '@sis/rules/names';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Badge } from '../../ui/badge.tsx';
import { type DataColumn, DataTable } from '../../ui/data-table.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ListPager } from '../../ui/list-pager.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { InvitationBadge } from './invitation-badge.tsx';
import { usePeopleTexts } from './texts.ts';

interface PeopleTableProps {
  page: PeoplePage;
  onPageChange: (pageIndex: number) => void;
  /** Buttons in each row of the wide layout. On a phone the row opens the person instead. */
  actionColumn?: DataColumn<ListedPerson>;
}

function AccountBadge({ person }: { person: ListedPerson }): ReactNode {
  const t = usePeopleTexts();
  return person.isFormer && person.invitationState !== 'accepted' ? (
    <Badge label={t('former')} />
  ) : (
    <InvitationBadge state={person.invitationState} />
  );
}

export function PeopleTable({
  page: { people, pageIndex, totalCount },
  onPageChange,
  actionColumn,
}: PeopleTableProps): ReactNode {
  const t = usePeopleTexts();
  const roleTexts = useRoleTexts();
  const { navigate } = useNavigator();
  const hasRowButtons = useIsWideLayout() && actionColumn !== undefined;

  const columns: DataColumn<ListedPerson>[] = [
    { title: t('name'), flex: 2, renderCell: formatRosterName },
    { title: t('role'), flex: 1.3, renderCell: ({ role }) => roleTexts(role) },
    { title: t('class'), flex: 0.9, renderCell: ({ classNames }) => classNames.join(', ') },
    { title: t('email'), flex: 3.6, renderCell: ({ email }) => email ?? '—' },
    { title: t('account'), flex: 1.5, renderCell: (person) => <AccountBadge person={person} /> },
  ];

  return (
    <>
      <DataTable
        items={people}
        pageSize={PEOPLE_PAGE_SIZE}
        getKey={({ id }) => id}
        columns={actionColumn ? [...columns, actionColumn] : columns}
        getPhoneRow={(person) => ({
          title: formatRosterName(person),
          subtitle: joinParts(roleTexts(person.role), person.classNames.join(', ')),
          trailing: <AccountBadge person={person} />,
        })}
        onItemPress={hasRowButtons ? undefined : ({ id }) => navigate('Person', { userId: id })}
        emptyState={<EmptyState icon={Users} title={t('noMatches')} message={t('noMatchesHint')} />}
      />
      <ListPager
        pageIndex={pageIndex}
        pageSize={PEOPLE_PAGE_SIZE}
        totalCount={totalCount}
        onChange={onPageChange}
      />
    </>
  );
}
