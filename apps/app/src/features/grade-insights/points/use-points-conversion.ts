import type { CourseStudent } from '@sis/contract/grades';
import type { Mark } from '@sis/rules/grades';
import { convertPoints, isOverriddenMark, type ScaleStep } from '@sis/rules/points-scale';
import type { Entry, EntryValues } from '../../grades/entry/use-entry-form.ts';

type ConversionInputs = Pick<EntryValues, 'maxPoints' | 'scaleSteps' | 'overriddenStudentIds'>;

export interface PointsConversion {
  /** Null while conversion is off. */
  steps: ScaleStep[] | null;
  overrideCount: number;
  setSteps: (steps: ScaleStep[] | null) => void;
  setMaxPoints: (maxPoints: number | null) => void;
  setMark: Entry['setMark'];
  resetOverrides: () => void;
}

/** Keeps each student's value in step with their points, except where the teacher chose another. */
export function usePointsConversion(entry: Entry, students: CourseStudent[]): PointsConversion {
  const { form, getMark } = entry;
  const { maxPoints, scaleSteps, overriddenStudentIds } = form.values;
  const studentsWithPoints = students.filter(({ id }) => getMark(id).points !== null);

  function updateInputs(changedInputs: Partial<ConversionInputs>): void {
    const inputs = { maxPoints, scaleSteps, overriddenStudentIds, ...changedInputs };
    const steps = inputs.scaleSteps;
    form.setValue('maxPoints', inputs.maxPoints);
    form.setValue('scaleSteps', steps);
    form.setValue('overriddenStudentIds', inputs.overriddenStudentIds);
    if (!steps) {
      return;
    }
    entry.setMarks(
      studentsWithPoints.flatMap((student) => {
        const mark = getMark(student.id);
        const value = convertPoints(mark.points, inputs.maxPoints, steps);
        const isUnchanged =
          value === mark.value || inputs.overriddenStudentIds.includes(student.id);
        return isUnchanged ? [] : [{ student, mark: { ...mark, value } }];
      }),
    );
  }

  /** Lists the students who have a value other than the one that `steps` gives. */
  function listDifferingIds(steps: ScaleStep[]): string[] {
    return students
      .map(({ id }) => id)
      .filter((id) => isOverriddenMark(getMark(id), maxPoints, steps));
  }

  function setSteps(steps: ScaleStep[] | null): void {
    const isSwitchingOn = steps !== null && scaleSteps === null;
    updateInputs({
      scaleSteps: steps,
      overriddenStudentIds: isSwitchingOn ? listDifferingIds(steps) : overriddenStudentIds,
    });
  }

  function setMark(student: CourseStudent, mark: Mark): void {
    if (!scaleSteps) {
      entry.setMark(student, mark);
      return;
    }
    const previousMark = getMark(student.id);
    const convertedValue = convertPoints(mark.points, maxPoints, scaleSteps);
    const isPointsEdit = !Object.is(mark.points, previousMark.points) && mark.value !== 'missed';
    const isOverridden = isPointsEdit
      ? mark.value !== null && overriddenStudentIds.includes(student.id)
      : mark.value !== convertedValue;
    const otherIds = overriddenStudentIds.filter((id) => id !== student.id);
    form.setValue('overriddenStudentIds', isOverridden ? [...otherIds, student.id] : otherIds);
    entry.setMark(student, isOverridden ? mark : { ...mark, value: convertedValue });
  }

  return {
    steps: scaleSteps,
    overrideCount: studentsWithPoints.filter(({ id }) => overriddenStudentIds.includes(id)).length,
    setSteps,
    setMaxPoints: (newMaxPoints) => updateInputs({ maxPoints: newMaxPoints }),
    setMark,
    resetOverrides: () => updateInputs({ overriddenStudentIds: [] }),
  };
}
