import {
  type CoverDay,
  type CoverLesson,
  getCoverDay,
  printCoverSheet,
  publishCover,
} from '@sis/contract/cover';
import { isIsoDate, type IsoDate, isWeekend } from '@sis/rules/dates';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { useToday } from '../../shell/school-time.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useMutation } from '../../sync/use-mutation.ts';
import { useQuery } from '../../sync/use-query.ts';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { showToast } from '../../ui/toast.tsx';
import { DayPager } from '../class-book/day-pager.tsx';
import { getAdjacentWeekday } from '../class-book/lesson-schedule.ts';
import { DownloadButton } from '../files/download-button.tsx';
import { Columns } from '../school-setup/columns.tsx';
import { AbsenceList } from './absence-list.tsx';
import { AbsenceSheet } from './absence-sheet.tsx';
import { LessonSheet } from './lesson-sheet.tsx';
import { LessonTable } from './lesson-table.tsx';
import {
  isSameLesson,
  planDay,
  type PlanRow,
  replaceDraftItem,
  suggestCover,
  toDecision,
} from './plan.ts';
import { PublishCard } from './publish-card.tsx';
import { useCoverTexts } from './texts.ts';
import { UncoveredDays } from './uncovered-days.tsx';
import { useCoverDraft } from './use-cover-draft.ts';

const COLUMN_RATIO = 2.4;

function StateTiles({ rows }: { rows: PlanRow[] }): ReactNode {
  const t = useCoverTexts();
  return (
    <Row gap={12} align="stretch">
      <StatTile label={t('total')} value={rows.length} />
      {(['uncovered', 'published'] as const).map((state) => {
        const count = rows.filter((row) => row.state === state).length;
        return (
          <StatTile
            key={state}
            label={t(state)}
            value={count}
            color={state === 'uncovered' && count > 0 ? 'danger' : undefined}
          />
        );
      })}
    </Row>
  );
}

function DayPlanner({ day, date }: { day: CoverDay; date: IsoDate }): ReactNode {
  const t = useCoverTexts();
  const { value: draft = [], save, discard } = useCoverDraft();
  const { mutate, isPending } = useMutation(publishCover);
  const [selectedLesson, setSelectedLesson] = useState<CoverLesson | null>(null);
  const plan = planDay(day, date, draft);
  const selectedRow =
    selectedLesson && plan.rows.find(({ published }) => isSameLesson(published, selectedLesson));

  function applySuggestions(): void {
    const newDraft = suggestCover(day, date, draft);
    save(newDraft);
    if (planDay(day, date, newDraft).rows.some(({ state }) => state === 'uncovered')) {
      showToast(t('partlySuggested'), 'info');
    }
  }

  return (
    <>
      {draft.length === 0 && plan.rows.length > 0 && <StateTiles rows={plan.rows} />}
      {draft.length > 0 && (
        <PublishCard
          draft={draft}
          isPublishing={isPending}
          onPublish={() => mutate({ decisions: draft.map(toDecision) })}
          onClear={discard}
        />
      )}
      <LessonTable
        plan={plan}
        disabled={isPending}
        onSelect={setSelectedLesson}
        onSuggest={applySuggestions}
      />
      {selectedRow && (
        <LessonSheet
          row={selectedRow}
          day={day}
          draft={draft}
          onChoose={(choice) => {
            save(replaceDraftItem(draft, selectedRow.published, choice));
            setSelectedLesson(null);
          }}
          onClose={() => setSelectedLesson(null)}
        />
      )}
    </>
  );
}

export function CoverSection(): ReactNode {
  const t = useCoverTexts();
  const { navigate } = useNavigator();
  const today = useToday();
  const [{ coverDate }, setParams] = useScreenParams<'Admin'>();
  const [isAddingAbsence, setIsAddingAbsence] = useState(false);
  const defaultDate = isWeekend(today) ? getAdjacentWeekday(today, 1) : today;
  const date = coverDate && isIsoDate(coverDate) ? coverDate : defaultDate;
  const query = useQuery(getCoverDay, { date });
  const selectDate = (newDate: IsoDate): void => setParams({ coverDate: newDate });

  return (
    <>
      <Columns
        ratio={COLUMN_RATIO}
        left={<DayPager date={date} onChange={selectDate} />}
        right={
          <Button icon={Plus} label={t('addAbsence')} onPress={() => setIsAddingAbsence(true)} />
        }
      />
      <QueryView query={query}>
        {(day) => (
          <Columns
            ratio={COLUMN_RATIO}
            left={<DayPlanner day={day} date={date} />}
            right={
              <>
                <AbsenceList absences={day.absences} date={date} />
                <UncoveredDays selectedDate={date} onSelect={selectDate} />
                <DownloadButton
                  variant="card"
                  icon={Printer}
                  label={t('print')}
                  route={printCoverSheet}
                  input={{ date }}
                />
                <Button
                  variant="card"
                  icon={FileSpreadsheet}
                  label={t('payroll')}
                  onPress={() => navigate('CoverMonth', { date })}
                />
              </>
            }
          />
        )}
      </QueryView>
      {isAddingAbsence && (
        <AbsenceSheet date={date} onSaved={selectDate} onClose={() => setIsAddingAbsence(false)} />
      )}
    </>
  );
}
