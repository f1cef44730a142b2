import {
  listStudentAssignments,
  markAssignmentRead,
  WORK_FILTERS,
} from '@sis/contract/assignments';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactNode, useEffect } from 'react';
import { ChildSwitcher, SelectedStudentView } from '../../../shell/child-switcher.tsx';
import { useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { AssignmentBrowser } from '../assignment-browser.tsx';
import { AssignmentDetail } from '../assignment-detail.tsx';
import { useAssignmentTexts } from '../texts.ts';
import { useFamilyTexts } from './texts.ts';
import { WorkCard } from './work-card.tsx';

function FamilyDetail({ assignmentId }: { assignmentId: string }): ReactNode {
  const { mutate: markRead } = useMutation(markAssignmentRead);
  useEffect(() => {
    // After a failure the notification stays unread, which needs no error message.
    markRead({ assignmentId }).catch(() => undefined);
  }, [assignmentId, markRead]);

  return (
    <AssignmentDetail assignmentId={assignmentId}>
      {(assignment) =>
        assignment.students.map((work) => (
          <WorkCard key={work.id} assignment={assignment} work={work} />
        ))
      }
    </AssignmentDetail>
  );
}

function StudentAssignments({ studentId }: { studentId: string }): ReactNode {
  const t = useAssignmentTexts();
  const familyTexts = useFamilyTexts();
  const [params, setParams] = useScreenParams<'Assignments'>();
  const filter = WORK_FILTERS.find((value) => value === params.filter) ?? 'due';
  // One fixed read supplies the counts, so that they do not flicker when the filter changes.
  const counts = useQuery(listStudentAssignments, { studentId, filter: 'due' }).data?.counts;
  const options = WORK_FILTERS.map((value) => {
    const count = value === 'done' ? undefined : counts?.[value];
    return { value, label: count ? `${t(value)} ${count}` : t(value) };
  });

  return (
    <AssignmentBrowser
      source={{ route: listStudentAssignments, input: { studentId, filter } }}
      filters={
        <SegmentedControl
          label={t('assignments')}
          options={options}
          value={filter}
          onChange={(value) => setParams({ filter: value, assignmentId: undefined })}
        />
      }
      emptyState={
        <EmptyState
          icon={ClipboardCheck}
          tone={filter === 'done' ? 'neutral' : 'success'}
          title={familyTexts(`${filter}EmptyTitle`)}
          message={familyTexts(`${filter}EmptyMessage`)}
        />
      }
      selectedId={params.studentId === studentId ? params.assignmentId : undefined}
      onSelect={(assignmentId) => setParams({ assignmentId, studentId })}
      renderDetail={(assignmentId) => <FamilyDetail assignmentId={assignmentId} />}
    />
  );
}

export function FamilyListScreen(): ReactNode {
  const t = useAssignmentTexts();
  const isWideLayout = useIsWideLayout();
  return (
    <Screen
      title={t('assignments')}
      width="wide"
      isScrollable={!isWideLayout}
      headerRight={<ChildSwitcher />}
    >
      <SelectedStudentView>{({ id }) => <StudentAssignments studentId={id} />}</SelectedStudentView>
    </Screen>
  );
}

export function FamilyAssignmentScreen(): ReactNode {
  const t = useAssignmentTexts();
  const [{ assignmentId }] = useScreenParams<'Assignment'>();
  return (
    <Screen title={t('assignment')}>
      <FamilyDetail key={assignmentId} assignmentId={assignmentId} />
    </Screen>
  );
}
