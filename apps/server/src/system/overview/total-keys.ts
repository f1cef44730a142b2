export interface SemesterKey {
  schoolId: string;
  semesterId: string;
}

/** One subject of one student, in however many courses. */
export interface SubjectKey {
  studentId: string;
  subjectId: string;
}
