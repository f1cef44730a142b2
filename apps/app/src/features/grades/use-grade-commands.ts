import {
  addGrades,
  type AssessmentDetails,
  createAssessment,
  deleteAssessment,
  deleteGrades,
  editAssessment,
  type GradedCourse,
} from '@sis/contract/grades';
import type { Input } from '@sis/contract/route';
import { type Edit, listChangedKeys } from '@sis/rules/edits';
import { hasResult, type Mark, pickMark } from '@sis/rules/grades';
import { useCommonTexts } from '../../i18n/common-texts.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { usePlatform } from '../../platform/platform.ts';
import type { SubmitOutcome } from '../../sync/submit-command.ts';
import { useQueuedCommand } from '../../sync/use-queued-command.ts';
import { useConfirm } from '../../ui/confirm.tsx';
import type { Column, ColumnGrade } from './columns.ts';
import { useGradeTexts } from './texts.ts';
import { useGradeFormatters } from './use-grade-formatters.ts';

/** What a teacher entered for one student. A mark without a result deletes `seenGrade`. */
export interface MarkChange {
  studentId: string;
  studentName: string;
  seenGrade: ColumnGrade | null;
  mark: Mark;
}

interface GradeCommands {
  createColumn: (
    assessmentId: string,
    details: AssessmentDetails,
    changes: MarkChange[],
  ) => Promise<SubmitOutcome>;
  updateColumn: (
    column: Column,
    changes: MarkChange[],
    details?: Edit<AssessmentDetails>,
  ) => Promise<SubmitOutcome>;
  deleteColumn: (column: Column) => Promise<SubmitOutcome>;
  /** Asks before `changes` delete any grade, and resolves to true if they may be saved. */
  confirmDeletions: (changes: MarkChange[]) => Promise<boolean>;
}

export function isEffectiveChange({ seenGrade, mark }: MarkChange): boolean {
  return seenGrade
    ? listChangedKeys<Mark>({ seen: seenGrade, edited: mark }).length > 0
    : hasResult(mark);
}

function isDeletion({ seenGrade, mark }: MarkChange): boolean {
  return seenGrade !== null && !hasResult(mark);
}

function toSeenGrade(grade: ColumnGrade): Input<typeof deleteGrades>['grades'][number] {
  return { id: grade.id, studentId: grade.studentId, seen: pickMark(grade) };
}

/** Turns a teacher's changes into queued create, edit and delete commands. */
export function useGradeCommands(course: GradedCourse): GradeCommands {
  const t = useGradeTexts();
  const common = useCommonTexts();
  const confirm = useConfirm();
  const { createId } = usePlatform();
  const { formatName, formatResult } = useGradeFormatters();
  const submitCreation = useQueuedCommand(createAssessment);
  const submitAddition = useQueuedCommand(addGrades);
  const submitEdit = useQueuedCommand(editAssessment);
  const submitGradeDeletion = useQueuedCommand(deleteGrades);
  const submitDeletion = useQueuedCommand(deleteAssessment);

  /** Lists every mark, so that refused work can be entered again from its summary. */
  function summarizeChanges(
    details: AssessmentDetails,
    changes: MarkChange[],
  ): { title: string; details: string } {
    return {
      title: joinParts(t('grades'), course.subjectName, course.audienceName, formatName(details)),
      details: changes
        .map(
          ({ studentName, mark }) =>
            `${studentName}: ${joinParts(formatResult(mark, details.maxPoints) || t('deletion'), mark.note)}`,
        )
        .join(', '),
    };
  }

  function toNewGrade({ studentId, mark }: MarkChange): ColumnGrade {
    return { ...mark, id: createId(), studentId };
  }

  function deleteColumn(
    column: Column,
    seenGrades = [...column.gradesByStudent.values()],
  ): Promise<SubmitOutcome> {
    return submitDeletion(
      { assessmentId: column.id, grades: seenGrades.map(toSeenGrade) },
      { ...summarizeChanges(column, []), details: t('deletion') },
    );
  }

  async function updateColumn(
    column: Column,
    changes: MarkChange[],
    details: Edit<AssessmentDetails> = { seen: column, edited: column },
  ): Promise<SubmitOutcome> {
    const assessmentId = column.id;
    const additions = changes.filter(({ seenGrade }) => seenGrade === null);
    const edits = changes.filter(({ seenGrade, mark }) => seenGrade !== null && hasResult(mark));
    const deletions = changes.filter(isDeletion);
    const deletedGrades = deletions.flatMap(({ seenGrade }) => seenGrade ?? []);
    const hasChangedDetails = listChangedKeys(details).length > 0;

    const keepsAnyGrade = [...column.gradesByStudent.keys()].some(
      (id) => !deletions.some(({ studentId }) => studentId === id),
    );
    if (deletions.length > 0 && additions.length === 0 && !keepsAnyGrade) {
      return deleteColumn(column, deletedGrades);
    }

    // In this order, points are checked against the maximum that they were entered for.
    const statuses: SubmitOutcome[] = [];
    if (deletions.length > 0) {
      const input = { assessmentId, grades: deletedGrades.map(toSeenGrade) };
      statuses.push(await submitGradeDeletion(input, summarizeChanges(details.edited, deletions)));
    }
    if (hasChangedDetails || edits.length > 0) {
      const grades = edits.flatMap(({ seenGrade, mark }) =>
        seenGrade ? { ...toSeenGrade(seenGrade), edited: mark } : [],
      );
      const input = { assessmentId, details: hasChangedDetails ? details : null, grades };
      statuses.push(await submitEdit(input, summarizeChanges(details.edited, edits)));
    }
    if (additions.length > 0) {
      const input = { assessmentId, grades: additions.map(toNewGrade) };
      statuses.push(await submitAddition(input, summarizeChanges(details.edited, additions)));
    }
    return statuses.includes('pending') ? 'pending' : 'sent';
  }

  return {
    updateColumn,
    deleteColumn,
    createColumn: (assessmentId, details, changes) =>
      submitCreation(
        { ...details, assessmentId, courseId: course.id, grades: changes.map(toNewGrade) },
        summarizeChanges(details, changes),
      ),
    async confirmDeletions(changes) {
      const names = changes.filter(isDeletion).map(({ studentName }) => studentName);
      if (names.length === 0) {
        return true;
      }
      return confirm({
        title: t('deleteGradesTitle', { count: names.length }),
        message: t('deleteGradesMessage', { names: names.join(', ') }),
        confirmLabel: common('delete'),
        isDestructive: true,
      });
    },
  };
}
