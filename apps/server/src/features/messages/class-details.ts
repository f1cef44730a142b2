import type { Contact, ContactList } from '@sis/contract/messages';
import { sortByText } from '@sis/rules/names';
import { isAnyOf, isRowValidOn } from '../../db/expressions.ts';
import type { MessagingContext } from './conversations.ts';

interface ClassMembership {
  userId: string;
  classId: string;
  childName?: string | null;
  subjectName?: string;
}

type ClassDetails = Pick<Contact, 'classIds' | 'childNames' | 'subjectNames'>;

interface ClassDirectory {
  classes: ContactList['classes'];
  memberships: ClassMembership[];
}

export function listFamilyMemberships(
  { db, actor }: MessagingContext,
  userIds?: string[],
): Promise<ClassMembership[]> {
  const query = db
    .selectFrom('classMember as member')
    .leftJoin('userDirectory as child', (join) =>
      join.onRef('child.id', '=', 'member.studentId').on('member.role', '=', 'parent'),
    )
    .select(['member.userId', 'member.classId', 'child.displayName as childName'])
    .where(isRowValidOn('member', actor.today));
  return (userIds ? query.where(isAnyOf('member.userId', userIds)) : query).execute();
}

function listTeacherMemberships({ db, actor }: MessagingContext): Promise<ClassMembership[]> {
  return db
    .selectFrom('courseTeacher')
    .innerJoin('courseAudience', 'courseAudience.courseId', 'courseTeacher.courseId')
    .innerJoin('course', 'course.id', 'courseTeacher.courseId')
    .innerJoin('subject', 'subject.id', 'course.subjectId')
    .select(['teacherId as userId', 'classId', 'subject.name as subjectName'])
    .distinct()
    .where(isRowValidOn('courseTeacher', actor.today))
    .execute();
}

export function addClassDetails<Row extends { id: string }>(
  people: Row[],
  memberships: ClassMembership[],
): (Row & ClassDetails)[] {
  const peopleById = new Map<string, Row & ClassDetails>(
    people.map((person) => [
      person.id,
      { ...person, classIds: [], childNames: [], subjectNames: [] },
    ]),
  );
  for (const { userId, classId, childName, subjectName } of memberships) {
    const person = peopleById.get(userId);
    if (person && !person.classIds.includes(classId)) {
      person.classIds.push(classId);
    }
    if (childName) {
      person?.childNames.push(childName);
    }
    if (person && subjectName && !person.subjectNames.includes(subjectName)) {
      person.subjectNames.push(subjectName);
    }
  }
  return [...peopleById.values()];
}

/** Loads the classes of the students and parents that the actor sees, or of those in `userIds`. */
export async function loadClassDirectory(
  context: MessagingContext,
  userIds?: string[],
): Promise<ClassDirectory> {
  const { db, actor } = context;
  const [allClasses, familyMemberships, teacherMemberships] = await Promise.all([
    db.selectFrom('class').select(['id', 'name', 'classTeacherId']).execute(),
    listFamilyMemberships(context, userIds),
    listTeacherMemberships(context),
  ]);
  const classIds = new Set(familyMemberships.map(({ classId }) => classId));
  const classes = allClasses.filter(({ id }) => classIds.has(id));
  const taughtSubjects = teacherMemberships.filter(({ classId }) => classIds.has(classId));
  return {
    classes: sortByText(classes, ({ name }) => name, actor.country),
    memberships: [
      ...familyMemberships,
      ...sortByText(taughtSubjects, ({ subjectName = '' }) => subjectName, actor.country),
      ...classes.flatMap(({ id, classTeacherId }) =>
        classTeacherId ? [{ userId: classTeacherId, classId: id }] : [],
      ),
    ],
  };
}
