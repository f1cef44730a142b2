import { getTestLoad } from '@sis/contract/planned-tests';
import { groupBy } from '@sis/rules/collections';
import { addDays, getWeekStart, listDates } from '@sis/rules/dates';
import { defineHandler } from '../../http/handler.ts';
import {
  listTestParticipants,
  type TestParticipant,
} from '../../system/planned-tests/test-participants.ts';
import { listPlannedTests } from './list-planned-tests.ts';

function countMostTestsPerStudent(participants: TestParticipant[]): number {
  const testsByStudent = groupBy(participants, ({ studentId }) => studentId);
  return Math.max(0, ...[...testsByStudent.values()].map((tests) => tests.length));
}

export const getTestLoadHandler = defineHandler(
  getTestLoad,
  async ({ courseId, date: rosterDate, excludedTestId }, { db, actor: { schoolId } }) => {
    const fromDate = getWeekStart(rosterDate);
    const toDate = addDays(fromDate, 4);
    const query = { schoolId, courseId, rosterDate, fromDate, toDate };
    const allParticipants = await listTestParticipants(db, query);
    const testIds = [...new Set(allParticipants.map(({ testId }) => testId))];
    const tests = (await listPlannedTests(db, { testIds })).filter(
      ({ id, lesson }) => lesson !== null && id !== excludedTestId,
    );
    const participants = allParticipants.filter(({ testId }) =>
      tests.some(({ id }) => id === testId),
    );
    return {
      tests,
      weekCount: countMostTestsPerStudent(participants),
      days: listDates(fromDate, toDate).map((date) => ({
        date,
        count: countMostTestsPerStudent(participants.filter((row) => row.date === date)),
      })),
    };
  },
);
