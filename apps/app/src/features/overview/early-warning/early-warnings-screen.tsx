import { getDirectory } from '@sis/contract/directory';
import { listEarlyWarnings, WARNED_STUDENTS_PER_PAGE } from '@sis/contract/overview';
import type { Input } from '@sis/contract/route';
import { EARLY_WARNING_KINDS } from '@sis/rules/early-warning';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { SemesterSwitcher, useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Row } from '../../../ui/layout.tsx';
import { ListPager } from '../../../ui/list-pager.tsx';
import { SelectPill } from '../../../ui/select.tsx';
import { useOverviewTexts } from '../texts.ts';
import { useEarlyWarningTexts } from './texts.ts';
import { KindFilter, StudentWarnings } from './warning-cards.tsx';

function WarningList({ filter }: { filter: Input<typeof listEarlyWarnings> }): ReactNode {
  const t = useEarlyWarningTexts();
  const [, setParams] = useScreenParams<'EarlyWarnings'>();
  const [requestedPageIndex, setPageIndex] = useState(0);
  const query = useQuery(listEarlyWarnings, { ...filter, pageIndex: requestedPageIndex });
  return (
    <QueryView query={query}>
      {({ students, studentCounts, pageIndex, totalCount }) => (
        <>
          <KindFilter
            studentCounts={studentCounts}
            selectedKind={filter.kind}
            onChange={(kind) => setParams({ kind })}
          />
          {students.length === 0 && (
            <EmptyState
              icon={Check}
              tone="success"
              title={t('noWarnings')}
              message={filter.kind ? undefined : t('noWarningsHint')}
            />
          )}
          {students.map((student) => (
            <StudentWarnings key={student.id} student={student} semesterId={filter.semesterId} />
          ))}
          <ListPager
            pageIndex={pageIndex}
            pageSize={WARNED_STUDENTS_PER_PAGE}
            totalCount={totalCount}
            onChange={setPageIndex}
          />
        </>
      )}
    </QueryView>
  );
}

export function EarlyWarningsScreen(): ReactNode {
  const t = useEarlyWarningTexts();
  const overviewTexts = useOverviewTexts();
  const { user, homeroomClasses } = useProfile();
  const [params, setParams] = useScreenParams<'EarlyWarnings'>();
  const semester = useSemester(params.semesterId);
  const { schoolYearId } = semester;
  const directory = useQuery(getDirectory, user.role === 'admin' ? { schoolYearId } : null).data;
  const classes =
    directory?.classes ?? homeroomClasses.filter((item) => item.schoolYearId === schoolYearId);
  const filter = {
    semesterId: semester.id,
    classId: params.classId,
    kind: EARLY_WARNING_KINDS.find((kind) => kind === params.kind),
  };
  return (
    <Screen title={t('title')}>
      <SemesterSwitcher
        semester={semester}
        onChange={(semesterId) => setParams({ semesterId, classId: undefined })}
      />
      {classes.length > 1 && (
        <Row>
          <SelectPill
            label={overviewTexts('class')}
            options={[
              { value: '', label: t('allClasses') },
              ...classes.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={params.classId ?? ''}
            onChange={(classId) => setParams({ classId: classId || undefined })}
          />
        </Row>
      )}
      <WarningList key={JSON.stringify(filter)} filter={filter} />
    </Screen>
  );
}
