import {
  getClassBookLesson,
  getClassBookWeek,
  saveClassBookLesson,
} from '@sis/contract/class-book';
import { getWeekStart } from '@sis/rules/dates';
import type { ReactNode } from 'react';
import { useScreenParams } from '../../shell/navigation.ts';
import { PendingScreen } from '../../shell/pending-screen.tsx';
import { useTabTexts } from '../../shell/tabs.ts';
import { useQuery } from '../../sync/use-query.ts';
import { usePendingInputs } from '../../sync/use-queued-command.ts';
import { LessonForm } from './lesson-form.tsx';
import { applyPendingSaves } from './lesson-state.ts';

export function LessonScreen(): ReactNode {
  const tabTexts = useTabTexts();
  const [{ entryId, date }] = useScreenParams<'ClassBookLesson'>();
  const query = useQuery(getClassBookLesson, { entryId, date });
  const pendingSaves = usePendingInputs(saveClassBookLesson);
  // The week gives the periods of the day's other pending saves.
  const isWeekNeeded = pendingSaves.some((save) => save.date === date && save.entryId !== entryId);
  const week = useQuery(getClassBookWeek, isWeekNeeded ? { date: getWeekStart(date) } : null);

  if (!query.data) {
    return <PendingScreen title={tabTexts('ClassBook')} query={query} />;
  }
  const record = applyPendingSaves(query.data, pendingSaves, week.data?.lessons ?? []);
  return <LessonForm record={record} />;
}
