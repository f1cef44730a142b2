import { getPerson, type Person } from '@sis/contract/people';
import { isStaffRole } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import { type ReactNode, useState } from 'react';
import { useRoleTexts } from '../../i18n/common-texts.ts';
import { useFormatters } from '../../i18n/format.ts';
import { useNavigator, useScreenParams } from '../../shell/navigation.ts';
import { useToday } from '../../shell/school-time.ts';
import { Screen } from '../../shell/screen.tsx';
import { TAB_ICONS } from '../../shell/tabs.ts';
import { QueryView } from '../../sync/query-view.tsx';
import { useQuery } from '../../sync/use-query.ts';
import { Button } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { RemoveButton, RemovedBanner, StaffRoleButton } from './access-actions.tsx';
import { AccountCard } from './account-card.tsx';
import { EnrollmentCard, isEnrolledAfter } from './enrollment-card.tsx';
import { CardActions, CardNote, FactRow, PersonCard } from './person-card.tsx';
import { EditPersonSheet } from './person-sheets.tsx';
import { RelativesCard } from './relatives-card.tsx';
import { usePeopleTexts } from './texts.ts';
import { useDeliveryPolling } from './use-delivery-polling.ts';

const COLUMN_STYLE = { flexGrow: 1, flexShrink: 1, flexBasis: 340 };

function DetailsCard({ person }: { person: Person }): ReactNode {
  const t = usePeopleTexts();
  const { formatDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const isStudent = person.role === 'student';
  return (
    <>
      <PersonCard title={t('details')}>
        <FactRow label={t('email')} value={person.email} />
        {isStaffRole(person.role) && <FactRow label={t('shortCode')} value={person.shortCode} />}
        {isStudent && (
          <FactRow
            label={t('birthDate')}
            value={person.birthDate && formatDate(person.birthDate)}
          />
        )}
        {isStudent && <FactRow label={t('sex')} value={person.sex && t(person.sex)} />}
        {!person.isRemoved && (
          <CardActions>
            <Button variant="soft" label={t('editPerson')} onPress={() => setIsEditing(true)} />
          </CardActions>
        )}
      </PersonCard>
      {isEditing && <EditPersonSheet person={person} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function TeachingCard({ person: { homeroomClassNames, courses } }: { person: Person }): ReactNode {
  const t = usePeopleTexts();
  return (
    <PersonCard title={t('teaching')}>
      {homeroomClassNames.length > 0 && (
        <FactRow label={t('homeroom')} value={homeroomClassNames.join(', ')} />
      )}
      {[...groupBy(courses, ({ subjectName }) => subjectName)].map(
        ([subjectName, subjectCourses]) => (
          <FactRow
            key={subjectName}
            label={subjectName}
            value={subjectCourses.map(({ audienceName }) => audienceName).join(' · ')}
          />
        ),
      )}
      {courses.length === 0 && <CardNote text={t('noTeaching')} />}
    </PersonCard>
  );
}

function PersonContent({ person }: { person: Person }): ReactNode {
  const t = usePeopleTexts();
  const roleTexts = useRoleTexts();
  const { navigate } = useNavigator();
  const isStaff = isStaffRole(person.role);
  const isEnrolled = isEnrolledAfter(person, useToday());
  return (
    <>
      {person.isRemoved && <RemovedBanner person={person} />}
      <Row wrap gap={16} align="flex-start">
        <Stack style={COLUMN_STYLE}>
          <DetailsCard person={person} />
          {!person.isRemoved && <AccountCard person={person} />}
          {person.otherProfiles.length > 0 && (
            <PersonCard title={t('otherProfiles')}>
              {person.otherProfiles.map(({ id, displayName, role }) => (
                <ListRow
                  key={id}
                  title={displayName}
                  subtitle={roleTexts(role)}
                  onPress={() => navigate('Person', { userId: id })}
                />
              ))}
            </PersonCard>
          )}
        </Stack>
        <Stack style={COLUMN_STYLE}>
          {person.role === 'student' && <EnrollmentCard person={person} />}
          {isStaff ? <TeachingCard person={person} /> : <RelativesCard person={person} />}
          {person.role === 'student' && (
            <ListCard>
              <ListRow
                title={t('studentRecord')}
                leading={<IconTile icon={TAB_ICONS.Grades} />}
                onPress={() => navigate('StudentRecord', { studentId: person.id })}
              />
            </ListCard>
          )}
          {isStaff && !person.isRemoved && <StaffRoleButton person={person} />}
          {!isEnrolled && !person.isRemoved && <RemoveButton person={person} />}
        </Stack>
      </Row>
    </>
  );
}

export function PersonScreen(): ReactNode {
  const t = usePeopleTexts();
  const roleTexts = useRoleTexts();
  const [{ userId }] = useScreenParams<'Person'>();
  const query = useQuery(getPerson, { userId });
  useDeliveryPolling(query.data?.invitationState === 'queued', query.refetch);
  return (
    <Screen
      title={query.data?.displayName ?? t('person')}
      subtitle={query.data && roleTexts(query.data.role)}
      width="wide"
    >
      <QueryView query={query}>
        {(person) => <PersonContent key={person.id} person={person} />}
      </QueryView>
    </Screen>
  );
}
