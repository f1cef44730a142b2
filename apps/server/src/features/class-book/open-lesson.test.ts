import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import {
  cancelLesson,
  createLessonClient,
  createMark,
  getLessonKey,
  insertExcusedRange,
  transferEva,
} from '../../../test/test-class-book.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

let school;
beforeEach(async () => {
  school = await createTestSchool(server);
});

function createClient(course, date?, user = school.admin) {
  return createLessonClient(server, school, user, getLessonKey(school, course, date));
}

describe('roster', () => {
  test('a split lesson lists only its group', async () => {
    expect((await createClient('english').open()).students).toMatchObject([{ id: school.eva.id }]);
  });

  test('a past lesson lists the students of that date', async () => {
    await transferEva(server, school);
    expect(await createClient('math', '2026-11-13').getStudent(school.eva)).toBeDefined();
    expect(await createClient('otherMath', '2026-11-13').getStudent(school.eva)).toBeUndefined();
  });

  test('a mark stays correctable after a backdated transfer', async () => {
    const lesson = createClient('math');
    await lesson.save({ marks: [createMark(school.eva, 'absent')] });
    await transferEva(server, school);
    await lesson.save({ marks: [createMark(school.eva, 'present', 'absent')] });
    expect((await lesson.getStudent(school.eva)).mark.status).toBe('present');
  });
});

describe('hints', () => {
  test("a teacher learns who missed a colleague's previous lesson", async () => {
    await createClient('czech').save({ marks: [createMark(school.eva, 'absent')] });
    const student = await createClient('math', undefined, school.mathTeacher).getStudent(
      school.eva,
    );
    expect(student.previousLesson).toMatchObject({ periodLabel: '1', isAbsent: true });
  });

  test('a student who has arrived since is not reported absent', async () => {
    await createClient('czech').save({ marks: [createMark(school.eva, 'absent')] });
    await createClient('math').save({ marks: [createMark(school.eva, 'late')] });
    expect((await createClient('english').getStudent(school.eva)).previousLesson.isAbsent).toBe(
      false,
    );
  });

  test('an unmarked student has the previous lesson at which they were present', async () => {
    await createClient('czech').save({ marks: [createMark(school.eva, 'present')] });
    const { previousLesson } = await createClient('math').getStudent(school.eva);
    expect(previousLesson).toMatchObject({ periodNumber: 1, isAbsent: false });
  });

  test("yesterday's absence is no hint", async () => {
    await createClient('czech', '2027-01-11').save({ marks: [createMark(school.eva, 'absent')] });
    expect((await createClient('math').getStudent(school.eva)).previousLesson).toBeNull();
  });

  test('an excuse covers the lessons from its first period', async () => {
    await insertExcusedRange(school, { fromPeriod: 2, toDate: '2027-01-13' });
    expect((await createClient('czech').getStudent(school.eva)).excusedUntil).toBeNull();
    expect((await createClient('math').getStudent(school.eva)).excusedUntil).toBe('2027-01-13');
  });
});

describe('running number', () => {
  test('it counts from the start of the school year', async () => {
    expect((await createClient('math', '2026-09-03').open()).number).toBe(3);
  });

  test('it continues from an edited number and leaves room for unrecorded lessons', async () => {
    await createClient('math', '2027-01-08').save({ number: 70 });
    await createClient('math').save();
    expect((await createClient('math').open()).number).toBe(72);
    expect((await createClient('math', '2027-01-11').open()).number).toBe(71);
  });

  test('a cancelled lesson takes no number', async () => {
    await createClient('math', '2027-01-08').save({ number: 70 });
    await cancelLesson(school, getLessonKey(school, 'math', '2027-01-11'));
    expect((await createClient('math').open()).number).toBe(71);
  });
});
