import type { AttendanceTotals, ClassAttendance } from '@sis/contract/attendance';
import { getWeekday, type IsoDate } from '@sis/rules/dates';
import { formatRosterName } from '@sis/rules/names';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFormatters } from '../../i18n/format.ts';
import { useToday } from '../../shell/school-time.ts';
import { ListCard } from '../../ui/card.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import type { DayKind } from './day-kind.ts';
import { STATUS_STYLES } from './status.tsx';
import { useAttendanceTexts } from './texts.ts';

type Student = ClassAttendance['students'][number];

interface Day {
  date: IsoDate;
  kind: DayKind;
}

/** Most severe first. */
const COUNTERS = [
  { field: 'unexcusedHours', textKey: 'unexcused', ...STATUS_STYLES.absent },
  { field: 'excusedHours', textKey: 'excused', ...STATUS_STYLES.excused },
  { field: 'lateCount', textKey: 'late', ...STATUS_STYLES.late },
] as const;

const FREE_DAY_LEGEND = { textKey: 'freeDay', icon: Sun, tone: 'muted' } as const;

function DateColumn({ date, style, ...props }: ViewProps & { date: IsoDate }): ReactNode {
  return <View {...props} style={[styles.cell, getWeekday(date) === 1 && styles.monday, style]} />;
}

function EmptyDayCell({ date, kind }: Day): ReactNode {
  const { colors } = useTheme();
  if (kind === 'free') {
    return (
      <DateColumn date={date}>
        <Icon icon={Sun} color="muted" size={12} />
      </DateColumn>
    );
  }
  if (kind === 'upcoming') {
    return <DateColumn date={date} style={[styles.upcoming, { borderColor: colors.border }]} />;
  }
  return <DateColumn date={date} style={{ backgroundColor: colors.cell }} />;
}

/** Shows the day's most severe count. Its label names all of them. */
function DayCell({
  date,
  kind,
  totals,
}: Day & { totals: AttendanceTotals | undefined }): ReactNode {
  const t = useAttendanceTexts();
  const { formatDate } = useFormatters();
  const { tones } = useTheme();
  const counters = COUNTERS.filter(({ field }) => totals?.[field]);
  const [counter] = counters;
  if (!totals || !counter) {
    return <EmptyDayCell date={date} kind={kind} />;
  }
  const counts = counters.map(({ field, textKey }) => `${t(textKey)} ${totals[field]}`);
  return (
    <DateColumn
      date={date}
      role="img"
      aria-label={`${formatDate(date, 'weekdayDate')}: ${counts.join(', ')}`}
      style={{ backgroundColor: tones[counter.tone].background }}
    >
      <Text variant="label" color={counter.tone}>
        {totals[counter.field]}
      </Text>
      <Icon icon={counter.icon} color={counter.tone} size={12} />
    </DateColumn>
  );
}

function SemesterTotals({ totals }: Pick<Student, 'totals'>): ReactNode {
  const t = useAttendanceTexts();
  if (!totals) {
    return (
      <Text variant="caption" color="muted">
        {t('leftClass')}
      </Text>
    );
  }
  return (
    <Row gap={0}>
      {COUNTERS.map(({ field, textKey, icon, tone }) => {
        const color = totals[field] > 0 ? tone : 'muted';
        return (
          <Row
            key={field}
            role="img"
            aria-label={`${t(textKey)}: ${totals[field]}`}
            gap={4}
            style={styles.total}
          >
            <Icon icon={icon} color={color} size={13} />
            <Text variant={totals[field] > 0 ? 'label' : 'caption'} color={color}>
              {totals[field]}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}

interface ClassGridProps {
  students: Student[];
  days: Day[];
  onOpenStudent: (studentId: string) => void;
}

function StudentGridRow({
  student,
  days,
  onOpenStudent,
}: Omit<ClassGridProps, 'students'> & { student: Student }): ReactNode {
  const content = (
    <Row gap={0} style={styles.row}>
      <Stack flex={1} gap={0}>
        <Row gap={4}>
          <Text variant="strong" color={student.isAtThreshold ? 'danger' : 'default'}>
            {formatRosterName(student)}
          </Text>
          {student.isAtThreshold && <Icon icon={TriangleAlert} color="danger" size={15} />}
        </Row>
        <SemesterTotals totals={student.totals} />
      </Stack>
      {days.map(({ date, kind }) => (
        <DayCell
          key={date}
          date={date}
          kind={kind}
          totals={student.days.find((day) => day.date === date)}
        />
      ))}
    </Row>
  );
  return student.totals ? (
    <Touchable onPress={() => onOpenStudent(student.id)}>{content}</Touchable>
  ) : (
    content
  );
}

/** Students by days, with each student's totals for the semester under their name. */
export function ClassGrid({ students, days, onOpenStudent }: ClassGridProps): ReactNode {
  const t = useAttendanceTexts();
  const { formatDate } = useFormatters();
  const today = useToday();
  const hasFreeDay = days.some(({ kind }) => kind === 'free');
  const legend = hasFreeDay ? [...COUNTERS, FREE_DAY_LEGEND] : COUNTERS;
  return (
    <>
      <Row wrap gap={12} justify="center">
        {legend.map(({ textKey, icon, tone }) => (
          <Row key={textKey} gap={4}>
            <Icon icon={icon} color={tone} size={14} />
            <Text variant="caption" color="muted">
              {t(textKey)}
            </Text>
          </Row>
        ))}
      </Row>
      <ListCard>
        <Row gap={0} style={styles.row}>
          <Stack flex={1}>
            <Text variant="label" color="muted">
              {t('semesterTotals')}
            </Text>
          </Stack>
          {days.map(({ date }) => (
            <DateColumn key={date} date={date}>
              <Text variant="tiny" color={date === today ? 'primary' : 'muted'}>
                {formatDate(date, 'shortWeekday')}
              </Text>
              <Text variant="label" color={date === today ? 'primary' : 'default'}>
                {Number(date.slice(-2))}
              </Text>
            </DateColumn>
          ))}
        </Row>
        {students.map((student) => (
          <StudentGridRow
            key={student.id}
            student={student}
            days={days}
            onOpenStudent={onOpenStudent}
          />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, paddingRight: 8, paddingVertical: 6 },
  cell: {
    width: 30,
    minHeight: 38,
    marginLeft: 3,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  upcoming: { borderWidth: 1, borderStyle: 'dashed' },
  monday: { marginLeft: 12 },
  total: { minWidth: 44 },
});
