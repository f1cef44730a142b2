import type { NotificationCategory, NotificationPreferences } from '@sis/contract/notifications';
import { getCountryRules } from '@sis/rules/country-rules';
import { addDays } from '@sis/rules/dates';
import { getInstant } from '@sis/rules/instants';
import { getLocalTime } from '@sis/rules/local-time';
import type { ReaderContext } from '../../system/notifications/reader-context.ts';

const DEFAULT_PREFERENCES: NotificationPreferences = {
  isEnabled: true,
  isEmailEnabled: true,
  mutedCategories: [],
  hasQuietHours: false,
  quietFrom: '21:00',
  quietTo: '06:30',
};

export async function loadPreferences({ db }: ReaderContext): Promise<NotificationPreferences> {
  const preferences = await db
    .selectFrom('notificationPreference')
    .selectAll()
    .$narrowType<{ mutedCategories: NotificationCategory[] }>()
    .executeTakeFirst();
  return preferences ?? DEFAULT_PREFERENCES;
}

export async function savePreferences(
  { db, actor }: ReaderContext,
  preferences: NotificationPreferences,
): Promise<void> {
  await db
    .insertInto('notificationPreference')
    .values({ ...preferences, schoolId: actor.schoolId, userId: actor.userId })
    .onConflict((conflict) => conflict.columns(['schoolId', 'userId']).doUpdateSet(preferences))
    .execute();
}

/** Returns when the quiet hours that cover `now` end, or undefined outside them. */
export function findQuietHoursEnd(
  { actor, now }: ReaderContext,
  { hasQuietHours, quietFrom, quietTo }: NotificationPreferences,
): Date | undefined {
  const { timeZone } = getCountryRules(actor.country);
  const { date, time } = getLocalTime(now, timeZone);
  const crossesMidnight = quietTo < quietFrom;
  const isQuiet = crossesMidnight
    ? time >= quietFrom || time < quietTo
    : time >= quietFrom && time < quietTo;
  if (!hasQuietHours || !isQuiet) {
    return undefined;
  }
  return getInstant({ date: time < quietTo ? date : addDays(date, 1), time: quietTo }, timeZone);
}
