import type { RosterEntry } from '@sis/contract/assignments';
import { groupBy } from '@sis/rules/collections';
import type { Mark } from '@sis/rules/grades';
import { formatRosterName, sortByName } from '@sis/rules/names';
import type { NotNull } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { ActorContext } from '../../http/handler.ts';
import { selectStoredFile, selectWorkStatus } from './expressions.ts';

export async function listRosterStudentIds(
  { db }: ActorContext,
  assignmentId: string,
): Promise<string[]> {
  const rows = await db
    .selectFrom('assignmentStudent')
    .select('studentId')
    .where('assignmentId', '=', assignmentId)
    .$narrowType<{ studentId: NotNull }>()
    .execute();
  return rows.map(({ studentId }) => studentId);
}

/** Lists the work of the assignment's students whom the actor may see, in alphabetical order. */
export async function listRoster(
  { db, actor, now }: ActorContext,
  assignmentId: string,
): Promise<RosterEntry[]> {
  const students = await db
    .selectFrom('assignmentStudent')
    .innerJoin('assignment', 'assignment.id', 'assignmentStudent.assignmentId')
    .innerJoin('userDirectory as student', 'student.id', 'assignmentStudent.studentId')
    .leftJoin('submission', (join) =>
      join
        .onRef('submission.assignmentId', '=', 'assignment.id')
        .onRef('submission.studentId', '=', 'student.id'),
    )
    .select((eb) => [
      'student.id',
      'student.givenName',
      'student.familyName',
      'submission.submittedAt',
      selectWorkStatus(now).as('status'),
      selectStoredFile('submission.fileId').as('file'),
      jsonObjectFrom(
        eb
          .selectFrom('grade')
          .select(['grade.value', 'grade.points', 'grade.note'])
          .whereRef('grade.assessmentId', '=', 'assignment.assessmentId')
          .whereRef('grade.studentId', '=', 'student.id'),
      )
        .$castTo<Mark | null>()
        .as('mark'),
    ])
    .where('assignmentStudent.assignmentId', '=', assignmentId)
    // Keeps the numbers of namesakes the same on every read.
    .orderBy('student.id')
    .execute();

  const studentsByName = groupBy(students, formatRosterName);
  return sortByName(students, actor.country).map((student) => {
    const name = formatRosterName(student);
    const namesakes = studentsByName.get(name) ?? [];
    return {
      ...student,
      name: namesakes.length > 1 ? `${name} (${namesakes.indexOf(student) + 1})` : name,
      submittedAt: student.submittedAt?.toISOString() ?? null,
    };
  });
}
