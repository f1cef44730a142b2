import { createMemoryStorage } from '../../test/test-platform.ts';
import { createProfileStorage } from '../session/profile-storage.ts';
import { createVersionedRecords } from './versioned-records.ts';

const wrapText = (text) => ({ text });
const addWeight = (value) => ({ ...value, weight: 1 });

let storage;

beforeEach(() => {
  const { signal } = new AbortController();
  storage = createProfileStorage(createMemoryStorage(), 'drafts', 'profile', signal);
});

test('an update applies only the migrations that a record has not had', async () => {
  await createVersionedRecords(storage, []).saveRecord('older', 'a');
  await createVersionedRecords(storage, [wrapText]).saveRecord('newer', { text: 'b' });

  expect(await createVersionedRecords(storage, [wrapText, addWeight]).readAll()).toEqual({
    older: { text: 'a', weight: 1 },
    newer: { text: 'b', weight: 1 },
  });
});

test("a rollback neither reads nor deletes a newer build's record", async () => {
  const newerBuild = createVersionedRecords(storage, [wrapText]);
  await newerBuild.saveRecord('note', { text: 'a' });

  expect(await createVersionedRecords(storage, []).readAll()).toEqual({});
  expect(await newerBuild.readAll()).toEqual({ note: { text: 'a' } });
});
