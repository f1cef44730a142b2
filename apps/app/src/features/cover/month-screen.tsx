import { downloadCoverMonth, getCoverMonth, type TeacherCovers } from '@sis/contract/cover';
import { addDays, isIsoDate, type IsoDate } from '@sis/rules/dates';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useScreenParams } from '../../shell/navigation.ts';
import { useToday } from '../../shell/school-time.ts';
import { Screen } from '../../shell/screen.tsx';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Badge } from '../../ui/badge.tsx';
import { ListCard } from '../../ui/card.tsx';
import { DataTable } from '../../ui/data-table.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Pager } from '../../ui/pager.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { StatTile } from '../../ui/stat-tile.tsx';
import { Text } from '../../ui/text.tsx';
import { DownloadButton } from '../files/download-button.tsx';
import { useTimetableLabels } from '../timetable/labels.ts';
import { useCoverTexts } from './texts.ts';

const MAX_DAYS_IN_MONTH = 31;

function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

function TeacherSheet({
  teacher,
  onClose,
}: {
  teacher: TeacherCovers;
  onClose: () => void;
}): ReactNode {
  const t = useCoverTexts();
  const { formatSlot } = useTimetableLabels();
  return (
    <Sheet title={teacher.name} subtitle={t('covers')} onClose={onClose}>
      <ListCard>
        {teacher.covers.map(
          ({ entryId, date, periodLabel, audienceName, subjectName, isRecorded }) => (
            <ListRow
              key={`${entryId}/${date}`}
              title={formatSlot(date, periodLabel)}
              subtitle={joinParts(audienceName, subjectName)}
              trailing={
                <Badge
                  tone={isRecorded ? 'success' : 'neutral'}
                  label={t(isRecorded ? 'recorded' : 'unrecorded')}
                />
              }
            />
          ),
        )}
      </ListCard>
    </Sheet>
  );
}

function MonthTotals({ teachers }: { teachers: TeacherCovers[] }): ReactNode {
  const t = useCoverTexts();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedTeacher = teachers.find(({ id }) => id === selectedId);
  const allCovers = teachers.flatMap(({ covers }) => covers);
  if (teachers.length === 0) {
    return <EmptyState icon={CalendarCheck} title={t('noCovers')} message={t('noCoversHint')} />;
  }
  return (
    <>
      <Row gap={12} align="stretch">
        <StatTile label={t('covers')} value={allCovers.length} />
        <StatTile
          label={t('recordedInClassBook')}
          value={allCovers.filter(({ isRecorded }) => isRecorded).length}
        />
      </Row>
      <DataTable
        title={t('teachers')}
        items={teachers}
        getKey={({ id }) => id}
        columns={[
          { title: t('teacher'), flex: 1.5, renderCell: ({ name }) => name },
          { title: t('covers'), renderCell: ({ covers }) => covers.length },
          { title: t('recordedInClassBook'), renderCell: ({ recordedCount }) => recordedCount },
        ]}
        getPhoneRow={({ name, covers, recordedCount }) => ({
          title: name,
          subtitle: `${t('recordedInClassBook')}: ${recordedCount}`,
          trailing: <Text variant="figure">{covers.length}</Text>,
        })}
        onItemPress={({ id }) => setSelectedId(id)}
      />
      {selectedTeacher && (
        <TeacherSheet teacher={selectedTeacher} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

export function MonthScreen(): ReactNode {
  const t = useCoverTexts();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [params, setParams] = useScreenParams<'CoverMonth'>();
  const date = getMonthStart(params.date && isIsoDate(params.date) ? params.date : today);
  const query = useQuery(getCoverMonth, { date });
  return (
    <Screen
      title={t('payroll')}
      footer={
        <DownloadButton
          flex={1}
          variant="solid"
          label={t('downloadXlsx')}
          route={downloadCoverMonth}
          input={{ date }}
        />
      }
    >
      <Pager
        title={formatDate(date, 'monthYear')}
        previousLabel={t('previousMonth')}
        nextLabel={t('nextMonth')}
        onPrevious={() => setParams({ date: getMonthStart(addDays(date, -1)) })}
        onNext={() => setParams({ date: getMonthStart(addDays(date, MAX_DAYS_IN_MONTH)) })}
      />
      <QueryView query={query}>{({ teachers }) => <MonthTotals teachers={teachers} />}</QueryView>
    </Screen>
  );
}
