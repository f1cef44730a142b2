import { uploadFile } from '@sis/contract/files';
import { createAscXml } from '@sis/server/test/timetable-files';
import { fillPath, PATHS_BY_ROLE } from './screens-paths.ts';

const PEOPLE_CSV = 'Příjmení;Jméno;Třída\nHoráková;Eva;7.A';

async function findRecordIds({ db }, { id: schoolId, personas, currentYear }, user) {
  const { student, classTeacher } = personas;
  const schoolClass = currentYear.classes.find(({ students }) => students.includes(student));
  const lesson = currentYear.lessons.findLast(
    ({ entry: { course }, isRecorded }) =>
      isRecorded && course.teacher === classTeacher && course.students.includes(student),
  );
  const { course } = lesson.entry;
  const assignment = await db
    .selectFrom('assignment')
    .select('id')
    .where('courseId', '=', course.id)
    .orderBy('dueAt', 'desc')
    .executeTakeFirstOrThrow();
  const excuse = await db
    .selectFrom('excuse')
    .select('id')
    .where('studentId', '=', student.id)
    .executeTakeFirstOrThrow();
  const lastLesson = currentYear.lessons.findLast(
    ({ entry, semesterId }) => entry.course === course && semesterId === lesson.semesterId,
  );
  // The sample's planned tests need not include a course of the class teacher.
  const plannedTest =
    (await db
      .selectFrom('plannedTest')
      .select('id')
      .where('courseId', '=', course.id)
      .executeTakeFirst()) ??
    (await db
      .insertInto('plannedTest')
      .values({
        schoolId,
        courseId: course.id,
        plannedDate: lastLesson.date,
        plannedPeriodId: lastLesson.entry.period.id,
        title: lastLesson.unit,
        type: 'test',
        weight: 6,
      })
      .returning('id')
      .executeTakeFirstOrThrow());
  const conversations = await db
    .selectFrom('conversation')
    .innerJoin('participant', 'participant.conversationId', 'conversation.id')
    .select(['conversation.id', 'conversation.kind'])
    .where('participant.userId', '=', user.id)
    .execute();
  return {
    schoolYearId: currentYear.id,
    semesterId: lesson.semesterId,
    classId: schoolClass.id,
    groupId: schoolClass.groups[0].id,
    courseId: course.id,
    subjectId: course.subject.id,
    entryId: lesson.entry.id,
    date: lesson.date,
    studentId: student.id,
    userId: student.id,
    assignmentId: assignment.id,
    testId: plannedTest.id,
    excuseId: excuse.id,
    conversationId: (conversations.find(({ kind }) => kind === 'group') ?? conversations[0]).id,
  };
}

/** Lists the path and URL of each screen of `user`, with the ids of records of the student persona. */
export async function listSampleScreens(server, sampleSchool, user) {
  const ids = await findRecordIds(server, sampleSchool, user);
  const client = server.actAs(user);
  const peopleFile = await client.upload(uploadFile, { name: 'zaci.csv' }, PEOPLE_CSV);
  const timetableFile = await client.upload(uploadFile, { name: 'rozvrh.xml' }, createAscXml());
  return PATHS_BY_ROLE[user.role].map((path) => {
    const file = path.includes('timetable') ? timetableFile : peopleFile;
    return { path, url: fillPath(path, { ...ids, fileId: file.id }) };
  });
}
