import type { ClassBookLesson } from '@sis/contract/class-book';
import { findSemesterOn } from '@sis/rules/semesters';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { useProfile } from '../../shell/profile-context.ts';
import { useToday } from '../../shell/school-time.ts';
import { Screen } from '../../shell/screen.tsx';
import { Banner } from '../../ui/banner.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { useIsWideLayout } from '../../ui/theme.ts';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { LessonActions } from './lesson-actions.tsx';
import { formatLessonTitle, useLessonRooms, useLessonTime } from './lesson-labels.ts';
import { getDisplayedMark, hasChanges, setDraftMark } from './lesson-state.ts';
import { ReadOnlyStudentRow, StudentRow } from './student-row.tsx';
import { useClassBookTexts } from './texts.ts';
import { ReadOnlyTopicCard, TopicCard } from './topic-card.tsx';
import { useLessonEditor } from './use-lesson-editor.ts';

type LockReason = 'cancelled' | 'closed' | 'future' | 'awaitingTeacher';

function useLockReason({
  lesson,
  canRecord,
  isRecorded,
  isInFuture,
}: ClassBookLesson): LockReason | null {
  const today = useToday();
  const { semesters } = useProfile();
  if (lesson.isCancelled) {
    return 'cancelled';
  }
  if (findSemesterOn(semesters, lesson.date)?.state === 'closed') {
    return 'closed';
  }
  // The cached flag can be stale and the device's clock can be wrong, so both must agree.
  if (isInFuture && lesson.date > today) {
    return 'future';
  }
  return canRecord || isRecorded ? null : 'awaitingTeacher';
}

export function LessonForm({ record }: { record: ClassBookLesson }): ReactNode {
  const t = useClassBookTexts();
  const runConfirmedAction = useConfirmedAction();
  const { navigate } = useNavigator();
  const formatLessonTime = useLessonTime();
  const formatRooms = useLessonRooms();
  const editor = useLessonEditor(record);
  const lockReason = useLockReason(record);
  const { lesson, students } = record;
  const { draft } = editor;
  const AssignmentButton = useIsWideLayout() ? Button : IconButton;

  function confirmDiscard(): Promise<void> {
    return runConfirmedAction({
      label: t('discardDraft'),
      message: t('discardMessage'),
      isDestructive: true,
      run: editor.discardDraft,
    });
  }

  return (
    <Screen
      title={formatLessonTitle(lesson)}
      subtitle={joinParts(formatLessonTime(lesson), formatRooms(lesson))}
      headerRight={
        record.canGrade &&
        students.length > 0 && (
          <AssignmentButton
            variant="soft"
            tone="primary"
            icon={NotebookPen}
            label={t('newAssignment')}
            onPress={() => navigate('NewAssignment', { courseId: lesson.courseId })}
          />
        )
      }
      footer={!lockReason && <LessonActions record={record} editor={editor} />}
    >
      {lockReason && (
        <Banner
          tone={lockReason === 'cancelled' ? 'danger' : 'primary'}
          message={t(`${lockReason}Notice`)}
        />
      )}
      {Boolean(lesson.changeNote) && <Banner message={lesson.changeNote} />}
      {record.canRecord && !lockReason ? (
        <TopicCard record={record} editor={editor} />
      ) : (
        record.isRecorded && <ReadOnlyTopicCard record={record} />
      )}
      {students.length === 0 ? (
        <EmptyState icon={Users} title={t('emptyRosterTitle')} message={t('emptyRosterMessage')} />
      ) : (
        <ListCard>
          {students.map((student) =>
            lockReason || (!record.canRecord && !student.mark) ? (
              <ReadOnlyStudentRow key={student.id} student={student} />
            ) : (
              <StudentRow
                key={student.id}
                student={student}
                mark={getDisplayedMark(student, draft)}
                onChange={(mark) => editor.setDraft(setDraftMark(draft, student, mark))}
              />
            ),
          )}
        </ListCard>
      )}
      {hasChanges(draft) && (
        <Button variant="plain" tone="neutral" label={t('discardDraft')} onPress={confirmDiscard} />
      )}
    </Screen>
  );
}
