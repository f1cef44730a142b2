import { createError } from '@sis/contract/errors';
import { createListField, idField, type InferType } from '@sis/contract/fields';
import {
  assessmentDetailsSchema,
  type AssessmentDetails,
  type CourseStudent,
  type GradedCourse,
  markSchema,
  MAX_TITLE_LENGTH,
} from '@sis/contract/grades';
import type { IsoDate } from '@sis/rules/dates';
import { listChangedKeys } from '@sis/rules/edits';
import { WEIGHTS } from '@sis/rules/grade-insights';
import { ASSESSMENT_TYPES, EMPTY_MARK, hasResult, type Mark, pickMark } from '@sis/rules/grades';
import { formatRosterName } from '@sis/rules/names';
import { convertPoints, type ScaleStep } from '@sis/rules/points-scale';
import { findSemesterOn } from '@sis/rules/semesters';
import { mixed, ValidationError } from 'yup';
import { useCommonTexts } from '../../../i18n/common-texts.ts';
import { getErrorMessage } from '../../../i18n/error-texts.ts';
import { getValidationMessage } from '../../../i18n/validation-texts.ts';
import { usePlatform } from '../../../platform/platform.ts';
import { type ScreenParams, useNavigator, useScreenParams } from '../../../shell/navigation.ts';
import { useDraft } from '../../../sync/use-draft.ts';
import { type Draft, type Form, useForm } from '../../../ui/form.tsx';
import { showToast } from '../../../ui/toast.tsx';
import { type Column, pickDetails } from '../columns.ts';
import { isEffectiveChange, type MarkChange, useGradeCommands } from '../use-grade-commands.ts';
import { useOpenSemesters } from './open-semesters.ts';

const entrySchema = assessmentDetailsSchema.shape({
  /** Part of the draft, so that saving one draft twice cannot create two columns. */
  assessmentId: idField,
  seenDetails: mixed<AssessmentDetails>().required(),
  /** Only the students whom the teacher touched. `getMarkError` validates them. */
  changes: mixed<MarkChange[]>().required(),
  /** The percentage table that fills in values, or null while points are not converted. */
  scaleSteps: mixed<ScaleStep[]>().defined().nullable(),
  /** Students whose value the teacher chose against `scaleSteps`. */
  overriddenStudentIds: createListField(idField),
});
export type EntryValues = InferType<typeof entrySchema>;

export interface EntryOptions {
  course: GradedCourse;
  /** Null for a new assessment. */
  column: Column | null;
  students: CourseStudent[];
  defaultDate: IsoDate;
  /** The percentage table that the saved values of `column` follow, or null. */
  columnSteps: ScaleStep[] | null;
}

interface StudentMark {
  student: CourseStudent;
  mark: Mark;
}

export interface Entry {
  form: Form<EntryValues>;
  draft: Draft<EntryValues>;
  /** The changes that saving would send. */
  effectiveChanges: MarkChange[];
  canSave: boolean;
  getMark: (studentId: string) => Mark;
  getMarkError: (studentId: string) => string | undefined;
  setMark: (student: CourseStudent, mark: Mark) => void;
  setMarks: (marks: StudentMark[]) => void;
  save: () => Promise<void>;
}

export function getDraftKey({
  courseId,
  assessmentId,
  studentId,
  date,
  title,
}: ScreenParams['GradeEntry']): string {
  return ['grade-entry', courseId, studentId, assessmentId ?? `${date ?? ''}:${title ?? ''}`].join(
    ':',
  );
}

function getPointsError(points: number, maxPoints: number | null): string | undefined {
  try {
    markSchema.validateSyncAt('points', { points });
  } catch (error) {
    return getValidationMessage(ValidationError.isError(error) ? error.message : 'invalid');
  }
  if (maxPoints === null) {
    return getErrorMessage({ code: 'max_points_missing' });
  }
  return points > maxPoints ? getValidationMessage(`too_large:${maxPoints}`) : undefined;
}

/** Includes a student whose points were saved without a value, so that they stay so. */
function listOverriddenIds({ gradesByStudent, maxPoints }: Column, steps: ScaleStep[]): string[] {
  return [...gradesByStudent.values()]
    .filter(({ value, points }) => value !== convertPoints(points, maxPoints, steps))
    .map(({ studentId }) => studentId);
}

export function useEntryForm({
  course,
  column,
  students,
  defaultDate,
  columnSteps,
}: EntryOptions): Entry {
  const common = useCommonTexts();
  const { createId } = usePlatform();
  const { goBack } = useNavigator();
  const [params] = useScreenParams<'GradeEntry'>();
  const openSemesters = useOpenSemesters(course);
  const commands = useGradeCommands(course);
  const draft = useDraft<EntryValues>(getDraftKey(params));

  const initialDetails = pickDetails(
    column ?? {
      title: params.title?.slice(0, MAX_TITLE_LENGTH) ?? '',
      type:
        ASSESSMENT_TYPES.find((type) => type === params.type) ??
        (params.studentId ? 'oral' : 'test'),
      weight: WEIGHTS.find((weight) => String(weight) === params.weight) ?? 1,
      date: defaultDate,
      maxPoints: null,
    },
  );
  const form = useForm({
    schema: entrySchema,
    initialValues: {
      ...initialDetails,
      assessmentId: params.assessmentId ?? createId(),
      seenDetails: initialDetails,
      changes: [],
      scaleSteps: columnSteps,
      overriddenStudentIds: column && columnSteps ? listOverriddenIds(column, columnSteps) : [],
    },
    draft,
    onSubmit: submitValues,
  });
  const { changes, maxPoints, seenDetails } = form.values;
  const effectiveChanges = changes
    .map((change) => ({ ...change, mark: { ...change.mark, note: change.mark.note.trim() } }))
    .filter(isEffectiveChange);
  const hasChangedDetails =
    listChangedKeys({ seen: seenDetails, edited: pickDetails(form.values) }).length > 0;

  function findChange(studentId: string): MarkChange | undefined {
    return changes.find((change) => change.studentId === studentId);
  }

  function getMark(studentId: string): Mark {
    return pickMark(
      findChange(studentId)?.mark ?? column?.gradesByStudent.get(studentId) ?? EMPTY_MARK,
    );
  }

  function getMarkError(studentId: string): string | undefined {
    const mark = getMark(studentId);
    if (mark.points !== null) {
      return getPointsError(mark.points, maxPoints);
    }
    const hasNoteOnly =
      !hasResult(mark) && mark.note.trim() !== '' && !findChange(studentId)?.seenGrade;
    return hasNoteOnly ? getErrorMessage({ code: 'grade_result_missing' }) : undefined;
  }

  function setMarks(marks: StudentMark[]): void {
    // The running save does not include these marks and then discards the draft.
    if (form.isSubmitting) {
      return;
    }
    const newChanges = marks.map(({ student, mark }) => {
      const change = findChange(student.id) ?? {
        studentId: student.id,
        studentName: formatRosterName(student),
        seenGrade: column?.gradesByStudent.get(student.id) ?? null,
      };
      return { ...change, mark };
    });
    const changedIds = new Set(newChanges.map(({ studentId }) => studentId));
    form.setValue('changes', [
      ...changes.filter(({ studentId }) => !changedIds.has(studentId)),
      ...newChanges,
    ]);
  }

  /** Checks what the server would refuse, because offline its refusal would come much later. */
  async function submitValues(values: EntryValues): Promise<void> {
    if (!findSemesterOn(openSemesters, values.date)) {
      throw createError('date_outside_semester').body;
    }
    if (students.some(({ id }) => getMarkError(id))) {
      throw createError('invalid_input').body;
    }
    const details = pickDetails(values);
    const status = column
      ? await commands.updateColumn(column, effectiveChanges, {
          seen: values.seenDetails,
          edited: details,
        })
      : await commands.createColumn(values.assessmentId, details, effectiveChanges);
    showToast(
      common(status === 'sent' ? 'saved' : 'pending'),
      status === 'sent' ? 'success' : 'info',
    );
    goBack();
  }

  return {
    form,
    draft,
    effectiveChanges,
    canSave: effectiveChanges.length > 0 || (column !== null && hasChangedDetails),
    getMark,
    getMarkError,
    setMark: (student, mark) => setMarks([{ student, mark }]),
    setMarks,
    async save() {
      if (await commands.confirmDeletions(effectiveChanges)) {
        await form.submit();
      }
    },
  };
}
