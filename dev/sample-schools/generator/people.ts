import type { Personas, SampleStudent, SampleTeacher, SampleUser } from '../model.ts';
import type { ClassProfile, SchoolProfile } from '../profiles/profile.ts';
import { getItem, type Random } from '../random.ts';
import { type Family, PersonFactory } from './person-factory.ts';

const SIBLING_RATE = 0.15;
const PERSONA_MEAN_GRADE = 1.9;

export interface People {
  personas: Omit<Personas, 'admin'>;
  teachers: SampleTeacher[];
  students: SampleStudent[];
  parents: SampleUser[];
  /** Students who move through the year levels together, by `getCohortKey`. */
  cohorts: Map<string, SampleStudent[]>;
}

/** Identifies the students who attended `schoolClass` `yearsAgo` years before the current year. */
export function getCohortKey(schoolClass: ClassProfile, yearsAgo: number): string {
  return `${schoolClass.yearLevel + yearsAgo}${schoolClass.letter}`;
}

/** Generates everyone who attended in the `yearCount` years up to the one starting in `startYear`. */
export function generatePeople(
  profile: SchoolProfile,
  startYear: number,
  yearCount: number,
  random: Random,
): People {
  const factory = new PersonFactory(profile, random);
  const { personaClassNames, classSize } = profile;
  const teachers = profile.teacherSubjectCodes.map((codes) => factory.createTeacher(codes));
  const classTeacher = getItem(
    teachers,
    profile.classes.findIndex(({ name }) => name === personaClassNames.student),
  );
  const personaFamily = factory.createFamily();
  const presetFamilies = new Map([
    [personaClassNames.student, personaFamily],
    [personaClassNames.sibling, personaFamily],
    [personaClassNames.teacherChild, factory.createTeacherFamily(classTeacher)],
  ]);
  const oneChildFamilies: Family[] = [];

  function createCohort(yearLevel: number, presetFamily: Family | undefined): SampleStudent[] {
    const studentCount = random.nextInteger(classSize.min, classSize.max);
    const families = presetFamily ? [presetFamily] : [];
    const newFamilies: Family[] = [];
    while (families.length + newFamilies.length < studentCount) {
      if (oneChildFamilies.length > 0 && random.nextBoolean(SIBLING_RATE)) {
        const familyIndex = random.nextInteger(0, oneChildFamilies.length - 1);
        families.push(...oneChildFamilies.splice(familyIndex, 1));
      } else {
        newFamilies.push(factory.createFamily());
      }
    }
    oneChildFamilies.push(...newFamilies);
    return [...families, ...newFamilies].map((family, index) =>
      factory.createStudent(family, index % 2 === 0 ? 'female' : 'male', yearLevel, startYear),
    );
  }

  const cohorts = new Map<string, SampleStudent[]>();
  let personaClassStudents: SampleStudent[] = [];
  for (const schoolClass of profile.classes) {
    const cohort = createCohort(schoolClass.yearLevel, presetFamilies.get(schoolClass.name));
    cohorts.set(getCohortKey(schoolClass, 0), cohort);
    if (schoolClass.name === personaClassNames.student) {
      personaClassStudents = cohort;
    }
  }
  for (let yearsAgo = 1; yearsAgo < yearCount; yearsAgo++) {
    for (const schoolClass of profile.classes) {
      const key = getCohortKey(schoolClass, yearsAgo);
      if (!cohorts.has(key)) {
        cohorts.set(key, createCohort(schoolClass.yearLevel + yearsAgo, undefined));
      }
    }
  }

  const student = getItem(personaClassStudents, 0);
  student.meanGrade = PERSONA_MEAN_GRADE;
  const students = [...cohorts.values()].flat();
  return {
    personas: { classTeacher, student, parent: getItem(student.parents, 0) },
    teachers,
    students,
    parents: [...new Set(students.flatMap(({ parents }) => parents))],
    cohorts,
  };
}
