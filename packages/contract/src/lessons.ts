import {
  boolean,
  createListField,
  dateField,
  idField,
  type InferType,
  number,
  object,
  stringField,
  timeField,
} from './fields.ts';

const MAX_PERIOD_NUMBER = 99;

export const lessonKeySchema = object({ entryId: idField, date: dateField });
export type LessonKey = InferType<typeof lessonKeySchema>;

export function getLessonId({ entryId, date }: LessonKey): string {
  return `${entryId}/${date}`;
}

/** The first or last period of an absence. Null stands for the start or end of the day. */
export const periodNumberField = number()
  .integer()
  .min(0)
  .max(MAX_PERIOD_NUMBER)
  .defined()
  .nullable();

export const periodSchema = object({
  id: idField,
  number: number().required(),
  label: stringField,
  startTime: timeField,
  endTime: timeField,
});
export type Period = InferType<typeof periodSchema>;

const teacherListField = createListField(
  object({ id: idField, name: stringField, shortName: stringField }),
);
const roomListField = createListField(object({ id: idField, name: stringField }));

/** A timetable entry on one date, with that date's changes applied. */
export const resolvedLessonSchema = object({
  entryId: idField,
  date: dateField,
  period: periodSchema.required(),
  semesterId: idField,
  courseId: idField,
  subjectId: idField,
  subjectName: stringField,
  subjectCode: stringField,
  audienceName: stringField,
  /** Who teaches and where on this date. */
  teachers: teacherListField,
  rooms: roomListField,
  /** Who teaches and where without this date's changes. */
  regularTeachers: teacherListField,
  regularRooms: roomListField,
  isCancelled: boolean().required(),
  isAdded: boolean().required(),
  hasSubstitute: boolean().required(),
  hasRoomChange: boolean().required(),
  changeNote: stringField,
});
export type ResolvedLesson = InferType<typeof resolvedLessonSchema>;
