import { groupBy } from '@sis/rules/collections';
import { getCountryRules } from '@sis/rules/country-rules';
import { addDays, type IsoDate } from '@sis/rules/dates';
import { HOUR_MS } from '@sis/rules/durations';
import { getInstant } from '@sis/rules/instants';
import { insertRows } from '@sis/server/db/expressions';
import type { Tables } from '@sis/server/db/tables';
import { writeStoredFile } from '@sis/server/features/files/file-store';
import type { Services } from '@sis/server/services';
import type { Insertable } from 'kysely';
import type { SampleCourse, SampleSchool } from '../model.ts';
import { Random } from '../random.ts';

const DUE_TIME = '08:00';
const ASSIGNMENTS_PER_COURSE = 2;
/** Languages, mathematics and the sciences; the arts and sports set no homework. */
const HOMEWORK_SUBJECT_PATTERN =
  /jazyk|matem|fyzik|ch[eé]mi|d[eě]jepis|přírod|biol|zeměpis|prvouka/i;

const TEXTS = {
  CZ: {
    fileTasks: [
      ['Pracovní list', 'Vypracujte přiložený list a nahrajte fotku nebo soubor s řešením.'],
      [
        'Shrnutí',
        'Napište vlastními slovy půl stránky o tom, co jsme probrali. Osnova je v příloze.',
      ],
    ],
    notebookTasks: [
      ['Procvičování', 'Dokončete do sešitu cvičení 3 a 4 z hodiny. Zkontrolujeme je společně.'],
      ['Opakování', 'Přečtěte si zápis a kapitolu v učebnici. Připravte si jednu otázku.'],
    ],
    worksheetName: 'Zadání.txt',
    worksheet: '1. Vysvětli hlavní pojmy.\n2. Uveď dva příklady.\n3. Co ti nebylo jasné?\n',
    solutionName: 'Řešení.txt',
    solution: 'Pojmy mám vypsané v sešitě a příklady jsou z učebnice.\n',
  },
  SK: {
    fileTasks: [
      ['Pracovný list', 'Vypracujte priložený list a nahrajte fotku alebo súbor s riešením.'],
      [
        'Zhrnutie',
        'Napíšte vlastnými slovami pol strany o tom, čo sme prebrali. Osnova je v prílohe.',
      ],
    ],
    notebookTasks: [
      ['Precvičovanie', 'Dokončite do zošita cvičenia 3 a 4 z hodiny. Skontrolujeme ich spoločne.'],
      ['Opakovanie', 'Prečítajte si poznámky a kapitolu v učebnici. Pripravte si jednu otázku.'],
    ],
    worksheetName: 'Zadanie.txt',
    worksheet: '1. Vysvetli hlavné pojmy.\n2. Uveď dva príklady.\n3. Čo ti nebolo jasné?\n',
    solutionName: 'Riešenie.txt',
    solution: 'Pojmy mám vypísané v zošite a príklady sú z učebnice.\n',
  },
} as const;

interface PlannedAssignment {
  id: string;
  course: SampleCourse;
  unit: string;
  assignedDate: IsoDate;
  dueDate: IsoDate;
  dueAt: Date;
  requiresFile: boolean;
}

function isSeenByPersona({ personas }: SampleSchool, course: SampleCourse): boolean {
  return (
    course.teacher.id === personas.classTeacher.id ||
    course.students.some(({ parents }) => parents.some(({ id }) => id === personas.parent.id))
  );
}

/** Widens the week that starts on `startDate` so that it begins and ends on school days. */
function getWorkDates(
  { currentYear: { schoolDays } }: SampleSchool,
  startDate: IsoDate,
): Pick<PlannedAssignment, 'assignedDate' | 'dueDate'> {
  const endDate = addDays(startDate, 7);
  return {
    assignedDate: schoolDays.findLast(({ date }) => date <= startDate)?.date ?? startDate,
    dueDate: schoolDays.find(({ date }) => date >= endDate)?.date ?? endDate,
  };
}

/** Gives each course one assignment that is past due and one that is upcoming. */
function planAssignments(school: SampleSchool, random: Random): PlannedAssignment[] {
  const { today, currentYear } = school;
  const { timeZone } = getCountryRules(school.country);
  const lessons = currentYear.lessons.filter(
    ({ date, entry }) => date <= today && HOMEWORK_SUBJECT_PATTERN.test(entry.course.subject.name),
  );
  const plans = [...groupBy(lessons, ({ entry }) => entry.course)].flatMap(
    ([course, courseLessons]) =>
      courseLessons.slice(-ASSIGNMENTS_PER_COURSE).map(({ unit }, index) => {
        const ageInDays = index === 0 ? random.nextInteger(10, 18) : random.nextInteger(1, 6);
        const { assignedDate, dueDate } = getWorkDates(school, addDays(today, -ageInDays));
        return {
          id: random.nextId(),
          course,
          unit,
          assignedDate,
          dueDate,
          dueAt: getInstant({ date: dueDate, time: DUE_TIME }, timeZone),
          // Each file is a write to disk, so only the courses that a persona sees get any.
          requiresFile: isSeenByPersona(school, course) && random.nextBoolean(0.4),
        };
      }),
  );
  return plans.filter(
    ({ assignedDate, dueDate }) =>
      assignedDate >= currentYear.startDate && dueDate <= currentYear.endDate,
  );
}

/** Returns when a student submitted the work, or null if it is missing. */
function pickSubmissionTime({ dueAt }: PlannedAssignment, now: Date, random: Random): Date | null {
  const offsetHours = random.nextBoolean(0.1)
    ? random.nextFloat(1, 12)
    : -random.nextFloat(11, 17) - 24 * random.nextInteger(0, 4);
  const submittedAt = new Date(dueAt.getTime() + offsetHours * HOUR_MS);
  return submittedAt < now && random.nextBoolean(0.85) ? submittedAt : null;
}

export async function loadAssignmentSamples(
  school: SampleSchool,
  { db, config }: Services,
): Promise<void> {
  const { id: schoolId, now } = school;
  const random = new Random(`${school.seed}:assignments`);
  const texts = TEXTS[school.country];
  const files: { id: string; ownerId: string; name: string; content: Buffer }[] = [];
  const assignments: Insertable<Tables['assignment']>[] = [];
  const submissions: Insertable<Tables['submission']>[] = [];

  function addFile(ownerId: string, name: string, text: string): string {
    const id = random.nextId();
    files.push({ id, ownerId, name, content: Buffer.from(text) });
    return id;
  }

  for (const plan of planAssignments(school, random)) {
    const { course, unit, ...columns } = plan;
    const teacherId = course.teacher.id;
    const [taskName, description] = random.pickItem<readonly [string, string]>(
      plan.requiresFile ? texts.fileTasks : texts.notebookTasks,
    );
    assignments.push({
      ...columns,
      schoolId,
      courseId: course.id,
      teacherId,
      title: `${taskName}: ${unit}`,
      description,
      attachmentFileId: plan.requiresFile
        ? addFile(teacherId, texts.worksheetName, texts.worksheet)
        : null,
    });
    for (const { id: studentId } of course.students) {
      const submittedAt = pickSubmissionTime(plan, now, random);
      if (submittedAt) {
        const fileId = plan.requiresFile
          ? addFile(studentId, texts.solutionName, texts.solution)
          : null;
        submissions.push({
          schoolId,
          assignmentId: plan.id,
          courseId: course.id,
          studentId,
          submittedAt,
          fileId,
        });
      }
    }
  }

  const fileRows: Insertable<Tables['file']>[] = [];
  for (const { content, ...file } of files) {
    fileRows.push({
      ...file,
      schoolId,
      mime: 'application/octet-stream',
      sizeBytes: content.length,
      storageKey: await writeStoredFile(config, content),
      createdAt: now,
    });
  }
  await insertRows(db, 'file', fileRows).execute();
  await insertRows(db, 'assignment', assignments).execute();
  await insertRows(db, 'submission', submissions).execute();
}
