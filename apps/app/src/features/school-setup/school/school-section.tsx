import { getSchool, getYearCalendar } from '@sis/contract/school-setup';
import type { ReactNode } from 'react';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { useSchoolYearId } from '../../admin/use-school-year-id.ts';
import { Columns } from '../columns.tsx';
import { SchoolYearPill } from '../school-year-pill.tsx';
import { BellCard } from './bell-card.tsx';
import { FreeDayList } from './free-day-list.tsx';
import { ProfileCard } from './profile-card.tsx';
import { YearCard } from './year-card.tsx';

export function SchoolSection(): ReactNode {
  const profileQuery = useQuery(getSchool, {});
  const calendarQuery = useQuery(getYearCalendar, { schoolYearId: useSchoolYearId() });
  return (
    <>
      <SchoolYearPill />
      <Columns
        left={
          <>
            <QueryView query={profileQuery}>
              {(profile) => <ProfileCard profile={profile} />}
            </QueryView>
            {calendarQuery.data && <BellCard calendar={calendarQuery.data} />}
          </>
        }
        right={
          <QueryView query={calendarQuery}>
            {(calendar) => (
              <>
                <YearCard year={calendar.year} />
                <FreeDayList calendar={calendar} />
              </>
            )}
          </QueryView>
        }
      />
    </>
  );
}
