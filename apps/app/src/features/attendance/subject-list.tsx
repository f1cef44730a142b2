import {
  type AttendedLesson,
  listSubjectAttendance,
  type StudentSemester,
} from '@sis/contract/attendance';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { ListCard } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { NoAbsencesState, NoRecordsState } from './empty-states.tsx';
import { MissedShareRow } from './missed-share-row.tsx';
import { StatusBadge } from './status.tsx';
import { useAttendanceTexts } from './texts.ts';

interface AbsenceListProps {
  absences: AttendedLesson[];
}

function AbsenceList({ absences }: AbsenceListProps): ReactNode {
  const t = useAttendanceTexts();
  const { formatDate } = useFormatters();
  return (
    <ListCard>
      {absences.map(({ entryId, date, periodLabel, status, lateMinutes }) => (
        <ListRow
          key={entryId + date}
          title={formatDate(date, 'weekdayDate')}
          subtitle={t('period', { label: periodLabel })}
          trailing={<StatusBadge status={status} lateMinutes={lateMinutes} />}
        />
      ))}
      {absences.length === 0 && <NoAbsencesState />}
    </ListCard>
  );
}

/** The share missed in each subject. A subject opens its part of `absences`. */
export function SubjectList({ absences, ...input }: StudentSemester & AbsenceListProps): ReactNode {
  const query = useQuery(listSubjectAttendance, input);
  const [openSubjectId, setOpenSubjectId] = useState<string | null>(null);
  const openSubject = query.data?.subjects.find(({ id }) => id === openSubjectId);
  return (
    <>
      <QueryView query={query}>
        {({ subjects }) => (
          <ListCard>
            {subjects.map((subject) => (
              <MissedShareRow
                key={subject.id}
                title={subject.name}
                share={subject}
                onPress={() => setOpenSubjectId(subject.id)}
              />
            ))}
            {subjects.length === 0 && <NoRecordsState />}
          </ListCard>
        )}
      </QueryView>
      {openSubject && (
        <Sheet title={openSubject.name} onClose={() => setOpenSubjectId(null)}>
          <AbsenceList absences={absences.filter(({ subjectId }) => subjectId === openSubjectId)} />
        </Sheet>
      )}
    </>
  );
}
