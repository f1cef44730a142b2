/** `madeAt` includes a request's time in transit, which the app's timeout and retries bound. */
const MAX_TRANSIT_MS = 30_000;

interface StoredEdit {
  /** Null for a default, which no person set. */
  editedAt: Date | null;
  /** The incoming edit's author made this edit too, and is known to have made it first. */
  isOwnPredecessor: boolean;
}

/** Tells whether an edit made at `madeAt` replaces `stored`. On equal instants it does. */
export function isLaterEdit(madeAt: Date, { editedAt, isOwnPredecessor }: StoredEdit): boolean {
  // A slow request can date an author's first edit after their own quick correction of it.
  const toleranceMs = isOwnPredecessor ? MAX_TRANSIT_MS : 0;
  return editedAt === null || madeAt.getTime() + toleranceMs >= editedAt.getTime();
}
