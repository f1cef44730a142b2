import type { GroupCandidate } from '@sis/contract/school-structure';
import { useState } from 'react';

export interface MemberSelection {
  isSelected: (student: GroupCandidate) => boolean;
  setSelected: (student: GroupCandidate, isSelected: boolean) => void;
  selectOnly: (members: GroupCandidate[]) => void;
  addedIds: string[];
  removedIds: string[];
}

export function findMembership(
  { memberships }: GroupCandidate,
  groupId: string,
): GroupCandidate['memberships'][number] | undefined {
  return memberships.find((membership) => membership.groupId === groupId);
}

/** Keeps only the user's own choices, so that a save does not undo a colleague's change. */
export function useMemberSelection(groupId: string, students: GroupCandidate[]): MemberSelection {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const isMember = (student: GroupCandidate): boolean =>
    findMembership(student, groupId) !== undefined;
  const isSelected = (student: GroupCandidate): boolean => choices[student.id] ?? isMember(student);
  return {
    isSelected,
    setSelected: ({ id }, value) => setChoices({ ...choices, [id]: value }),
    selectOnly: (members) =>
      setChoices(
        Object.fromEntries(students.map((student) => [student.id, members.includes(student)])),
      ),
    addedIds: students
      .filter((student) => isSelected(student) && !isMember(student))
      .map(({ id }) => id),
    removedIds: students
      .filter((student) => !isSelected(student) && isMember(student))
      .map(({ id }) => id),
  };
}
