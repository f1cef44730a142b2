interface Resource {
  id: string;
  name: string;
}

/** A lesson that already takes place in the period in question. */
export interface Booking {
  teachers: Resource[];
  rooms: Resource[];
  audienceName: string;
  /** Whether some of its students also attend the course that is being placed. */
  hasSharedStudents: boolean;
}

export interface Clash<ClashingBooking> {
  kind: 'teacher' | 'room' | 'students';
  /** The teacher, room or audience that is needed twice. */
  name: string;
  booking: ClashingBooking;
}

export interface CourseAttendees {
  /** A null `groupId` means the whole class. */
  audiences: { classId: string; groupId: string | null }[];
  studentIds: string[];
}

/** Compares audiences as well as students, because a timetable is built before groups are filled. */
export function haveSharedStudents(left: CourseAttendees, right: CourseAttendees): boolean {
  const hasSharedAudience = left.audiences.some(({ classId, groupId }) =>
    right.audiences.some(
      (other) =>
        other.classId === classId &&
        (groupId === null || other.groupId === null || other.groupId === groupId),
    ),
  );
  return hasSharedAudience || left.studentIds.some((id) => right.studentIds.includes(id));
}

/** Lists what a lesson with `teacherIds` and `roomIds` would need at the same time as `bookings`. */
export function findClashes<ClashingBooking extends Booking>(
  { teacherIds, roomIds }: { teacherIds: string[]; roomIds: string[] },
  bookings: readonly ClashingBooking[],
): Clash<ClashingBooking>[] {
  const clashes: Clash<ClashingBooking>[] = [];
  for (const booking of bookings) {
    if (booking.hasSharedStudents) {
      clashes.push({ kind: 'students', name: booking.audienceName, booking });
    }
    for (const { name } of booking.teachers.filter(({ id }) => teacherIds.includes(id))) {
      clashes.push({ kind: 'teacher', name, booking });
    }
    for (const { name } of booking.rooms.filter(({ id }) => roomIds.includes(id))) {
      clashes.push({ kind: 'room', name, booking });
    }
  }
  return clashes;
}
