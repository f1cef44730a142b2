import type { Directory } from '@sis/contract/directory';
import type { Input } from '@sis/contract/route';
import { type LessonBooking, listBookings, type Placement } from '@sis/contract/timetable';
import { findClashes } from '@sis/rules/clashes';
import { getWeekday, type IsoDate } from '@sis/rules/dates';
import type { Recurrence } from '@sis/rules/occurrence';
import { useFormatters } from '../../../i18n/format.ts';
import { type Query, useQuery } from '../../../sync/use-query.ts';
import type { Option } from '../../../ui/option-sheet.tsx';
import { toNamedOption, toPersonOption } from '../directory-options.ts';
import { useEditorTexts } from './texts.ts';

export interface ClashCheck {
  query: Query<unknown>;
  /** One sentence for each clash. */
  messages: string[];
  /** Free ones first; the others say what they are busy with. */
  teacherOptions: Option<string>[];
  roomOptions: Option<string>[];
}

export function createOneDayRecurrence(date: IsoDate): Recurrence {
  return {
    weekday: getWeekday(date),
    weekPattern: 'every',
    cycleMask: null,
    cycleStartDate: null,
    validFrom: date,
    validTo: date,
  };
}

/** Checks a lesson that is being edited against the timetable. A null `input` skips the check. */
export function useClashCheck(
  directory: Directory,
  input: Input<typeof listBookings> | null,
  resources: Pick<Placement, 'teacherIds' | 'roomIds'>,
): ClashCheck {
  const t = useEditorTexts();
  const { formatDate } = useFormatters();
  const query = useQuery(listBookings, input);
  const bookings = query.data?.bookings ?? [];

  function describeBooking({ subjectName, audienceName, date }: LessonBooking): string {
    return `${formatDate(date, 'dayMonth')} ${subjectName}, ${audienceName}`;
  }

  function markBusyOptions(
    options: Option<string>[],
    resource: 'teachers' | 'rooms',
  ): Option<string>[] {
    const markedOptions = options.map((option) => {
      const booking = bookings.find((other) =>
        other[resource].some(({ id }) => id === option.value),
      );
      return { ...option, hint: booking && t('busy', { lesson: describeBooking(booking) }) };
    });
    return [
      ...markedOptions.filter(({ hint }) => !hint),
      ...markedOptions.filter(({ hint }) => hint),
    ];
  }

  return {
    query,
    messages: findClashes(resources, bookings).map(({ kind, name, booking }) =>
      t(`${kind}Clash`, { name, lesson: describeBooking(booking) }),
    ),
    teacherOptions: markBusyOptions(directory.teachers.map(toPersonOption), 'teachers'),
    roomOptions: markBusyOptions(directory.rooms.map(toNamedOption), 'rooms'),
  };
}
