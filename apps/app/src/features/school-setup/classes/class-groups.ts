import type {
  SchoolStructure,
  StructureClass,
  StructureGroup,
} from '@sis/contract/school-structure';

/** Lists the class's own groups and those that it shares with other classes. */
export function listClassGroups({ groups }: SchoolStructure, classId: string): StructureGroup[] {
  return groups.filter((group) =>
    group.classId === null ? group.classIds.includes(classId) : group.classId === classId,
  );
}

export function listDividedClasses(structure: SchoolStructure): StructureClass[] {
  return structure.classes.filter(({ id }) => listClassGroups(structure, id).length > 0);
}
