import { downloadMonthlyAbsence } from '@sis/contract/excuses-absence';
import type { Semester } from '@sis/contract/profile';
import { getAbsenceRules } from '@sis/rules/absence-rules';
import { type IsoDate, listDates } from '@sis/rules/dates';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../../i18n/format.ts';
import { useProfile } from '../../../shell/profile-context.ts';
import { useToday } from '../../../shell/school-time.ts';
import { ListCard } from '../../../ui/card.tsx';
import { ChoiceRow } from '../../../ui/choice-row.tsx';
import { IconTile } from '../../../ui/icon.tsx';
import { Stack } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/list-row.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { DownloadButton } from '../../files/download-button.tsx';
import { useWarningTexts } from './texts.ts';

interface MonthlyReportProps {
  classId: string;
  schoolYearId: string;
}

/** Lists the first day of each month of `semesters` that has begun, latest first. */
function listMonthStarts(semesters: Semester[], today: IsoDate): IsoDate[] {
  const monthStarts = semesters
    .flatMap(({ startDate, endDate }) => listDates(startDate, endDate < today ? endDate : today))
    .map((date) => `${date.slice(0, 'YYYY-MM'.length)}-01`);
  return [...new Set(monthStarts)].reverse();
}

function MonthlyReportSheet({
  classId,
  schoolYearId,
  onClose,
}: MonthlyReportProps & { onClose: () => void }): ReactNode {
  const t = useWarningTexts();
  const { formatDate } = useFormatters();
  const { user, semesters } = useProfile();
  const today = useToday();
  const monthStarts = listMonthStarts(
    semesters.filter((semester) => semester.schoolYearId === schoolYearId),
    today,
  );
  const latestEndedMonthStart = monthStarts.find(
    (start) => !today.startsWith(start.slice(0, 'YYYY-MM'.length)),
  );
  const [date, setDate] = useState(latestEndedMonthStart ?? monthStarts[0] ?? today);
  return (
    <Sheet
      title={t('monthlyReport')}
      onClose={onClose}
      footer={
        <>
          <DownloadButton
            variant="solid"
            label={t('downloadClass')}
            route={downloadMonthlyAbsence}
            input={{ date, classId }}
          />
          {user.role === 'admin' && (
            <DownloadButton
              label={t('downloadSchool')}
              route={downloadMonthlyAbsence}
              input={{ date }}
            />
          )}
        </>
      }
    >
      <Stack role="radiogroup" aria-label={t('month')} gap={0}>
        {monthStarts.map((start) => (
          <ChoiceRow
            key={start}
            role="radio"
            label={formatDate(start, 'monthYear')}
            value={start === date}
            onChange={() => setDate(start)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

/** Renders nothing in a country that has no monthly report. */
export function MonthlyReportLink(props: MonthlyReportProps): ReactNode {
  const t = useWarningTexts();
  const [isOpen, setIsOpen] = useState(false);
  if (!getAbsenceRules(useProfile().school.country).hasMonthlyReport) {
    return null;
  }
  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} tone="success" />}
          title={t('monthlyReport')}
          subtitle={t('monthlyReportHint')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && <MonthlyReportSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
