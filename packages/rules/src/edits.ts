/** A change of a record of scalar fields: what its author saw, and what they made of it. */
export interface Edit<Fields> {
  seen: Fields;
  edited: Fields;
}

export function listChangedKeys<Fields extends object>({
  seen,
  edited,
}: Edit<Fields>): (keyof Fields)[] {
  return (Object.keys(edited) as (keyof Fields)[]).filter((key) => edited[key] !== seen[key]);
}

/** Returns `current` with only those fields replaced that the author of `edit` changed. */
export function applyEdit<Fields extends object, Current extends Fields>(
  current: Current,
  edit: Edit<Fields>,
): Current {
  const changes = listChangedKeys(edit).map((key) => [key, edit.edited[key]]);
  return { ...current, ...Object.fromEntries(changes) };
}
