import { DUE_FILTERS, listAssignments } from '@sis/contract/assignments';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { Button, IconButton } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import type { Option } from '../../../ui/option-sheet.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { SelectPill } from '../../../ui/select.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { AssignmentBrowser } from '../assignment-browser.tsx';
import { useAssignmentTexts } from '../texts.ts';
import { StaffDetail } from './detail.tsx';
import { useStaffTexts } from './texts.ts';
import { type CourseOptions, useCourseOptions } from './use-course-options.ts';

function useScopeOptions({ teachesAnyCourse, isClassTeacher }: CourseOptions): Option<string>[] {
  const t = useStaffTexts();
  const { user } = useProfile();
  const ownOption = { value: 'own', label: t('ownCourses') };
  if (user.role === 'admin') {
    const schoolOption = { value: 'all', label: t('wholeSchool') };
    return teachesAnyCourse ? [ownOption, schoolOption] : [schoolOption];
  }
  return isClassTeacher ? [ownOption, { value: 'all', label: t('withOwnClass') }] : [ownOption];
}

interface StaffAssignmentsProps {
  courses: CourseOptions;
  courseId: string | undefined;
}

function StaffAssignments({ courses, courseId }: StaffAssignmentsProps): ReactNode {
  const t = useStaffTexts();
  const assignmentTexts = useAssignmentTexts();
  const [params, setParams] = useScreenParams<'Assignments'>();
  const options = [...useScopeOptions(courses), ...courses.assignable];
  const selection = (options.find(({ value }) => value === params.courses) ?? options[0])?.value;
  const filter = DUE_FILTERS.find((value) => value === params.filter) ?? 'upcoming';

  return (
    <AssignmentBrowser
      source={{
        route: listAssignments,
        input: { filter, courseId, scope: selection === 'own' ? 'own' : 'all' },
      }}
      filters={
        <>
          <SegmentedControl
            label={assignmentTexts('assignments')}
            options={DUE_FILTERS.map((value) => ({ value, label: t(value) }))}
            value={filter}
            onChange={(value) => setParams({ filter: value, assignmentId: undefined })}
          />
          <SelectPill
            label={t('shownCourses')}
            options={options}
            value={selection}
            onChange={(value) => setParams({ courses: value, assignmentId: undefined })}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon={ClipboardList}
          title={t(`${filter}EmptyTitle`)}
          message={t(`${filter}EmptyMessage`)}
        />
      }
      selectedId={params.assignmentId}
      onSelect={(assignmentId) => setParams({ assignmentId })}
      renderDetail={(assignmentId) => (
        <StaffDetail
          assignmentId={assignmentId}
          onDeleted={() => setParams({ assignmentId: undefined })}
        />
      )}
    />
  );
}

export function StaffListScreen(): ReactNode {
  const t = useStaffTexts();
  const assignmentTexts = useAssignmentTexts();
  const isWideLayout = useIsWideLayout();
  const { navigate } = useNavigator();
  const [params] = useScreenParams<'Assignments'>();
  const query = useCourseOptions();
  const assignable = query.data?.assignable ?? [];
  const courseId = assignable.find(({ value }) => value === params.courses)?.value;
  const CreateButton = isWideLayout ? Button : IconButton;
  return (
    <Screen
      title={assignmentTexts('assignments')}
      width="wide"
      isScrollable={!isWideLayout}
      headerRight={
        assignable.length > 0 && (
          <CreateButton
            variant="solid"
            tone="primary"
            icon={Plus}
            label={t('newAssignment')}
            onPress={() => navigate('NewAssignment', { courseId })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(courses) => <StaffAssignments courses={courses} courseId={courseId} />}
      </QueryView>
    </Screen>
  );
}
