import {
  confirmTimetableImport,
  previewTimetableFiles,
  type TimetableImportInput,
  type TimetableSource,
} from '@sis/contract/imports';
import { type Output, ROLES } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import { sortByText } from '@sis/rules/names';
import { type ActorContext, defineHandler } from '../../http/handler.ts';
import { publishRefetchHint } from '../../live/refetch-hints.ts';
import { catchRefusal } from './import-error.ts';
import { parseTimetableUploads } from './parse-uploads.ts';
import { serializeNotice } from './serialize-notice.ts';
import { importTimetable, previewTimetableImport } from './timetable/import-timetable.ts';
import { resolveTeachers, type TeacherMatch } from './timetable/plan/match-teachers.ts';
import { listTaughtClasses } from './timetable/plan/plan-classes.ts';
import { listSourceTeachers } from './timetable/plan/plan-teachers.ts';
import { listClassNames, selectLessons } from './timetable/plan/select-lessons.ts';
import { listStaff, type StaffMember } from './timetable/school-state.ts';
import { getTeacherLabel, type SourceTimetable } from './timetable/source-timetable.ts';

/** Drops the matches of teachers whose only classes have since been left out. */
function filterMatches(matches: TeacherMatch[], labels: string[]): TeacherMatch[] {
  return matches.filter(({ reference }) => labels.includes(reference));
}

function describeTeachers(
  timetable: SourceTimetable,
  staff: StaffMember[],
  input: TimetableImportInput,
): TimetableSource['teachers'] {
  const { selected } = selectLessons(timetable.lessons, new Set(input.excludedClasses));
  const teachers = listSourceTeachers(selected, listTaughtClasses(timetable.classes, selected));
  const { matches, candidates } = resolveTeachers(
    teachers,
    staff,
    filterMatches(input.teacherMatches, teachers.map(getTeacherLabel)),
  );
  return teachers.map((teacher) => ({
    label: getTeacherLabel(teacher),
    userId: matches.get(teacher)?.id ?? null,
    candidateIds: candidates.get(teacher)?.map(({ id }) => id) ?? [],
  }));
}

function describeClasses({ lessons }: SourceTimetable): TimetableSource['classes'] {
  const classNames = lessons.flatMap((lesson) => listClassNames([lesson]));
  return [...groupBy(classNames, String)].map(([name, occurrences]) => ({
    name,
    lessonCount: occurrences.length,
  }));
}

async function runTimetableImport(
  context: ActorContext,
  input: TimetableImportInput,
  runImport: typeof importTimetable,
): Promise<Output<typeof previewTimetableFiles>> {
  const { country } = context.actor;
  const parsed = await parseTimetableUploads(context, input.fileIds);
  if (parsed.refusal) {
    return { source: null, summary: null, refusal: serializeNotice(parsed.refusal) };
  }
  const timetable = parsed.value;
  const staff = await listStaff(context.db);

  // Stays filled if the import is then refused, so that the user can settle ambiguous teachers.
  let teachers: TimetableSource['teachers'] = [];
  const { value: summary, refusal } = await catchRefusal(() => {
    teachers = describeTeachers(timetable, staff, input);
    const teacherMatches = filterMatches(
      input.teacherMatches,
      teachers.map(({ label }) => label),
    );
    return runImport(context, timetable, { ...input, teacherMatches });
  });
  return {
    source: {
      format: timetable.format,
      loneWeek: timetable.loneWeek,
      classes: sortByText(describeClasses(timetable), ({ name }) => name, country),
      teachers: sortByText(teachers, ({ label }) => label, country),
      staff: sortByText(staff, ({ displayName }) => displayName, country),
    },
    refusal: refusal && serializeNotice(refusal),
    summary: summary && { ...summary, warnings: summary.warnings.map(serializeNotice) },
  };
}

export const previewTimetableFilesHandler = defineHandler(previewTimetableFiles, (input, context) =>
  runTimetableImport(context, input, previewTimetableImport),
);

export const confirmTimetableImportHandler = defineHandler(
  confirmTimetableImport,
  async (input, context) => {
    const result = await runTimetableImport(context, input, importTimetable);
    if (result.summary) {
      await publishRefetchHint(context, confirmTimetableImport.topics, { roles: ROLES });
    }
    return result;
  },
);
