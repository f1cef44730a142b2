import { defineImportNotices } from '../import-error.ts';

const ASC_EXPORT_HINT = 'In aSc Timetables, use File > Export > "aSc Timetables 2012 XML".';

export const { createError, createWarning } = defineImportNotices({
  emptyTimetableFile: () => 'The file is empty.',
  unknownTimetableFormat: () =>
    'The file is not a timetable in a supported format: aSc Timetables XML, Bakaláři XML or Untis GPU001.TXT.',
  unknownEncoding: ({ encoding }: { encoding: string }) =>
    `The XML declaration names the unknown encoding "${encoding}". Save the file as UTF-8.`,
  malformedXml: ({ cause }: { cause: string }) =>
    `The XML is not well-formed: ${cause} Export the file again.`,
  malformedRow: ({ cause }: { cause: string }) => `The row cannot be read: ${cause}.`,
  nameTooLong: ({ value, limit }: { value: string; limit: number }) =>
    `The name "${value}…" is longer than ${limit} characters.`,
  noLessons: () => 'The file has no placed lessons.',
  wrongAscExport: () => `This aSc file does not hold the whole timetable. ${ASC_EXPORT_HINT}`,
  wrongBakalariMessage: ({ messageType }: { messageType: string }) =>
    `The Bakaláři file has MessageType "${messageType}"; a timetable has "TimeTables.Data".`,
  invalidInteger: ({
    field,
    value,
    min,
    max,
  }: {
    field: string;
    value: string;
    min: number;
    max: number;
  }) => `${field} is "${value}"; expected an integer from ${min} to ${max}.`,
  invalidMask: ({ field, value, maxLength }: { field: string; value: string; maxLength: number }) =>
    `${field} is "${value}"; expected up to ${maxLength} characters 0 or 1, with at least one 1.`,
  invalidPeriodTimes: ({ period, start, end }: { period: string; start: string; end: string }) =>
    `Period "${period}" runs from "${start}" to "${end}"; expected times such as 8:00 and 8:45.`,
  unknownPeriodTimes: ({ period }: { period: string }) =>
    `Period "${period}" has no times and does not fit the school's bell schedule. Add it to the bell schedule first.`,
  incompatibleWeeks: () =>
    'Two files can be combined only if they are a Bakaláři odd week and even week.',
  duplicateTimetableClass: ({ name }: { name: string }) =>
    `Several classes are named "${name}". Rename them and export the file again.`,
  unknownExcludedClass: ({ name }: { name: string }) =>
    `Class "${name}" cannot be left out: the file has no such class.`,
  noImportableLessons: () =>
    'Nothing can be imported: no lesson from Monday to Friday has a subject and an included class.',
  noTimetableYear: ({ date }: { date: string }) =>
    `The school has no school year for a timetable from ${date}.`,
  startInClosedSemester: ({
    startDate,
    earliestDate,
  }: {
    startDate: string;
    earliestDate: string;
  }) =>
    `The start date ${startDate} reaches into a closed semester. Start on ${earliestDate} or later.`,
  startBeforeRecordedLessons: ({
    startDate,
    earliestDate,
  }: {
    startDate: string;
    earliestDate: string;
  }) =>
    `A timetable from ${startDate} would replace recorded lessons. Start on ${earliestDate} or later.`,
  ambiguousTeachers: ({ teachers }: { teachers: string }) =>
    `These teachers need an explicit match with a person of the school, or as a new person:\n${teachers}`,
  unknownTeacherReference: ({ reference }: { reference: string }) =>
    `"${reference}" is not the code or name of exactly one teacher in the file.`,
  unknownTeacherMatch: ({ reference }: { reference: string }) =>
    `The person given for "${reference}" is not a teacher or admin of this school.`,

  missingReference: ({ table, id }: { table: string; id: string }) =>
    `The file refers to "${id}", which is missing from <${table}>.`,
  unplacedLessons: ({ count }: { count: number }) =>
    `Lessons that are not placed in the timetable: ${count}.`,
  loneWeek: () =>
    'The file holds a single week, which is imported as every week. If odd and even weeks differ, import both files together.',
  assumedCycleStart: ({ date }: { date: string }) =>
    `The file has a cycle of weeks but no dates. The week of ${date} is taken as week A.`,
  assumedPeriodTimes: () =>
    "The file lacks bell times, so the school's bell schedule is used. Check its times.",
  classesWithoutLessons: ({ names }: { names: string }) =>
    `No lessons are imported for these classes, so their own lessons stay as they are: ${names}.`,
});
