import { type CoverDay, type CoverLesson, getCoverDay } from '@sis/contract/cover';
import type { Directory } from '@sis/contract/directory';
import { haveSharedStudents } from '@sis/rules/clashes';
import { areAllClassesAbsent, listConcurrentLessons, rankSubstitutes } from '@sis/rules/cover';
import { isIsoDate, type IsoDate } from '@sis/rules/dates';
import { type ReactNode, useState } from 'react';
import { formatTime } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Banner } from '../../ui/banner.tsx';
import { DateField } from '../../ui/date-field.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { SelectField } from '../../ui/select.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { toNamedOption, useDirectoryOn } from '../timetable/directory-options.ts';
import { useTimetableLabels } from '../timetable/labels.ts';
import { CandidateList } from './candidate-list.tsx';
import { type Choice, type DraftItem, planDay } from './plan.ts';
import { useCoverTexts } from './texts.ts';

function areStudentsFree(plan: CoverDay, target: CoverLesson): boolean {
  const attendees = { audiences: target.audiences, studentIds: [] };
  return (
    !areAllClassesAbsent(plan.absences, target) &&
    !listConcurrentLessons(plan, target).some(({ audiences }) =>
      haveSharedStudents(attendees, { audiences, studentIds: [] }),
    )
  );
}

interface TargetFieldsProps extends Pick<MoveSheetProps, 'lesson' | 'onChoose'> {
  date: IsoDate;
  plan: CoverDay;
  directory: Directory;
}

function TargetFields({ lesson, date, plan, directory, onChoose }: TargetFieldsProps): ReactNode {
  const t = useCoverTexts();
  const { formatPeriod } = useTimetableLabels();
  const [periodId, setPeriodId] = useState<string>();
  const [roomId, setRoomId] = useState(lesson.rooms[0]?.id);
  const targets = directory.periods
    .filter(({ id }) => date !== lesson.date || id !== lesson.period.id)
    .map((period) => ({ ...lesson, entryId: 'target', date, period }))
    .filter((candidate) => areStudentsFree(plan, candidate));
  const target = targets.find(({ period }) => period.id === periodId) ?? targets[0];
  if (!target || plan.lessons.length === 0) {
    return <Banner tone="warning" message={t('noFreePeriods')} />;
  }

  const busyRooms = listConcurrentLessons(plan, target).flatMap(({ rooms }) => rooms);
  const freeRooms = directory.rooms.filter(({ id }) => !busyRooms.some((room) => room.id === id));
  const rooms = freeRooms.filter(({ id }) => id === roomId);
  return (
    <>
      <Row align="flex-start">
        <Stack flex={3}>
          <SelectField
            label={t('freePeriods')}
            options={targets.map(({ period }) => ({
              value: period.id,
              label: formatPeriod(period.label),
              hint: formatTime(period.startTime),
            }))}
            value={target.period.id}
            onChange={setPeriodId}
          />
        </Stack>
        <Stack flex={2}>
          <SelectField
            label={t('room')}
            options={freeRooms.map(toNamedOption)}
            value={rooms[0]?.id}
            onChange={setRoomId}
          />
        </Stack>
      </Row>
      <CandidateList
        candidates={rankSubstitutes(plan, target, plan.teachers)}
        onSelect={(teacher) =>
          onChoose({ action: 'move', teacher, target: { date, period: target.period, rooms } })
        }
      />
    </>
  );
}

interface MoveSheetProps {
  lesson: CoverLesson;
  draft: DraftItem[];
  onChoose: (choice: Choice) => void;
  onClose: () => void;
}

export function MoveSheet({ lesson, draft, onChoose, onClose }: MoveSheetProps): ReactNode {
  const t = useCoverTexts();
  const [date, setDate] = useState(lesson.date);
  const directoryQuery = useDirectoryOn(lesson.date);
  const dayQuery = useQuery(getCoverDay, isIsoDate(date) ? { date } : null);
  return (
    <Sheet
      title={t('move')}
      subtitle={joinParts(lesson.audienceName, lesson.subjectName)}
      onClose={onClose}
    >
      <DateField label={t('date')} value={date} onChange={setDate} />
      {isIsoDate(date) && (
        <QueryView query={directoryQuery}>
          {(directory) => (
            <QueryView query={dayQuery}>
              {(day) => (
                <TargetFields
                  lesson={lesson}
                  date={date}
                  plan={planDay(day, date, draft)}
                  directory={directory}
                  onChoose={onChoose}
                />
              )}
            </QueryView>
          )}
        </QueryView>
      )}
    </Sheet>
  );
}
