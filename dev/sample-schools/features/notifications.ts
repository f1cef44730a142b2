import { addDays, type IsoDate } from '@sis/rules/dates';
import { createNotificationsInBulk } from '@sis/server/features/notifications/create-notifications';
import type { Services } from '@sis/server/services';
import type { NotificationRequest } from '@sis/server/system/notifications/insert-notifications';
import type { SampleSchool } from '../model.ts';

const RECENT_DAY_COUNT = 4;

interface SampleNotification extends NotificationRequest {
  createdAt: Date;
}

function listStudentNotifications(
  { currentYear, today, now }: SampleSchool,
  studentId: string,
): SampleNotification[] {
  const audience = { familiesOf: [studentId] };
  const isRecent = (date: IsoDate): boolean => date >= addDays(today, -RECENT_DAY_COUNT);
  const notifications: SampleNotification[] = [];

  for (const { lesson, grades } of currentYear.assessments) {
    const grade = grades.find((candidate) => candidate.studentId === studentId);
    if (grade && isRecent(lesson.date)) {
      const content = { kind: 'grade', gradeId: grade.id, studentId } as const;
      notifications.push({ audience, content, createdAt: lesson.endsAt });
    }
  }
  for (const mark of currentYear.marks) {
    const { date, endsAt } = mark.lesson;
    if (mark.studentId === studentId && mark.status === 'absent' && isRecent(date)) {
      const content = { kind: 'absence', studentId, date } as const;
      notifications.push({
        audience,
        content,
        dedupeKey: `absence:${studentId}:${date}`,
        createdAt: endsAt,
      });
    }
  }
  for (const { entry, date, kind } of currentYear.changes) {
    const { students, subject } = entry.course;
    if (date >= today && students.some(({ id }) => id === studentId)) {
      const content = {
        kind: 'timetableChange',
        change: kind,
        date,
        subjectName: subject.name,
      } as const;
      notifications.push({ audience, content, createdAt: now });
    }
  }
  return notifications;
}

/** Notifies the personas' family of its recent grades and absences, and of coming changes. */
export async function loadNotificationSamples(
  school: SampleSchool,
  { db }: Services,
): Promise<void> {
  const actor = { schoolId: school.id, today: school.today, userId: null };
  const notifications = school.students
    .filter(({ parents }) => parents.some(({ id }) => id === school.personas.parent.id))
    .flatMap(({ id }) => listStudentNotifications(school, id))
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
  for (const { createdAt, ...request } of notifications) {
    await createNotificationsInBulk({ db, actor, now: createdAt }, [request]);
  }
}
