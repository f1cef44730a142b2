import { getFamilyAgenda, type StudentAgenda } from '@sis/contract/agenda';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinParts } from '../../../i18n/join-parts.ts';
import { NoChildState } from '../../../shell/child-switcher.tsx';
import { useProfile } from '../../../shell/profile-context.ts';
import { Screen } from '../../../shell/screen.tsx';
import { QueryView } from '../../../sync/query-view.tsx';
import { useQuery } from '../../../sync/use-query.ts';
import { Avatar } from '../../../ui/avatar.tsx';
import { Row, Stack } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useIsWideLayout } from '../../../ui/theme.ts';
import { NewExcuseButton } from '../../excuses/excuse-button.tsx';
import { useCanSubmitExcuse } from '../../excuses/permissions.ts';
import { useAgendaTexts } from '../texts.ts';
import { AbsenceBanner } from './absence-banner.tsx';
import { StudentOverview } from './student-overview.tsx';

function ChildColumns({ agendas }: { agendas: StudentAgenda[] }): ReactNode {
  const isWideLayout = useIsWideLayout();
  const children = useProfile().students.flatMap((student) => {
    const agenda = agendas.find(({ studentId }) => studentId === student.id);
    return agenda ? [{ ...student, agenda }] : [];
  });
  return (
    <Stack gap={24} style={isWideLayout && styles.columns}>
      {children.map(({ id, givenName, familyName, className, agenda }) => (
        <Stack key={id} role="group" aria-label={givenName} style={isWideLayout && styles.column}>
          {children.length > 1 && (
            <Row gap={12}>
              <Avatar name={`${givenName} ${familyName}`} />
              <Text role="heading" aria-level={2} variant="heading">
                {joinParts(givenName, className)}
              </Text>
            </Row>
          )}
          {agenda.absenceToExcuse && (
            <AbsenceBanner absence={agenda.absenceToExcuse} agendas={agendas} />
          )}
          <StudentOverview agenda={agenda} />
        </Stack>
      ))}
    </Stack>
  );
}

export function FamilyAgendaScreen(): ReactNode {
  const t = useAgendaTexts();
  const studentCount = useProfile().students.length;
  const canExcuse = useCanSubmitExcuse() && studentCount > 0;
  const query = useQuery(getFamilyAgenda, {});
  return (
    <Screen
      title={t('title')}
      width={studentCount > 1 ? 'wide' : 'narrow'}
      footer={canExcuse && <NewExcuseButton flex={1} />}
    >
      {studentCount === 0 ? (
        <NoChildState />
      ) : (
        <QueryView query={query}>{({ students }) => <ChildColumns agendas={students} />}</QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  column: { flexGrow: 1, flexBasis: 340 },
});
