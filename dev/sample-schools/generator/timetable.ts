import { groupBy } from '@sis/rules/collections';
import type { SampleClass, SampleCourse, SampleEntry } from '../model.ts';
import { getItem, type Random } from '../random.ts';
import type { YearContext } from './context.ts';

const WEEKDAY_COUNT = 5;
const MAX_REPAIR_PASSES = 500;

/** One period of one class's week, and the courses that are taught in it side by side. */
interface Slot {
  weekday: number;
  periodIndex: number;
  block: Block;
}

interface Block {
  courses: SampleCourse[];
  maxPerDay: number;
}

/** Fills the class's days from the first period on, so that the week has no holes. */
function createSlots(schoolClass: SampleClass, courses: SampleCourse[], random: Random): Slot[] {
  const parallelCourses = groupBy(
    courses.filter(({ classId }) => classId === schoolClass.id),
    ({ syllabus }) => (syllabus.weekPattern ? 'alternating' : syllabus.code),
  );
  const blocks = [...parallelCourses.values()].flatMap((blockCourses) => {
    const { weeklyHoursByLevel } = getItem(blockCourses, 0).syllabus;
    const weeklyHours = weeklyHoursByLevel[schoolClass.yearLevel] ?? 0;
    const block = { courses: blockCourses, maxPerDay: Math.ceil(weeklyHours / WEEKDAY_COUNT) };
    return Array.from({ length: weeklyHours }, () => block);
  });
  return random.shuffleItems(blocks).map((block, index) => ({
    weekday: (index % WEEKDAY_COUNT) + 1,
    periodIndex: Math.floor(index / WEEKDAY_COUNT),
    block,
  }));
}

/** Lists what a slot occupies: its teachers, its rooms, and its subject's quota for the day. */
function listResources({ weekday, periodIndex, block }: Slot): { key: string; capacity: number }[] {
  const ids = new Set(block.courses.flatMap(({ teacher, room }) => [teacher.id, room.id]));
  return [
    ...[...ids].map((id) => ({ key: `${weekday}:${periodIndex}:${id}`, capacity: 1 })),
    { key: `${weekday}:${getItem(block.courses, 0).id}`, capacity: block.maxPerDay },
  ];
}

/** A min-conflicts search: swaps blocks within a class until no resource is over its capacity. */
function resolveConflicts(slotsByClass: Slot[][], random: Random): void {
  const useCounts = new Map<string, number>();
  let conflictCount = 0;

  function updateUseCounts(slot: Slot, delta: 1 | -1): void {
    for (const { key, capacity } of listResources(slot)) {
      const useCount = useCounts.get(key) ?? 0;
      useCounts.set(key, useCount + delta);
      conflictCount += Math.max(0, useCount + delta - capacity) - Math.max(0, useCount - capacity);
    }
  }

  function swapBlocks(first: Slot, second: Slot): void {
    updateUseCounts(first, -1);
    updateUseCounts(second, -1);
    [first.block, second.block] = [second.block, first.block];
    updateUseCounts(first, 1);
    updateUseCounts(second, 1);
  }

  function hasConflict(slot: Slot): boolean {
    return listResources(slot).some(({ key, capacity }) => (useCounts.get(key) ?? 0) > capacity);
  }

  // A swap that leaves conflictCount equal is kept, which lets the search leave a local minimum.
  function repairSlot(slot: Slot, classSlots: Slot[]): void {
    for (const otherSlot of random.shuffleItems(classSlots)) {
      if (otherSlot !== slot && hasConflict(slot)) {
        const previousConflictCount = conflictCount;
        swapBlocks(slot, otherSlot);
        if (conflictCount > previousConflictCount) {
          swapBlocks(slot, otherSlot);
        }
      }
    }
  }

  for (const slot of slotsByClass.flat()) {
    updateUseCounts(slot, 1);
  }
  for (let pass = 0; pass < MAX_REPAIR_PASSES; pass++) {
    for (const classSlots of slotsByClass) {
      for (const slot of classSlots.filter(hasConflict)) {
        repairSlot(slot, classSlots);
      }
    }
    if (conflictCount === 0) {
      return;
    }
  }
  throw new Error(
    `The timetable has ${conflictCount} conflicts: add teachers or rooms to the profile`,
  );
}

export function generateTimetable(
  { calendar, yearsAgo, random }: YearContext,
  classes: SampleClass[],
  courses: SampleCourse[],
): SampleEntry[] {
  const slotsByClass = classes.map((schoolClass) => createSlots(schoolClass, courses, random));
  resolveConflicts(slotsByClass, random);
  return slotsByClass
    .flat()
    .sort((first, second) => first.periodIndex - second.periodIndex)
    .flatMap(({ weekday, periodIndex, block }) =>
      block.courses.map((course) => ({
        id: random.nextId(),
        course,
        weekday,
        period: getItem(calendar.periods, periodIndex),
        weekPattern: course.syllabus.weekPattern ?? 'every',
        cycleMask: null,
        cycleStartDate: null,
        validFrom: calendar.startDate,
        validTo: yearsAgo === 0 ? null : calendar.endDate,
      })),
    );
}
