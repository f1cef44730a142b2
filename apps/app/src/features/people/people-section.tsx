import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { RemovedTeacherBanner } from '../school-setup/subjects/removed-teacher-banner.tsx';
import { PeopleFilters, usePeopleFilter } from './people-filters.tsx';
import { PeopleTable } from './people-table.tsx';
import { NewPersonSheet } from './person-sheets.tsx';
import { usePeopleTexts } from './texts.ts';
import { usePeoplePage } from './use-people-page.ts';

const FORMER_PEOPLE = 'former';

export function PeopleSection(): ReactNode {
  const t = usePeopleTexts();
  const { navigate } = useNavigator();
  const [{ peopleRole }, setParams] = useScreenParams<'Admin'>();
  const [filter, setQuery] = usePeopleFilter();
  const { query, isStale, setPageIndex } = usePeoplePage({
    ...filter,
    scope: peopleRole === FORMER_PEOPLE ? 'former' : 'current',
  });
  const [isAdding, setIsAdding] = useState(false);
  const isFiltered = Boolean(peopleRole || filter.classId || filter.query);
  const isOnlyPerson = !isFiltered && !isStale && query.data?.totalCount === 1;

  return (
    <>
      <RemovedTeacherBanner />
      <PeopleFilters
        query={filter.query}
        onQueryChange={setQuery}
        extraRoleOptions={[{ value: FORMER_PEOPLE, label: t('formerPeople') }]}
        action={<Button icon={UserPlus} label={t('addPerson')} onPress={() => setIsAdding(true)} />}
      />
      {isOnlyPerson && (
        <Banner
          message={t('importHint')}
          action={
            <Button
              variant="card"
              label={t('importList')}
              onPress={() => setParams({ section: 'import' })}
            />
          }
        />
      )}
      <QueryView query={query}>
        {(page) => <PeopleTable page={page} onPageChange={setPageIndex} />}
      </QueryView>
      {isAdding && (
        <NewPersonSheet
          role={filter.role}
          classId={filter.classId}
          onCreated={(userId) => navigate('Person', { userId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
