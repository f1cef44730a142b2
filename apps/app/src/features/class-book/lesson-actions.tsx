import { type ClassBookLesson } from '@sis/contract/class-book';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useNavigator } from '../../shell/navigation.ts';
import { Button } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { CONTROL_HEIGHT } from '../../ui/theme.ts';
import { getDisplayedMark, hasChanges } from './lesson-state.ts';
import { useClassBookTexts } from './texts.ts';
import { useHasUnsentSave } from './use-has-unsent-save.ts';
import type { LessonEditor } from './use-lesson-editor.ts';

interface LessonActionsProps {
  record: ClassBookLesson;
  editor: LessonEditor;
}

/** The footer of a lesson: Grade, and Save or the state of the last save. */
export function LessonActions({ record, editor }: LessonActionsProps): ReactNode {
  const t = useClassBookTexts();
  const common = useCommonTexts();
  const { navigate } = useNavigator();
  const { lesson, students } = record;
  const isPending = useHasUnsentSave(lesson);
  const hasUnmarkedStudents = record.canRecord && students.some(({ mark }) => !mark);
  const isSaveNeeded = !record.isRecorded || hasUnmarkedStudents || hasChanges(editor.draft);
  const absentees = students.filter(
    (student) => getDisplayedMark(student, editor.draft).status === 'absent',
  );
  const absentText = absentees.length > 0 && t('absentCount', { total: absentees.length });
  const tone = isPending ? 'warning' : 'success';

  return (
    <>
      {record.canGrade && students.length > 0 && (
        <Button
          variant="soft"
          icon={GraduationCap}
          label={t('grade')}
          onPress={() =>
            navigate('GradeEntry', {
              courseId: lesson.courseId,
              date: lesson.date,
              entryId: lesson.entryId,
            })
          }
        />
      )}
      {isSaveNeeded || editor.isSaving ? (
        <Button
          flex={1}
          label={joinParts(common('save'), absentText)}
          isBusy={editor.isSaving}
          onPress={editor.saveLesson}
        />
      ) : (
        <Row role="status" flex={1} justify="center" style={styles.status}>
          <Icon icon={isPending ? CloudUpload : Check} color={tone} />
          <Text variant="strong" color={tone}>
            {isPending ? common('pending') : joinParts(t('recorded'), absentText)}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { minHeight: CONTROL_HEIGHT } });
