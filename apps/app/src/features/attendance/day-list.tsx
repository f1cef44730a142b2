import { listAttendanceDays, type StudentSemester } from '@sis/contract/attendance';
import type { Input } from '@sis/contract/route';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Divider, ListCard } from '../../ui/card.tsx';
import { ChoiceRow } from '../../ui/choice-row.tsx';
import { NextPage } from '../../ui/next-page.tsx';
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

export function DayList(props: StudentSemester): ReactNode {
  const t = useAttendanceTexts();
  const [isAbsenceOnly, setIsAbsenceOnly] = useState(false);
  return (
    <ListCard>
      <View style={styles.filter}>
        <ChoiceRow label={t('absencesOnly')} value={isAbsenceOnly} onChange={setIsAbsenceOnly} />
      </View>
      <DayPage key={String(isAbsenceOnly)} {...props} isAbsenceOnly={isAbsenceOnly} />
    </ListCard>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: 14 } });
