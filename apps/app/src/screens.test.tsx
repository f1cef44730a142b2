import { refreshSession } from '@sis/contract/accounts';
import { getProfile } from '@sis/contract/profile';
import { isStaffRole, ROLES } from '@sis/contract/route';
import { getTimetableWeek } from '@sis/contract/timetable';
import { screen, waitFor } from '@testing-library/react-native';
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
