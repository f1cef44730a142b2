import { randomUUID } from 'node:crypto';
import { refreshSession } from '@sis/contract/accounts';
import { getAssignment } from '@sis/contract/assignments';
import { getClassBookWeek, listUnrecordedLessons } from '@sis/contract/class-book';
import { createError } from '@sis/contract/errors';
import { getExcuse, submitExcuse } from '@sis/contract/excuses';
import { getStudentOverview } from '@sis/contract/overview';
import { getProfile } from '@sis/contract/profile';
import { isStaffRole, ROLES } from '@sis/contract/route';
import { getTimetableWeek } from '@sis/contract/timetable';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillPath, PATHS_BY_ROLE, SIGNED_OUT_PATHS } from '../../../e2e/screens-paths.ts';
import {
  createExample,
  EXAMPLE_DATE,
  EXAMPLE_ID,
  listJsonRoutes,
} from '../test/example-outputs.ts';
import { FakeServer } from '../test/fake-server.ts';
import { renderApp } from '../test/render-app.tsx';
import { createSignedInPlatform, createTestPlatform } from '../test/test-platform.ts';
import { createTestProfile } from '../test/test-profiles.ts';
import { features } from './features.ts';
import { SECTION_IDS } from './features/admin/sections.ts';
import { listScreens } from './shell/feature.ts';

// The first test of a lazy screen also compiles its bundle.
jest.setTimeout(180_000);

const PATH_PARAMS = new Proxy(
  {},
  { get: (_target, name) => (name === 'date' ? EXAMPLE_DATE : EXAMPLE_ID) },
);

const outputsByRoute = new Map(
  listJsonRoutes()
    .filter((route) => ![getProfile, refreshSession].includes(route))
    .map((route) => [route, createExample(route.output)]),
);
// With one id for all records, a tentative lesson would repeat the ordinary one.
outputsByRoute.get(getTimetableWeek).tentativeLessons = [];

function createExampleServer(role) {
  const { user, school, semesters } = createTestProfile(role);
  const { students, homeroomClasses } = createExample(getProfile.output);
  const server = new FakeServer([
    {
      user: { ...user, id: EXAMPLE_ID },
      school,
      semesters: [{ ...semesters[0], id: EXAMPLE_ID, schoolYearId: EXAMPLE_ID }],
      students: isStaffRole(role) ? [] : students,
      homeroomClasses: role === 'teacher' ? homeroomClasses : [],
    },
  ]);
  for (const [route, output] of outputsByRoute) {
    server.handleRoute(route, () => output);
  }
  return server;
}

async function waitForContent() {
  await waitFor(() => {
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryAllByLabelText(/^Loading/)).toHaveLength(0);
  });
}

describe('the list of screen paths', () => {
  test.each([...ROLES, null])('equals the screens registered for role %s', (role) => {
    const listedPaths = role ? PATHS_BY_ROLE[role] : SIGNED_OUT_PATHS;

    expect(new Set(listedPaths.map((path) => path.split('?')[0]))).toEqual(
      new Set(listScreens(features, role).map(({ path }) => path)),
    );
  });

  test('has every Admin section', () => {
    expect(PATHS_BY_ROLE.admin).toEqual(
      expect.arrayContaining(SECTION_IDS.map((id) => `admin?section=${id}`)),
    );
  });
});

// Management has every screen of a teacher, and a parent every screen of a student.
describe.each(['admin', 'parent'])('as %s', (role) => {
  test.each(PATHS_BY_ROLE[role])('/%s renders its data', async (path) => {
    const platform = await createSignedInPlatform(createExampleServer(role));

    await renderApp(platform, fillPath(path, PATH_PARAMS));
    await waitForContent();

    // The title of both the error boundary and a failed read.
    expect(screen.queryAllByText('Could not load')).toHaveLength(0);
  });
});

test.each(SIGNED_OUT_PATHS)('/%s renders before sign-in', async (path) => {
  await renderApp(createTestPlatform(new FakeServer()), `/${path}`);

  expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
});

/** Opens `path` with the examples, after `handlers` have replaced those of their routes. */
async function openScreen(role, path, handlers = []) {
  const server = createExampleServer(role);
  for (const [route, handler] of handlers) {
    server.handleRoute(route, () => handler(outputsByRoute.get(route)));
  }
  await renderApp(await createSignedInPlatform(server), fillPath(path, PATH_PARAMS));
  await waitForContent();
  return server;
}

test('a Class Book that cannot load shows one error', async () => {
  const refuseRequest = () => Promise.reject(createError('forbidden'));
  await openScreen('teacher', 'class-book', [
    [getClassBookWeek, refuseRequest],
    [listUnrecordedLessons, refuseRequest],
  ]);

  expect(await screen.findAllByText('Could not load')).toHaveLength(1);
});

test.each([
  'grades/subjects/:subjectId?studentId=:studentId',
  'grades/subjects/:subjectId/students/:studentId/average',
  'catch-up/:studentId',
])('/%s names the student for staff', async (path) => {
  await openScreen('teacher', path, [
    [getStudentOverview, (student) => ({ ...student, givenName: 'Eva', familyName: 'Horáková' })],
  ]);

  expect(await screen.findByText(/Eva Horáková/)).toBeOnTheScreen();
});

test('a rejected excuse is sent again for the same days and periods', async () => {
  const range = { fromDate: '2027-01-07', toDate: '2027-01-08', fromPeriod: 3, toPeriod: null };
  const server = await openScreen('parent', 'excuses/:excuseId', [
    [getExcuse, (excuse) => ({ ...excuse, ...range, state: 'rejected' })],
  ]);

  await userEvent.press(await screen.findByRole('button', { name: 'Excuse again' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Illness' }));
  await userEvent.press(screen.getByRole('button', { name: 'Send the excuse' }));

  await screen.findByRole('heading', { name: 'Attendance' });
  expect(server.listRequests(submitExcuse)).toMatchObject([{ input: range }]);
});

test("an assignment's roster can list only the missing students", async () => {
  const createRoster = ({ students: [student] }) => [
    { ...student, id: randomUUID(), name: 'Horáková Eva', status: 'late' },
    { ...student, id: randomUUID(), name: 'Chalupa Jan', status: 'overdue' },
  ];
  await openScreen('teacher', 'assignments/:assignmentId', [
    [getAssignment, (assignment) => ({ ...assignment, students: createRoster(assignment) })],
  ]);

  await userEvent.press(await screen.findByRole('radio', { name: 'Missing' }));

  expect(screen.getByText('Chalupa Jan')).toBeOnTheScreen();
  expect(screen.queryByText('Horáková Eva')).not.toBeOnTheScreen();
});
