import type { ClassPlan, RolloverPreview, StudentException } from '@sis/contract/rollover';

type PreviewClass = RolloverPreview['classes'][number];

/** What management has decided for one class. */
export interface ClassDecision {
  plan: ClassPlan;
  exceptions: StudentException[];
}

export const OUTCOMES = ['promote', 'repeat', 'leave'] as const;
type OutcomeCounts = Record<(typeof OUTCOMES)[number], number>;

export interface DecidedClass extends PreviewClass, ClassDecision {
  counts: OutcomeCounts;
}

function proposeRepeats({ name, students }: PreviewClass): StudentException[] {
  return students
    .filter(({ hasFailed }) => hasFailed)
    .map(({ id }) => ({ studentId: id, className: name }));
}

/** Applies `decision`, or else the proposal. Exceptions for students who have since left the class lapse. */
export function applyDecision(
  source: PreviewClass,
  decision: ClassDecision | undefined,
): DecidedClass {
  const plan = decision?.plan ?? source.proposal;
  const exceptions = (decision?.exceptions ?? proposeRepeats(source)).filter(({ studentId }) =>
    source.students.some(({ id }) => id === studentId),
  );
  const graduateCount = plan.isFinal ? source.students.length - exceptions.length : 0;
  const repeat = exceptions.filter(({ className }) => className === source.name).length;
  const leave = graduateCount + exceptions.filter(({ className }) => className === null).length;
  return {
    ...source,
    plan,
    exceptions,
    counts: { promote: source.students.length - repeat - leave, repeat, leave },
  };
}

export function sumCounts(classes: DecidedClass[]): OutcomeCounts {
  const sumOutcome = (outcome: keyof OutcomeCounts): number =>
    classes.reduce((sum, { counts }) => sum + counts[outcome], 0);
  return {
    promote: sumOutcome('promote'),
    repeat: sumOutcome('repeat'),
    leave: sumOutcome('leave'),
  };
}
