// The address of every screen, by role. apps/app/src/screens.test.tsx fails if a registered screen
// or an Admin section is missing here.

const LINK_PATHS = ['invite', 'reset-password', 'confirm-email'];

const COMMON_PATHS = [
  'timetable',
  'timetable/today',
  'timetable/tests/:testId',
  'catch-up/:studentId',
  'timetable/lessons/:entryId/:date',
  'grades',
  'grades/subjects/:subjectId?studentId=:studentId',
  'grades/subjects/:subjectId/students/:studentId/average',
  'grades/subjects/:subjectId/students/:studentId/what-if',
  'report-cards/students/:studentId?semesterId=:semesterId',
  'attendance',
  'excuses/:excuseId',
  'assignments',
  'assignments/:assignmentId',
  'messages',
  'messages/new',
  'conversations/:conversationId',
  'conversations/:conversationId/details',
  'conversations/:conversationId/add',
  'notifications',
  'settings',
  'settings/account',
  'settings/calendar',
  'settings/notifications',
  'settings/privacy',
  'settings/updates',
  ...LINK_PATHS,
];

const FAMILY_PATHS = [
  ...COMMON_PATHS,
  'attendance?view=subjects',
  'attendance?view=excuses',
  'excuses/new',
];

const STAFF_PATHS = [
  ...COMMON_PATHS,
  'timetable/courses/:courseId/new-test?entryId=:entryId&date=:date',
  'timetable/tests/:testId/edit',
  'class-book',
  'class-book/:entryId/:date',
  'grades/courses/:courseId',
  'grades/courses/:courseId/entry',
  'excuses',
  'excuses/paper',
  'assignments/new',
  'assignments/:assignmentId/edit',
  'messages/new-announcement',
  'students/:studentId',
  'students/:studentId?tab=history',
  'early-warnings',
  'report-cards',
  'report-cards/courses/:courseId',
  'report-cards/classes/:classId',
  'outbox',
];

const ADMIN_PATHS = [
  'admin?section=setup',
  'admin?section=overview',
  'admin?section=people',
  'admin?section=classes',
  'admin?section=subjects',
  'admin?section=cover',
  'admin?section=invitations',
  'admin?section=report-cards',
  'admin?section=import',
  'admin?section=exports',
  'admin?section=privacy',
  'admin?section=school',
  'admin/overview/:classId',
  'admin/people/:userId',
  'admin/cover/month',
  'admin/deletion-requests',
  'admin/import/people/:fileId',
  'admin/import/timetable/:fileId',
  'admin/years/:schoolYearId/classes/:classId',
  'admin/years/:schoolYearId/classes/:classId/groups',
  'admin/years/:schoolYearId/groups/:groupId',
  'admin/years/:schoolYearId/rollover',
  'messages/reports',
  'report-cards/close',
  'report-cards/students/:studentId/reissue?semesterId=:semesterId',
  ...STAFF_PATHS,
];

export const SIGNED_OUT_PATHS = ['*', ...LINK_PATHS];

export const PATHS_BY_ROLE = {
  admin: ADMIN_PATHS,
  teacher: STAFF_PATHS,
  student: FAMILY_PATHS,
  parent: FAMILY_PATHS,
};

/** Returns the absolute path with each `:name` replaced by `params[name]`. */
export function fillPath(path: string, params: Record<string, string>): string {
  return `/${path}`.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (!value) {
      throw new Error(`No value for parameter "${name}" of path "${path}"`);
    }
    return value;
  });
}
