import type { CoverDay } from '@sis/contract/cover';
import { areAllClassesAbsent, rankSubstitutes } from '@sis/rules/cover';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { joinParts } from '../../i18n/join-parts.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { joinNames, useTimetableLabels } from '../timetable/labels.ts';
import { CandidateList } from './candidate-list.tsx';
import { MoveSheet } from './move-sheet.tsx';
import {
  type Choice,
  type DraftItem,
  hasCoverChange,
  planDay,
  type PlanRow,
  replaceDraftItem,
} from './plan.ts';
import { useCoverTexts } from './texts.ts';

interface LessonSheetProps {
  row: PlanRow;
  day: CoverDay;
  draft: DraftItem[];
  onChoose: (choice: Choice) => void;
  onClose: () => void;
}

export function LessonSheet({
  row: { published, planned },
  day,
  draft,
  onChoose,
  onClose,
}: LessonSheetProps): ReactNode {
  const t = useCoverTexts();
  const { formatSlot } = useTimetableLabels();
  const [isMoving, setIsMoving] = useState(false);
  // The lesson's current choice must not count against its own substitute or period.
  const draftWithoutLesson = replaceDraftItem(draft, published, { action: 'cancel' });
  const plan = planDay(day, published.date, draftWithoutLesson);
  return (
    <Sheet
      title={joinParts(published.audienceName, published.subjectName)}
      subtitle={joinParts(
        formatSlot(published.date, published.period.label),
        joinNames(published.regularTeachers),
      )}
      onClose={onClose}
      footer={
        <>
          {!published.isRecorded && (
            <Row>
              <Button
                flex={1}
                variant="soft"
                icon={CalendarClock}
                label={t('move')}
                onPress={() => setIsMoving(true)}
              />
              <Button
                flex={1}
                variant="soft"
                tone="danger"
                icon={CalendarX}
                label={t('cancel')}
                onPress={() => onChoose({ action: 'cancel' })}
              />
            </Row>
          )}
          {hasCoverChange(planned) && (
            <Button
              variant="plain"
              icon={Undo2}
              label={t('restore')}
              onPress={() => onChoose({ action: 'restore' })}
            />
          )}
        </>
      }
    >
      {areAllClassesAbsent(day.absences, published) ? (
        <Banner message={t('classAbsent')} />
      ) : (
        <CandidateList
          candidates={rankSubstitutes(plan, published, plan.teachers)}
          selectedId={planned.hasSubstitute ? planned.teachers[0]?.id : undefined}
          onSelect={(teacher) => onChoose({ action: 'substitute', teacher })}
        />
      )}
      {isMoving && (
        <MoveSheet
          lesson={published}
          draft={draftWithoutLesson}
          onChoose={onChoose}
          onClose={() => setIsMoving(false)}
        />
      )}
    </Sheet>
  );
}
