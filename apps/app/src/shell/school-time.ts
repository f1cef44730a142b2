import type { Semester } from '@sis/contract/profile';
import { getCountryRules } from '@sis/rules/country-rules';
import type { IsoDate } from '@sis/rules/dates';
import { getLocalTime, type LocalTime } from '@sis/rules/local-time';
import { findCurrentSemester } from '@sis/rules/semesters';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useProfile } from './profile-context.ts';

const CLOCK_POLL_INTERVAL_MS = 15_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    appStateSubscription.remove();
  };
}

/** Every date and time on screen is in this zone, wherever the device is. */
export function useSchoolTimeZone(): string {
  return getCountryRules(useProfile().school.country).timeZone;
}

export function useToday(): IsoDate {
  const timeZone = useSchoolTimeZone();
  return useSyncExternalStore(subscribeToClock, () => getLocalTime(new Date(), timeZone).date);
}

/** Like `useToday`, but it also renders again every minute. */
export function useSchoolTime(): LocalTime {
  const timeZone = useSchoolTimeZone();
  const time = useSyncExternalStore(
    subscribeToClock,
    () => getLocalTime(new Date(), timeZone).time,
  );
  return { date: useToday(), time };
}

export function useCurrentSemester(): Semester {
  const semester = findCurrentSemester(useProfile().semesters, useToday());
  if (!semester) {
    throw new Error('profile.semesters is empty, but every school is created with two semesters');
  }
  return semester;
}
