import type { GroupCandidate } from '@sis/contract/school-classes';
import { useDraft } from '../../../sync/use-draft.ts';

export interface MemberSelection {
  isSelected: (student: GroupCandidate) => boolean;
  setSelected: (student: GroupCandidate, isSelected: boolean) => void;
  selectOnly: (members: GroupCandidate[]) => void;
  discardChoices: () => void;
  addedIds: string[];
  removedIds: string[];
}

export function findMembership(
  { memberships }: GroupCandidate,
  groupId: string,
): GroupCandidate['memberships'][number] | undefined {
  return memberships.find((membership) => membership.groupId === groupId);
}

/**
 * Keeps only the user's own choices, so that a save does not undo a colleague's change. They are a
 * draft, which outlasts the screen.
 */
export function useMemberSelection(groupId: string, students: GroupCandidate[]): MemberSelection {
  const draft = useDraft<Record<string, boolean>>(`group-members:${groupId}`);
  const choices = draft.value ?? {};
  const isMember = (student: GroupCandidate): boolean =>
    findMembership(student, groupId) !== undefined;
  const isSelected = (student: GroupCandidate): boolean => choices[student.id] ?? isMember(student);
  return {
    isSelected,
    setSelected: ({ id }, value) => draft.save({ ...choices, [id]: value }),
    selectOnly: (members) =>
      draft.save(
        Object.fromEntries(students.map((student) => [student.id, members.includes(student)])),
      ),
    discardChoices: draft.discard,
    addedIds: students
      .filter((student) => isSelected(student) && !isMember(student))
      .map(({ id }) => id),
    removedIds: students
      .filter((student) => !isSelected(student) && isMember(student))
      .map(({ id }) => id),
  };
}
