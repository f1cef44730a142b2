import type { ResolvedLesson } from '@sis/contract/lessons';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { listLessonMarks } from './lesson-marks.ts';
import { useTimetableTexts } from './texts.ts';

export function LessonBadges({ lesson }: { lesson: ResolvedLesson }): ReactNode {
  const t = useTimetableTexts();
  return listLessonMarks(lesson).map(({ name, tone }) => (
    <Badge key={name} label={t(name)} tone={tone} />
  ));
}
