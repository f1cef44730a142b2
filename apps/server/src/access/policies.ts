import { accountSafetyPolicies } from './policies/account-safety.ts';
import { accountPolicies } from './policies/accounts.ts';
import { assignmentPolicies } from './policies/assignments.ts';
import { attendancePolicies } from './policies/attendance.ts';
import { auditPolicies } from './policies/audit.ts';
import { calendarFeedPolicies } from './policies/calendar-feed.ts';
import { coverPolicies } from './policies/cover.ts';
import { excusePolicies } from './policies/excuses.ts';
import { filePolicies } from './policies/files.ts';
import { gradeInsightPolicies } from './policies/grade-insights.ts';
import { gradePolicies } from './policies/grades.ts';
import { messagePolicies } from './policies/messages.ts';
import { notificationPolicies } from './policies/notifications.ts';
import { overviewPolicies } from './policies/overview.ts';
import { peoplePolicies } from './policies/people.ts';
import { plannedTestPolicies } from './policies/planned-tests.ts';
import { privacyPolicies } from './policies/privacy.ts';
import { reportCardPolicies } from './policies/report-cards.ts';
import { schoolPolicies } from './policies/school.ts';
import { updatePolicies } from './policies/updates.ts';
import type { Policies } from './policy.ts';

/** A table or view that is missing here is a type error. */
export const policies: Policies = {
  ...accountPolicies,
  ...accountSafetyPolicies,
  ...assignmentPolicies,
  ...attendancePolicies,
  ...auditPolicies,
  ...calendarFeedPolicies,
  ...coverPolicies,
  ...excusePolicies,
  ...filePolicies,
  ...gradeInsightPolicies,
  ...gradePolicies,
  ...messagePolicies,
  ...notificationPolicies,
  ...overviewPolicies,
  ...peoplePolicies,
  ...plannedTestPolicies,
  ...privacyPolicies,
  ...reportCardPolicies,
  ...schoolPolicies,
  ...updatePolicies,
};
