import {
  getClassBookLesson,
  getClassBookWeek,
  listUnrecordedLessons,
  saveClassBookLesson,
} from '@sis/contract/class-book';
import { HEADERS } from '@sis/contract/route';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Alert } from 'react-native';
import { FakeServer } from '../../../test/fake-server.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createSignedInPlatform } from '../../../test/test-platform.ts';
import { createTestProfile } from '../../../test/test-profiles.ts';

const LESSON = {
  entryId: randomUUID(),
  date: '2027-01-12',
  period: { id: randomUUID(), number: 2, label: '2', startTime: '08:55', endTime: '09:40' },
  semesterId: randomUUID(),
  courseId: randomUUID(),
  subjectId: randomUUID(),
  subjectName: 'Matematika',
  subjectCode: 'M',
  audienceName: '7.A',
  teachers: [],
  rooms: [],
  regularTeachers: [],
  regularRooms: [],
  isCancelled: false,
  isAdded: false,
  hasSubstitute: false,
  hasRoomChange: false,
  changeNote: '',
};

const EVA = {
  id: randomUUID(),
  givenName: 'Eva',
  familyName: 'Horáková',
  excusedUntil: null,
  previousLesson: null,
};

let server;
let platform;

function createClassBookServer() {
  const classBookServer = new FakeServer([
    createTestProfile('teacher'),
    createTestProfile('parent'),
  ]);
  let mark = null;
  classBookServer.handleRoute(listUnrecordedLessons, () => ({ totalCount: 0, lessons: [] }));
  classBookServer.handleRoute(getClassBookWeek, () => ({
    lessons: [{ ...LESSON, record: null }],
    nextLesson: null,
    lastLessonDate: null,
  }));
  classBookServer.handleRoute(getClassBookLesson, () => ({
    lesson: LESSON,
    canRecord: true,
    canGrade: true,
    isInFuture: false,
    isRecorded: mark !== null,
    topic: '',
    number: 71,
    students: [{ ...EVA, mark }],
  }));
  classBookServer.handleRoute(saveClassBookLesson, ({ marks: [{ status, lateMinutes }] }) => {
    mark = { status, lateMinutes };
    return { conflicts: [] };
  });
  return classBookServer;
}

// Saves Eva's absence offline in a lesson that was only prefetched, then closes the app.
beforeEach(async () => {
  server = createClassBookServer();
  platform = await createSignedInPlatform(server);
  const app = await renderApp(platform);
  await waitFor(() => expect(server.listRequests(getClassBookLesson)).not.toEqual([]));
  server.isReachable = false;

  const [currentLesson] = await screen.findAllByText(/Matematika/);
  await userEvent.press(currentLesson);
  await userEvent.press(await screen.findByRole('radio', { name: 'Absent' }));
  await userEvent.press(screen.getByRole('button', { name: /^Save/ }));
  await screen.findByText('1 unsent change');
  await app.unmount();
});

test('attendance saved offline survives a restart and is sent once', async () => {
  await renderApp(platform, `/class-book/${LESSON.entryId}/${LESSON.date}`);
  expect(await screen.findByText('Offline. Records will be sent later.')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Absent' })).toBeChecked();

  server.isReachable = true;

  await waitFor(() => expect(screen.queryByText('Pending')).toBeNull());
  expect(screen.getByRole('radio', { name: 'Absent' })).toBeChecked();
  expect(server.listRequests(saveClassBookLesson)).toMatchObject([
    { input: { marks: [{ studentId: EVA.id, status: 'absent' }] } },
  ]);
});

test('a conflict names the student, both values and the other author', async () => {
  const conflict = {
    kind: 'attendance',
    studentName: 'Eva Horáková',
    ownValue: 'absent',
    otherValue: 'late',
    otherAuthorName: 'Petra Horká',
    isOwnValueKept: true,
  };
  server.handleRoute(saveClassBookLesson, () => ({ conflicts: [conflict] }));
  server.isReachable = true;

  await renderApp(platform);

  expect(await screen.findByText(/The later entry/)).toHaveTextContent(
    'Eva Horáková: you entered “Absent”, Petra Horká entered “Late”. The later entry, “Absent”, stands.',
  );
});

test.each([
  [
    { kind: 'type', ownValue: 'oral', otherValue: 'test' },
    /^Assessment type: you entered “Oral exam”/,
  ],
  [
    { kind: 'date', ownValue: '2027-01-11', otherValue: '2027-01-12' },
    /^Assessment date: you entered “11\D/,
  ],
  [
    { kind: 'attendance', ownValue: 'absent', otherValue: '', isOffRoster: true },
    /^Eva Horáková .* “Absent” was not saved/,
  ],
])('the conflict %j is put in words', async (fields, expectedMessage) => {
  const conflict = {
    studentName: 'Eva Horáková',
    otherAuthorName: 'Petra Horká',
    isOwnValueKept: false,
    ...fields,
  };
  server.handleRoute(saveClassBookLesson, () => ({ conflicts: [conflict] }));
  server.isReachable = true;

  await renderApp(platform);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

async function switchToParentOffline() {
  await renderApp(platform, '/settings');
  await userEvent.press(await screen.findByRole('button', { name: /Switch profile/ }));
  await userEvent.press(screen.getByRole('radio', { name: /Parent/ }));
  await screen.findByText('Could not load');
}

test('a profile that cannot load offline can be left without signing out', async () => {
  await switchToParentOffline();

  await userEvent.press(screen.getByRole('button', { name: /^Switch profile: Teacher/ }));

  expect(await screen.findByText('1 unsent change')).toBeOnTheScreen();
});

test('a command is sent as its author while another profile is open', async () => {
  await switchToParentOffline();

  server.isReachable = true;

  await waitFor(() => expect(server.listRequests(saveClassBookLesson)).toHaveLength(1));
  const [{ headers }] = server.listRequests(saveClassBookLesson);
  expect(headers.get(HEADERS.profileId)).toBe(server.profiles[0].user.id);
});

test('cancelling the sign-out warning keeps the unsent work', async () => {
  const alert = jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, [cancelButton]) => cancelButton.onPress());
  await renderApp(platform, '/settings');

  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(alert.mock.lastCall[1]).toMatch(/^1 change has not reached/));
  expect(screen.getByText('1 unsent change')).toBeOnTheScreen();
});
