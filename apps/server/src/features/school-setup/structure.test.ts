import { removePerson } from '@sis/contract/people';
import {
  changeGroupMembers,
  createClass,
  createStudentGroup,
  deleteClass,
  deleteStudentGroup,
  listGroupCandidates,
  updateClass,
} from '@sis/contract/school-classes';
import {
  createCourses,
  createRoom,
  createSubjects,
  deleteCourse,
  deleteRoom,
  deleteSubject,
  endCourse,
  updateCourse,
  updateRoom,
} from '@sis/contract/school-courses';
import { getSchoolStructure } from '@sis/contract/school-structure';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { insertAttendance, insertGrade } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer, TEST_TODAY } from '../../../test/test-server.ts';
import { listCourseRoster } from '../directory/roster.ts';
import { resolveLessons } from '../timetable/resolve-lessons.ts';

const TOMORROW = '2027-01-13';

const server = await createTestServer();
afterAll(() => server.close());

let school;
let admin;
let schoolYearId;
beforeEach(async () => {
  school = await createTestSchool(server);
  admin = server.actAs(school.admin);
  schoolYearId = school.schoolYear.id;
});

const getStructure = () => admin.call(getSchoolStructure, { schoolYearId });
const addClass = (name, classTeacherId = null) =>
  admin.call(createClass, { schoolYearId, name, yearLevel: null, classTeacherId });
const getClassAudiences = (schoolClass) => [{ classId: schoolClass.id, groupId: null }];
const addCourse = (subject, audiences) =>
  admin.call(createCourses, {
    schoolYearId,
    subjectIds: [subject.id],
    audiences,
    teacherIds: [school.mathTeacher.id],
  });
const changeMembers = (changes) =>
  admin.call(changeGroupMembers, {
    id: school.group.id,
    date: TOMORROW,
    addedIds: [],
    removedIds: [],
    ...changes,
  });
const changeCourse = (changes) =>
  admin.call(updateCourse, {
    id: school.courses.math.id,
    date: TOMORROW,
    audiences: getClassAudiences(school.classA),
    teacherIds: [school.mathTeacher.id],
    allowsClashes: false,
    ...changes,
  });

async function listRosterNames(courseId, date) {
  const db = await server.getScopedDatabase(school.admin);
  const roster = await listCourseRoster({ db, actor: school }, courseId, date);
  return roster.map(({ givenName }) => givenName);
}

/** Lists the teacher of 7.A's mathematics today and tomorrow. */
async function listMathTeacherIds() {
  const db = await server.getScopedDatabase(school.admin);
  const lessons = await resolveLessons(db, {
    courseId: school.courses.math.id,
    fromDate: TEST_TODAY,
    toDate: TOMORROW,
  });
  return lessons.flatMap(({ teachers }) => teachers.map(({ id }) => id));
}

test('a new class takes its year level from its name', async () => {
  await addClass('IV.C');
  expect((await getStructure()).classes).toMatchObject([
    { studentCount: 3 },
    { studentCount: 1 },
    { name: 'IV.C', yearLevel: 4, studentCount: 0 },
  ]);
});

test.each(['7.A', '7. a', 'VII.A'])('the class name %s is taken by 7.A', async (name) => {
  await expect(addClass(name)).rejects.toThrow('name_taken');
});

test('only staff can be a class teacher', async () => {
  await expect(addClass('8.A', school.parent.id)).rejects.toThrow('classTeacherId');
  await addClass('8.A', school.mathTeacher.id);
});

test('an admin cannot change the class of another school', async () => {
  const otherAdmin = server.actAs((await createTestSchool(server)).admin);
  const input = { ...school.classA, name: '7.C' };
  await expect(otherAdmin.call(updateClass, input)).rejects.toThrow('not_found');
  await admin.call(updateClass, input);
});

test('only a class that never had a student can be deleted', async () => {
  await expect(admin.call(deleteClass, { id: school.classB.id })).rejects.toThrow(
    'class_has_students',
  );
  await admin.call(deleteClass, await addClass('8.A'));
  expect((await getStructure()).classes).toHaveLength(2);
});

test('a change of group members leaves earlier rosters alone', async () => {
  await changeMembers({ addedIds: [school.jan.id], removedIds: [school.eva.id] });
  expect(await listRosterNames(school.courses.english.id, TEST_TODAY)).toEqual(['Eva']);
  expect(await listRosterNames(school.courses.english.id, TOMORROW)).toEqual(['Jan']);
});

test('a membership that was to start later can be brought forward', async () => {
  await changeMembers({ addedIds: [school.jan.id], date: '2027-02-01' });
  await changeMembers({ addedIds: [school.jan.id] });
  expect(await listRosterNames(school.courses.english.id, TOMORROW)).toEqual(['Eva', 'Jan']);
});

test.each([
  ['mark', () => insertAttendance(server, school, { course: 'english' })],
  ['grade', () => insertGrade(school, { course: 'english' })],
])('a student cannot leave a group before their last %s in it', async (_kind, insertRecord) => {
  await insertRecord();
  await expect(changeMembers({ removedIds: [school.eva.id], date: TEST_TODAY })).rejects.toThrow(
    /member_has_later_records.*Eva Horáková/,
  );
  await changeMembers({ removedIds: [school.eva.id] });
});

test('the group of a class takes no student of another class', async () => {
  await expect(changeMembers({ addedIds: [school.otherStudent.id] })).rejects.toThrow(
    'member_not_enrolled',
  );
});

test('a student enrolled mid-year is offered to a group that is filled from September', async () => {
  const student = await school.createUser('student', 'Adam', 'Adámek');
  await school.insertRow('enrollment', {
    studentId: student.id,
    classId: school.classA.id,
    validFrom: TEST_TODAY,
  });
  const { students } = await admin.call(listGroupCandidates, {
    id: school.group.id,
    date: '2026-09-01',
  });
  expect(students.map(({ givenName }) => givenName)).toEqual(['Adam', 'Petr', 'Eva', 'Jan']);
});

test('a member from a further class joins the courses of a group of several classes', async () => {
  const { id } = await admin.call(createStudentGroup, {
    schoolYearId,
    name: 'Seminář',
    classId: null,
  });
  const { ids } = await addCourse(school.subjects.math, [
    { classId: school.classA.id, groupId: id },
  ]);
  await changeMembers({ id, addedIds: [school.jan.id, school.otherStudent.id] });
  expect(await listRosterNames(ids[0], TOMORROW)).toEqual(['Jan', 'Sofie']);
});

test("a member of a shared group joins only their own class's course of it", async () => {
  const { id } = await admin.call(createStudentGroup, {
    schoolYearId,
    name: 'Dívky',
    classId: null,
  });
  const { ids } = await addCourse(school.subjects.math, [
    { classId: school.classA.id, groupId: id },
  ]);
  await addCourse(school.subjects.math, [{ classId: school.classB.id, groupId: id }]);
  await changeMembers({ id, addedIds: [school.eva.id, school.otherStudent.id] });
  expect(await listRosterNames(ids[0], TOMORROW)).toEqual(['Eva']);
});

test('a group can be deleted with its members unless it has a course', async () => {
  const { id } = await admin.call(createStudentGroup, {
    schoolYearId,
    name: 'AJ2',
    classId: school.classA.id,
  });
  await changeMembers({ id, addedIds: [school.jan.id] });
  await admin.call(deleteStudentGroup, { id });
  await expect(admin.call(deleteStudentGroup, { id: school.group.id })).rejects.toThrow(
    'group_has_courses',
  );
  expect((await getStructure()).groups).toMatchObject([
    { name: 'AJ1', memberCount: 1, classIds: [school.classA.id] },
  ]);
});

test('one audience has one course in a subject', async () => {
  await expect(addCourse(school.subjects.czech, getClassAudiences(school.classA))).rejects.toThrow(
    'course_exists',
  );
  await addCourse(school.subjects.czech, getClassAudiences(school.classB));
});

test('a course cannot pair a group with another class', async () => {
  await expect(
    addCourse(school.subjects.czech, [{ classId: school.classB.id, groupId: school.group.id }]),
  ).rejects.toThrow('"field":"audiences"');
});

test('a course can narrow to a group only if no record is hidden', async () => {
  const audiences = [{ classId: school.classA.id, groupId: school.group.id }];
  await insertGrade(school, { student: school.jan });
  await expect(changeCourse({ audiences })).rejects.toThrow(/audience_has_records.*Jan Chalupa/);
  await changeMembers({ addedIds: [school.jan.id], date: '2026-09-01' });
  await changeCourse({ audiences });
  expect(await listRosterNames(school.courses.math.id, TOMORROW)).toEqual(['Eva', 'Jan']);
});

test('a course cannot pass to another class once a lesson is recorded', async () => {
  await insertAttendance(server, school, { status: 'present', course: 'czech' });
  await expect(
    changeCourse({ id: school.courses.czech.id, audiences: getClassAudiences(school.classB) }),
  ).rejects.toThrow(/audience_has_records.*Eva Horáková/);
});

test('a course cannot drop a student who has only a final grade in it', async () => {
  const { id: courseId, subjectId } = school.courses.math;
  await school.insertRow('finalGrade', {
    semesterId: school.firstSemester.id,
    studentId: school.jan.id,
    courseId,
    subjectId,
    final: '2',
    updatedBy: school.mathTeacher.id,
    updatedAt: server.services.clock(),
  });
  const audiences = [{ classId: school.classA.id, groupId: school.group.id }];
  await expect(changeCourse({ audiences })).rejects.toThrow(/audience_has_records.*Jan Chalupa/);
});

test('a new teacher takes over the timetabled lessons from the date on', async () => {
  await changeCourse({ teacherIds: [school.englishTeacher.id] });
  expect(await listMathTeacherIds()).toEqual([school.mathTeacher.id, school.englishTeacher.id]);
  const { courses } = await getStructure();
  expect(courses.find(({ id }) => id === school.courses.math.id).teachers).toMatchObject([
    { name: 'Alena Nováková', validTo: TEST_TODAY },
    { name: 'Marek Šimek', validFrom: TOMORROW, validTo: null },
  ]);
});

test("a removed teacher's timetabled courses are pointed out", async () => {
  await admin.call(removePerson, { userId: school.mathTeacher.id });
  const { courses } = await getStructure();
  expect(courses.filter(({ hasRemovedTeacher }) => hasRemovedTeacher)).toMatchObject([
    { id: school.courses.math.id },
  ]);
});

test("a removed teacher's lessons pass to the course's next teacher", async () => {
  await admin.call(removePerson, { userId: school.mathTeacher.id });
  await changeCourse({ teacherIds: [school.englishTeacher.id] });
  expect(await listMathTeacherIds()).toEqual([school.mathTeacher.id, school.englishTeacher.id]);
});

test('a teacher who teaches elsewhere at that time takes over only when that is confirmed', async () => {
  const changes = { id: school.courses.czech.id, teacherIds: [school.otherTeacher.id] };
  await expect(changeCourse(changes)).rejects.toThrow(/teacher_has_clash.*7\.B/);
  await changeCourse({ ...changes, allowsClashes: true });
});

test('a change of teacher cannot be backdated over recorded lessons', async () => {
  await insertAttendance(server, school);
  await expect(
    changeCourse({ teacherIds: [school.englishTeacher.id], date: TEST_TODAY }),
  ).rejects.toThrow('later_lessons_recorded');
});

test('a course with records is ended instead of deleted', async () => {
  await insertAttendance(server, school);
  const { id } = school.courses.math;
  await expect(admin.call(deleteCourse, { id })).rejects.toThrow('course_has_records');
  await admin.call(endCourse, { id, date: TOMORROW });
  expect(await listMathTeacherIds()).toHaveLength(1);
});

test('a course without records is deleted with its timetable entries', async () => {
  await admin.call(deleteCourse, { id: school.courses.math.id });
  expect(await listMathTeacherIds()).toEqual([]);
});

test('usual subjects are suggested until the school has their name or code', async () => {
  const { suggestedSubjects } = await getStructure();
  expect(suggestedSubjects.map(({ shortCode }) => shortCode)).not.toContain('ČJ');
  await admin.call(createSubjects, {
    subjects: suggestedSubjects.map((subject) => ({ ...subject, isCompulsory: true })),
  });
  expect((await getStructure()).suggestedSubjects).toEqual([]);
});

test('a subject with a course cannot be deleted', async () => {
  const { id } = school.subjects.czech;
  await expect(admin.call(deleteSubject, { id })).rejects.toThrow('reference_conflict');
  await admin.call(deleteCourse, { id: school.courses.czech.id });
  await admin.call(deleteSubject, { id });
});

test('a room in use is archived instead of deleted', async () => {
  const { id } = school.room;
  await admin.call(createRoom, { name: 'Aula' });
  await expect(admin.call(deleteRoom, { id })).rejects.toThrow('reference_conflict');
  await admin.call(updateRoom, { id, name: '204', isArchived: true });
  expect((await getStructure()).rooms).toMatchObject([
    { isArchived: true, isInUse: true },
    { name: '305' },
    { name: 'Aula', isInUse: false },
  ]);
});
