import { sql } from 'kysely';
import { prepareQuery } from '../../access/prepare-query.ts';
import { getSystemDatabase } from '../../access/system-database.ts';
import type { Database } from '../../db/tables.ts';

interface ClassKey {
  schoolId: string;
  classId: string;
}

const selectCourseIds = prepareQuery(
  (_db, { schoolId, classId }: ClassKey) => sql<{ courseId: string }>`
    select course_id from sis.course_audience audience
    where school_id = ${schoolId} and class_id = ${classId} and group_id is not null
      and not exists (
        select from sis.group_member member
        where member.school_id = audience.school_id and member.group_id = audience.group_id)`,
);

/**
 * Lists the class's courses that are taught to a group with no members. It is unscoped because a
 * family cannot read other students' memberships, and so cannot tell that a group is empty.
 */
export async function listEmptyGroupCourseIds(db: Database, key: ClassKey): Promise<string[]> {
  const rows = await selectCourseIds(getSystemDatabase(db), key);
  return rows.map(({ courseId }) => courseId);
}
