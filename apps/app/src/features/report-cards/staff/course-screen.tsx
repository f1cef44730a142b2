import {
  confirmFinalGrades,
  type CourseResults,
  getCourseResults,
} from '@sis/contract/report-cards';
import { isFinalGrade, isVerbalResult, type SubjectResult } from '@sis/rules/results';
import { type ReactNode, useState } from 'react';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useMutation } from '../../../sync/use-mutation.ts';
import { useQuery } from '../../../sync/use-query.ts';
import { Banner } from '../../../ui/banner.tsx';
import { Button } from '../../../ui/button.tsx';
import { ListCard } from '../../../ui/card.tsx';
import { OptionSheet } from '../../../ui/option-sheet.tsx';
import { showErrorToast, showToast } from '../../../ui/toast.tsx';
import { useConfirmedAction } from '../../../ui/use-confirmed-action.ts';
import { useReportCardTexts } from '../texts.ts';
import { useSemesterName, useTerms } from '../use-terms.ts';
import { EditableResultRow, IssuedResultRow } from './course-row.tsx';
import { FinalGradeEditor } from './final-grade-sheet.tsx';
import { ClosedBanner, NoStudents } from './notices.tsx';
import { useStaffTexts } from './texts.ts';

interface CourseProps {
  course: CourseResults;
  courseKey: { courseId: string; semesterId: string };
}

export function CourseScreen(): ReactNode {
  const cardTexts = useReportCardTexts();
  const [{ courseId, semesterId }] = useScreenParams<'CourseFinalGrades'>();
  const semester = useSemester(semesterId);
  const semesterName = useSemesterName(semester);
  const courseKey = { courseId, semesterId: semester.id };
  const query = useQuery(getCourseResults, courseKey);
  const isOpen = semester.state === 'open';

  function renderRoster(course: CourseResults): ReactNode {
    if (course.students.length === 0) {
      return <NoStudents />;
    }
    return isOpen ? (
      <EditableRoster course={course} courseKey={courseKey} />
    ) : (
      <ListCard>
        {course.students.map((student) => (
          <IssuedResultRow key={student.id} student={student} />
        ))}
      </ListCard>
    );
  }

  return (
    <Screen
      title={cardTexts('finalGrades')}
      subtitle={joinParts(query.data?.subjectName, query.data?.audienceName, semesterName)}
      footer={
        isOpen &&
        query.data?.students.some(({ result }) => result === null) && (
          <BulkActions course={query.data} courseKey={courseKey} />
        )
      }
    >
      {!isOpen && <ClosedBanner />}
      <QueryView query={query}>{renderRoster}</QueryView>
    </Screen>
  );
}

function EditableRoster({ course, courseKey }: CourseProps): ReactNode {
  const t = useStaffTexts();
  const [editedStudentId, setEditedStudentId] = useState<string | null>(null);
  const { students, subjectId, subjectName, allowedResults } = course;
  const editedStudent = students.find(({ id }) => id === editedStudentId);
  const confirmedCount = students.filter(({ result }) => result !== null).length;
  return (
    <>
      <Banner
        tone={confirmedCount === students.length ? 'success' : 'primary'}
        title={t('confirmedOf', { confirmedCount, totalCount: students.length })}
        message={`${t('proposalLegend')} ${t('hiddenFromFamilies')}`}
      />
      <ListCard>
        {students.map((student) => (
          <EditableResultRow
            key={student.id}
            student={student}
            courseKey={courseKey}
            onOpenEditor={() => setEditedStudentId(student.id)}
          />
        ))}
      </ListCard>
      {editedStudent && (
        <FinalGradeEditor
          {...courseKey}
          student={editedStudent}
          subject={{
            ...editedStudent,
            subjectId,
            name: subjectName,
            isConfirmed: editedStudent.result !== null,
          }}
          allowedResults={allowedResults}
          onClose={() => setEditedStudentId(null)}
        />
      )}
    </>
  );
}

function BulkActions({ course, courseKey }: CourseProps): ReactNode {
  const t = useStaffTexts();
  const common = useCommonTexts();
  const runConfirmedAction = useConfirmedAction();
  const { describeResult } = useTerms();
  const { mutate, isPending } = useMutation(confirmFinalGrades);
  const [isChoosingResult, setIsChoosingResult] = useState(false);
  const unconfirmedStudents = course.students.filter(({ result }) => result === null);
  const proposalCount = unconfirmedStudents.filter(
    ({ averageHundredths }) => averageHundredths !== null,
  ).length;

  function confirmRemaining(result?: SubjectResult): Promise<void> {
    return mutate({ ...courseKey, result }).then(() => showToast(common('saved')), showErrorToast);
  }

  function setCommonResult(result: SubjectResult): Promise<void> {
    return runConfirmedAction({
      label: common('save'),
      title: t('setRemainingTitle'),
      message: t('setRemainingMessage', {
        count: unconfirmedStudents.length,
        result: describeResult(result),
      }),
      async run() {
        setIsChoosingResult(false);
        await confirmRemaining(result);
      },
    });
  }

  return (
    <>
      <Button
        variant="soft"
        flex={proposalCount === 0 ? 1 : undefined}
        label={t('setRemaining')}
        onPress={() => setIsChoosingResult(true)}
      />
      {proposalCount > 0 && (
        <Button
          flex={1}
          label={t('acceptProposals', { count: proposalCount })}
          isBusy={isPending}
          onPress={() => confirmRemaining()}
        />
      )}
      {isChoosingResult && (
        <OptionSheet
          title={t('setRemainingTitle')}
          options={course.allowedResults
            .filter((result) => !isVerbalResult(result))
            .map((result) => ({
              value: result,
              label: isFinalGrade(result)
                ? `${result} – ${describeResult(result)}`
                : describeResult(result),
            }))}
          selectedValues={[]}
          onSelect={setCommonResult}
          onClose={() => setIsChoosingResult(false)}
        />
      )}
    </>
  );
}
