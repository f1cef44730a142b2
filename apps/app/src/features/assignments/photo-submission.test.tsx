import { randomUUID } from 'node:crypto';
import { getAssignment, submitWork } from '@sis/contract/assignments';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { FakeServer } from '../../../test/fake-server.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createSignedInPlatform } from '../../../test/test-platform.ts';
import { createTestProfile } from '../../../test/test-profiles.ts';
import { phoneFiles } from '../../platform/files/phone.ts';

const mockFetch = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: async () => ({ assets: [{ uri: 'file:///cache/IMG%201.jpg' }] }),
}));
// Only downloads use this ES module, which Jest does not transform.
jest.mock('content-disposition', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' } },
  wrap: (path) => ({ path }),
  config: () => ({ fetch: mockFetch }),
}));

async function openAssignment() {
  const profile = createTestProfile('student');
  const server = new FakeServer([profile]);
  server.handleRoute(submitWork, () => ({}));
  server.handleRoute(getAssignment, ({ assignmentId }) => ({
    id: assignmentId,
    courseId: randomUUID(),
    subjectName: 'Matematika',
    audienceName: '7.A',
    teacherName: 'Petra Horká',
    title: 'Zlomky',
    description: '',
    assignedDate: '2027-01-12',
    dueAt: '2027-01-14T07:55:00.000Z',
    requiresFile: true,
    attachment: null,
    isPastDue: false,
    isRemindedToday: false,
    canManage: false,
    representedStudentIds: [profile.user.id],
    maxPoints: null,
    students: [
      {
        id: profile.user.id,
        name: 'Nováková Alena',
        status: 'due',
        submittedAt: null,
        file: null,
        mark: null,
      },
    ],
  }));
  const platform = await createSignedInPlatform(server, { files: phoneFiles });
  await renderApp(platform, `/assignments/${randomUUID()}`);
  return server;
}

test('a photo from the camera is uploaded from its path and handed in', async () => {
  const fileId = randomUUID();
  const response = { info: () => ({ status: 200 }), text: () => JSON.stringify({ id: fileId }) };
  mockFetch.mockReturnValue({ uploadProgress: async () => response });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const server = await openAssignment();

  await userEvent.press(await screen.findByText('Take a photo'));

  await waitFor(() =>
    expect(server.listRequests(submitWork)).toMatchObject([{ input: { fileId } }]),
  );
  expect(mockFetch).toHaveBeenCalledWith(
    'POST',
    expect.stringContaining('/api/files?name=photo.jpg'),
    expect.objectContaining({ authorization: 'Bearer access-token' }),
    { path: '/cache/IMG 1.jpg' },
  );
});

test('a denied camera permission is explained', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openAssignment();

  await userEvent.press(await screen.findByText('Take a photo'));

  expect(await screen.findByText("Allow the camera in your phone's settings.")).toBeOnTheScreen();
});
