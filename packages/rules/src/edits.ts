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

/** `madeAt` includes a request's time in transit, which the app's timeout and retries bound. */
const MAX_TRANSIT_MS = 30_000;

interface IncomingEdit<Fields> {
  /** Null if the author saw no record. */
  seen: Fields | null;
  edited: Fields;
  authorId: string;
  madeAt: Date;
}

interface StoredVersion {
  updatedBy: string;
  /** Null for a default, which no person set and any edit replaces. */
  updatedAt: Date | null;
}

export interface Resolution {
  isApplied: boolean;
  /** True if the edit is dropped, or overwrites another person's value that its author did not see. */
  isConflict: boolean;
}

/** Decides whether an edit replaces `stored`: the later made wins, and on a tie the later arrival. */
export function resolveEdit<Fields extends object>(
  stored: NoInfer<Fields> & StoredVersion,
  { seen, edited, authorId, madeAt }: IncomingEdit<Fields>,
): Resolution {
  const overwrittenKeys = listChangedKeys<Fields>({ seen: stored, edited });
  const hasSeenStored = overwrittenKeys.every((key) => stored[key] === seen?.[key]);
  const isOwnRecord = stored.updatedBy === authorId;
  // A slow request can date an author's first edit after their own quick correction of it.
  const toleranceMs = isOwnRecord && hasSeenStored ? MAX_TRANSIT_MS : 0;
  const isApplied =
    stored.updatedAt === null || madeAt.getTime() + toleranceMs >= stored.updatedAt.getTime();
  const isCorrection = isApplied && (hasSeenStored || isOwnRecord);
  return { isApplied, isConflict: overwrittenKeys.length > 0 && !isCorrection };
}
