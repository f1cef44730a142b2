import type { SampleClass, SampleCourse, SampleGroup, SampleStudent } from '../model.ts';
import { getItem } from '../random.ts';
import type { YearContext } from './context.ts';
import { getCohortKey } from './people.ts';

function generateGroups(
  { profile, random }: YearContext,
  students: SampleStudent[],
): SampleGroup[] {
  const names = profile.vocabulary.groupNames;
  const halfCount = Math.ceil(students.length / 2);
  const groups: Omit<SampleGroup, 'id'>[] = [
    { division: 'halves', name: names.firstHalf, students: students.slice(0, halfCount) },
    { division: 'halves', name: names.secondHalf, students: students.slice(halfCount) },
    {
      division: 'sex',
      name: names.female,
      students: students.filter(({ sex }) => sex === 'female'),
    },
    { division: 'sex', name: names.male, students: students.filter(({ sex }) => sex === 'male') },
  ];
  return groups.map((group) => ({ ...group, id: random.nextId() }));
}

export function generateClasses(context: YearContext): SampleClass[] {
  const { profile, people, rooms, yearsAgo, random } = context;
  return profile.classes.map((schoolClass, index) => {
    const { name, yearLevel } = schoolClass;
    const students = people.cohorts.get(getCohortKey(schoolClass, yearsAgo)) ?? [];
    const divisions = profile.syllabuses
      .filter(({ weeklyHoursByLevel }) => yearLevel in weeklyHoursByLevel)
      .map(({ division }) => division);
    return {
      id: random.nextId(),
      name,
      yearLevel,
      classTeacher: getItem(people.teachers, index),
      room: getItem(rooms, index),
      students,
      groups: generateGroups(context, students).filter(({ division }) =>
        divisions.includes(division),
      ),
    };
  });
}

/** Creates each class's courses, and spreads them evenly over qualified teachers and rooms. */
export function generateCourses(context: YearContext, classes: SampleClass[]): SampleCourse[] {
  const { profile, people, subjects, rooms, random } = context;
  const weeklyHoursById = new Map<string, number>();
  const getLoad = ({ id }: { id: string }): number => weeklyHoursById.get(id) ?? 0;
  const compareLoad = (first: { id: string }, second: { id: string }): number =>
    getLoad(first) - getLoad(second);

  const courses: SampleCourse[] = [];
  for (const schoolClass of classes) {
    for (const syllabus of profile.syllabuses) {
      const weeklyHours = syllabus.weeklyHoursByLevel[schoolClass.yearLevel];
      if (weeklyHours === undefined) {
        continue;
      }
      const { classTeacher } = schoolClass;
      const teachers = people.teachers
        .filter(
          (teacher) => teacher !== classTeacher && teacher.subjectCodes.includes(syllabus.code),
        )
        .sort(compareLoad);
      const isGeneralist = classTeacher.subjectCodes.length === 0;
      if (isGeneralist || classTeacher.subjectCodes.includes(syllabus.code)) {
        teachers.unshift(classTeacher);
      }
      const courseRooms = rooms
        .filter(({ name }) => syllabus.roomNames?.includes(name))
        .sort(compareLoad);
      courseRooms.push(schoolClass.room);
      const subject = getItem(
        subjects.filter(({ shortCode }) => shortCode === syllabus.code),
        0,
      );
      const audiences = syllabus.division
        ? schoolClass.groups.filter(({ division }) => division === syllabus.division)
        : [{ id: null, students: schoolClass.students }];

      for (const [index, audience] of audiences.entries()) {
        const teacher = getItem(teachers, index);
        const room = getItem(courseRooms, index);
        weeklyHoursById.set(teacher.id, getLoad(teacher) + weeklyHours);
        weeklyHoursById.set(room.id, getLoad(room) + weeklyHours);
        courses.push({
          id: random.nextId(),
          classId: schoolClass.id,
          groupId: audience.id,
          students: audience.students,
          subject,
          syllabus,
          teacher,
          room,
        });
      }
    }
  }
  return courses;
}
