import { timeField } from '@sis/contract/fields';
import {
  getNotificationPreferences,
  type NotificationCategory,
  type NotificationPreferences,
} from '@sis/contract/notifications';
import type { Role } from '@sis/contract/route';
import type { ClockTime } from '@sis/rules/dates';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../shell/profile-context.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Card, Section } from '../../ui/card.tsx';
import { SwitchRow } from '../../ui/choice-row.tsx';
import { TimeField } from '../../ui/date-field.tsx';
import type { FieldProps } from '../../ui/field.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { PermissionBanner } from './permission-banner.tsx';
import { useSettingsTexts } from './settings-texts.ts';
import { useNotificationTexts } from './texts.ts';
import { usePreferencesEditor } from './use-preferences-editor.ts';

const TEACHER_CATEGORIES: NotificationCategory[] = [
  'messages',
  'timetable',
  'excuses',
  'attendance',
];
const FAMILY_CATEGORIES: NotificationCategory[] = [
  'messages',
  'grades',
  'attendance',
  'excuses',
  'timetable',
  'assignments',
];
const CATEGORIES_BY_ROLE: Record<Role, NotificationCategory[]> = {
  admin: [...TEACHER_CATEGORIES, 'requests'],
  teacher: TEACHER_CATEGORIES,
  student: FAMILY_CATEGORIES,
  parent: FAMILY_CATEGORIES,
};

/** Keeps a half-typed time to itself and reports only complete ones. */
function QuietTimeField({ label, value, onChange }: FieldProps<ClockTime>): ReactNode {
  const t = useSettingsTexts();
  const [incompleteValue, setIncompleteValue] = useState<string>();

  function changeTime(time: string): void {
    const isComplete: boolean = timeField.isValidSync(time);
    setIncompleteValue(isComplete ? undefined : time);
    if (isComplete) {
      onChange(time);
    }
  }

  return (
    <Stack flex={1}>
      <TimeField
        label={label}
        value={incompleteValue ?? value}
        error={incompleteValue === undefined ? undefined : t('incompleteTime')}
        onChange={changeTime}
      />
    </Stack>
  );
}

function PreferencesForm({ stored }: { stored: NotificationPreferences }): ReactNode {
  const t = useSettingsTexts();
  const { role } = useProfile().user;
  const [preferences, changePreferences] = usePreferencesEditor(stored);

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): Promise<void> {
    const otherCategories = preferences.mutedCategories.filter((other) => other !== category);
    return changePreferences({
      mutedCategories: isEnabled ? otherCategories : [...otherCategories, category],
    });
  }

  return (
    <>
      <Card style={styles.card}>
        <SwitchRow
          label={t('isEnabled')}
          hint={t('isEnabledHint')}
          value={preferences.isEnabled}
          onChange={(isEnabled) => changePreferences({ isEnabled })}
        />
      </Card>
      {preferences.isEnabled && (
        <>
          <Section title={t('categories')}>
            <Card style={styles.card}>
              {CATEGORIES_BY_ROLE[role].map((category) => (
                <SwitchRow
                  key={category}
                  label={t(category)}
                  value={!preferences.mutedCategories.includes(category)}
                  onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
                />
              ))}
            </Card>
          </Section>
          <Section title={t('delivery')}>
            <Card>
              <SwitchRow
                label={t('email')}
                hint={t('emailHint')}
                value={preferences.isEmailEnabled}
                onChange={(isEmailEnabled) => changePreferences({ isEmailEnabled })}
              />
              <SwitchRow
                label={t('quietHours')}
                hint={t('quietHoursHint')}
                value={preferences.hasQuietHours}
                onChange={(hasQuietHours) => changePreferences({ hasQuietHours })}
              />
              {preferences.hasQuietHours && (
                <Row gap={12} align="flex-start">
                  <QuietTimeField
                    label={t('quietFrom')}
                    value={preferences.quietFrom}
                    onChange={(quietFrom) => changePreferences({ quietFrom })}
                  />
                  <QuietTimeField
                    label={t('quietTo')}
                    value={preferences.quietTo}
                    onChange={(quietTo) => changePreferences({ quietTo })}
                  />
                </Row>
              )}
            </Card>
          </Section>
        </>
      )}
    </>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const t = useNotificationTexts();
  const query = useQuery(getNotificationPreferences, {});
  return (
    <Screen title={t('settings')}>
      <PermissionBanner />
      <QueryView query={query}>{(stored) => <PreferencesForm stored={stored} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, gap: 0 },
});
