import type { Semester } from '@sis/contract/profile';
import { type ClassResults, getClassResults, printReportCards } from '@sis/contract/report-cards';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { joinParts } from '../../../i18n/join-parts.ts';
import { useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { Screen } from '../../../shell/screen.tsx';
import { useSemester } from '../../../shell/semester-switcher.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { DownloadButton } from '../../files/download-button.tsx';
import { useReportCardTexts } from '../texts.ts';
import { useSemesterName, useTerms } from '../use-terms.ts';
import { ClassTable, OverallCounts } from './class-table.tsx';
import { ConductSheet } from './conduct-sheet.tsx';
import { FinalGradeDetail, FinalGradeEditor } from './final-grade-sheet.tsx';
import { ClosedBanner, NoStudents } from './notices.tsx';
import { useStaffTexts } from './texts.ts';

export function ClassScreen(): ReactNode {
  const t = useStaffTexts();
  const cardTexts = useReportCardTexts();
  const isWideLayout = useIsWideLayout();
  const [{ classId, semesterId }] = useScreenParams<'ClassReportCards'>();
  const semester = useSemester(semesterId);
  const classKey = { classId, semesterId: semester.id };
  const query = useQuery(getClassResults, classKey);
  const printButton = semester.state === 'closed' && Boolean(query.data?.students.length) && (
    <DownloadButton
      flex={isWideLayout ? undefined : 1}
      variant="solid"
      icon={Printer}
      label={t('printClass')}
      route={printReportCards}
      input={classKey}
    />
  );
  return (
    <Screen
      title={joinParts(cardTexts('reportCards'), query.data?.className)}
      subtitle={useSemesterName(semester)}
      width="wide"
      isScrollable={false}
      headerRight={isWideLayout && printButton}
      footer={!isWideLayout && printButton}
    >
      <QueryView query={query}>
        {(results) =>
          results.students.length === 0 ? (
            <NoStudents />
          ) : (
            <ClassResultsView {...results} semester={semester} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ClassResultsView({
  students,
  editableCourseIds,
  semester,
}: ClassResults & { semester: Semester }): ReactNode {
  const t = useStaffTexts();
  const { rules } = useTerms();
  const { navigate } = useNavigator();
  const [selection, setSelection] = useState<{ studentId: string; subjectId?: string }>();
  const semesterId = semester.id;
  const isClosed = semester.state === 'closed';

  function renderSheet(): ReactNode {
    const student = students.find(({ id }) => id === selection?.studentId);
    if (!student) {
      return null;
    }
    const sheetProps = { semesterId, student, onClose: () => setSelection(undefined) };
    const subject = student.subjects.find(({ subjectId }) => subjectId === selection?.subjectId);
    if (!subject) {
      return <ConductSheet {...sheetProps} />;
    }
    const courseId = subject.courseIds.find((id) => editableCourseIds.includes(id));
    return courseId ? (
      <FinalGradeEditor
        {...sheetProps}
        subject={subject}
        courseId={courseId}
        allowedResults={rules.allowedResults[student.schoolType]}
      />
    ) : (
      <FinalGradeDetail
        {...sheetProps}
        subject={{ ...subject, isConfirmed: isClosed || subject.isConfirmed }}
        notice={t(isClosed ? 'closedMessage' : 'readOnlyResult')}
      />
    );
  }

  return (
    <>
      {isClosed ? (
        <ClosedBanner />
      ) : (
        <Text variant="caption" color="muted">
          {t('tableLegend')}
        </Text>
      )}
      <OverallCounts students={students} />
      <ClassTable
        students={students}
        isClosed={isClosed}
        onStudentPress={({ id }) =>
          isClosed
            ? navigate('ReportCard', { studentId: id, semesterId })
            : setSelection({ studentId: id })
        }
        onSubjectPress={({ id }, { subjectId }) => setSelection({ studentId: id, subjectId })}
      />
      {renderSheet()}
    </>
  );
}
