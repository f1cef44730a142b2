import { rejectExcuse, revokeExcuseApproval } from '@sis/contract/excuses';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { cancelLesson, getLessonKey } from '../../../test/test-class-book.ts';
import { createExcuseClient } from '../../../test/test-excuses.ts';
import { insertAttendance } from '../../../test/test-records.ts';
import { createTestSchool } from '../../../test/test-school.ts';
import { createTestServer } from '../../../test/test-server.ts';

const server = await createTestServer();
afterAll(() => server.close());

/** Eva's lessons on two days of each semester, in time order. The model refers to them by index. */
const LESSONS = ['2027-01-28', '2027-01-29', '2027-02-01', '2027-02-02'].flatMap((date) =>
  ['czech', 'math', 'english'].map((course, index) => ({
    date,
    course,
    periodNumber: index + 1,
    semesterKey: date < '2027-02-01' ? 'firstSemester' : 'secondSemester',
  })),
);

const lessonIndex = fc.nat(LESSONS.length - 1);
const indexRange = fc
  .tuple(lessonIndex, lessonIndex)
  .map((indexes) => ({ firstIndex: Math.min(...indexes), lastIndex: Math.max(...indexes) }));

const scenarioArbitrary = fc.record({
  marks: fc.array(fc.constantFrom('absent', 'absent', 'absent', 'present', 'late', 'cancelled'), {
    minLength: LESSONS.length,
    maxLength: LESSONS.length,
  }),
  decidedExcuses: fc.array(
    fc.record({
      range: indexRange,
      outcome: fc.constantFrom('approved', 'approved', 'rejected', 'revoked'),
    }),
    { maxLength: 3 },
  ),
  pendingRange: indexRange,
});

const includesIndex = ({ firstIndex, lastIndex }, index) =>
  firstIndex <= index && index <= lastIndex;

function countNaively({ marks, decidedExcuses, pendingRange }, semesterKey) {
  const counts = { excusedHours: 0, unexcusedHours: 0, lateCount: 0, pendingHours: 0 };
  for (const [index, mark] of marks.entries()) {
    if (LESSONS[index].semesterKey !== semesterKey) {
      continue;
    }
    const isExcused = decidedExcuses.some(
      ({ range, outcome }) => outcome === 'approved' && includesIndex(range, index),
    );
    if (mark === 'late') {
      counts.lateCount += 1;
    } else if (mark === 'absent' && isExcused) {
      counts.excusedHours += 1;
    } else if (mark === 'absent') {
      counts.unexcusedHours += 1;
      counts.pendingHours += includesIndex(pendingRange, index) ? 1 : 0;
    }
  }
  return counts;
}

async function storeScenario(school, client, { marks, decidedExcuses, pendingRange }) {
  const submitRange = ({ firstIndex, lastIndex }) =>
    client.submit({
      fromDate: LESSONS[firstIndex].date,
      fromPeriod: LESSONS[firstIndex].periodNumber,
      toDate: LESSONS[lastIndex].date,
      toPeriod: LESSONS[lastIndex].periodNumber,
    });
  for (const [index, mark] of marks.entries()) {
    const { date, course } = LESSONS[index];
    await insertAttendance(server, school, {
      date,
      course,
      status: mark === 'cancelled' ? 'absent' : mark,
    });
    if (mark === 'cancelled') {
      await cancelLesson(school, getLessonKey(school, course, date));
    }
  }
  for (const { range, outcome } of decidedExcuses) {
    const excuseId = await submitRange(range);
    if (outcome !== 'rejected') {
      await client.approve(excuseId);
    }
    if (outcome !== 'approved') {
      const route = outcome === 'revoked' ? revokeExcuseApproval : rejectExcuse;
      await client.call(school.classTeacher, route, { excuseId, reason: 'Omyl' });
    }
  }
  await submitRange(pendingRange);
}

test('hour counts equal those of a naive model', { timeout: 180_000 }, async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const school = await createTestSchool(server, { unexcusedThresholdHours: 1 });
    const client = createExcuseClient(server, school);
    await storeScenario(school, client, scenario);
    for (const semesterKey of ['firstSemester', 'secondSemester']) {
      const expected = countNaively(scenario, semesterKey);
      const totals = await client.getTotals(school[semesterKey]);
      const { pendingHours, warnings } = await client.getNotices(school[semesterKey]);
      expect({ ...totals, pendingHours }).toEqual(expected);
      expect(warnings[0]?.count ?? 0).toBe(expected.unexcusedHours);
    }
  });
  await fc.assert(property, { seed: 20_270_112, numRuns: 25 });
});
