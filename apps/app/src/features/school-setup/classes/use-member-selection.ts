import type { GroupCandidate } from '@sis/contract/school-classes';
import { useDraft } from '../../../sync/use-draft.ts';

/** Whether a student was ticked or unticked, by group id and student id. */
type Choices = Record<string, Record<string, boolean>>;

export interface MemberSelection {
  isSelected: (groupId: string, student: GroupCandidate) => boolean;
  listSelectedIds: (groupId: string) => string[];
  setSelected: (groupId: string, student: GroupCandidate, isSelected: boolean) => void;
  replaceMembers: (groups: { id: string; memberIds: string[] }[]) => void;
  getChanges: (groupId: string) => { addedIds: string[]; removedIds: string[] };
  hasChanges: (groupId: string) => boolean;
  discardChoices: () => void;
}

export function findMembership(
  { memberships }: GroupCandidate,
  groupId: string,
): GroupCandidate['memberships'][number] | undefined {
  return memberships.find((membership) => membership.groupId === groupId);
}

/**
 * Keeps only the user's own choices, so that a save does not undo a colleague's change. They are a
 * draft, which outlasts the screen. `ownerId` is the group or the class that is being edited.
 */
export function useMemberSelection(ownerId: string, students: GroupCandidate[]): MemberSelection {
  const draft = useDraft<Choices>(`group-members:${ownerId}`);
  const choices = draft.value ?? {};

  const isSelected: MemberSelection['isSelected'] = (groupId, student) =>
    choices[groupId]?.[student.id] ?? Boolean(findMembership(student, groupId));

  const listChangedStudents = (groupId: string): GroupCandidate[] =>
    students.filter(
      (student) => isSelected(groupId, student) !== Boolean(findMembership(student, groupId)),
    );

  return {
    isSelected,
    listSelectedIds: (groupId) =>
      students.filter((student) => isSelected(groupId, student)).map(({ id }) => id),
    setSelected: (groupId, { id }, value) =>
      draft.save({ ...choices, [groupId]: { ...choices[groupId], [id]: value } }),
    replaceMembers(groups) {
      const newChoices = { ...choices };
      for (const { id: groupId, memberIds } of groups) {
        newChoices[groupId] = Object.fromEntries(
          students.map(({ id }) => [id, memberIds.includes(id)]),
        );
      }
      draft.save(newChoices);
    },
    getChanges(groupId) {
      const listIds = (isAdded: boolean): string[] =>
        listChangedStudents(groupId)
          .filter((student) => isSelected(groupId, student) === isAdded)
          .map(({ id }) => id);
      return { addedIds: listIds(true), removedIds: listIds(false) };
    },
    hasChanges: (groupId) => listChangedStudents(groupId).length > 0,
    discardChoices: draft.discard,
  };
}
