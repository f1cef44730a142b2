import { type CoverAbsence, endAbsence } from '@sis/contract/cover';
import { affectsLesson } from '@sis/rules/cover';
import type { IsoDate } from '@sis/rules/dates';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/format.ts';
import { joinParts } from '../../i18n/join-parts.ts';
import { useMutation } from '../../sync/use-mutation.ts';
import { IconButton } from '../../ui/button.tsx';
import { TitledCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useConfirmedAction } from '../../ui/use-confirmed-action.ts';
import { useDirectoryOn } from '../timetable/directory-options.ts';
import { useCoverTexts } from './texts.ts';
import { useCoverDraft } from './use-cover-draft.ts';

function AbsenceRow({ absence, date }: { absence: CoverAbsence; date: IsoDate }): ReactNode {
  const t = useCoverTexts();
  const { formatDate } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const { mutate } = useMutation(endAbsence);
  const { value: draft = [], save } = useCoverDraft();
  const periods = useDirectoryOn(date).data?.periods;
  const { name, fromDate, toDate, fromPeriod, toPeriod } = absence;
  const label = t(date > fromDate ? 'endAbsence' : 'removeAbsence');

  function formatBound(key: 'sincePeriod' | 'untilPeriod', number: number | null): string {
    return number === null
      ? ''
      : t(key, { label: periods?.find((period) => period.number === number)?.label ?? number });
  }

  function formatRange(): string {
    const start = formatBound('sincePeriod', fromPeriod);
    const end = formatBound('untilPeriod', toPeriod);
    if (fromDate === toDate) {
      return `${start} ${end}`.trim() || t('wholeDay');
    }
    return [
      `${formatDate(fromDate, 'dayMonth')} ${start}`.trim(),
      `${formatDate(toDate, 'dayMonth')} ${end}`.trim(),
    ].join(' – ');
  }

  async function endFromDate(): Promise<void> {
    await mutate({ absenceId: absence.id, returnDate: date });
    save(draft.filter(({ lesson }) => lesson.date < date || !affectsLesson(absence, lesson)));
  }

  return (
    <ListRow
      leading={
        absence.classId ? <IconTile icon={Users} /> : <IconTile icon={UserX} tone="danger" />
      }
      title={name}
      subtitle={joinParts(formatRange(), absence.note)}
      trailing={
        <IconButton
          icon={Undo2}
          label={`${label}: ${name}`}
          onPress={() =>
            runConfirmedAction({
              label,
              message: t('endAbsenceMessage', { name, date: formatDate(date) }),
              isDestructive: true,
              run: endFromDate,
            })
          }
        />
      }
    />
  );
}

export function AbsenceList({
  absences,
  date,
}: {
  absences: CoverAbsence[];
  date: IsoDate;
}): ReactNode {
  const t = useCoverTexts();
  if (absences.length === 0) {
    return null;
  }
  return (
    <TitledCard title={t('absences')}>
      {absences.map((absence) => (
        <AbsenceRow key={absence.id} absence={absence} date={date} />
      ))}
    </TitledCard>
  );
}
