import type {
  AssignmentCursor,
  listAssignments,
  listStudentAssignments,
} from '@sis/contract/assignments';
import type { Input } from '@sis/contract/route';
import { groupBy } from '@sis/rules/collections';
import type { ReactNode } from 'react';
import { QueryView } from '../../sync/query-view.tsx';
import { type Query, useQuery } from '../../sync/use-query.ts';
import { ListCard, Section } from '../../ui/card.tsx';
import { NextPage } from '../../ui/next-page.tsx';
import { AssignmentRow, type ListedAssignment } from './assignment-row.tsx';
import { useDueFormatters } from './use-due-formatters.ts';

export type ListSource =
  | { route: typeof listAssignments; input: Input<typeof listAssignments> }
  | { route: typeof listStudentAssignments; input: Input<typeof listStudentAssignments> };

interface Page {
  assignments: ListedAssignment[];
  nextCursor: AssignmentCursor | null;
}

export function usePage({ route, input }: ListSource, cursor?: AssignmentCursor): Query<Page> {
  return useQuery(route, { ...input, ...cursor });
}

interface AssignmentPagesProps {
  source: ListSource;
  cursor?: AssignmentCursor;
  selectedId?: string;
  onOpen: (assignmentId: string) => void;
}

/** One page grouped by due date, followed on request by the next. */
export function AssignmentPages(props: AssignmentPagesProps): ReactNode {
  const { source, cursor, selectedId, onOpen } = props;
  const { toSchoolTime, formatDay } = useDueFormatters();
  return (
    <QueryView query={usePage(source, cursor)}>
      {({ assignments, nextCursor }) => (
        <>
          {[...groupBy(assignments, ({ dueAt }) => toSchoolTime(dueAt).date)].map(
            ([date, dayAssignments]) => (
              <Section key={date} title={formatDay(date)}>
                <ListCard>
                  {dayAssignments.map((assignment) => (
                    <AssignmentRow
                      key={assignment.id}
                      assignment={assignment}
                      isSelected={assignment.id === selectedId}
                      onPress={() => onOpen(assignment.id)}
                    />
                  ))}
                </ListCard>
              </Section>
            ),
          )}
          {nextCursor && (
            <NextPage>
              <AssignmentPages {...props} cursor={nextCursor} />
            </NextPage>
          )}
        </>
      )}
    </QueryView>
  );
}
