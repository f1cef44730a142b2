import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@sis/rules/durations';
import { insertRows } from '@sis/server/db/expressions';
import type { Database, Tables } from '@sis/server/db/tables';
import { insertParticipants } from '@sis/server/features/messages/conversations';
import { addMissingRecipients } from '@sis/server/system/messages/announcement-recipients';
import { type Insertable, sql } from 'kysely';
import type { Services } from '@sis/server/services';
import type { SampleSchool } from '../model.ts';
import { getItem } from '../random.ts';

/** Random ids below this one, three quarters of them, have read a sample conversation. */
const READER_ID_LIMIT = 'c0000000-0000-0000-0000-000000000000';

type Author = { id: string };
type LocalText = [czech: string, slovak: string];
type Line = [author: Author, hoursAgo: number, ...text: LocalText];

interface Script {
  title?: LocalText;
  /** Its authors are the participants. They have read everything but the last line. */
  lines: Line[];
  announcement?: Pick<
    Insertable<Tables['conversation']>,
    'audienceGroups' | 'audienceClassIds' | 'requiresConfirmation'
  >;
  /** The first author reports the last line. */
  reportReason?: LocalText;
}

function listScripts({ personas, currentYear }: SampleSchool): Script[] {
  const { admin, classTeacher, student, parent } = personas;
  const ownClass = getItem(
    currentYear.classes.filter(({ students }) => students.some(({ id }) => id === student.id)),
    0,
  );
  const classmates = ownClass.students.filter(({ id }) => id !== student.id);
  return [
    {
      title: ['Sběr papíru', 'Zber papiera'],
      announcement: { audienceGroups: ['students', 'parents', 'staff'] },
      lines: [
        [
          admin,
          97,
          'Vážení rodiče, milí žáci,\n\ncelý příští týden bude u tělocvičny kontejner na papír, vždy od 7:00 do 8:00. Za výtěžek koupíme knihy do školní knihovny.\n\nPořadí tříd najdete na https://skola.example.org/sber',
          'Vážení rodičia, milí žiaci,\n\ncelý budúci týždeň bude pri telocvični kontajner na papier, vždy od 7:00 do 8:00. Za výťažok kúpime knihy do školskej knižnice.\n\nPoradie tried nájdete na https://skola.example.org/zber',
        ],
      ],
    },
    {
      title: ['Třídní schůzky', 'Rodičovské združenie'],
      announcement: {
        audienceGroups: ['parents'],
        audienceClassIds: [ownClass.id],
        requiresConfirmation: true,
      },
      lines: [
        [
          classTeacher,
          23,
          'Dobrý den, zvu vás na třídní schůzky příští čtvrtek v 17:00 v naší učebně. Probereme prospěch a školní výlet. Potvrďte mi prosím, že o nich víte.',
          'Dobrý deň, pozývam vás na rodičovské združenie budúci štvrtok o 17:00 v našej učebni. Preberieme prospech a školský výlet. Potvrďte mi, prosím, že o ňom viete.',
        ],
      ],
    },
    {
      lines: [
        [
          parent,
          26,
          'Dobrý den, mohli bychom se domluvit na krátké konzultaci?',
          'Dobrý deň, mohli by sme sa dohodnúť na krátkej konzultácii?',
        ],
        [
          classTeacher,
          24.6,
          'Dobrý den, jistě. Hodí se vám středa ve 14:30?',
          'Dobrý deň, iste. Vyhovuje vám streda o 14:30?',
        ],
        [
          parent,
          24.2,
          'Šlo by to až v 15:00? Dřív to z práce nestihnu.',
          'Dalo by sa až o 15:00? Skôr to z práce nestihnem.',
        ],
        [
          classTeacher,
          0.7,
          'V 15:00 platí. Budu v kabinetu v prvním patře.',
          'O 15:00 platí. Budem v kabinete na prvom poschodí.',
        ],
      ],
    },
    {
      title: ['Referát o vodě', 'Referát o vode'],
      lines: [
        [getItem(classmates, 0), 25, 'Ahoj, jak si to rozdělíme?', 'Ahojte, ako si to rozdelíme?'],
        [student, 24.9, 'Já udělám prezentaci.', 'Ja urobím prezentáciu.'],
        [
          getItem(classmates, 1),
          24.8,
          'Beru si pokus, filtr máme doma.',
          'Beriem si pokus, filter máme doma.',
        ],
        [
          getItem(classmates, 0),
          1.2,
          'Sejdeme se po obědě v knihovně?',
          'Stretneme sa po obede v knižnici?',
        ],
      ],
    },
    {
      lines: [
        [
          classTeacher,
          49,
          'Dobrý den, můžeme na výlet objednat autobus?',
          'Dobrý deň, môžeme na výlet objednať autobus?',
        ],
        [
          admin,
          2.4,
          'Ano. Pošlete mi prosím počet žáků a cenu.',
          'Áno. Pošlite mi, prosím, počet žiakov a cenu.',
        ],
      ],
    },
    {
      reportReason: ['Takhle mi píše už týden.', 'Takto mi píše už týždeň.'],
      lines: [
        [getItem(classmates, 2), 5, 'Můžu být s vámi ve skupině?', 'Môžem byť s vami v skupine?'],
        [getItem(classmates, 3), 4.8, 'Ne. Nikdo tě tam nechce.', 'Nie. Nikto ťa tam nechce.'],
      ],
    },
  ];
}

async function insertScript(db: Database, school: SampleSchool, script: Script): Promise<void> {
  const { id: schoolId, country, now, today, currentYear, personas } = school;
  const { title, lines, announcement, reportReason } = script;
  const localize = ([czech, slovak]: LocalText): string => (country === 'CZ' ? czech : slovak);
  const conversationId = randomUUID();
  const authorIds = [...new Set(lines.map(([author]) => author.id))];
  const messages = lines.map(([author, hoursAgo, ...text]) => ({
    schoolId,
    id: randomUUID(),
    conversationId,
    senderId: author.id,
    body: localize(text),
    createdAt: new Date(now.getTime() - hoursAgo * HOUR_MS),
  }));
  const first = getItem(messages, 0);
  const last = getItem(messages, messages.length - 1);

  const conversation = await db
    .insertInto('conversation')
    .values({
      schoolId,
      id: conversationId,
      createdBy: first.senderId,
      createdAt: new Date(first.createdAt.getTime() - 1),
      activeAt: last.createdAt,
      ...(title
        ? { kind: announcement ? 'announcement' : 'group', title: localize(title) }
        : { kind: 'direct', directKey: [...authorIds].sort().join(':') }),
      ...(announcement && { ...announcement, audienceUntil: currentYear.endDate }),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await insertParticipants(db, { ...conversation, activeAt: conversation.createdAt }, authorIds);
  await addMissingRecipients(db, { schoolId, today }, 'conversationId', conversationId);
  await insertRows(db, 'message', messages).execute();

  const personaIds = Object.values(personas).map(({ id }) => id);
  const hasReadAll = sql`user_id = ${last.senderId} or (user_id < ${READER_ID_LIMIT} and user_id <> all(${personaIds}))`;
  await db
    .updateTable('participant')
    .set({
      confirmedAt: announcement?.requiresConfirmation
        ? sql`case when ${hasReadAll} then ${now}::timestamptz end`
        : null,
      lastReadAt: sql`${last.createdAt}::timestamptz - case when ${hasReadAll} then interval '0' else interval '1 ms' end`,
    })
    .where((eb) => eb.and({ schoolId, conversationId }))
    .execute();
  if (reportReason) {
    await db
      .insertInto('messageReport')
      .values({
        schoolId,
        messageId: last.id,
        reportedBy: first.senderId,
        reason: localize(reportReason),
        reportedAt: now,
      })
      .execute();
  }
}

export async function loadSampleMessages(school: SampleSchool, { db }: Services): Promise<void> {
  for (const script of listScripts(school)) {
    await insertScript(db, school, script);
  }
}
