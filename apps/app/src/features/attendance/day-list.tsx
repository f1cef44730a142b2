import { listAttendanceDays, type StudentSemester } from '@sis/contract/attendance';
import type { Input } from '@sis/contract/route';
import type { IsoDate } from '@sis/rules/dates';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Divider, ListCard } from '../../ui/card.tsx';
import { ChoiceRow } from '../../ui/choice-row.tsx';
import { Row } from '../../ui/layout.tsx';
import { NextPage } from '../../ui/next-page.tsx';
import { CatchUpButton } from '../agenda/catch-up-button.tsx';
import { DayRow } from './day-row.tsx';
import { NoAbsencesState, NoRecordsState } from './empty-states.tsx';
import { useAttendanceTexts } from './texts.ts';

function DayPage(input: Input<typeof listAttendanceDays>): ReactNode {
  const query = useQuery(listAttendanceDays, input);
  if (query.data?.days.length === 0) {
    return input.isAbsenceOnly ? <NoAbsencesState /> : <NoRecordsState />;
  }
  return (
    <QueryView query={query}>
      {({ days, nextBeforeDate }) => (
        <>
          {days.map((day, index) => (
            <Fragment key={day.date}>
              {index > 0 && <Divider />}
              <DayRow day={day} />
            </Fragment>
          ))}
          {nextBeforeDate !== null && (
            <>
              <Divider />
              <NextPage>
                <DayPage {...input} beforeDate={nextBeforeDate} />
              </NextPage>
            </>
          )}
        </>
      )}
    </QueryView>
  );
}

export function DayList({
  lastAbsenceDate,
  ...input
}: StudentSemester & { lastAbsenceDate: IsoDate | undefined }): ReactNode {
  const t = useAttendanceTexts();
  const [isAbsenceOnly, setIsAbsenceOnly] = useState(false);
  return (
    <ListCard>
      <Row gap={0}>
        <View style={styles.filter}>
          <ChoiceRow label={t('absencesOnly')} value={isAbsenceOnly} onChange={setIsAbsenceOnly} />
        </View>
        <CatchUpButton isCompact studentId={input.studentId} date={lastAbsenceDate} />
      </Row>
      <DayPage key={String(isAbsenceOnly)} {...input} isAbsenceOnly={isAbsenceOnly} />
    </ListCard>
  );
}

const styles = StyleSheet.create({ filter: { flex: 1, paddingLeft: 14 } });
